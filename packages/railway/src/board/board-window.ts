import { DAY, HOUR, MINUTE, type Instant } from '../time';
import type { TerminalMovement } from '../wire';

/** How far ahead a terminal's board looks. */
export const BOARD_AHEAD = DAY;

const BOARD_BEHIND = 30 * MINUTE;

/** How long a reported train that never came stays on the board. */
export const AWAITED_FOR = 3 * HOUR;

// Station staff need a moment to report a train that has just come in.
const OVERDUE_AFTER = 5 * MINUTE;

/** When a train is expected or, with no report, when it is scheduled. */
export function movementTime({
  expected,
  scheduled,
}: TerminalMovement): Instant {
  return Date.parse(expected ?? scheduled);
}

// Riders were told to expect it, so they must see it go silent or cancelled.
function isAwaited({ expected, status }: TerminalMovement): boolean {
  return expected !== null && status !== 'ARRIVED' && status !== 'DEPARTED';
}

/** Whether a reported train's time has passed with no further word. */
export function isOverdue(movement: TerminalMovement, now: Instant): boolean {
  return (
    isAwaited(movement) &&
    movement.status !== 'CANCELLED' &&
    now - movementTime(movement) > OVERDUE_AFTER
  );
}

/**
 * Whether a row is in the last 30 minutes or the next 24 hours. A reported
 * train that never came stays for 3 hours.
 */
export function isOnBoard(movement: TerminalMovement, now: Instant): boolean {
  const age = now - movementTime(movement);
  const keptFor = isAwaited(movement) ? AWAITED_FOR : BOARD_BEHIND;
  return age >= -BOARD_AHEAD && age <= keptFor;
}
