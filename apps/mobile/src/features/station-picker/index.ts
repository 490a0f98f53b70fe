export { findStations } from './domain/find-stations';
export { PairPicker } from './presentation/pair-picker';
export { usePairChoice } from './presentation/use-pair-choice';
