import type { Call, Run, Sighting } from '@jodi/railway/runs';
import type { Instant } from '@jodi/railway/time';
import { routesAt } from './lanes';
import { spotAlong, type Line } from './lines';
import { bearing, type Spot } from './plane';

/** A running train, between its last report and its next call. */
interface Passage {
  run: Run;
  seen: Sighting;
  next: Call;
  /** The run's own route or, for a special that leaves it, any that fits. */
  routeId: string;
}

export interface TrainMark extends Spot {
  run: Run;
  /** Degrees clockwise from north. */
  heading: number;
}

// Only a report puts a train in a station, so an overdue one waits outside.
const FURTHEST_SHARE = 0.9;

// The arrow follows the track's general way, and so is seldom redrawn.
const STEPS_AHEAD = 4;
const HEADING_STEP = 10;

export function underWay(runs: readonly Run[]): Passage[] {
  return runs.flatMap((run) => {
    if (run.status.kind !== 'running') return [];
    const { seen } = run.status;
    const next = run.calls.find(
      (call, index) => index > seen.callIndex && !call.isCancelled,
    );
    if (!next) return [];

    const routes = routesAt(seen.stationId).filter(({ stationIds }) =>
      stationIds.includes(next.stationId),
    );
    const route = routes.find(({ id }) => id === run.routeId) ?? routes[0];
    return route ? { run, seen, next, routeId: route.id } : [];
  });
}

/** Where on its line each running train is likely to be. */
export function trainMarks(
  lines: readonly Line[],
  runs: readonly Run[],
  now: Instant,
): TrainMark[] {
  return underWay(runs).flatMap(({ run, seen, next, routeId }) => {
    const line = lines.find((each) => each.routeId === routeId);
    const from = line?.stationIndex.get(seen.stationId);
    const to = line?.stationIndex.get(next.stationId);
    if (!line || from === undefined || to === undefined) return [];

    const index = from + (to - from) * shareCovered(seen, next.arrival, now);
    const forward = Math.sign(to - from);
    const turn = bearing(
      spotAlong(line, index - forward),
      spotAlong(line, index + STEPS_AHEAD * forward),
    );
    const heading = Math.round(turn / HEADING_STEP) * HEADING_STEP;
    return { ...spotAlong(line, index), run, heading };
  });
}

function shareCovered(seen: Sighting, due: Instant, now: Instant): number {
  if (seen.isStanding || now <= seen.at) return 0;
  return FURTHEST_SHARE * (now < due ? (now - seen.at) / (due - seen.at) : 1);
}
