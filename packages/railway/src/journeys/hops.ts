import type { StationId } from '../network';
import { hasLeft, type Call, type Run } from '../runs';
import { MINUTE, type Instant } from '../time';

/** Whole minutes since the epoch: plans are made by the times riders see. */
export type Minute = number;

/** A station's place in the arrays that a search keeps. */
export type StationNo = number;

/** A train's move from one call that riders can use to the next. */
export interface Hop {
  from: StationNo;
  to: StationNo;
  runNo: number;
  /** Neither this nor `arrival` runs backwards, even if the reports do. */
  departure: Minute;
  arrival: Minute;
  /** The departure that riders are shown, so never later than `departure`. */
  boardBy: Minute;
  run: Run;
  fromCall: Call;
  toCall: Call;
  /** The same train's following hop. */
  next: Hop | undefined;
}

export interface HopTable {
  /** In order of departure. */
  hops: readonly Hop[];
  stationNos: ReadonlyMap<StationId, StationNo>;
  runCount: number;
}

export function minuteAt(instant: Instant): Minute {
  return Math.floor(instant / MINUTE);
}

export function createHopTable(runs: readonly Run[]): HopTable {
  const hops: Hop[] = [];
  const stationNos = new Map<StationId, StationNo>();
  const numberOf = ({ stationId }: Call): StationNo => {
    const stationNo = stationNos.get(stationId) ?? stationNos.size;
    if (stationNo === stationNos.size) stationNos.set(stationId, stationNo);
    return stationNo;
  };

  runs.forEach((run, runNo) => {
    const [first, ...rest] = run.calls.filter(
      (call, index) => !call.isCancelled && !hasLeft(run, index),
    );
    if (!first) return;

    let previous: Hop | undefined;
    for (const toCall of rest) {
      const fromCall = previous?.toCall ?? first;
      const boardBy = minuteAt(fromCall.departure);
      const departure = Math.max(boardBy, previous?.arrival ?? boardBy);
      const hop: Hop = {
        from: previous?.to ?? numberOf(first),
        to: numberOf(toCall),
        runNo,
        departure,
        arrival: Math.max(departure, minuteAt(toCall.arrival)),
        boardBy,
        run,
        fromCall,
        toCall,
        next: undefined,
      };
      if (previous) previous.next = hop;
      hops.push(hop);
      previous = hop;
    }
  });

  hops.sort((a, b) => a.departure - b.departure);
  return { hops, stationNos, runCount: runs.length };
}

/** The place of the first hop that leaves at or after a minute. */
export function firstHopFrom({ hops }: HopTable, minute: Minute): number {
  let low = 0;
  let high = hops.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((hops[middle]?.departure ?? minute) < minute) low = middle + 1;
    else high = middle;
  }
  return low;
}
