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
  cell.ungrouped,
  v.regex(/^[01]{1,7}$/, NOT_A_WEEK),
  v.includes('1', 'has no running day'),
);

const platform = v.pipe(
  cell.id,
  v.regex(/^\d\d?[A-Z]?$/, 'is not a platform such as 4 or 6A'),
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
  usual_platform: v.optional(platform),
};

export type CallRow = Row<typeof CALL_COLUMNS>;

const EVENTS = [
  ['arrives', 'arrival_days', 'origin_code'],
  ['departs', 'departure_days', 'destination_code'],
] as const;

export const callKey = (row: CallRow): string =>
  `${row.train_no} at ${row.terminal}`;

/** A table of terminal calls, by train number and then terminal. */
export function readCallTable(file: TableFile): CallRow[] {
  const rows = readTable(file, CALL_COLUMNS);

  // A spreadsheet saves 0000010 as 10. Where zeros survived, a short week is a slip.
  const hasKeptZeros = rows.some((row) =>
    EVENTS.some(([, days]) => row[days]?.startsWith('0')),
  );

  for (const row of rows) {
    if (!row.arrives && !row.departs) {
      throw new DataError(row.at, 'arrives and departs are both empty');
    }
    for (const [time, days, end] of EVENTS) {
      if (!row[time] && row[end] !== row.terminal) {
        throw new DataError(
          row.at,
          `${time} is empty, but ${end} is not ${row.terminal}`,
        );
      }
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

  indexRows(rows, callKey);
  return rows.sort((a, b) => (callKey(a) < callKey(b) ? -1 : 1));
}
