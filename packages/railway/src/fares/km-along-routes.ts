import type { Route, StationPair } from '../network';

/** The shortest way along the routes, rounded up to whole km as fares are. */
export function kmAlongRoutes(
  routes: readonly Route[],
  { fromId, toId }: StationPair,
): number | undefined {
  // In metres, so that sums are exact and 3.0 km is never rounded up to 4.
  const shortest = new Map([[fromId, 0]]);
  const queue = [{ viaId: fromId, soFar: 0 }];

  for (const { viaId, soFar } of queue) {
    for (const { stationIds, kmFromStart } of routes) {
      const viaKm = kmFromStart[stationIds.indexOf(viaId)];
      if (viaKm === undefined) continue;

      for (const [index, stationId] of stationIds.entries()) {
        const km = Math.abs((kmFromStart[index] ?? Infinity) - viaKm);
        const metres = soFar + Math.round(km * 1000);
        if (metres >= (shortest.get(stationId) ?? Infinity)) continue;
        shortest.set(stationId, metres);
        queue.push({ viaId: stationId, soFar: metres });
      }
    }
  }

  const metres = shortest.get(toId);
  return metres === undefined ? undefined : Math.ceil(metres / 1000);
}
