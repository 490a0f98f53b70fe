import type { Route, Station } from '@jodi/railway/network';
import {
  cell,
  DataError,
  follow,
  groupRows,
  indexRows,
  neighbours,
  readTable,
  type Folder,
} from '../table';
import type { Translate } from './names';

/**
 * The routes. Their stations are listed apart from the timetable, so that a
 * new one, which may not serve them all, leaves the routes whole.
 */
export function readRoutes(
  tables: Folder,
  stations: readonly Station[],
  translate: Translate,
): Route[] {
  const routes = indexRows(
    readTable(tables('gtfs/routes.txt'), {
      route_id: cell.code,
      route_long_name: cell.text,
    }),
    (route) => route.route_id,
  );
  const stops = readTable(tables('route-stations.csv'), {
    route_id: cell.code,
    code: cell.code,
    km: cell.decimal,
  });

  const stationsById = groupRows(stations, (station) => station.id);
  indexRows(stops, (stop) => `${stop.code} on ${stop.route_id}`);
  for (const stop of stops) {
    follow(stop, 'route_id', routes, 'routes.txt');
    follow(stop, 'code', stationsById, 'stops.txt');
  }

  const lines = groupRows(stops, (stop) => stop.route_id);
  return [...routes.values()].map((route) => {
    const line = follow(route, 'route_id', lines, 'route-stations.csv');
    if (line[0].km !== 0) {
      throw new DataError(line[0].at, `${route.route_id} must start at km 0`);
    }
    for (const [previous, stop] of neighbours(line)) {
      if (stop.km > previous.km) continue;
      throw new DataError(
        stop.at,
        `${stop.code} at km ${stop.km} is not beyond ${previous.code} at km ${previous.km}`,
      );
    }
    return {
      id: route.route_id,
      names: translate('routes', route.route_id, route.route_long_name),
      stationIds: line.map((stop) => stop.code),
      kmFromStart: line.map((stop) => stop.km),
    };
  });
}
