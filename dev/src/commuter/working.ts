import { network } from '@jodi/railway/bundled/network';
import { trackSections } from '@jodi/railway/bundled/track';
import type { StationId } from '@jodi/railway/network';
import { originOf, type Run } from '@jodi/railway/runs';
import { MINUTE, SECOND, type Instant } from '@jodi/railway/time';
import { pathOfRun, type TrackPath } from '@jodi/railway/track';
import type { Random } from '../random';
import { fastestTime, kmAfter } from './motion';

/** A train at rest: at a station or, without one, at a signal. */
interface Halt {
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
 * @param readyAt When it is due out and its rake has turned round.
 */
export function work(run: Run, readyAt: Instant, random: Random): Working {
  const origin = originOf(run);
  const path = pathOfRun(trackSections, network, run);
  if (!path) throw new Error(`Train ${run.trainNo} has no mapped track`);

  const start =
    readyAt + random.exponential(random.chance(0.4) ? 9 * MINUTE : MINUTE);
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

    // Where the timetable is padded, it is because trains wait for a platform.
    const spare = scheduledArrival - last.departure - fastestTime(km - last.km);
    const isPadded = spare > 8 * MINUTE;
    if (isPadded || random.chance(SIGNAL_CHANCE)) {
      const wait = isPadded
        ? spare * random.between(0.3, 0.9)
        : 30 * SECOND + random.exponential(2 * MINUTE);
      const signalKm = last.km + (km - last.km) * random.between(0.3, 0.8);
      const arrival = reach(signalKm, last.departure);
      last = { km: signalKm, arrival, departure: arrival + wait };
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

/** How far along its path a train is at a time. */
export function kmAt({ halts }: Working, at: Instant): number {
  const index = halts.findLastIndex(({ arrival }) => arrival <= at);
  const [last, next] = [halts[index], halts[index + 1]];
  if (!last) return 0;
  if (!next || at <= last.departure) return last.km;
  return (
    last.km +
    kmAfter(
      at - last.departure,
      next.km - last.km,
      next.arrival - last.departure,
    )
  );
}
