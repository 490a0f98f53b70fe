import type { Route, ScheduledStop } from '@jodi/railway/network';
import { neighbours } from '../table';

/**
 * 0 if some calls go the way that a route is listed, and 1 if they go back.
 * Nothing if they leave the route, turn round on it or go nowhere.
 */
export function directionOn(
  route: Route | undefined,
  stops: readonly ScheduledStop[],
): 0 | 1 | undefined {
  const places = stops.map(
    ({ stationId }) => route?.stationIds.indexOf(stationId) ?? -1,
  );
  if (places.length < 2 || places.includes(-1)) return undefined;

  const hops = neighbours(places);
  if (hops.every(([from, to]) => from < to)) return 0;
  return hops.every(([from, to]) => from > to) ? 1 : undefined;
}
