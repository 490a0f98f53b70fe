import type { StationId } from '@jodi/railway/network';
import { MINUTE, SECOND, type Instant } from '@jodi/railway/time';
import type { Working } from './working';

/** A moment at which riders were told that a train had left a station. */
export interface Shown {
  trainNo: string;
  stationId: StationId;
  at: Instant;
}

interface Reported extends Shown {
  event: 'arrived' | 'departed';
}

export interface Score {
  calls: number;
  /** Calls whose arrival and departure are both reported to within 30 s. */
  found: number;
  /** Reports of a train from a time when its rake was not working it. */
  onWrongTrain: number;
  /** How long after each departure riders were told; negative if before it. */
  departureLags: number[];
}

const TOLERANCE = 30 * SECOND;
/** Less than any turn-round, so that no time belongs to two trains. */
const MARGIN = 2 * MINUTE;

/** Holds a server's reports and live feed against what the rakes did. */
export function score(
  rakes: readonly Working[][],
  reports: readonly Reported[],
  shown: readonly Shown[],
): Score {
  const total: Score = {
    calls: 0,
    found: 0,
    onWrongTrain: 0,
    departureLags: [],
  };

  for (const rake of rakes) {
    let freeAt = -Infinity;
    for (const { run, halts, start, end } of rake) {
      const own = reports.filter(({ trainNo }) => trainNo === run.trainNo);
      const told = shown.filter(({ trainNo }) => trainNo === run.trainNo);

      total.onWrongTrain += own.filter(({ stationId, event, at }) => {
        const isWaiting =
          stationId === halts[0]?.stationId && event === 'arrived';
        return at < (isWaiting ? freeAt : start) - MARGIN || at > end + MARGIN;
      }).length;
      freeAt = end;

      for (const { stationId, arrival, departure } of halts) {
        if (!stationId) continue;
        const isTimed = (event: Reported['event'], at: Instant): boolean =>
          own.some(
            (report) =>
              report.stationId === stationId &&
              report.event === event &&
              Math.abs(report.at - at) <= TOLERANCE,
          );
        const isFound =
          (departure === start || isTimed('arrived', arrival)) &&
          (arrival === end || isTimed('departed', departure));
        const first = told.find((each) => each.stationId === stationId);

        total.calls++;
        if (isFound) total.found++;
        if (first) total.departureLags.push(first.at - departure);
      }
    }
  }
  return total;
}
