import { dateAt, startOfDate, type ServiceDate } from './india-time';
import { MINUTE, minutesBetween, type Instant } from './instant';

/** Minutes since the midnight that began a service date. May pass 1440. */
export type ServiceMinutes = number;

export const MINUTES_PER_DAY = 1440;

/** Reads `HH:MM`, whose hours may pass 23. */
export function parseServiceTime(text: string): ServiceMinutes {
  const colonIndex = text.indexOf(':');
  const hours = Number(text.slice(0, colonIndex));
  const minutes = Number(text.slice(colonIndex + 1));
  return hours * 60 + minutes;
}

/** Writes `HH:MM`, so that 00:21 on the following day is `24:21`. */
export function formatServiceTime(minutes: ServiceMinutes): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** When a timetable's time falls on a given service date. */
export function instantOn(date: ServiceDate, minutes: ServiceMinutes): Instant {
  return startOfDate(date) + minutes * MINUTE;
}

/** Minutes since the last midnight in India. */
export function minuteOfDay(instant: Instant): ServiceMinutes {
  return minutesBetween(startOfDate(dateAt(instant)), instant);
}
