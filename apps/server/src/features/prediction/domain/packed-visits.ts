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

const FIELD_COUNT = 6;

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

export function unpackVisits(packed: PackedVisits): IndexedVisit[] {
  const read = (index: number): number => packed[index] ?? NaN;
  const visits: IndexedVisit[] = [];
  for (let offset = 0; offset < packed.length; offset += FIELD_COUNT) {
    visits.push({
      runIndex: read(offset),
      visitIndex: read(offset + 1),
      arrival: { scheduledAt: read(offset + 2), at: read(offset + 3) },
      departure: { scheduledAt: read(offset + 4), at: read(offset + 5) },
    });
  }
  return visits;
}
