import { network } from '@jodi/railway/bundled/network';
import { trackSections } from '@jodi/railway/bundled/track';
import type { StationId } from '@jodi/railway/network';
import { destinationOf, originOf, type Run } from '@jodi/railway/runs';
import { MINUTE, SECOND, type Instant } from '@jodi/railway/time';
import { pathBetween, type TrackPath } from '@jodi/railway/track';
import type { Random } from '../random';
import { fastestTime } from './motion';

/** A train at rest: at a station or, without one, at a signal. */
export interface Halt {
  stationId?: StationId;
  km: number;
  arrival: Instant;
  departure: Instant;
}

/** What a train really does on one run. */
export interface Working {
  run: Run;
  path: TrackPath;
  halts: Halt[];
  start: Instant;
  end: Instant;
}

const SIGNAL_CHANCE = 0.04;

/**
 * Drives a run. It starts a little late, never leaves early, loses time at
 * signals and busy platforms, and makes it up where the timetable is padded.
 *
 * @param readyAt When its rake and crew can leave.
 */
export function work(run: Run, readyAt: Instant, random: Random): Working {
  const origin = originOf(run);
  const route = network.route(run.routeId);
  const ends = { fromId: origin.stationId, toId: destinationOf(run).stationId };
  const path = route && pathBetween(trackSections, route, ends);
  if (!path) throw new Error(`Train ${run.trainNo} has no mapped track`);

  const start =
    Math.max(origin.scheduledDeparture, readyAt) +
    random.exponential(random.chance(0.15) ? 8 * MINUTE : MINUTE);
  let last: Halt = {
    stationId: origin.stationId,
    km: 0,
    arrival: start,
    departure: start,
  };
  const halts = [last];

  // With time in hand a driver eases off, but does not crawl.
  function reach(km: number, due: Instant): Instant {
    const least = fastestTime(km - last.km) * random.between(1, 1.1);
    const time = Math.min(Math.max(least, due - last.departure), 3 * least);
    return last.departure + time;
  }

  for (const { stationId, scheduledArrival, scheduledDeparture } of run.calls) {
    const km = path.stationKm.get(stationId);
    if (!km) continue;

    if (random.chance(SIGNAL_CHANCE)) {
      const signalKm = last.km + (km - last.km) * random.between(0.3, 0.8);
      const arrival = reach(signalKm, last.departure);
      const departure = arrival + 30 * SECOND + random.exponential(2 * MINUTE);
      last = { km: signalKm, arrival, departure };
      halts.push(last);
    }

    const arrival = reach(km, scheduledArrival);
    const departure =
      Math.max(arrival + 20 * SECOND, scheduledDeparture) +
      random.exponential(8 * SECOND);
    last = { stationId, km, arrival, departure };
    halts.push(last);
  }
  return { run, path, halts, start, end: last.arrival };
}
