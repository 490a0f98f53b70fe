import type { Network, TrackSection } from '@jodi/railway/network';
import { destinationOf, originOf, runKey } from '@jodi/railway/runs';
import { MINUTE, type TimeWindow } from '@jodi/railway/time';
import { pathOfRun, type TrackPath } from '@jodi/railway/track';
import type { Plan } from '../../commuter';

/** One of the trains that a rake works. Its times allow for a late start. */
export interface Leg extends TimeWindow {
  /** Its `runKey`. */
  key: string;
  plan: Plan;
  path: TrackPath;
}

/** When a run is meant to leave and to arrive, as far as was announced. */
export function plannedTimes(plan: Plan): TimeWindow {
  const late = plan.lateStartMin * MINUTE;
  return {
    start: originOf(plan).scheduledDeparture + late,
    end: destinationOf(plan).scheduledArrival + late,
  };
}

/** The runs that are not cancelled, in the order in which a rake works them. */
export function inWorkingOrder(plans: readonly Plan[]): Plan[] {
  return plans
    .filter(({ status }) => status.kind !== 'cancelled')
    .sort(
      (a, b) => originOf(a).scheduledDeparture - originOf(b).scheduledDeparture,
    );
}

/** A rake's trains, each with the track that it covers. */
export function dutyOf(
  plans: readonly Plan[],
  network: Network,
  sections: readonly TrackSection[],
): Leg[] {
  return inWorkingOrder(plans).flatMap((plan) => {
    const path = pathOfRun(sections, network, plan);
    return path ? { key: runKey(plan), plan, path, ...plannedTimes(plan) } : [];
  });
}
