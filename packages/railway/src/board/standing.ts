import { minutesBetween, type Instant } from '../time';
import type { TerminalMovement } from '../wire';
import { isOverdue, movementTime } from './board-window';

/** What a board says of a train. */
export type Standing =
  | 'scheduled'
  | 'early'
  | 'onTime'
  | 'late'
  | 'overdue'
  | 'arrived'
  | 'departed'
  | 'cancelled';

/** Minutes behind the timetable. Negative when early, and 0 with no report. */
export function minutesLate(movement: TerminalMovement): number {
  return minutesBetween(Date.parse(movement.scheduled), movementTime(movement));
}

/** A row's status in full. With no report it is scheduled, never on time. */
export function standingOf(movement: TerminalMovement, now: Instant): Standing {
  const { status, expected } = movement;
  if (status === 'CANCELLED') return 'cancelled';
  if (status === 'ARRIVED') return 'arrived';
  if (status === 'DEPARTED') return 'departed';
  if (expected === null) return 'scheduled';
  if (isOverdue(movement, now)) return 'overdue';

  const delay = minutesLate(movement);
  if (delay === 0) return 'onTime';
  return delay > 0 ? 'late' : 'early';
}
