import { formatIso, HOUR, type Instant } from '@jodi/railway/time';
import { Refusal } from '../../../core/refusal';
import type { VisitName } from './find-visit';
import { TERMINAL_LIMITS } from './limits';
import type { Visit, VisitReport } from './visit';

/** What is absent stays as it was, and null takes back what was said. */
export type VisitChanges = Partial<Omit<VisitReport, 'previousPlatform'>>;

export type VisitUpdate = VisitName & VisitChanges;

const { earlyArrival, earlyDeparture, late, clockSlack } = TERMINAL_LIMITS;

const TIMES = [
  { field: 'expectedArrival', of: 'arrival', isPast: false },
  { field: 'arrivedAt', of: 'arrival', isPast: true },
  { field: 'expectedDeparture', of: 'departure', isPast: false },
  { field: 'departedAt', of: 'departure', isPast: true },
] as const;

function checkTimes(
  { terminalCode, trainNo, plan }: Visit,
  changes: VisitChanges,
  now: Instant,
): void {
  for (const { field, of, isPast } of TIMES) {
    const time = changes[field];
    if (typeof time !== 'number') continue;

    const scheduled = plan[of];
    if (!scheduled) {
      const verb = of === 'arrival' ? 'starts' : 'ends';
      throw new Refusal(
        `Train ${trainNo} ${verb} at ${terminalCode}, so it has no ${of}`,
      );
    }

    const said = formatIso(time);
    const due = `the scheduled ${of}, ${formatIso(scheduled)}`;
    if (isPast && time > now + clockSlack) {
      throw new Refusal(
        `${said} is in the future: it is now ${formatIso(now)}`,
      );
    }
    if (scheduled - time > (of === 'arrival' ? earlyArrival : earlyDeparture)) {
      throw new Refusal(
        `${said} is too long before ${due}. If the train or the time is another day's, give its date.`,
      );
    }
    if (time - scheduled > late) {
      throw new Refusal(`${said} is over ${late / HOUR} hours after ${due}`);
    }
  }
}

function checkOrder({ trainNo, report }: Visit, changes: VisitChanges): void {
  // What happened overrules a forecast, and a new arrival pushes an old one.
  const [arrival, departure] = report.departedAt
    ? [report.arrivedAt, report.departedAt]
    : [report.arrivedAt ?? report.expectedArrival, changes.expectedDeparture];
  if (arrival && departure && departure < arrival) {
    throw new Refusal(
      `Train ${trainNo} cannot leave at ${formatIso(departure)}, before it arrives at ${formatIso(arrival)}`,
    );
  }
}

function checkConflicts(
  { trainNo, plan, report }: Visit,
  { cancelled, ...details }: VisitChanges,
): void {
  const conflict = (state: string): Refusal =>
    new Refusal(`Train ${trainNo} ${state}. Undo that first.`, 409);

  if (report.cancelled && Object.values(details).some(Boolean)) {
    throw conflict('is cancelled');
  }
  const forecast = details.expectedArrival ?? details.expectedDeparture;
  if (report.departedAt && (cancelled === true || forecast)) {
    throw conflict('has departed');
  }
  // A through train may come in and go no further.
  const cancelsArrival = cancelled === true && !plan.departure;
  if (report.arrivedAt && (cancelsArrival || details.expectedArrival)) {
    throw conflict('has arrived');
  }
}

/** @throws Refusal if `changes` only clears fields that are not set. */
export function checkUndoHasEffect(
  { trainNo, date, report }: Visit,
  changes: VisitChanges,
): void {
  const fields = Object.keys(changes) as (keyof VisitChanges)[];
  if (fields.length === 0) return;
  if (fields.some((field) => Boolean(changes[field]) || Boolean(report[field])))
    return;

  throw new Refusal(
    `Train ${trainNo} has nothing of that kind to undo on ${date}. If you mean another day's, give its date.`,
    404,
  );
}

/**
 * A visit with what staff now say of it.
 *
 * @throws Refusal if that cannot be true of this train.
 */
export function updateVisit(
  visit: Visit,
  changes: VisitChanges,
  now: Instant,
): Visit {
  const report = { ...visit.report, ...changes };
  if (report.platform !== visit.report.platform) {
    report.previousPlatform = report.platform && visit.report.platform;
  }

  const updated = { ...visit, report };
  checkTimes(updated, changes, now);
  checkConflicts(updated, changes);
  checkOrder(updated, changes);
  return updated;
}
