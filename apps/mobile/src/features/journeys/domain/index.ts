export { canBeCaught, isToCome } from './outlook';
export { selectUsableRuns, sensibleJourneys } from './sensible-journeys';
