import { network } from '@jodi/railway/bundled/network';
import {
  destinationOf,
  originOf,
  runKey,
  scheduledRunsOn,
  type Run,
} from '@jodi/railway/runs';
import { MINUTE, type ServiceDate } from '@jodi/railway/time';
import { seededRandom } from '../random';
import { work, type Working } from './working';

const TURN_ROUND = 4 * MINUTE;

function canFollow(earlier: Run, later: Run): boolean {
  const [end, start] = [destinationOf(earlier), originOf(later)];
  return (
    end.stationId === start.stationId &&
    end.scheduledArrival + TURN_ROUND <= start.scheduledDeparture
  );
}

/**
 * A day's trains, shared out among rakes. A rake takes its next train from
 * where its last one ended, and so hands its delay on.
 */
export function workDay(date: ServiceDate, seed: string): Working[][] {
  const runs = scheduledRunsOn(network.trips, date).sort(
    (a, b) => originOf(a).scheduledDeparture - originOf(b).scheduledDeparture,
  );

  const rakes: Working[][] = [];
  for (const run of runs) {
    const rake =
      rakes.find((workings) =>
        workings.slice(-1).some((last) => canFollow(last.run, run)),
      ) ?? [];
    if (rake.length === 0) rakes.push(rake);

    const readyAt = (rake.at(-1)?.end ?? -Infinity) + TURN_ROUND;
    rake.push(work(run, readyAt, seededRandom(seed, runKey(run))));
  }
  return rakes;
}
