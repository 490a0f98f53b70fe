import { countBelow } from '../binary-search';
import { type Hop, type Minute, type Stop, type Stops } from './hops';
import { MIN_CHANGE_MIN } from './journey';

/** Later than any train, yet an integer that engines need not box. */
export const NEVER: Minute = 2 ** 29;

interface Search {
  arrivals: Minute[];
  /** The stops to go on from. One that is reached sooner is added again. */
  queue: Stop[];
  destination: Stop | undefined;
  deadline: Minute;
}

/**
 * The soonest that a rider can be at each stop, by its index. Given a
 * destination, it leaves out what is too late to lead there.
 *
 * A train is followed only while the rider could not get on it further along
 * instead. That leaves a train or two on each link, however many run.
 */
export function earliestArrivals(
  stops: Stops,
  origin: Stop,
  leaveAt: Minute,
  destination?: Stop,
): Minute[] {
  const arrivals = new Array<Minute>(stops.size).fill(NEVER);
  // The first train needs no time to change to.
  arrivals[origin.index] = leaveAt - MIN_CHANGE_MIN;

  const search = { arrivals, queue: [origin], destination, deadline: NEVER };
  for (const stop of search.queue) boardAt(search, stop);
  return arrivals;
}

function boardAt(search: Search, stop: Stop): void {
  const { arrivals, deadline } = search;
  const soonest = readyAt(arrivals, stop);
  if (soonest > deadline) return;

  for (const { to, hops, departures } of stop.links) {
    if (soonest >= readyAt(arrivals, to)) continue;
    const firstIndex = countBelow(departures, soonest);
    for (let index = firstIndex; index < hops.length; index++) {
      const hop = hops[index];
      if (!hop || hop.departure >= readyAt(arrivals, to)) break;
      ride(search, hop);
    }
  }
}

function ride(search: Search, first: Hop): void {
  const { arrivals, queue, destination } = search;
  for (let hop: Hop | undefined = first; hop; hop = hop.next) {
    const { to, arrival } = hop;
    if (arrival > search.deadline || arrival >= readyAt(arrivals, to)) return;
    if (arrival < arrivalAt(arrivals, to)) {
      arrivals[to.index] = arrival;
      queue.push(to);
      if (to === destination) search.deadline = arrival;
    }
  }
}

export function arrivalAt(arrivals: readonly Minute[], stop: Stop): Minute {
  return arrivals[stop.index] ?? NEVER;
}

/** From when a rider can board a train at a stop. */
export function readyAt(arrivals: readonly Minute[], stop: Stop): Minute {
  return arrivalAt(arrivals, stop) + MIN_CHANGE_MIN;
}
