import { AWAITED_FOR, isOnBoard, movementTime } from '@jodi/railway/board';
import type { TerminalCode } from '@jodi/railway/network';
import type { TerminalMovement } from '@jodi/railway/wire';
import type { Context, View } from '../../../core';
import { boardDates } from '../domain/board-dates';
import { endOf, movementsOf } from '../domain/movements';
import { loadVisits } from './visit-store';

/** Every arrival and departure that is, or may soon be, on a board. */
export const movementsView: View<TerminalMovement[]> = {
  name: 'movements',
  async load({ db, clock }) {
    const now = clock();
    const visits = await loadVisits(db, boardDates(now));
    return [...visits.values()]
      .filter((visit) => endOf(visit) >= now - AWAITED_FOR)
      .flatMap(movementsOf);
  },
};

/** What a terminal's board lists now, soonest first. */
export function boardAt(
  code: TerminalCode,
  { read, clock }: Context,
): TerminalMovement[] {
  const now = clock();
  return read(movementsView)
    .filter((row) => row.terminalCode === code && isOnBoard(row, now))
    .sort((a, b) => movementTime(a) - movementTime(b));
}
