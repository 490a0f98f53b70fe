import { changesOf, createPlanner, type Journey } from '@jodi/railway/journeys';
import type { StationPair } from '@jodi/railway/network';
import type { Run } from '@jodi/railway/runs';
import { DAY, minutesBetween, type TimeWindow } from '@jodi/railway/time';
import { oncePer } from '@/core/once-per';

const LONGEST_SENSIBLE_WAIT_MIN = 120;

export const plannerFor = oncePer(createPlanner);

/**
 * The best journeys that leave in a window. One that means hours on a platform
 * is offered only where a whole day has no other.
 */
export function sensibleJourneys(
  runs: readonly Run[],
  pair: StationPair,
  { start, end }: TimeWindow,
): Journey[] {
  const best = plannerFor(runs).journeys(pair, {
    start,
    end: Math.max(end, start + DAY),
  });
  const sensible = best.filter((journey) =>
    changesOf(journey).every(
      ({ waitMin }) => waitMin <= LONGEST_SENSIBLE_WAIT_MIN,
    ),
  );
  return (sensible.length > 0 ? sensible : best).filter(
    ({ rides: [first] }) => minutesBetween(first.board.departure, end) >= 0,
  );
}
