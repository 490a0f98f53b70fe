import { haversineKm, type Position } from '../geo';
import type { Network, Station } from '../network';

export interface NearbyStation {
  station: Station;
  /** In a straight line, unrounded. */
  km: number;
  /** Trains that call, both ways together, on the station's busiest day. */
  trainsPerDay: number;
}

export interface NearestStations {
  /** The three nearest, the nearest first. */
  nearest: NearbyStation[];
  /** The nearest with a frequent service, where none of the three has one. */
  wellServed: NearbyStation | undefined;
}

const NEAREST_COUNT = 3;
const WELL_SERVED_TRAINS = 20;
const DAY_BITS = [1, 2, 4, 8, 16, 32, 64];

function trainsPerDay({ trips }: Network, { id }: Station): number {
  const calling = trips.filter(({ stops }) =>
    stops.some(({ stationId }) => stationId === id),
  );
  return Math.max(
    ...DAY_BITS.map(
      (day) => calling.filter(({ daysMask }) => daysMask & day).length,
    ),
  );
}

/** The commuter stations that someone at this position could go to. */
export function nearestStations(
  network: Network,
  position: Position,
): NearestStations {
  const byDistance = network.stations
    .filter((station) => station.isCommuter)
    .map((station) => ({
      station,
      km: haversineKm(position, station),
      trainsPerDay: trainsPerDay(network, station),
    }))
    .sort((a, b) => a.km - b.km);
  const firstWellServed = byDistance.findIndex(
    (nearby) => nearby.trainsPerDay >= WELL_SERVED_TRAINS,
  );
  return {
    nearest: byDistance.slice(0, NEAREST_COUNT),
    wellServed:
      firstWellServed < NEAREST_COUNT ? undefined : byDistance[firstWellServed],
  };
}
