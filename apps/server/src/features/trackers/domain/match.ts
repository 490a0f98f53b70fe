import { MINUTE, type Instant } from '@jodi/railway/time';
import { projectOnto } from '@jodi/railway/track';
import { reportsOf, type TrackerReport } from './calls';
import { candidateFor, type Candidate } from './candidate';
import type { Leg } from './duty';
import type { Fix } from './fix';
import { STATION_REACH_KM } from './halt';

/** The train that a fix was made on, and what it did around that time. */
export interface Match extends Pick<Candidate, 'leg' | 'isUnderWay'> {
  reports: TrackerReport[];
}

/** A rake that stands any longer past its time may not be going at all. */
const LONGEST_WAIT = 30 * MINUTE;

function hasEnded({ key, path }: Leg, fix: Fix | undefined): boolean {
  return (
    fix?.run === key &&
    projectOnto(path, fix).km >= path.lengthKm - STATION_REACH_KM
  );
}

/**
 * The candidate that is nearest to being on time. No train is due before its
 * rake is free, so a rake that is hours late still works them in order.
 */
function likeliest(
  candidates: readonly Candidate[],
  lastMatched: Fix | undefined,
): Candidate | undefined {
  const delayOf = ({ leg, impliedStart }: Candidate): number => {
    const wasBusy = lastMatched && lastMatched.run !== leg.key;
    return impliedStart - Math.max(leg.start, wasBusy ? lastMatched.at : 0);
  };
  return candidates
    .filter(({ leg }) => !hasEnded(leg, lastMatched))
    .filter((each) => each.isUnderWay || delayOf(each) <= LONGEST_WAIT)
    .sort((a, b) => Math.abs(delayOf(a)) - Math.abs(delayOf(b)))[0];
}

/**
 * Finds which of its rake's trains a tracker was on at the moment of one fix.
 * A rake stays on its train, however long it is held, until it reaches the end
 * or turns back. It never returns to an earlier one.
 *
 * @param fixes The tracker's fixes around that moment, in order of time.
 */
export function matchFix(
  moment: Instant,
  fixes: readonly Fix[],
  duty: readonly Leg[],
): Match | undefined {
  const lastMatched = fixes.findLast(({ at, run }) => at < moment && run);
  const reached = duty.findIndex(({ key }) => key === lastMatched?.run);
  const candidates = duty
    .slice(Math.max(0, reached))
    .flatMap((leg) => candidateFor(leg, fixes, moment) ?? []);

  const chosen =
    candidates.find(({ isContinued }) => isContinued) ??
    likeliest(candidates, lastMatched);
  if (!chosen) return undefined;
  const { leg, isUnderWay, calls } = chosen;
  return { leg, isUnderWay, reports: reportsOf(leg, calls) };
}
