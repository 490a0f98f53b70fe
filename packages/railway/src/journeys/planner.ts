import type { StationId, StationPair } from '../network';
import type { Run } from '../runs';
import { MINUTE, type Instant, type TimeWindow } from '../time';
import { ridesOn } from './change-stations';
import { earliestArrivals, NEVER } from './earliest-arrivals';
import { fewestTrains } from './fewest-trains';
import { createHopTable, minuteAt, type HopTable, type Minute } from './hops';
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
  const table = createHopTable(runs);

  return {
    journey: (pair, leaveAt) => plan(table, pair, minuteAt(leaveAt))?.journey,

    journeys(pair, { start, end }) {
      const byArrival = new Map<Minute, Journey>();
      let next = plan(table, pair, minuteAt(start));
      while (next && next.departure <= minuteAt(end)) {
        // A later start for the same arrival can only mean more changes.
        if (!byArrival.has(next.arrival)) {
          byArrival.set(next.arrival, next.journey);
        }
        next = plan(table, pair, next.departure + 1);
      }
      return [...byArrival.values()];
    },

    arrivals(fromId, leaveAt) {
      const reached = new Map<StationId, Instant>();
      const origin = table.stationNos.get(fromId);
      if (origin === undefined) return reached;

      const arrivals = earliestArrivals(table, origin, minuteAt(leaveAt));
      table.stationNos.forEach((station, stationId) => {
        const arrival = arrivals[station] ?? NEVER;
        if (station !== origin && arrival < NEVER) {
          reached.set(stationId, arrival * MINUTE);
        }
      });
      return reached;
    },
  };
}

function plan(
  table: HopTable,
  { fromId, toId }: StationPair,
  leaveAt: Minute,
): { journey: Journey; departure: Minute; arrival: Minute } | undefined {
  const origin = table.stationNos.get(fromId);
  const destination = table.stationNos.get(toId);
  if (origin === undefined || destination === undefined) return undefined;

  const arrivals = earliestArrivals(table, origin, leaveAt, destination);
  const arriveBy = arrivals[destination] ?? NEVER;
  if (origin === destination || arriveBy === NEVER) return undefined;

  const leg = fewestTrains(table, { origin, destination, leaveAt, arriveBy });
  return (
    leg && {
      journey: { rides: ridesOn(leg) },
      departure: leg.first.boardBy,
      arrival: arriveBy,
    }
  );
}
