import type { Route, StationId } from '@jodi/railway/network';
import type { Run } from '@jodi/railway/runs';
import { underWay } from './train-marks';

export type DiagramRow =
  { stationId: StationId } | { run: Run; isGoingDown: boolean };

/** A route's stations in order, each running train just past its last one. */
export function diagramOf(
  { id, stationIds }: Route,
  runs: readonly Run[],
): DiagramRow[] {
  const trains = underWay(runs)
    .filter(({ routeId }) => routeId === id)
    .map(({ run, seen, next }) => {
      const from = stationIds.indexOf(seen.stationId);
      const isGoingDown = stationIds.indexOf(next.stationId) > from;
      return { run, isGoingDown, place: from + (isGoingDown ? 0.25 : -0.25) };
    });
  const stations = stationIds.map((stationId, place) => ({ stationId, place }));
  return [...stations, ...trains].sort((a, b) => a.place - b.place);
}
