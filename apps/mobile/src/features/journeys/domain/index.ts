export { sensibleJourneys } from './sensible-journeys';
