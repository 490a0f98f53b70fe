import type { TerminalCall, WeeklyTime } from '@jodi/railway/network';
import type { Folder, Warn } from '../table';
import { maskOf } from '../week';
import { readCallTable } from './call-table';
import { readExpressNames } from './express-names';

interface TerminalAssets {
  calls: TerminalCall[];
  /** Kept apart from the calls, so that the server cannot show one. */
  usualPlatforms: Record<string, string>;
}

function weeklyTime(time?: string, days?: string): WeeklyTime | null {
  if (!time || !days) return null;
  return { time, daysMask: maskOf(Array.from(days, (day) => day === '1')) };
}

export function readTerminalCalls(tables: Folder, warn: Warn): TerminalAssets {
  const rows = readCallTable(tables('terminal-calls.csv'));
  const namesFor = readExpressNames(tables, warn);

  return {
    calls: rows.map((row) => ({
      terminalCode: row.terminal,
      trainNo: row.train_no,
      arrival: weeklyTime(row.arrives, row.arrival_days),
      departure: weeklyTime(row.departs, row.departure_days),
      ...namesFor(row),
    })),
    usualPlatforms: Object.fromEntries(
      rows.flatMap(({ terminal, train_no, usual_platform }) =>
        usual_platform ? [[`${terminal} ${train_no}`, usual_platform]] : [],
      ),
    ),
  };
}
