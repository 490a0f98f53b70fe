import { MINUTE } from '@jodi/railway/time';
import type { Context } from '../../../core';
import type { Stretch } from '../domain/history';
import { predictDelay } from '../domain/predict';
import { historyView } from './history-store';

/** How late a train will end a stretch, in ms, where history can tell. */
export type Predictor = (stretch: Stretch) => number | undefined;

// The feed asks the same questions every second.
const kept = new WeakMap<object, { minute: number; predict: Predictor }>();

/** The predictor for this minute, which works out each answer once. */
export function predictorOf({ read, clock }: Context): Predictor {
  const days = read(historyView);
  const minute = Math.floor(clock() / MINUTE) * MINUTE;
  const last = kept.get(days);
  if (last?.minute === minute) return last.predict;

  const history = [...days.values()];
  const answers = new Map<string, number | undefined>();
  const predict: Predictor = (stretch) => {
    const key = Object.values(stretch).join();
    if (!answers.has(key)) {
      answers.set(key, predictDelay(history, stretch, minute));
    }
    return answers.get(key);
  };
  kept.set(days, { minute, predict });
  return predict;
}
