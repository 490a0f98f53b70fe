import { network } from '@jodi/railway/bundled/network';
import type { StationPair } from '@jodi/railway/network';

export const MOST_ROUTES = 10;
export const LONGEST_LABEL = 30;

export interface SavedRoute extends StationPair {
  id: string;
  /** The rider's own name for it, or empty. */
  label: string;
  order: number;
  createdAt: string;
}

/** False once a new timetable has dropped one of the two stations. */
export function isServed({ fromId, toId }: StationPair): boolean {
  return [fromId, toId].every((id) => network.station(id));
}

export function includesPair(
  routes: readonly SavedRoute[],
  { fromId, toId }: StationPair,
): boolean {
  return routes.some((route) => route.fromId === fromId && route.toId === toId);
}
