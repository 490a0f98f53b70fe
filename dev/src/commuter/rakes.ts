import { network } from '@jodi/railway/bundled/network';
import type { Position } from '@jodi/railway/geo';
import { destinationOf, originOf, runKey, type Run } from '@jodi/railway/runs';
import { MINUTE, type Instant, type ServiceDate } from '@jodi/railway/time';
import { placeAt } from '@jodi/railway/track';
import { planRun, type Disruption } from '@jodi/server';
import { seededRandom } from '../random';
import { kmAt, work, type Working } from './working';

const TURN_ROUND = 4 * MINUTE;
const POWERED_BEFORE = 20 * MINUTE;
const POWERED_AFTER = 5 * MINUTE;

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
export function workDay(
  serviceDate: ServiceDate,
  seed: string,
  disruptions: readonly Disruption[] = [],
): Working[][] {
  const runs = network.trips
    .flatMap(({ trainNo }) => {
      const id = { trainNo, serviceDate };
      const own = disruptions.filter((each) => runKey(each) === runKey(id));
      return planRun(id, network, own) ?? [];
    })
    .filter(({ status }) => status.kind !== 'cancelled')
    .sort((a, b) => originOf(a).departure - originOf(b).departure);

  const rakes: Working[][] = [];
  for (const run of runs) {
    const rake =
      rakes.find((workings) =>
        workings.slice(-1).some((last) => canFollow(last.run, run)),
      ) ?? [];
    if (rake.length === 0) rakes.push(rake);

    const readyAt = Math.max(
      originOf(run).scheduledDeparture + run.lateStartMin * MINUTE,
      (rake.at(-1)?.end ?? -Infinity) + TURN_ROUND,
    );
    rake.push(work(run, readyAt, seededRandom(seed, runKey(run))));
  }
  return rakes;
}

/** Where a rake is, unless it is switched off between two distant trains. */
export function positionOf(
  rake: readonly Working[],
  at: Instant,
): Position | undefined {
  const awake = rake.filter(
    ({ start, end }) =>
      at >= start - POWERED_BEFORE && at <= end + POWERED_AFTER,
  );
  const working = awake.find(({ end }) => at <= end) ?? awake[0];
  return working && placeAt(working.path, kmAt(working, at));
}
