import type { TerminalCall } from '../network';
import {
  DAY,
  instantOn,
  parseServiceTime,
  runsOn,
  type Instant,
  type ServiceDate,
} from '../time';

/** When a train is scheduled at a terminal. */
export interface CallTimes {
  /** Null where the train starts. */
  arrival: Instant | null;
  /** Null where the train ends. */
  departure: Instant | null;
}

/** The times of a call that begins on a date, if it is made that day. */
export function timesOn(
  { arrival, departure }: TerminalCall,
  date: ServiceDate,
): CallTimes | undefined {
  const first = arrival ?? departure;
  if (!first || !runsOn(first.daysMask, date)) return undefined;

  // A halt may span midnight.
  const instantOf = (time: string): Instant =>
    instantOn(date, parseServiceTime(time)) + (time < first.time ? DAY : 0);

  return {
    arrival: arrival && instantOf(arrival.time),
    departure: departure && instantOf(departure.time),
  };
}
