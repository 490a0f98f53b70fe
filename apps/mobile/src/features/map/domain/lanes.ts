import { network } from '@jodi/railway/bundled/network';
import type { Route, StationId } from '@jodi/railway/network';
import { oncePer } from '@/core/once-per';
import { bearing, spotOf } from './plane';

export function routesAt(stationId: StationId): Route[] {
  return network.routes.filter(({ stationIds }) =>
    stationIds.includes(stationId),
  );
}

/**
 * How many lanes to the right of the track a route is drawn at a station. Each
 * keeps to the side on which it will branch off, so that few lines cross.
 */
export function laneAt(route: Route, stationId: StationId): number {
  return routesAt(stationId).reduce(
    (lane, other) => lane - getSideLookup(route)(other) / 2,
    0,
  );
}

const getSideLookup = oncePer((route: Route) =>
  oncePer((branch: Route) => sideOf(branch, route)),
);

/** 1 if a branch leaves to the right of a route, -1 to its left, else 0. */
function sideOf(branch: Route, route: Route): number {
  // Two routes that part at both ends must judge by the same junction.
  for (const junctionId of [...route.stationIds].sort()) {
    const [behindId, aheadId] = neighbours(route, junctionId);
    const awayId = neighbours(branch, junctionId).find(
      (id) => id && id !== behindId && id !== aheadId,
    );
    if (!behindId || !aheadId || !awayId) continue;

    const ahead = bearingBetween(junctionId, aheadId);
    const turnTo = (id: StationId): number =>
      (bearingBetween(junctionId, id) - ahead + 360) % 360;
    return turnTo(awayId) < turnTo(behindId) ? 1 : -1;
  }
  return 0;
}

function neighbours(
  { stationIds }: Route,
  id: StationId,
): (StationId | undefined)[] {
  const index = stationIds.indexOf(id);
  return index < 0 ? [] : [stationIds[index - 1], stationIds[index + 1]];
}

function bearingBetween(fromId: StationId, toId: StationId): number {
  const from = network.station(fromId);
  const to = network.station(toId);
  return from && to ? bearing(spotOf(from), spotOf(to)) : 0;
}
