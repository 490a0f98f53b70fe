import type { StationId, StationPair } from '../network';
import type { Run } from '../runs';
import { MINUTE, type Instant, type TimeWindow } from '../time';
import { ridesOn } from './change-stations';
import { arrivalAt, earliestArrivals, NEVER } from './earliest-arrivals';
import { fewestTrains } from './fewest-trains';
import { minuteAt, stopsOf, type Minute, type Stops } from './hops';
import type { Journey } from './journey';

/**
 * Plans by the best known times, to the minute: a train shown as 18:05 can
 * still be caught at 18:05:40.
 */
export interface Planner {
  /**
   * The journey that arrives first. Of several, the one with the fewest changes
   * and then the latest start.
   */
  journey: (pair: StationPair, leaveAt: Instant) => Journey | undefined;
  /** Each journey that is the best at some time and leaves in the window. */
  journeys: (pair: StationPair, window: TimeWindow) => Journey[];
  /** The soonest arrival at each other station that can be reached. */
  arrivals: (
    fromId: StationId,
    leaveAt: Instant,
  ) => ReadonlyMap<StationId, Instant>;
}

/** A planner that uses no cancelled call, and no train that has already left. */
export function createPlanner(runs: readonly Run[]): Planner {
  const stops = stopsOf(runs);
  return {
    journey: (pair, leaveAt) =>
      bestPlan(stops, pair, minuteAt(leaveAt))?.journey,
    journeys: (pair, window) => journeysIn(stops, pair, window),
    arrivals: (fromId, leaveAt) => arrivalsFrom(stops, fromId, leaveAt),
  };
}

function bestPlan(
  stops: Stops,
  { fromId, toId }: StationPair,
  leaveAt: Minute,
): { journey: Journey; departure: Minute; arrival: Minute } | undefined {
  const origin = stops.get(fromId);
  const destination = stops.get(toId);
  if (!origin || !destination || origin === destination) return undefined;

  const arrivals = earliestArrivals(stops, origin, leaveAt, destination);
  const arrival = arrivalAt(arrivals, destination);
  const leg = fewestTrains(arrivals, origin, destination);
  if (!leg) return undefined;
  return {
    journey: { rides: ridesOn(leg) },
    departure: leg.first.departure,
    arrival,
  };
}

function journeysIn(
  stops: Stops,
  pair: StationPair,
  { start, end }: TimeWindow,
): Journey[] {
  const byArrival = new Map<Minute, Journey>();
  let plan = bestPlan(stops, pair, minuteAt(start));
  while (plan && plan.departure <= minuteAt(end)) {
    // A later start for the same arrival can only mean more changes.
    if (!byArrival.has(plan.arrival)) byArrival.set(plan.arrival, plan.journey);
    plan = bestPlan(stops, pair, plan.departure + 1);
  }
  return [...byArrival.values()];
}

function arrivalsFrom(
  stops: Stops,
  fromId: StationId,
  leaveAt: Instant,
): Map<StationId, Instant> {
  const reached = new Map<StationId, Instant>();
  const origin = stops.get(fromId);
  if (!origin) return reached;

  const arrivals = earliestArrivals(stops, origin, minuteAt(leaveAt));
  for (const [stationId, stop] of stops) {
    const arrival = arrivalAt(arrivals, stop);
    if (stop !== origin && arrival < NEVER) {
      reached.set(stationId, arrival * MINUTE);
    }
  }
  return reached;
}
