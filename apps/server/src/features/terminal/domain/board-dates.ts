import { AWAITED_FOR, BOARD_AHEAD } from '@jodi/railway/board';
import {
  dateAt,
  shiftDate,
  type Instant,
  type ServiceDate,
} from '@jodi/railway/time';
import { TERMINAL_LIMITS } from './limits';

/** The dates whose visits can be on a board now, however late or early. */
export function boardDates(now: Instant): ServiceDate[] {
  const first = dateAt(now - AWAITED_FOR - TERMINAL_LIMITS.late);
  const last = dateAt(now + BOARD_AHEAD + TERMINAL_LIMITS.earlyArrival);

  const dates = [];
  for (let date = first; date <= last; date = shiftDate(date, 1)) {
    dates.push(date);
  }
  return dates;
}
