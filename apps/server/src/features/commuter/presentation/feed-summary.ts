import { dateAt, type Instant } from '@jodi/railway/time';
import type { LiveCommuterTrain } from '@jodi/railway/wire';
import * as v from 'valibot';
import type { Ops } from '../../../core';
import { feedRowsSchema } from './runs-route';

export function describeDelay(delayMin: number): string {
  if (delayMin === 0) return 'on time';
  return `${Math.abs(delayMin)} min ${delayMin > 0 ? 'late' : 'early'}`;
}

function describeState(row: LiveCommuterTrain): string {
  const { state = 'departed', lastStationId, delayMin } = row;
  switch (state) {
    case 'not-started':
      return 'not started';
    case 'standing':
      return `at ${lastStationId}, ${describeDelay(delayMin)}`;
    case 'departed':
      return `left ${lastStationId}, ${describeDelay(delayMin)}`;
    case 'finished':
      return `finished at ${lastStationId}`;
    case 'cancelled':
      return 'cancelled';
  }
}

/**
 * Describes the feed's rows for `trainNo`, up to today's. An accepted report has
 * no effect if it was retracted, a further one exists or the run is cancelled.
 */
export async function fetchFeedSummary(
  ops: Ops,
  trainNo: string,
  now: Instant,
): Promise<string> {
  const query = new URLSearchParams({ trainNo }).toString();
  const lines = v
    .parse(feedRowsSchema, await ops.call('GET', `/runs?${query}`))
    .filter(({ serviceDate = '' }) => serviceDate <= dateAt(now))
    .map(
      (row) =>
        `Riders see the run of ${row.serviceDate}: ${describeState(row)}.`,
    );
  return lines.length > 0
    ? lines.join('\n')
    : `Riders see nothing live of ${trainNo}.`;
}
