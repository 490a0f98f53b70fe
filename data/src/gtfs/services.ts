import type { DaysMask, ServiceDate } from '@jodi/railway/time';
import * as v from 'valibot';
import {
  cell,
  DataError,
  groupRows,
  indexRows,
  readOptionalTable,
  readTable,
  type Folder,
} from '../table';
import { maskOf } from '../week';

/** A range of dates that includes both of its ends. */
export interface Period {
  start: ServiceDate;
  end: ServiceDate;
}

/** When a trip runs. */
export interface Service {
  daysMask: DaysMask;
  period: Period;
  /** The dates on which it departs from its week. */
  exceptions: ServiceDate[];
}

const WEEK = {
  monday: cell.flag,
  tuesday: cell.flag,
  wednesday: cell.flag,
  thursday: cell.flag,
  friday: cell.flag,
  saturday: cell.flag,
  sunday: cell.flag,
};

export const WEEKDAYS = Object.keys(WEEK) as (keyof typeof WEEK)[];

/** The dates that two periods share. */
export function overlap(a: Period, b: Period): Period {
  return {
    start: a.start > b.start ? a.start : b.start,
    end: a.end < b.end ? a.end : b.end,
  };
}

/** The services by id, within the dates that the feed vouches for. */
export function readServices(feed: Folder): Map<string, Service> {
  const [info] = readOptionalTable(feed('feed_info.txt'), {
    feed_publisher_name: v.optional(cell.text),
    feed_start_date: v.optional(cell.date),
    feed_end_date: v.optional(cell.date),
  });
  const rows = indexRows(
    readTable(feed('calendar.txt'), {
      service_id: cell.id,
      ...WEEK,
      start_date: cell.date,
      end_date: cell.date,
    }),
    (row) => row.service_id,
  );

  const exceptions = groupRows(
    readOptionalTable(feed('calendar_dates.txt'), {
      service_id: cell.id,
      date: cell.date,
    }),
    (row) => row.service_id,
  );

  // One that has only single dates keeps this empty week.
  const services = new Map<string, Service>();
  for (const [id, [{ date }]] of exceptions) {
    const period = { start: date, end: date };
    services.set(id, { daysMask: 0, period, exceptions: [] });
  }

  for (const [id, row] of rows) {
    const { start_date: start, end_date: end } = row;
    if (end < start) {
      throw new DataError(row.at, 'end_date is before start_date');
    }
    const { feed_start_date = start, feed_end_date = end } = info ?? {};
    services.set(id, {
      daysMask: maskOf(WEEKDAYS.map((day) => row[day])),
      period: overlap(
        { start, end },
        { start: feed_start_date, end: feed_end_date },
      ),
      exceptions: exceptions.get(id)?.map(({ date }) => date) ?? [],
    });
  }
  return services;
}
