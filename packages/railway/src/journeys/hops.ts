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

/** A station, with the trains through it. */
export interface Stop {
  /** Its place in the arrays that a search keeps. */
  index: number;
  /** In order of arrival. */
  hopsIn: Hop[];
  /** The hops to each stop that comes next, in order of departure. */
  links: { to: Stop; hops: Hop[] }[];
}

export type Stops = ReadonlyMap<StationId, Stop>;

export function stopsOf(runs: readonly Run[]): Stops {
  const stops = new Map<StationId, Stop>();
  const stopOf = ({ stationId }: Call): Stop => {
    const known = stops.get(stationId);
    const stop = known ?? { index: stops.size, hopsIn: [], links: [] };
    if (!known) stops.set(stationId, stop);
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

  for (const { hopsIn, links } of stops.values()) {
    hopsIn.sort((a, b) => a.arrival - b.arrival);
    for (const { hops } of links)
      hops.sort((a, b) => a.departure - b.departure);
  }
  return stops;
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
  else from.links.push({ to, hops: [hop] });
  to.hopsIn.push(hop);
  if (previous) previous.next = hop;
  return hop;
}
