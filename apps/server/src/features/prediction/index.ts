import type { Feature } from '../../core';
import { historyView } from './data/history-store';

export { historyView, learnFrom } from './data/history-store';
export { predictorOf, type Predictor } from './data/predictor';

/** Learns from the stored reports how delay changes between stations. */
export const prediction: Feature = { views: [historyView] };
