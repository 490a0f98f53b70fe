import type { Network } from '@jodi/railway/network';
import {
  scheduledRunsOn,
  serviceDatesIn,
  withLiveReports,
  type CommuterSnapshot,
  type RunsDuring,
} from '@jodi/railway/runs';
import type { Instant } from '@jodi/railway/time';
import { oncePer, oncePerKey } from '@/core/once-per';

const timetableOf = oncePer(({ trips }: Network) =>
  oncePerKey((date) => scheduledRunsOn(trips, date)),
);

/**
 * The timetable, with as much of the feed as can still be trusted. Windows over
 * the same days get the same array, so that work done on it can be shared.
 */
export function knownRuns(
  network: Network,
  snapshot: CommuterSnapshot | undefined,
  now: Instant,
): RunsDuring {
  const runsOn = oncePerKey((dates) => {
    const scheduled = dates.split(',').flatMap(timetableOf(network));
    return snapshot
      ? withLiveReports(scheduled, snapshot, network, now).filter(
          ({ serviceDate }) => dates.includes(serviceDate),
        )
      : scheduled;
  });
  return (window) => runsOn(serviceDatesIn(window).join(','));
}
