import type { ScheduledStop } from '@jodi/railway/network';
import {
  formatServiceTime,
  MINUTES_PER_DAY,
  type ServiceMinutes,
} from '@jodi/railway/time';
import * as v from 'valibot';
import { cell, DataError, follow, indexRows, type Row } from '../table';
import type { FeedStop } from './stops';

// A run is looked for on its service date and the next, and no later.
const time = v.undefinedable(
  v.pipe(cell.time, v.ltValue(2 * MINUTES_PER_DAY, 'is not before 48:00')),
);

export const STOP_TIME_COLUMNS = {
  trip_id: cell.id,
  stop_id: cell.id,
  stop_sequence: cell.whole,
  arrival_time: time,
  departure_time: time,
  pickup_type: v.optional(cell.whole),
  drop_off_type: v.optional(cell.whole),
};

type StopTime = Row<typeof STOP_TIME_COLUMNS>;

const NOT_ALLOWED = 1;
const LONGEST_HOP_OVER_MIDNIGHT_MIN = 120;

const isForRiders = (row: StopTime): boolean =>
  row.pickup_type !== NOT_ALLOWED || row.drop_off_type !== NOT_ALLOWED;

/**
 * One trip's calls, in order. A spreadsheet saves 24:05 as 00:05, so a time
 * that falls back at midnight is read as the next day's.
 *
 * @throws DataError if its times run backwards anywhere else.
 */
export function callsOf(
  rows: readonly StopTime[],
  stops: ReadonlyMap<string, FeedStop>,
): ScheduledStop[] {
  indexRows(rows, (row) => `stop ${row.stop_sequence} of ${row.trip_id}`);

  let latest: ServiceMinutes = 0;
  function advance(row: StopTime, given?: ServiceMinutes): string {
    if (given === undefined) {
      throw new DataError(
        row.at,
        'arrival_time and departure_time are both empty',
      );
    }
    const isNextDay = given < latest;
    const hop = given + (isNextDay ? MINUTES_PER_DAY : 0) - latest;
    if (isNextDay && (hop < 0 || hop > LONGEST_HOP_OVER_MIDNIGHT_MIN)) {
      throw new DataError(
        row.at,
        `${row.trip_id} goes back in time, from ${formatServiceTime(latest)} to ${formatServiceTime(given)}`,
      );
    }
    latest += hop;
    return formatServiceTime(latest);
  }

  return rows
    .filter(isForRiders)
    .sort((a, b) => a.stop_sequence - b.stop_sequence)
    .map((row) => ({
      stationId: follow(row, 'stop_id', stops, 'stops.txt').code,
      arr: advance(row, row.arrival_time ?? row.departure_time),
      dep: advance(row, row.departure_time ?? row.arrival_time),
    }));
}
