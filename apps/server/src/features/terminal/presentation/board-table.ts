import { standingOf, type Standing } from '@jodi/railway/board';
import {
  dateAt,
  formatClock,
  minutesBetween,
  type Instant,
} from '@jodi/railway/time';
import type { TerminalMovement } from '@jodi/railway/wire';
import * as v from 'valibot';
import { formatTable } from '../../../core';
import { movementsSchema } from './schemas';

const HEADINGS = [
  'Train',
  'Name',
  'Kind',
  'Scheduled',
  'Expected',
  'Platform',
  'Status',
];

const WORDS: Record<Standing, string> = {
  scheduled: 'Scheduled',
  early: 'Early',
  onTime: 'On time',
  late: 'Late',
  overdue: 'No recent report',
  arrived: 'Arrived',
  departed: 'Departed',
  cancelled: 'Cancelled',
};

function cellsOf(row: TerminalMovement, now: Instant): string[] {
  const { platform, previousPlatform } = row;
  const scheduled = Date.parse(row.scheduled);
  const expected = row.expected && Date.parse(row.expected);
  const delay = expected ? minutesBetween(scheduled, expected) : 0;
  return [
    row.trainNo,
    row.trainName.en,
    row.kind,
    `${dateAt(scheduled)} ${formatClock(scheduled)}`,
    (expected ? formatClock(expected) : '') +
      (delay > 0 ? ` (+${delay} min)` : ''),
    (platform ?? '') + (previousPlatform ? ` (was ${previousPlatform})` : ''),
    WORDS[standingOf(row, now)],
  ];
}

/** The rows in one of the server's answers, as a table. */
export function formatBoard(answer: unknown, now: Instant): string {
  const rows = v.parse(movementsSchema, answer);
  return formatTable(
    HEADINGS,
    rows.map((row) => cellsOf(row, now)),
  );
}
