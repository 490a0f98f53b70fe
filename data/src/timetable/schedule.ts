import type { Route, ScheduledTrip, Station } from '@jodi/railway/network';
import { readFeed } from '../gtfs/read-feed';
import type { Edition } from '../gtfs/write-feed';
import { directionOn } from '../network/direction';
import {
  cell,
  DataError,
  follow,
  indexRows,
  readTable,
  subfolder,
  type Folder,
} from '../table';

export function readEdition(tables: Folder): Edition {
  const [info] = readTable(tables('gtfs/feed_info.txt'), {
    feed_publisher_name: cell.text,
    feed_publisher_url: cell.text,
    feed_start_date: cell.date,
    feed_end_date: cell.date,
    feed_version: cell.whole,
  });
  return {
    publisher: info.feed_publisher_name,
    url: info.feed_publisher_url,
    start: info.feed_start_date,
    end: info.feed_end_date,
    version: info.feed_version,
  };
}

/** Our own timetable, in which every train must keep to the route it names. */
export function readTrips(
  tables: Folder,
  stations: readonly Station[],
  routes: readonly Route[],
): ScheduledTrip[] {
  const { trips } = readFeed(subfolder(tables, 'gtfs'), stations);
  indexRows(trips, (trip) => `train ${trip.trainNo}`);

  const routesById = new Map(routes.map((route) => [route.id, route]));
  return trips.map(({ tripId, trainNo, routeId, daysMask, stops, at }) => {
    const route = follow(
      { route_id: routeId, at },
      'route_id',
      routesById,
      'routes.txt',
    );
    if (directionOn(route, stops) === undefined) {
      throw new DataError(
        at,
        `the calls of ${trainNo} do not follow ${routeId}`,
      );
    }
    if (daysMask === 0)
      throw new DataError(at, `${trainNo} has no running day`);
    return { tripId, trainNo, routeId, daysMask, stops };
  });
}
