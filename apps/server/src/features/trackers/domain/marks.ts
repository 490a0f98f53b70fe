import { HOUR } from '@jodi/railway/time';
import { projectOnto, type TrackPath } from '@jodi/railway/track';
import type { Fix } from './fix';

/** A fix, as a distance along one train's track. */
export interface Mark extends Pick<Fix, 'at' | 'run'> {
  km: number;
}

/** The noise allowed for, as a standard deviation. */
export const NOISE_KM = 0.05;
/** As far as noise takes a fix from its train. */
export const STRAY_KM = 4 * NOISE_KM;
/** The mapped track cuts its curves a little. */
const MOST_OFF_KM = STRAY_KM + 0.05;
const TOP_SPEED = 120 / HOUR;

function canReach(from: Mark, to: Mark): boolean {
  const reach = (to.at - from.at) * TOP_SPEED + STRAY_KM;
  return Math.abs(to.km - from.km) <= reach;
}

interface Chain {
  mark: Mark;
  length: number;
  before?: Chain;
}

/** The most marks that one train could have made. The rest are jumps. */
function withoutJumps(marks: readonly Mark[]): Mark[] {
  // From the shortest to the longest, so that the best is nearly always last.
  const chains: Chain[] = [];
  for (const mark of marks) {
    const before = chains.findLast((chain) => canReach(chain.mark, mark));
    const length = (before?.length ?? 0) + 1;
    const place = chains.findLastIndex((chain) => chain.length < length) + 1;
    chains.splice(place, 0, { mark, length, before });
  }

  const kept: Mark[] = [];
  for (let link = chains.at(-1); link; link = link.before) kept.push(link.mark);
  return kept.reverse();
}

/** A mark that a train could have reached, but not and come straight back. */
function isSpike({ km }: Mark, index: number, marks: readonly Mark[]): boolean {
  const [before, after] = [marks[index - 1], marks[index + 1]];
  if (!before || !after) return false;
  return (
    km > Math.max(before.km, after.km) + STRAY_KM ||
    km < Math.min(before.km, after.km) - STRAY_KM
  );
}

/** Lays fixes along a path, but for those off the line and jumps along it. */
export function marksAlong(path: TrackPath, fixes: readonly Fix[]): Mark[] {
  const onLine = fixes.flatMap((fix) => {
    const { km, offKm } = projectOnto(path, fix);
    return offKm > MOST_OFF_KM ? [] : { at: fix.at, run: fix.run, km };
  });
  return withoutJumps(onLine).filter(
    (mark, index, marks) => !isSpike(mark, index, marks),
  );
}
