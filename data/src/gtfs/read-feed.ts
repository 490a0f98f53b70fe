import type { ScheduledTrip, Station } from '@jodi/railway/network';
import * as v from 'valibot';
import {
  cell,
  DataError,
  follow,
  groupRows,
  indexRows,
  openTable,
  readOptionalTable,
  readTable,
  type Folder,
  type Location,
  type Row,
} from '../table';
import { readServices, type Service } from './services';
import { callsOf, STOP_TIME_COLUMNS } from './stop-times';
import { readStops, type FeedStop } from './stops';

/** A trip as a feed gives it, on the feed's own route. */
export interface FeedTrip extends ScheduledTrip, Service {
  at: Location;
}

interface FeedContents {
  /** The trips that make at least half of their calls at our stations. */
  trips: FeedTrip[];
  /** The ids of the others, whose times are not even checked. */
  elsewhere: string[];
  stops: FeedStop[];
}

const TRIP_COLUMNS = {
  route_id: cell.id,
  service_id: cell.id,
  trip_id: cell.id,
  trip_short_name: v.optional(cell.text),
};

/** Feeds put a train's number in its short name or, failing that, in an id. */
function trainNoOf(trip: Row<typeof TRIP_COLUMNS>): string {
  const { trip_short_name: name = '', trip_id, route_id } = trip;
  const plain = v.safeParse(cell.trainNo, name);
  if (plain.success) return plain.output;

  const [found] =
    /(?<!\d)\d{5}(?!\d)/.exec(name || `${trip_id} ${route_id}`) ?? [];
  if (found) return found;
  throw new DataError(
    trip.at,
    `trip_short_name "${name}" ${plain.issues[0].message}`,
  );
}

/** A run is known by its number and date, so a number cannot repeat in a day. */
function refuseIntervals(feed: Folder, trips: readonly FeedTrip[]): void {
  const rows = readOptionalTable(feed('frequencies.txt'), { trip_id: cell.id });
  for (const { trip_id, at } of rows) {
    if (!trips.some(({ tripId }) => tripId === trip_id)) continue;
    throw new DataError(
      at,
      `${trip_id} repeats at intervals: give each run its own number and times`,
    );
  }
}

/**
 * Reads the part of a GTFS feed that concerns our stations.
 *
 * @throws DataError at the first fault in a table.
 */
export function readFeed(
  feed: Folder,
  stations: readonly Station[],
): FeedContents {
  const stops = readStops(feed, new Set(stations.map(({ id }) => id)));
  const services = readServices(feed);
  const listed = indexRows(
    readTable(feed('trips.txt'), TRIP_COLUMNS),
    (trip) => trip.trip_id,
  );

  const { rows, column, check } = openTable(
    feed('stop_times.txt'),
    STOP_TIME_COLUMNS,
  );
  const stopTimes = groupRows(rows, column('trip_id'));
  for (const [tripId, [first]] of stopTimes) {
    if (!listed.has(tripId))
      follow(check(first), 'trip_id', listed, 'trips.txt');
  }

  const stopIdOf = column('stop_id');
  const trips: FeedTrip[] = [];
  const elsewhere: string[] = [];
  for (const trip of listed.values()) {
    const calls = follow(trip, 'trip_id', stopTimes, 'stop_times.txt');
    const away = calls.filter(
      (call) => stops.get(stopIdOf(call))?.isOurs === false,
    );
    if (away.length > calls.length / 2) {
      elsewhere.push(trip.trip_id);
      continue;
    }
    trips.push({
      ...follow(trip, 'service_id', services, 'calendar.txt'),
      tripId: trip.trip_id,
      trainNo: trainNoOf(trip),
      routeId: trip.route_id,
      stops: callsOf(calls.map(check), stops),
      at: trip.at,
    });
  }

  refuseIntervals(feed, trips);
  return { trips, elsewhere, stops: [...stops.values()] };
}
