import type { ScheduledStop } from '@jodi/railway/network';

const STOP = /^(\w+)=(\d?\d[:.]\d\d)(?:-(\d?\d[:.]\d\d))?$/;

const tidy = (time: string): string => time.replace('.', ':').padStart(5, '0');

/**
 * Reads `htcy=21:42`, or `sc=22:10-22:15` for a stop with a halt.
 *
 * @throws if it is neither.
 */
export function readStop(text: string): ScheduledStop {
  const [, stationId, arr, dep] = STOP.exec(text) ?? [];
  if (!stationId || !arr) {
    throw new Error(
      `${JSON.stringify(text)} is not a stop. Write HTCY=21:42 or SC=22:10-22:15.`,
    );
  }
  return { stationId, arr: tidy(arr), dep: tidy(dep ?? arr) };
}
