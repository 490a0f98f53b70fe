import { HOUR, MINUTE, type Instant } from '@jodi/railway/time';
import { projectOnto } from '@jodi/railway/track';
import type { Leg } from './duty';
import type { Fix } from './fix';

/** A fix, as a distance along one train's track. */
export interface Mark extends Pick<Fix, 'at' | 'run'> {
  km: number;
}

/** Forward in time, or back. */
export type Way = 1 | -1;

/** The marks around a moment, for as long as the rake stood or went forward. */
export interface Trace {
  marks: Mark[];
  /** The rake was already matched to this train, and has not turned back. */
  isContinued: boolean;
}

const MOST_OFF_KM = 0.25;
const TOP_SPEED = 120 / HOUR;
/** Two fixes of a standing train are never further apart than this. */
const SCATTER_KM = 0.4;
/** After a longer silence the rake may have been anywhere. */
const LONGEST_GAP = 30 * MINUTE;

function canReach(from: Mark, to: Mark): boolean {
  const reach = (to.at - from.at) * TOP_SPEED + SCATTER_KM / 2;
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

/** The marks that follow on from one without a long gap or a reversal. */
function unbroken(start: Mark, others: readonly Mark[], way: Way): Mark[] {
  let previous = start;
  let furthest = way * start.km;
  const end = others.findIndex((mark) => {
    const gap = way * (mark.at - previous.at);
    previous = mark;
    furthest = Math.max(furthest, way * mark.km);
    return gap > LONGEST_GAP || way * mark.km < furthest - SCATTER_KM;
  });
  return others.slice(0, end < 0 ? undefined : end);
}

/**
 * Lays fixes, in order of time, along a train's track. There is no trace if the
 * fix at the given moment is off the line, or a jump along it.
 */
export function traceAlong(
  { key, path }: Leg,
  fixes: readonly Fix[],
  moment: Instant,
): Trace | undefined {
  const all = withoutJumps(
    fixes.flatMap((fix) => {
      const { km, offKm } = projectOnto(path, fix);
      return offKm > MOST_OFF_KM ? [] : { at: fix.at, run: fix.run, km };
    }),
  );
  const index = all.findIndex(({ at }) => at === moment);
  const mark = all[index];
  if (!mark) return undefined;

  const earlier = all.slice(0, index).reverse();
  const marks = [
    ...unbroken(mark, earlier, -1).reverse(),
    mark,
    ...unbroken(mark, all.slice(index + 1), 1),
  ];
  const hasTurnedBack = earlier.some(
    ({ run, km }) => run === key && km > mark.km + SCATTER_KM,
  );
  return {
    marks,
    isContinued: !hasTurnedBack && marks.some(({ run }) => run === key),
  };
}
