import type { Instant } from '@jodi/railway/time';

/** When something was due, and when it happened. */
export interface Timing {
  scheduledAt: Instant;
  at: Instant;
}

export interface VisitTimes {
  arrival: Timing;
  departure: Timing;
}

export interface IndexedVisit extends VisitTimes {
  /** The run's index within its day. */
  runIndex: number;
  /** The visit's index within its run. */
  visitIndex: number;
}

/** Visits in 48 bytes each. As objects they take about 250. */
export type PackedVisits = Float64Array;

/** Each field's offset within a visit. A `Timing` takes two elements. */
const OFFSET = { runIndex: 0, visitIndex: 1, arrival: 2, departure: 4 };
const STRIDE = 6;

/** @param visits In order of `runIndex`. */
export function packVisits(visits: readonly IndexedVisit[]): PackedVisits {
  return new Float64Array(
    visits.flatMap(({ runIndex, visitIndex, arrival, departure }) => [
      runIndex,
      visitIndex,
      arrival.scheduledAt,
      arrival.at,
      departure.scheduledAt,
      departure.at,
    ]),
  );
}

/** NaN past the end, which fails every comparison. */
function readNumber(packed: PackedVisits, index: number): number {
  return packed[index] ?? NaN;
}

function readTiming(packed: PackedVisits, index: number): Timing {
  return {
    scheduledAt: readNumber(packed, index),
    at: readNumber(packed, index + 1),
  };
}

/** The timings of each run that is in `starts`, and later in `ends`. */
export function joinVisits(
  starts: PackedVisits,
  ends: PackedVisits,
): { departure: Timing; arrival: Timing }[] {
  const joined = [];
  let end = 0;
  for (let start = 0; start < starts.length; start += STRIDE) {
    const runIndex = readNumber(starts, start + OFFSET.runIndex);
    while (readNumber(ends, end + OFFSET.runIndex) < runIndex) end += STRIDE;

    const isSameRun = readNumber(ends, end + OFFSET.runIndex) === runIndex;
    const isLater =
      readNumber(ends, end + OFFSET.visitIndex) >
      readNumber(starts, start + OFFSET.visitIndex);
    if (isSameRun && isLater) {
      joined.push({
        departure: readTiming(starts, start + OFFSET.departure),
        arrival: readTiming(ends, end + OFFSET.arrival),
      });
    }
  }
  return joined;
}
