import type {
  Route,
  ScheduledTrip,
  ScheduleMeta,
  Station,
  StationId,
} from './models';

/** The stations, routes and timetable, as `npm run data` writes them. */
export interface NetworkTables {
  meta: ScheduleMeta;
  stations: readonly Station[];
  routes: readonly Route[];
  trips: readonly ScheduledTrip[];
}

/** The tables, with look-ups that give `undefined` for an unknown key. */
export interface Network extends NetworkTables {
  station: (id: StationId) => Station | undefined;
  route: (id: string) => Route | undefined;
  trip: (trainNo: string) => ScheduledTrip | undefined;
}

function lookUpBy<Row>(
  rows: readonly Row[],
  keyOf: (row: Row) => string,
): (key: string) => Row | undefined {
  const index = new Map(rows.map((row) => [keyOf(row), row]));
  return (key) => index.get(key);
}

export function createNetwork(tables: NetworkTables): Network {
  return {
    ...tables,
    station: lookUpBy(tables.stations, (station) => station.id),
    route: lookUpBy(tables.routes, (route) => route.id),
    trip: lookUpBy(tables.trips, (trip) => trip.trainNo),
  };
}
