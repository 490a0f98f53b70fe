import { haversineKm, type Position } from '../geo';
import type { Network, Station } from '../network';
import { EVERY_DAY, weekdaysIn } from '../time';

export interface StationDistance {
  station: Station;
  /** In a straight line, unrounded. */
  km: number;
}

export interface NearbyStation extends StationDistance {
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

function countTrains({ trips }: Network, { id }: Station): number {
  const callDays = trips
    .filter(({ stops }) => stops.some(({ stationId }) => stationId === id))
    .flatMap(({ daysMask }) => weekdaysIn(daysMask));
  const callsOn = (weekday: number): number =>
    callDays.filter((day) => day === weekday).length;
  return Math.max(...weekdaysIn(EVERY_DAY).map(callsOn));
}

/** Every commuter station, the nearest to the position first. */
export function stationsByDistance(
  { stations }: Network,
  position: Position,
): StationDistance[] {
  return stations
    .filter((station) => station.isCommuter)
    .map((station) => ({ station, km: haversineKm(position, station) }))
    .sort((a, b) => a.km - b.km);
}

export function isWellServed({ trainsPerDay }: NearbyStation): boolean {
  return trainsPerDay >= WELL_SERVED_TRAINS;
}

/** The commuter stations that someone at this position could go to. */
export function nearestStations(
  network: Network,
  position: Position,
): NearestStations {
  const found: NearbyStation[] = [];
  for (const { station, km } of stationsByDistance(network, position)) {
    found.push({ station, km, trainsPerDay: countTrains(network, station) });
    if (found.length >= NEAREST_COUNT && found.some(isWellServed)) break;
  }
  return {
    nearest: found.slice(0, NEAREST_COUNT),
    wellServed: found.slice(NEAREST_COUNT).find(isWellServed),
  };
}
