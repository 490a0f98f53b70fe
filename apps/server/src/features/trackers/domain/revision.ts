import { MINUTE, type Instant } from '@jodi/railway/time';
import type { Report } from '../../commuter';
import type { TrackerReport } from './calls';

type Event = Pick<Report, 'stationId' | 'event' | 'at'>;

/** A report that a tracker has already made of a run. */
export interface MadeReport extends Event {
  isRetracted: boolean;
}

/** A fix says nothing new about what happened further from it than this. */
const REACH = 3 * MINUTE;

const isNear = (a: Instant, b: Instant): boolean => Math.abs(a - b) <= REACH;

const isSameEvent = (a: Event, b: Event): boolean =>
  a.stationId === b.stationId && a.event === b.event;

/**
 * What a fix changes in a tracker's reports. Each further fix times a call
 * better, so a new estimate replaces the old and each event keeps one report.
 * One that an operator has retracted is not made again.
 */
export function revise(
  made: readonly MadeReport[],
  found: readonly TrackerReport[],
  fixAt: Instant,
): { outdated: MadeReport[]; fresh: Report[] } {
  const outdated = made.filter((old) => {
    if (old.isRetracted) return false;
    const revised = found.find((report) => isSameEvent(report, old));
    // Extrapolation ignores any wait at a signal, so it never replaces a report.
    if (revised?.isExtrapolated) return false;

    const at = revised?.at;
    return at !== old.at && isNear(at ?? old.at, fixAt);
  });
  const standing = made.filter((old) => !outdated.includes(old));
  const fresh = found.filter(
    (report) =>
      !standing.some(
        (old) =>
          isSameEvent(old, report) &&
          (!old.isRetracted || isNear(old.at, report.at)),
      ),
  );
  return { outdated, fresh };
}
