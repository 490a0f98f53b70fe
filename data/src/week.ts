import type { DaysMask } from '@jodi/railway/time';

/** The mask for seven flags, Monday's first. */
export function maskOf(flags: readonly boolean[]): DaysMask {
  return flags.reduce((mask, runs, day) => mask | (Number(runs) << day), 0);
}
