import type { StationId, StationPair } from '@jodi/railway/network';
import type { Instant } from '@jodi/railway/time';
import {
  joinVisits,
  packVisits,
  type IndexedVisit,
  type PackedVisits,
  type Timing,
  type VisitTimes,
} from './packed-visits';

/** A train's stop at a station, as it was reported. */
export interface Visit extends VisitTimes {
  stationId: StationId;
}

/** Durations in ms. */
export interface StretchTiming {
  /** How late the train set out. Negative when early. */
  delay: number;
  /** How long the timetable gives it. */
  allowed: number;
}

/** A train's way from one station to a later one. */
export interface Stretch extends StationPair, StretchTiming {}

/** How a train covered a stretch. */
export interface Passage extends StretchTiming {
  /** What was added to its delay. Negative when it made up time. */
  lost: number;
  endedAt: Instant;
}

/** One day's visits, by station. */
export type Day = ReadonlyMap<StationId, PackedVisits>;

/** @param runs Each run's visits, in order. */
export function createDay(runs: readonly (readonly Visit[])[]): Day {
  const visitsByStation = new Map<StationId, IndexedVisit[]>();
  runs.forEach((run, runIndex) => {
    run.forEach(({ stationId, arrival, departure }, visitIndex) => {
      const visits = visitsByStation.get(stationId) ?? [];
      visits.push({ runIndex, visitIndex, arrival, departure });
      visitsByStation.set(stationId, visits);
    });
  });
  return new Map(
    Array.from(visitsByStation, ([id, visits]) => [id, packVisits(visits)]),
  );
}

const getDelay = ({ at, scheduledAt }: Timing): number => at - scheduledAt;

export function getPassage(departure: Timing, arrival: Timing): Passage {
  const delay = getDelay(departure);
  return {
    delay,
    allowed: arrival.scheduledAt - departure.scheduledAt,
    lost: getDelay(arrival) - delay,
    endedAt: arrival.at,
  };
}

/** The passage of each run of `day` that visited `fromId` and then `toId`. */
export function listPassages(
  day: Day,
  { fromId, toId }: StationPair,
): Passage[] {
  const fromVisits = day.get(fromId);
  const toVisits = day.get(toId);
  if (!fromVisits || !toVisits) return [];

  return joinVisits(fromVisits, toVisits).map(({ departure, arrival }) =>
    getPassage(departure, arrival),
  );
}
