import {
  firstHopFrom,
  type HopTable,
  type Minute,
  type StationNo,
} from './hops';
import { MIN_CHANGE_MIN } from './journey';

/** Later than any train, yet an integer that engines need not box. */
export const NEVER: Minute = 2 ** 30 - 1;

/**
 * The soonest that a rider can be at each station, by one pass over the hops
 * (Dibbelt and others' Connection Scan). Given a destination, it stops as soon
 * as that station's time is certain.
 */
export function earliestArrivals(
  table: HopTable,
  origin: StationNo,
  leaveAt: Minute,
  destination?: StationNo,
): Minute[] {
  const { hops, stationNos, runCount } = table;
  const arrivals = new Array<Minute>(stationNos.size).fill(NEVER);
  const isAboard = new Array<boolean | undefined>(runCount);
  let stopAt = NEVER;

  // The first train needs no time to change to.
  arrivals[origin] = leaveAt - MIN_CHANGE_MIN;

  for (let place = firstHopFrom(table, leaveAt); place < hops.length; place++) {
    const hop = hops[place];
    if (!hop || hop.departure >= stopAt) break;

    if (!isAboard[hop.runNo]) {
      const reached = arrivals[hop.from] ?? NEVER;
      if (reached > hop.boardBy - MIN_CHANGE_MIN) continue;
      isAboard[hop.runNo] = true;
    }
    if (hop.arrival < (arrivals[hop.to] ?? NEVER)) {
      arrivals[hop.to] = hop.arrival;
      if (hop.to === destination) stopAt = hop.arrival;
    }
  }

  arrivals[origin] = leaveAt;
  return arrivals;
}
