export { Credits } from './presentation/credits';
