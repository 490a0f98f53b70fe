import { timesOn, type CallTimes } from '@jodi/railway/board';
import type { Localized } from '@jodi/railway/language';
import type { TerminalCall, TerminalCode } from '@jodi/railway/network';
import type { Instant, ServiceDate } from '@jodi/railway/time';

/** Names one train's stop at one terminal. */
export interface VisitId {
  terminalCode: TerminalCode;
  trainNo: string;
  /** The day on which it is first due there, however late it runs. */
  date: ServiceDate;
}

/** What station staff have said of a visit. Null is what nobody has said. */
export interface VisitReport {
  expectedArrival: Instant | null;
  expectedDeparture: Instant | null;
  arrivedAt: Instant | null;
  departedAt: Instant | null;
  platform: string | null;
  previousPlatform: string | null;
  cancelled: boolean;
}

/** A train and its scheduled times at a terminal. */
export interface VisitPlan extends CallTimes {
  trainName: Localized;
  origin: Localized;
  destination: Localized;
}

export interface Visit extends VisitId {
  plan: VisitPlan;
  /** A special is not in the timetable. */
  isSpecial: boolean;
  report: VisitReport;
}

export const NO_REPORT: VisitReport = {
  expectedArrival: null,
  expectedDeparture: null,
  arrivedAt: null,
  departedAt: null,
  platform: null,
  previousPlatform: null,
  cancelled: false,
};

export function visitKey({ terminalCode, trainNo, date }: VisitId): string {
  return `${terminalCode} ${trainNo} ${date}`;
}

/** A regular train's visit on a date, if it calls that day. */
export function regularVisit(
  call: TerminalCall,
  date: ServiceDate,
): Visit | undefined {
  const { terminalCode, trainNo, ...train } = call;
  const times = timesOn(call, date);
  return (
    times && {
      terminalCode,
      trainNo,
      date,
      plan: { ...train, ...times },
      isSpecial: false,
      report: NO_REPORT,
    }
  );
}
