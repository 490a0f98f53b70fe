import type { StationId } from '../network';
import { hasLeft, type Call, type Run } from '../runs';
import { MINUTE, type Instant } from '../time';

/** Whole minutes since the epoch: plans are made by the times riders see. */
export type Minute = number;

export function minuteAt(instant: Instant): Minute {
  return Math.floor(instant / MINUTE);
}

/** A train's move from one call that riders can use to the next. */
export interface Hop {
  from: Stop;
  to: Stop;
  departure: Minute;
  arrival: Minute;
  previous: Hop | undefined;
  next: Hop | undefined;
  run: Run;
  fromCall: Call;
  toCall: Call;
}

/** The hops from one stop to a next one. */
interface Link {
  to: Stop;
  /** In order of departure. */
  hops: Hop[];
  /** The departure of each of `hops`, for binary search. */
  departures: Minute[];
}

/** A station, with the trains through it. */
export interface Stop {
  /** Its index in the arrays that a search keeps. */
  index: number;
  /** In order of arrival. */
  hopsIn: Hop[];
  /** The arrival of each of `hopsIn`, for binary search. */
  arrivalsIn: Minute[];
  links: Link[];
}

export type Stops = ReadonlyMap<StationId, Stop>;

export function stopsOf(runs: readonly Run[]): Stops {
  const stops = new Map<StationId, Stop>();
  const stopOf = ({ stationId }: Call): Stop => {
    const known = stops.get(stationId);
    if (known) return known;
    const stop = { index: stops.size, hopsIn: [], arrivalsIn: [], links: [] };
    stops.set(stationId, stop);
    return stop;
  };

  for (const run of runs) {
    const [first, ...rest] = usableCalls(run);
    if (!first) continue;
    let previous: Hop | undefined;
    for (const toCall of rest) {
      const fromCall = previous?.toCall ?? first;
      previous = connect({
        from: previous?.to ?? stopOf(first),
        to: stopOf(toCall),
        departure: minuteAt(fromCall.departure),
        arrival: minuteAt(toCall.arrival),
        previous,
        next: undefined,
        run,
        fromCall,
        toCall,
      });
    }
  }

  stops.forEach(sortHops);
  return stops;
}

function sortHops(stop: Stop): void {
  stop.hopsIn.sort((a, b) => a.arrival - b.arrival);
  stop.arrivalsIn = stop.hopsIn.map(({ arrival }) => arrival);
  for (const link of stop.links) {
    link.hops.sort((a, b) => a.departure - b.departure);
    link.departures = link.hops.map(({ departure }) => departure);
  }
}

/** A call that the reports put before an earlier one is nothing to plan by. */
function usableCalls(run: Run): Call[] {
  let latest = 0;
  return run.calls.filter((call, index) => {
    const isUsable =
      !call.isCancelled && !hasLeft(run, index) && call.arrival >= latest;
    if (isUsable) latest = call.departure;
    return isUsable;
  });
}

function connect(hop: Hop): Hop {
  const { from, to, previous } = hop;
  const link = from.links.find((each) => each.to === to);
  if (link) link.hops.push(hop);
  else from.links.push({ to, hops: [hop], departures: [] });
  to.hopsIn.push(hop);
  if (previous) previous.next = hop;
  return hop;
}
