import { changesOf, createPlanner, type Journey } from '@jodi/railway/journeys';
import type { StationPair } from '@jodi/railway/network';
import { destinationOf, originOf, type Run } from '@jodi/railway/runs';
import { DAY, type Instant, type TimeWindow } from '@jodi/railway/time';
import { oncePer } from '@/core/once-per';

const LONGEST_SENSIBLE_WAIT_MIN = 120;

export const plannerFor = oncePer(createPlanner);

function isSensible(journey: Journey): boolean {
  return changesOf(journey).every(
    ({ waitMin }) => waitMin <= LONGEST_SENSIBLE_WAIT_MIN,
  );
}

/**
 * The runs that a journey can use if it leaves from `start` and arrives by
 * `deadline`. A planner builds in time proportional to its runs.
 */
export function selectUsableRuns(
  runs: readonly Run[],
  start: Instant,
  deadline: Instant,
): readonly Run[] {
  // Returning `runs` itself lets every pair share its planner.
  if (deadline === Infinity) return runs;
  return runs.filter(
    (run) =>
      originOf(run).departure <= deadline &&
      destinationOf(run).arrival >= start,
  );
}

/**
 * The best journeys that leave in a window. One that means hours on a platform
 * is offered only where a whole day has no other.
 */
export function sensibleJourneys(
  runs: readonly Run[],
  pair: StationPair,
  window: TimeWindow,
): Journey[] {
  const planner = plannerFor(runs);
  const journeys = planner.journeys(pair, window);
  if (journeys.some(isSensible)) return journeys.filter(isSensible);

  const wholeDay = { start: window.start, end: window.start + DAY };
  const hasSensibleJourneyInDay = planner
    .journeys(pair, wholeDay)
    .some(isSensible);
  return hasSensibleJourneyInDay ? [] : journeys;
}
