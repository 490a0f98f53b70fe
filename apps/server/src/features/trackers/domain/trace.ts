import { MINUTE, type Instant } from '@jodi/railway/time';
import type { Leg } from './duty';
import type { Fix } from './fix';
import { marksAlong, STRAY_KM, type Mark } from './marks';

/** Forward in time, or back. */
export type Way = 1 | -1;

/** The marks around a moment, for as long as the rake stood or went forward. */
export interface Trace {
  marks: Mark[];
  /** The rake was already matched to this train, and has not turned back. */
  isContinued: boolean;
}

/** As far as noise takes two fixes of a standing train from each other. */
const SCATTER_KM = 2 * STRAY_KM;
/** After a longer silence the rake may have been anywhere. */
const LONGEST_GAP = 30 * MINUTE;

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
 * Drops the inbound marks from before a turn-round. Marks already matched to
 * `runKey` stay, so an outlier behind a stationary train is not a turn-round.
 */
function dropInboundMarks(marks: readonly Mark[], runKey: string): Mark[] {
  const turnKm = Math.min(...marks.map(({ km }) => km));
  const startIndex = marks.findIndex(
    ({ km, run }) => km <= turnKm + STRAY_KM || run === runKey,
  );
  return marks.slice(startIndex);
}

/**
 * Follows fixes, in order of time, along a train's track. There is no trace if
 * the fix at the given moment leaves no mark.
 */
export function traceAlong(
  { key, path }: Leg,
  fixes: readonly Fix[],
  moment: Instant,
): Trace | undefined {
  const all = marksAlong(path, fixes);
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
    marks: dropInboundMarks(marks, key),
    isContinued: !hasTurnedBack && marks.some(({ run }) => run === key),
  };
}
