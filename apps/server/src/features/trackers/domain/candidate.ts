import { destinationOf, originOf } from '@jodi/railway/runs';
import { HOUR, MINUTE, type Instant } from '@jodi/railway/time';
import { callsAlong, type MadeCall } from './calls';
import type { Leg } from './duty';
import type { Fix } from './fix';
import { STRAY_KM, type Mark } from './marks';
import { traceAlong } from './trace';

/** One of a rake's trains that a fix could have been made on. */
export interface Candidate {
  leg: Leg;
  calls: MadeCall[];
  /** False while it waits at its first station. */
  isUnderWay: boolean;
  /** Earlier fixes were matched to it, and this one carries on from them. */
  isContinued: boolean;
  /** When it would have started, going by how it keeps to its timetable now. */
  impliedStart: Instant;
}

const MOST_EARLY = 15 * MINUTE;
const MOST_LATE = 3 * HOUR;
/** A train keeps its rake this long at its end, to settle when it arrived. */
const SETTLING = 2 * MINUTE;
/** Further than noise, or a jump between two fixes, can seem to move a rake. */
const PROOF_OF_DIRECTION_KM = 0.6;

/** Drops the marks from before the previous train's arrival, which belong to it. */
function dropPreviousRunMarks(
  marks: Mark[],
  leg: Leg,
  moment: Instant,
): Mark[] {
  const lastOfPreviousRun = marks.findLast(
    ({ at, run }) => at < moment && run && run !== leg.key,
  );
  const startAt = (lastOfPreviousRun?.at ?? -Infinity) - SETTLING;
  return marks.filter(({ at }) => at >= startAt);
}

/**
 * Reads fixes as if their rake were working a given train. That is possible if
 * at the given moment it waits at the train's origin or follows its track.
 */
export function candidateFor(
  leg: Leg,
  fixes: readonly Fix[],
  moment: Instant,
): Candidate | undefined {
  const origin = originOf(leg.plan);
  const earliest = origin.scheduledDeparture - MOST_EARLY;
  if (moment < earliest || moment > leg.end + MOST_LATE) return undefined;

  const trace = traceAlong(leg, fixes, moment);
  if (!trace) return undefined;
  const { marks, isContinued } = trace;
  const calls = callsAlong(leg, dropPreviousRunMarks(marks, leg, moment));

  const end = calls.find(({ call }) => call === destinationOf(leg.plan));
  if (moment > (end?.arrived ?? Infinity) + SETTLING) return undefined;

  const found = { leg, calls, isContinued };
  const wasAtOrigin = calls[0]?.call === origin && 'arrived' in calls[0];
  const left = calls.findLast(({ departed }) => departed !== undefined);
  if (wasAtOrigin && !left) {
    return { ...found, isUnderWay: false, impliedStart: moment };
  }

  const delay = left?.departed
    ? left.departed - left.call.scheduledDeparture
    : 0;
  const impliedStart = origin.scheduledDeparture + delay;
  const kms = marks.map(({ km }) => km);
  const progress = (kms.at(-1) ?? 0) - Math.min(...kms);
  const hasStarted =
    impliedStart >= earliest &&
    progress >= (wasAtOrigin ? STRAY_KM : PROOF_OF_DIRECTION_KM);
  return isContinued || hasStarted
    ? { ...found, isUnderWay: true, impliedStart }
    : undefined;
}
