import type { Point, Position } from '@jodi/railway/geo';
import type { Route, TrackSection } from '@jodi/railway/network';
import {
  cell,
  DataError,
  groupRows,
  neighbours,
  readTable,
  type Folder,
} from '../table';

const POSITION = { lat: cell.latitude, lon: cell.longitude };

const toPoint = ({ lat, lon }: Position): Point => [lat, lon];

/** The drawn track, which must join every two neighbours on a route. */
export function readTrack(
  tables: Folder,
  routes: readonly Route[],
): TrackSection[] {
  const file = tables('track.csv');
  const sections = groupRows(
    readTable(file, { from: cell.code, to: cell.code, ...POSITION }),
    ({ from, to }) => `${from} ${to}`,
  );

  for (const route of routes) {
    for (const [a, b] of neighbours(route.stationIds)) {
      if (sections.has(`${a} ${b}`) || sections.has(`${b} ${a}`)) continue;
      throw new DataError(
        { file: file.path },
        `no track joins ${a} and ${b}, which are neighbours on ${route.id}`,
      );
    }
  }

  return [...sections.values()].map((points) => ({
    fromId: points[0].from,
    toId: points[0].to,
    points: points.map(toPoint),
  }));
}

export function readLake(tables: Folder): Point[] {
  return readTable(tables('hussain-sagar.csv'), POSITION).map(toPoint);
}
