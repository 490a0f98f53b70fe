import { dateAt, DAY, type Instant } from '@jodi/railway/time';
import { Refusal } from '../../../core/refusal';
import { checkDate } from './find-visit';
import { TERMINAL_LIMITS } from './limits';
import { NO_REPORT, type Visit, type VisitId, type VisitPlan } from './visit';

/** A train that the timetable lacks, at one terminal on one day. */
export type Special = Omit<VisitId, 'date'> & VisitPlan;

/** @throws Refusal unless its times make sense. */
export function specialVisit(
  { terminalCode, trainNo, ...plan }: Special,
  now: Instant,
): Visit {
  const first = plan.arrival ?? plan.departure;
  if (first === null) {
    throw new Refusal('A special needs an arrival, a departure or both');
  }
  const halt = (plan.departure ?? first) - first;
  if (halt < 0 || halt > DAY) {
    throw new Refusal('The departure must be within a day after the arrival');
  }

  const date = dateAt(first);
  checkDate(date, now);
  return {
    terminalCode,
    trainNo,
    date,
    plan,
    isSpecial: true,
    report: NO_REPORT,
  };
}

/** @throws Refusal if its number is taken that day, or the day is full. */
export function checkRoomFor(
  { terminalCode, trainNo, date }: VisitId,
  visits: Iterable<Visit>,
): void {
  const thatDay = [...visits].filter(
    (visit) => visit.terminalCode === terminalCode && visit.date === date,
  );
  if (thatDay.some((visit) => visit.trainNo === trainNo)) {
    throw new Refusal(
      `Train ${trainNo} already calls at ${terminalCode} on ${date}`,
      409,
    );
  }

  const most = TERMINAL_LIMITS.specialsInADay;
  if (thatDay.filter(({ isSpecial }) => isSpecial).length >= most) {
    throw new Refusal(
      `${terminalCode} already has ${most} specials on ${date}`,
      409,
    );
  }
}
