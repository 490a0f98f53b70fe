export { FareStrip } from './presentation/fare-strip';
