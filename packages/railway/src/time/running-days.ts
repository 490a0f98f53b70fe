import { weekdayOf, type ServiceDate } from './india-time';

/** Seven bits, one for each weekday. Bit 0 is Monday. */
export type DaysMask = number;

export const EVERY_DAY: DaysMask = 0b111_1111;

export function includesWeekday(daysMask: DaysMask, weekday: number): boolean {
  return (daysMask & (1 << weekday)) !== 0;
}

/** Whether a train with these running days starts a run on a date. */
export function runsOn(daysMask: DaysMask, date: ServiceDate): boolean {
  return includesWeekday(daysMask, weekdayOf(date));
}

/** The weekdays in a mask, from Monday as 0. */
export function weekdaysIn(daysMask: DaysMask): number[] {
  return [0, 1, 2, 3, 4, 5, 6].filter((weekday) =>
    includesWeekday(daysMask, weekday),
  );
}
