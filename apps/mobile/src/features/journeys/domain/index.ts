export { canBeCaught, isToCome } from './outlook';
export { sensibleJourneys } from './sensible-journeys';
