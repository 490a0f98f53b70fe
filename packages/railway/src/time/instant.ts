/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** Tells the time. Handed in, so that tests and the simulator can set it. */
export type Clock = () => Instant;

/** A stretch of time that includes both of its ends. */
export interface TimeWindow {
  start: Instant;
  end: Instant;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const WEEK = 7 * DAY;

/**
 * Minutes between two instants as a clock face shows them, so that a delay or
 * a countdown always agrees with the times printed beside it.
 */
export function minutesBetween(earlier: Instant, later: Instant): number {
  return Math.floor(later / MINUTE) - Math.floor(earlier / MINUTE);
}
