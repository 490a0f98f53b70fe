import {
  dateAt,
  DAY,
  HOUR,
  shiftDate,
  type Instant,
  type ServiceDate,
} from '@jodi/railway/time';
import { Refusal } from '../../../core/refusal';
import { scheduledEndOf, type FindPlan } from './plan';

/** A train's run on one date, or its runs on a range of dates. */
export interface RunRange {
  trainNo: string;
  /** Absent: today's run, or last night's until an hour after its end. */
  serviceDate?: ServiceDate;
  /** The last date of a range. */
  until?: ServiceDate;
}

const MOST_DAYS_AHEAD = 90;

function currentDate(
  trainNo: string,
  findPlan: FindPlan,
  now: Instant,
): ServiceDate {
  const lastNight = findPlan({ trainNo, serviceDate: dateAt(now - DAY) });
  return lastNight && now <= scheduledEndOf(lastNight) + HOUR
    ? lastNight.serviceDate
    : dateAt(now);
}

/** @throws Refusal if the range is backwards, past or too far ahead. */
export function datesIn(
  { trainNo, serviceDate, until }: RunRange,
  findPlan: FindPlan,
  now: Instant,
): ServiceDate[] {
  const first = serviceDate ?? currentDate(trainNo, findPlan, now);
  const last = until ?? first;
  if (last < first) throw new Refusal(`${last} is before ${first}`);
  if (first < dateAt(now - DAY)) throw new Refusal(`${first} is in the past`);
  if (last > dateAt(now + MOST_DAYS_AHEAD * DAY)) {
    throw new Refusal(`${last} is over ${MOST_DAYS_AHEAD} days ahead`);
  }

  const dates = [];
  for (let date = first; date <= last; date = shiftDate(date, 1)) {
    dates.push(date);
  }
  return dates;
}

/** `on 2027-01-13`, or `from 2027-01-13 to 2027-01-15`. */
export function describeDates(dates: readonly ServiceDate[]): string {
  const ends = [dates[0], dates.at(-1)];
  return dates.length === 1
    ? `on ${dates.join()}`
    : `from ${ends.join(' to ')}`;
}
