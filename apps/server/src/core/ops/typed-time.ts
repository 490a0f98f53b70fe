import {
  dateAt,
  DAY,
  instantOn,
  isServiceDate,
  SECOND,
  shiftDate,
  weekdayOf,
  type Instant,
  type ServiceDate,
} from '@jodi/railway/time';
import { isoInstantSchema } from '@jodi/railway/wire';
import * as v from 'valibot';

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'];

const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
];

const DAY_AND_TIME =
  /^(?:(\S+)(?: +|t))?([01]?\d|2[0-3])[:.]([0-5]\d)(?::([0-5]\d))?$/;

/**
 * Reads `today`, `tomorrow`, `yesterday`, the coming `fri`, or `2027-01-13`.
 *
 * @param firstDate A weekday is the first one on or after this date.
 * @throws if it is none of these.
 */
export function readDate(
  text: string,
  now: Instant,
  firstDate: ServiceDate = dateAt(now),
): ServiceDate {
  const word = text.trim().toLowerCase();
  if (isServiceDate(word)) return word;

  const today = dateAt(now);
  const near = NEAR_DAYS.indexOf(word);
  if (near >= 0) return shiftDate(today, near - 1);

  const weekday = WEEKDAYS.findIndex(
    (name) => word.length >= 3 && name.startsWith(word),
  );
  if (weekday >= 0) {
    return shiftDate(firstDate, (weekday - weekdayOf(firstDate) + 7) % 7);
  }

  throw new Error(
    `${JSON.stringify(text)} is not a date. Write today, tomorrow, friday or ${today}.`,
  );
}

/**
 * Reads `now`, `18:05`, `tomorrow 6:10` or an ISO time.
 *
 * @param earliest A time without a day is the first at or after this. By default
 * that is the nearest, so `23:58` typed just after midnight is last night's.
 * @throws if it is none of these.
 */
export function readTime(
  text: string,
  now: Instant,
  earliest: Instant = now - DAY / 2,
): Instant {
  const words = text.trim().toLowerCase();
  if (words === 'now') return now;
  if (v.is(isoInstantSchema, text)) return Date.parse(text);

  const match = DAY_AND_TIME.exec(words);
  if (!match) {
    throw new Error(
      `${JSON.stringify(text)} is not a time. Write now, 18:05 or "tomorrow 06:10".`,
    );
  }

  const [, day, hours, minutes, seconds = 0] = match;
  const instant =
    instantOn(
      readDate(day ?? 'today', now),
      Number(hours) * 60 + Number(minutes),
    ) +
    Number(seconds) * SECOND;
  return day ? instant : instant + Math.ceil((earliest - instant) / DAY) * DAY;
}
