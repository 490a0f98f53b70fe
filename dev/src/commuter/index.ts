import { serviceDatesIn } from '@jodi/railway/runs';
import { formatIso, HOUR, type Instant } from '@jodi/railway/time';
import type { Simulator } from '../simulator';
import { workDay } from './rakes';

/** Runs the timetable, and reports each arrival and departure. */
export const simulateCommuterTrains: Simulator = ({ operator, seed }) => {
  let reportedUntil: Instant = -Infinity;

  return async (now) => {
    const start = Math.max(reportedUntil, now - HOUR);
    const reports = serviceDatesIn({ start, end: now })
      .flatMap((date) => workDay(date, seed).flat())
      .flatMap(({ run: { trainNo, serviceDate }, halts }) =>
        halts
          .flatMap(({ stationId, arrival, departure }) => [
            { stationId, event: 'arrived', at: arrival },
            { stationId, event: 'departed', at: departure },
          ])
          .slice(1, -1)
          .filter(({ stationId, at }) => stationId && at > start && at <= now)
          .map((each) => ({
            ...each,
            trainNo,
            serviceDate,
            at: formatIso(each.at),
          })),
      );
    if (reports.length > 0) await operator('POST', '/reports', reports);
    reportedUntil = now;
  };
};
