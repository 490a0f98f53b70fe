import type { StationId, StationPair } from '@jodi/railway/network';
import type { Instant } from '@jodi/railway/time';

/** When something was due, and when it happened. */
export interface Timing {
  scheduledAt: Instant;
  at: Instant;
}

/** A train's stop at a station, as it was reported. */
export interface Visit {
  stationId: StationId;
  arrival: Timing;
  departure: Timing;
}

/** A train's way from one station to a later one. Durations are in ms. */
export interface Stretch extends StationPair {
  /** How late the train set out. Negative when early. */
  delay: number;
  /** How long the timetable gives it. */
  allowed: number;
}

/** A stretch that a train has covered. */
export interface Passage extends Stretch {
  /** What was added to its delay. Negative when it made up time. */
  lost: number;
  endedAt: Instant;
}

/** A run's visits, in order. */
type Run = readonly Visit[];

/** For each station, the runs that visited it and its place in each. */
export type Day = ReadonlyMap<StationId, ReadonlyMap<Run, number>>;

export function dayOf(runs: readonly Run[]): Day {
  const day = new Map<StationId, Map<Run, number>>();
  for (const run of runs) {
    for (const [place, { stationId }] of run.entries()) {
      const places = day.get(stationId) ?? new Map<Run, number>();
      day.set(stationId, places.set(run, place));
    }
  }
  return day;
}

const delayOf = ({ at, scheduledAt }: Timing): number => at - scheduledAt;

export function passageBetween(from: Visit, to: Visit): Passage {
  const delay = delayOf(from.departure);
  return {
    fromId: from.stationId,
    toId: to.stationId,
    delay,
    allowed: to.arrival.scheduledAt - from.departure.scheduledAt,
    lost: delayOf(to.arrival) - delay,
    endedAt: to.arrival.at,
  };
}

/** How each of a day's trains fared between two stations. */
export function passagesOn(day: Day, { fromId, toId }: StationPair): Passage[] {
  const passages: Passage[] = [];
  const endPlaces = day.get(toId);
  day.get(fromId)?.forEach((start, run) => {
    const end = endPlaces?.get(run) ?? start;
    const from = run[start];
    const to = run[end];
    if (end > start && from && to) passages.push(passageBetween(from, to));
  });
  return passages;
}
