import {
  isOnBoard,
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

// What has happened stays true. A forecast and a platform do not.
function withoutForecast(movement: TerminalMovement): TerminalMovement {
  const { status } = movement;
  if (status === 'ARRIVED' || status === 'DEPARTED') return movement;
  return {
    ...movement,
    expected: null,
    platform: null,
    previousPlatform: null,
  };
}

/** The rows of an answer that can still be shown, once each, soonest first. */
export function listedRows(
  rows: readonly TerminalMovement[],
  freshness: Freshness,
  now: Instant,
): TerminalMovement[] {
  const unique = new Map(rows.map((row) => [movementKey(row), row]));
  return [...unique.values()]
    .filter((row) => isOnBoard(row, now))
    .map((row) => (freshness === 'expired' ? withoutForecast(row) : row))
    .sort((a, b) => movementTime(a) - movementTime(b));
}

/** How many rows are above the next train. With none to come, none are. */
export function countEarlier(
  rows: readonly TerminalMovement[],
  now: Instant,
): number {
  const next = rows.findIndex(
    (row) =>
      movementTime(row) >= now || STILL_EXPECTED.includes(standingOf(row, now)),
  );
  return Math.max(0, next);
}
