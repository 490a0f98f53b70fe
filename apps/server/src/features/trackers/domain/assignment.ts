import type { Network } from '@jodi/railway/network';
import { destinationOf } from '@jodi/railway/runs';
import { formatClock, type Instant } from '@jodi/railway/time';
import { Refusal } from '../../../core/refusal';
import {
  datesIn,
  describeDates,
  type FindPlan,
  type Plan,
  type RunRange,
} from '../../commuter';
import { inWorkingOrder, plannedTimes } from './duty';

/** Says that a train is worked by the rake that carries a tracker. */
export interface Assignment extends RunRange {
  /** The name of the tracker's key. */
  tracker: string;
}

/**
 * The runs in a range, which skips the days on which the train rests.
 *
 * @throws Refusal if there are none.
 */
export function runsIn(
  range: RunRange,
  network: Network,
  findPlan: FindPlan,
  now: Instant,
): Plan[] {
  const { trainNo } = range;
  const dates = datesIn(range, findPlan, now);
  const runs = dates.flatMap(
    (serviceDate) => findPlan({ trainNo, serviceDate }) ?? [],
  );
  if (runs.length > 0) return runs;

  throw new Refusal(
    network.trip(trainNo)
      ? `Train ${trainNo} does not run ${describeDates(dates)}`
      : `Train ${trainNo} is unknown`,
  );
}

/** @throws Refusal if one rake would have to work two of the runs at once. */
export function checkWorkable(tracker: string, plans: readonly Plan[]): void {
  const ordered = inWorkingOrder(plans);
  ordered.forEach((later, index) => {
    const earlier = ordered[index - 1];
    if (!earlier) return;

    const { start } = plannedTimes(later);
    const end = destinationOf(earlier).scheduledArrival;
    if (start >= end) return;
    throw new Refusal(
      `${tracker} cannot work both trains on ${later.serviceDate}: ${later.trainNo} leaves at ${formatClock(start)}, and ${earlier.trainNo} runs until ${formatClock(end)}`,
    );
  });
}
