import type { StationId } from '@jodi/railway/network';
import type { Visit } from './history';
import type { Timing } from './packed-visits';

/** A stored report, among those of one service date. */
export interface TimedReport extends Timing {
  trainNo: string;
  stationId: StationId;
  event: 'arrived' | 'departed';
}

/**
 * Each run's visits. Where only the arrival or the departure was reported, its
 * delay stands for the other's too, except that an early train waits.
 *
 * @param reports In the order of each run's calls, an arrival before a
 *   departure.
 */
export function reportedRuns(reports: readonly TimedReport[]): Visit[][] {
  const runs = new Map<string, Map<StationId, Visit>>();
  for (const { trainNo, stationId, event, scheduledAt, at } of reports) {
    const visits = runs.get(trainNo) ?? new Map<StationId, Visit>();
    const timing = { scheduledAt, at };
    const [arrival, departure] =
      event === 'arrived'
        ? [timing, { scheduledAt, at: Math.max(at, scheduledAt) }]
        : [visits.get(stationId)?.arrival ?? timing, timing];
    runs.set(trainNo, visits.set(stationId, { stationId, arrival, departure }));
  }
  return Array.from(runs.values(), (visits) => [...visits.values()]);
}
