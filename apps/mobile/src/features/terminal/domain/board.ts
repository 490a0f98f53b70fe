import {
  isOnBoard,
  minutesLate,
  movementTime,
  standingOf,
  type Standing,
} from '@jodi/railway/board';
import type { Localized } from '@jodi/railway/language';
import type { TerminalCode } from '@jodi/railway/network';
import type { Freshness } from '@jodi/railway/runs';
import type { Instant } from '@jodi/railway/time';
import type { TerminalMovement } from '@jodi/railway/wire';

/** One of the six boards. */
export interface BoardChoice {
  code: TerminalCode;
  kind: TerminalMovement['kind'];
}

export interface BoardRow extends TerminalMovement {
  /** The expired `expected` time of a late train. The row is sorted by it. */
  lastExpectedAt?: Instant;
}

const STILL_EXPECTED: Standing[] = ['early', 'onTime', 'late'];

/** With its scheduled time, as a train that is a day late is listed twice. */
export function movementKey({
  trainNo,
  kind,
  scheduled,
}: TerminalMovement): string {
  return `${trainNo} ${kind} ${scheduled}`;
}

/** Where an arrival comes from, or a departure goes. */
export function farEnd(movement: TerminalMovement): Localized | undefined {
  return movement.kind === 'ARR' ? movement.origin : movement.destination;
}

function getSortTime(row: BoardRow): Instant {
  return row.lastExpectedAt ?? movementTime(row);
}

// What has happened stays true. A forecast and a platform do not.
function removeForecast(movement: TerminalMovement): BoardRow {
  const { status } = movement;
  if (status === 'ARRIVED' || status === 'DEPARTED') return movement;
  return {
    ...movement,
    expected: null,
    platform: null,
    previousPlatform: null,
    lastExpectedAt:
      minutesLate(movement) > 0 ? movementTime(movement) : undefined,
  };
}

/** The rows of an answer that can still be shown, once each, soonest first. */
export function listedRows(
  rows: readonly TerminalMovement[],
  freshness: Freshness,
  now: Instant,
): BoardRow[] {
  const unique = new Map(rows.map((row) => [movementKey(row), row]));
  return [...unique.values()]
    .filter((row) => isOnBoard(row, now))
    .map((row) => (freshness === 'expired' ? removeForecast(row) : row))
    .sort((a, b) => getSortTime(a) - getSortTime(b));
}

/** How many rows are above the next train. With none to come, none are. */
export function countEarlier(rows: readonly BoardRow[], now: Instant): number {
  const next = rows.findIndex(
    (row) =>
      getSortTime(row) >= now || STILL_EXPECTED.includes(standingOf(row, now)),
  );
  return Math.max(0, next);
}
