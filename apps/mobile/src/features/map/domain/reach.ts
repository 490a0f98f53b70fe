import type { Planner } from '@jodi/railway/journeys';
import type { StationId } from '@jodi/railway/network';
import {
  MINUTE,
  minutesBetween,
  type Instant,
  type TimeWindow,
} from '@jodi/railway/time';

/** How soon a rider can be at a station, waits included. */
interface Arrival {
  minutes: number;
  band: ReachBand;
}

/** The stations within the last band. Any other is reached later, if at all. */
export type Reach = ReadonlyMap<StationId, Arrival>;

/** Each band by the most minutes that it holds. */
export const REACH_BANDS = [15, 30, 60, 120] as const;

export type ReachBand = (typeof REACH_BANDS)[number];

/** The time whose trains can matter. */
export function reachWindow(now: Instant): TimeWindow {
  return { start: now, end: now + Math.max(...REACH_BANDS) * MINUTE };
}

export function reachFrom(
  planner: Planner,
  fromId: StationId,
  now: Instant,
): Reach {
  const reach = new Map<StationId, Arrival>();
  for (const [stationId, arrival] of planner.arrivals(fromId, now)) {
    const minutes = minutesBetween(now, arrival);
    const band = REACH_BANDS.find((most) => minutes <= most);
    if (band) reach.set(stationId, { minutes, band });
  }
  return reach;
}
