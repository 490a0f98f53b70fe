import type { StationId } from '../network';
import type { Instant, ServiceDate, TimeWindow } from '../time';

/** A train's stop at one station on one day. */
export interface Call {
  stationId: StationId;
  scheduledArrival: Instant;
  scheduledDeparture: Instant;
  /** The best known time: expected where there is a report, else scheduled. */
  arrival: Instant;
  departure: Instant;
  isCancelled: boolean;
  /** The delay at this call, where it is known. Overrides the run's `delayMin`. */
  delayMin?: number;
}

/** Where a train was last reported. */
export interface Sighting {
  /** Its place in the run's calls. */
  callIndex: number;
  stationId: StationId;
  /** It was at the station, rather than on its way to the next. */
  isStanding: boolean;
  at: Instant;
}

export type RunStatus =
  | { kind: 'scheduled' }
  | { kind: 'late-start'; delayMin: number; isOutdated: boolean }
  | { kind: 'running'; delayMin: number; isOutdated: boolean; seen: Sighting }
  /** Reported too long ago to count as live, so its times are the timetable's. */
  | { kind: 'silent'; seen: Sighting }
  | { kind: 'finished' }
  | { kind: 'cancelled' };

/** One day's working of a train. */
export interface RunId {
  trainNo: string;
  serviceDate: ServiceDate;
}

export interface Run extends RunId {
  routeId: string;
  calls: readonly [Call, ...Call[]];
  status: RunStatus;
}

/** Gives the runs that can be under way in a window. */
export type RunsDuring = (window: TimeWindow) => readonly Run[];

/** Whether a run's times rest on a fresh report. */
export function isLive({ status }: Run): boolean {
  return status.kind === 'running' && !status.isOutdated;
}

/** Whether a run's times rest on word that is over five minutes old. */
export function isOutdated({ status }: Run): boolean {
  return 'isOutdated' in status && status.isOutdated;
}

export function runKey({ trainNo, serviceDate }: RunId): string {
  return `${trainNo}/${serviceDate}`;
}

/** A run's calls, each passed through a function. */
export function mapCalls(
  { calls: [first, ...rest] }: Run,
  change: (call: Call, index: number) => Call,
): Run['calls'] {
  return [change(first, 0), ...rest.map((call, i) => change(call, i + 1))];
}

/** Where a run really starts, or would have, had it not been cancelled. */
export function originOf({ calls }: Run): Call {
  return calls.find((call) => !call.isCancelled) ?? calls[0];
}

/** Where a run really ends, or would have, had it not been cancelled. */
export function destinationOf({ calls }: Run): Call {
  return (
    calls.findLast((call) => !call.isCancelled) ?? calls.at(-1) ?? calls[0]
  );
}

/** Whether a report shows that the train has gone from one of its calls. */
export function hasLeft({ status }: Run, callIndex: number): boolean {
  if (!('seen' in status)) return status.kind === 'finished';
  const { seen } = status;
  return seen.isStanding
    ? callIndex < seen.callIndex
    : callIndex <= seen.callIndex;
}
