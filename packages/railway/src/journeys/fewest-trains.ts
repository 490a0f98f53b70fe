import { countBelow } from '../binary-search';
import { arrivalAt, readyAt } from './earliest-arrivals';
import { type Hop, type Minute, type Stop } from './hops';
import { MIN_CHANGE_MIN } from './journey';

/** A stretch on one train, and the rest of the way. */
export interface Leg {
  first: Hop;
  last: Hop;
  onward: Leg | undefined;
}

interface Search {
  arrivals: readonly Minute[];
  origin: Stop;
  /** By stop, the last way on from it that is still in time. */
  latest: (Leg | undefined)[];
  /** The legs that this round has found. */
  found: Leg[];
}

/**
 * Of the ways to arrive soonest, the one on the fewest trains that leaves last.
 * It works back from the destination, allowing one more train each round.
 */
export function fewestTrains(
  arrivals: readonly Minute[],
  origin: Stop,
  destination: Stop,
): Leg | undefined {
  const latest = new Array<Leg | undefined>(arrivals.length);
  const search: Search = { arrivals, origin, latest, found: [] };

  rideBack(search, destination, arrivalAt(arrivals, destination));
  while (search.found.length > 0 && !latest[origin.index]) {
    const round = search.found.filter(
      (leg) => leg === latest[leg.first.from.index],
    );
    search.found = [];
    for (const leg of round) {
      const { from, departure } = leg.first;
      rideBack(search, from, departure - MIN_CHANGE_MIN, leg);
    }
  }
  return latest[origin.index];
}

/** Notes where to board each train that can bring a rider to a stop in time. */
function rideBack(
  { arrivals, origin, latest, found }: Search,
  stop: Stop,
  arriveBy: Minute,
  onward?: Leg,
): void {
  // Minutes are integers, so this includes an arrival at `arriveBy`.
  const inTimeCount = countBelow(stop.arrivalsIn, arriveBy + 1);
  for (let index = inTimeCount - 1; index >= 0; index--) {
    const last = stop.hopsIn[index];
    if (!last || last.arrival < arrivalAt(arrivals, stop)) return;
    if (last.arrival <= departureOf(latest[origin.index])) return;

    let first: Hop | undefined = last;
    while (first && first.arrival >= arrivalAt(arrivals, first.to)) {
      const { from, departure } = first;
      if (
        departure >= readyAt(arrivals, from) &&
        departure > departureOf(latest[from.index])
      ) {
        const leg = { first, last, onward };
        latest[from.index] = leg;
        found.push(leg);
      }
      first = first.previous;
    }
  }
}

function departureOf(leg: Leg | undefined): Minute {
  return leg?.first.departure ?? 0;
}
