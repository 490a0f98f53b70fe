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

interface LinkedVisit {
  visit: Visit;
  /** The same run's following visit. */
  next: LinkedVisit | undefined;
}

/** The visits of one day's runs, by station. */
export type Day = ReadonlyMap<StationId, readonly LinkedVisit[]>;

/** Indexes a day's runs, each of which is its visits in order. */
export function dayOf(runs: Iterable<readonly Visit[]>): Day {
  const day = new Map<StationId, LinkedVisit[]>();
  for (const run of runs) {
    let next: LinkedVisit | undefined;
    for (const visit of run.toReversed()) {
      next = { visit, next };
      const atStation = day.get(visit.stationId);
      if (atStation) atStation.push(next);
      else day.set(visit.stationId, [next]);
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
  for (const from of day.get(fromId) ?? []) {
    let to = from.next;
    while (to && to.visit.stationId !== toId) to = to.next;
    if (to) passages.push(passageBetween(from.visit, to.visit));
  }
  return passages;
}
