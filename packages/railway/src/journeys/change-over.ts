import type { Network, StationId, StationPair } from '../network';
import { parseServiceTime } from '../time';

const SERVICE_DAY_MIN = 18 * 60;

interface Path {
  changes: StationId[];
  minutes: number;
}

/**
 * Where to change when no train runs From → To, whatever the hour: the shortest
 * path with the fewest changes. Empty if a train does run, or no path exists.
 */
export function changeOverStations(
  network: Network,
  { fromId, toId }: StationPair,
): StationId[] {
  const settled = new Set<StationId>();
  let paths = new Map<StationId, Path>([[fromId, { changes: [], minutes: 0 }]]);

  while (paths.size > 0 && !paths.has(toId)) {
    for (const stationId of paths.keys()) settled.add(stationId);

    const longer = new Map<StationId, Path>();
    for (const [viaId, path] of paths) {
      const changes = viaId === fromId ? [] : [...path.changes, viaId];
      for (const [stationId, rideMin] of usualMinutesFrom(network, viaId)) {
        const minutes = path.minutes + rideMin;
        const toBeat = longer.get(stationId)?.minutes ?? Infinity;
        if (!settled.has(stationId) && minutes < toBeat) {
          longer.set(stationId, { changes, minutes });
        }
      }
    }
    paths = longer;
  }
  return paths.get(toId)?.changes ?? [];
}

/**
 * The time to each station that a direct train serves. It counts the average
 * wait, so a short cut with one train a day does not pass for the shortest way.
 */
function usualMinutesFrom(
  { trips }: Network,
  fromId: StationId,
): [StationId, number][] {
  const totals = new Map<StationId, { trains: number; rideMin: number }>();
  for (const { stops } of trips) {
    let departure: number | undefined;
    for (const { stationId, arr, dep } of stops) {
      if (departure !== undefined) {
        const total = totals.get(stationId) ?? { trains: 0, rideMin: 0 };
        total.trains += 1;
        total.rideMin += parseServiceTime(arr) - departure;
        totals.set(stationId, total);
      } else if (stationId === fromId) {
        departure = parseServiceTime(dep);
      }
    }
  }
  return [...totals].map(([stationId, { trains, rideMin }]) => [
    stationId,
    (rideMin + SERVICE_DAY_MIN / 2) / trains,
  ]);
}

/** The stations at which routes part ways. */
export function interchanges({ routes }: Network): ReadonlySet<StationId> {
  const neighbours = new Map<StationId, Set<StationId>>();
  for (const { stationIds } of routes) {
    stationIds.forEach((stationId, index) => {
      const known = neighbours.get(stationId) ?? new Set();
      for (const id of [stationIds[index - 1], stationIds[index + 1]]) {
        if (id) known.add(id);
      }
      neighbours.set(stationId, known);
    });
  }
  return new Set(
    [...neighbours].flatMap(([id, { size }]) => (size > 2 ? id : [])),
  );
}
