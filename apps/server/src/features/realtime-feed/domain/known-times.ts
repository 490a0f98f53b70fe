import type { StationId } from '@jodi/railway/network';
import { freshnessAt } from '@jodi/railway/runs';
import type { Instant } from '@jodi/railway/time';
import type { LiveRun } from '../../commuter';

interface Times {
  arrival?: Instant;
  departure?: Instant;
}

/**
 * The times of a run that a planner cannot take from the timetable. A train
 * that has long been silent has none, so that a guess never passes for live.
 */
export function knownTimes(
  { plan, position, state, call, ahead }: LiveRun,
  now: Instant,
): Map<StationId, Times> {
  const known = new Map<StationId, Times>();
  if (plan.isSpecial && state === 'not-started') {
    for (const each of plan.calls) known.set(each.stationId, each);
  }

  const isUnderWay = state === 'standing' || state === 'departed';
  if (isUnderWay && freshnessAt(now, position?.heardAt ?? now) === 'expired') {
    return known;
  }

  const hasArrived = state === 'standing' || state === 'finished';
  const willLeave = ahead.length > 0;
  if (hasArrived || willLeave) {
    known.set(call.stationId, {
      arrival: hasArrived ? position?.at : undefined,
      departure: willLeave ? call.departure : undefined,
    });
  }
  for (const each of ahead) known.set(each.stationId, each);
  return known;
}
