import {
  includesPair,
  LONGEST_LABEL,
  MOST_ROUTES,
  type SavedRoute,
} from './saved-route';

/** A change to the list, which is always in order. */
export type Edit = (routes: readonly SavedRoute[]) => SavedRoute[];

/** Why the list would not take a route. */
export class Refusal extends Error {
  readonly reason: 'duplicate' | 'full';

  constructor(reason: Refusal['reason']) {
    super(reason);
    this.reason = reason;
  }
}

function renumbered(routes: readonly SavedRoute[]): SavedRoute[] {
  return routes.map((route, order) => ({ ...route, order }));
}

function insertedAt(
  place: number,
  route: SavedRoute,
  routes: readonly SavedRoute[],
): SavedRoute[] {
  return renumbered([...routes.slice(0, place), route, ...routes.slice(place)]);
}

/** Puts a route at its `order`, or last. The edit throws a `Refusal`. */
export function add(route: SavedRoute): Edit {
  return (routes) => {
    if (includesPair(routes, route)) throw new Refusal('duplicate');
    if (routes.length >= MOST_ROUTES) throw new Refusal('full');
    return insertedAt(route.order, route, routes);
  };
}

export function remove(id: string): Edit {
  return (routes) => renumbered(routes.filter((route) => route.id !== id));
}

export function move(id: string, step: -1 | 1): Edit {
  return (routes) => {
    const place = routes.findIndex((route) => route.id === id);
    const route = routes[place];
    const others = remove(id)(routes);
    return route
      ? insertedAt(Math.max(0, place + step), route, others)
      : others;
  };
}

export function rename(id: string, typed: string): Edit {
  const label = typed.trim().slice(0, LONGEST_LABEL);
  return (routes) =>
    routes.map((route) => (route.id === id ? { ...route, label } : route));
}
