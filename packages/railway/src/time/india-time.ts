import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { DAY, MINUTE, type Instant } from './instant';

/** A calendar day in India, `YYYY-MM-DD`. A run's is the day that it starts. */
export type ServiceDate = string;

// India has no summer time, and Hermes cannot be trusted with named zones.
const UTC_OFFSET = 330 * MINUTE;

/** ISO 8601 in India time, to the second, whatever the machine's own zone. */
export function formatIso(instant: Instant): string {
  return `${new Date(instant + UTC_OFFSET).toISOString().slice(0, 19)}+05:30`;
}

/** `HH:mm` as a station clock shows it. */
export function formatClock(instant: Instant): string {
  return formatIso(instant).slice(11, 16);
}

/** The date in India at an instant. */
export function dateAt(instant: Instant): ServiceDate {
  return formatIso(instant).slice(0, 10);
}

/** The midnight at which a date begins in India. */
export function startOfDate(date: ServiceDate): Instant {
  return Date.parse(date) - UTC_OFFSET;
}

/** The date so many days later, or earlier for a negative count. */
export function shiftDate(date: ServiceDate, days: number): ServiceDate {
  return dateAt(startOfDate(date) + days * DAY);
}

/** Whether text is `YYYY-MM-DD` and names a day that exists. */
export function isServiceDate(text: string): boolean {
  const midnight = startOfDate(text);
  return (
    /^[1-9]/.test(text) && !Number.isNaN(midnight) && dateAt(midnight) === text
  );
}

/** Monday is 0 and Sunday 6. */
export function weekdayOf(date: ServiceDate): number {
  return getISODay(parseISO(date)) - 1;
}
