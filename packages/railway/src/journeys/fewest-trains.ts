import {
  firstHopFrom,
  type Hop,
  type HopTable,
  type Minute,
  type StationNo,
} from './hops';
import { MIN_CHANGE_MIN } from './journey';

/** A stretch on one train, and the rest of the way. */
export interface Leg {
  first: Hop;
  last: Hop;
  onward: Leg | undefined;
}

interface Trip {
  origin: StationNo;
  destination: StationNo;
  leaveAt: Minute;
  arriveBy: Minute;
}

/**
 * Of the ways to arrive in time, the one on the fewest trains that leaves last.
 * It works back from the destination, allowing one more train each round.
 */
export function fewestTrains(table: HopTable, trip: Trip): Leg | undefined {
  let legs = new Array<Leg | undefined>(table.stationNos.size);
  for (let round = 0; round < legs.length && !legs[trip.origin]; round++) {
    legs = withOneMoreTrain(table, trip, legs);
  }
  return legs[trip.origin];
}

/** `known` holds, for each station, the last way on that is still in time. */
function withOneMoreTrain(
  table: HopTable,
  { origin, destination, leaveAt, arriveBy }: Trip,
  known: readonly (Leg | undefined)[],
): (Leg | undefined)[] {
  const legs = known.slice();
  const exits = new Array<Hop | undefined>(table.runCount);
  let stopAt = leaveAt;

  for (let place = firstHopFrom(table, arriveBy + 1) - 1; place >= 0; place--) {
    const hop = table.hops[place];
    if (!hop || hop.departure < stopAt) break;

    const isInTime =
      hop.to === destination
        ? hop.arrival <= arriveBy
        : hop.arrival + MIN_CHANGE_MIN <= (known[hop.to]?.first.boardBy ?? 0);
    if (isInTime) exits[hop.runNo] = hop;

    const last = exits[hop.runNo];
    if (last && hop.boardBy > (legs[hop.from]?.first.boardBy ?? leaveAt - 1)) {
      const onward = last.to === destination ? undefined : known[last.to];
      legs[hop.from] = { first: hop, last, onward };
      if (hop.from === origin) stopAt = hop.boardBy;
    }
  }
  return legs;
}
