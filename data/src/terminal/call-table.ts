import { TERMINAL_CODES } from '@jodi/railway/network';
import { formatServiceTime, MINUTES_PER_DAY } from '@jodi/railway/time';
import * as v from 'valibot';
import {
  cell,
  DataError,
  indexRows,
  readTable,
  type Row,
  type TableFile,
} from '../table';

const timeOfDay = v.pipe(
  cell.time,
  v.ltValue(MINUTES_PER_DAY, 'is not before 24:00'),
  v.transform(formatServiceTime),
);

const NOT_A_WEEK = 'is not seven 1s and 0s from Monday, such as 1111100';

const week = v.pipe(
  cell.numeral,
  v.regex(/^[01]{1,7}$/, NOT_A_WEEK),
  v.includes('1', 'has no running day'),
);

export const CALL_COLUMNS = {
  terminal: cell.oneOf(TERMINAL_CODES),
  train_no: cell.trainNo,
  name: cell.text,
  origin_code: cell.code,
  origin: cell.text,
  destination_code: cell.code,
  destination: cell.text,
  arrives: v.undefinedable(timeOfDay),
  arrival_days: v.undefinedable(week),
  departs: v.undefinedable(timeOfDay),
  departure_days: v.undefinedable(week),
  usual_platform: v.optional(v.pipe(cell.numeral, v.toUpperCase())),
};

export type CallRow = Row<typeof CALL_COLUMNS>;

const EVENTS = [
  ['arrives', 'arrival_days'],
  ['departs', 'departure_days'],
] as const;

/** A table of terminal calls, keyed like `12723 at SC`, in that order. */
export function readCallTable(file: TableFile): Map<string, CallRow> {
  const rows = readTable(file, CALL_COLUMNS);

  // A spreadsheet saves 0000010 as 10. Where zeros survived, a short week is a slip.
  const hasKeptZeros = rows.some((row) =>
    EVENTS.some(([, days]) => row[days]?.startsWith('0')),
  );

  for (const row of rows) {
    if (!row.arrives && !row.departs) {
      throw new DataError(row.at, 'arrives and departs are both empty');
    }
    for (const [time, days] of EVENTS) {
      const digits = row[days];
      if (!row[time] !== !digits) {
        throw new DataError(
          row.at,
          `give both ${time} and ${days}, or neither`,
        );
      }
      if (digits && digits.length < 7 && hasKeptZeros) {
        throw new DataError(row.at, `${days} "${digits}" ${NOT_A_WEEK}`);
      }
      row[days] = digits?.padStart(7, '0');
    }
  }

  const calls = indexRows(rows, (row) => `${row.train_no} at ${row.terminal}`);
  return new Map([...calls].sort(([a], [b]) => a.localeCompare(b, 'en')));
}
