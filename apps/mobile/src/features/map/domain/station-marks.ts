import { network } from '@jodi/railway/bundled/network';
import { interchanges } from '@jodi/railway/journeys';
import type { Station, StationId } from '@jodi/railway/network';
import { spotAlong, type Line } from './lines';
import { boxAround, type Spot } from './plane';

export interface StationMark extends Spot {
  stationId: StationId;
  routeIds: string[];
  /** In points, as it is the same whatever the distances. */
  radius: number;
  /** One that riders find their way by: a terminal, or where trains turn. */
  isMajor: boolean;
}

const MAJOR_FROM_TRAINS_STARTING = 5;

// So that a disc stands out from the lines under it.
const RIM = 1.5;

const junctions = interchanges(network);

function isMajor({ id, isTerminal }: Station): boolean {
  const starting = network.trips.filter(
    ({ stops }) => stops[0]?.stationId === id,
  );
  return isTerminal || starting.length >= MAJOR_FROM_TRAINS_STARTING;
}

const majors = new Set(network.stations.filter(isMajor));

const byImportance = new Set([
  ...network.stations.filter(({ isTerminal }) => isTerminal),
  ...majors,
  // Only the busiest stations have been given machines.
  ...network.stations.filter(({ hasTicketMachine }) => hasTicketMachine),
  ...network.stations.filter(({ id }) => junctions.has(id)),
  ...network.stations,
]);

/** Every station, the most important first. */
export const STATIONS = [...byImportance].map((station) => ({
  stationId: station.id,
  isMajor: majors.has(station),
}));

/** A disc across the lines at each station. */
export function stationMarks(
  lines: readonly Line[],
  laneWidth: number,
): StationMark[] {
  return STATIONS.map((station) => {
    const calls = lines.flatMap((line) => {
      const index = line.stationIndex.get(station.stationId);
      return index === undefined ? [] : { ...spotAlong(line, index), line };
    });
    const { x, y } = boxAround(calls);
    const lanes = Math.max(calls.length, 2) + (station.isMajor ? 1 : 0);
    return {
      x,
      y,
      ...station,
      routeIds: calls.map(({ line }) => line.routeId),
      radius: Math.round((lanes * laneWidth) / 2 + RIM),
    };
  });
}
