import { AWAITED_FOR, BOARD_AHEAD } from '@jodi/railway/board';
import {
  dateAt,
  HOUR,
  type Instant,
  type ServiceDate,
} from '@jodi/railway/time';
import { Refusal } from '../../../core/refusal';
import { TERMINAL_LIMITS } from './limits';
import { endOf } from './movements';
import type { Visit, VisitId } from './visit';

/** A visit as staff name it: mostly without its date. */
export type VisitName = Omit<VisitId, 'date'> & { date?: ServiceDate };

const TOLD_APART_BY = 12 * HOUR;

/** @throws Refusal for a date too far from today to be meant. */
export function checkDate(date: ServiceDate, now: Instant): void {
  const first = dateAt(now - TERMINAL_LIMITS.late);
  const last = dateAt(now + TERMINAL_LIMITS.notice);
  if (date < first || date > last) {
    throw new Refusal(`${date} is not between ${first} and ${last}`);
  }
}

/**
 * Finds the visit that staff mean. Without a date it is the train's first from
 * 3 hours ago to 24 hours ahead.
 *
 * @throws Refusal if there is none, or a late one makes that doubtful.
 */
export function findVisit(
  { terminalCode, trainNo, date }: VisitName,
  visits: Iterable<Visit>,
  now: Instant,
): Visit {
  if (date) checkDate(date, now);

  const isMeant = (visit: Visit): boolean =>
    date
      ? visit.date === date
      : endOf(visit) >= now - AWAITED_FOR && endOf(visit) <= now + BOARD_AHEAD;
  const anywhere = [...visits]
    .filter((visit) => visit.trainNo === trainNo && isMeant(visit))
    .sort((a, b) => endOf(a) - endOf(b));
  const [first, second] = anywhere.filter(
    (visit) => visit.terminalCode === terminalCode,
  );

  if (!first) {
    const when = date ? `on ${date}` : 'in the next 24 hours';
    const [other] = anywhere;
    const hint = other ? `. It calls at ${other.terminalCode}.` : '';
    throw new Refusal(
      `Train ${trainNo} is not due at ${terminalCode} ${when}${hint}`,
      404,
    );
  }
  if (second && endOf(second) - endOf(first) < TOLD_APART_BY) {
    throw new Refusal(
      `Train ${trainNo} is due twice at ${terminalCode}. Give the date: ${first.date} or ${second.date}.`,
      409,
    );
  }
  return first;
}
