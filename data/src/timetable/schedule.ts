import type { ScheduledTrip, ScheduleMeta } from '@jodi/railway/network';
import { formatServiceTime } from '@jodi/railway/time';
import {
  cell,
  DataError,
  follow,
  groupRows,
  indexRows,
  readTable,
  type Folder,
} from '../table';

export interface Schedule {
  meta: ScheduleMeta;
  trips: ScheduledTrip[];
}

const WEEK = {
  monday: cell.flag,
  tuesday: cell.flag,
  wednesday: cell.flag,
  thursday: cell.flag,
  friday: cell.flag,
  saturday: cell.flag,
  sunday: cell.flag,
};

export function readSchedule(gtfs: Folder): Schedule {
  const infoFile = gtfs('feed_info.txt');
  const [info] = readTable(infoFile, {
    feed_start_date: cell.date,
    feed_version: cell.whole,
  });
  if (!info) throw new DataError({ file: infoFile.path }, 'it has no rows');

  const services = indexRows(
    readTable(gtfs('calendar.txt'), { service_id: cell.text, ...WEEK }),
    (service) => service.service_id,
  );
  const calls = groupRows(
    readTable(gtfs('stop_times.txt'), {
      trip_id: cell.text,
      arrival_time: cell.time,
      departure_time: cell.time,
      stop_id: cell.code,
      stop_sequence: cell.whole,
    }).sort((a, b) => a.stop_sequence - b.stop_sequence),
    (call) => call.trip_id,
  );
  const trips = readTable(gtfs('trips.txt'), {
    route_id: cell.code,
    service_id: cell.text,
    trip_id: cell.text,
    trip_short_name: cell.trainNo,
  });
  indexRows(trips, (trip) => trip.trip_short_name);

  return {
    meta: { validFrom: info.feed_start_date, version: info.feed_version },
    trips: trips.map((trip) => {
      const service = follow(trip, 'service_id', services, 'calendar.txt');
      return {
        tripId: trip.trip_id,
        trainNo: trip.trip_short_name,
        routeId: trip.route_id,
        daysMask: (Object.keys(WEEK) as (keyof typeof WEEK)[]).reduce(
          (mask, day, bit) => mask | (Number(service[day]) << bit),
          0,
        ),
        stops: follow(trip, 'trip_id', calls, 'stop_times.txt').map((call) => ({
          stationId: call.stop_id,
          arr: formatServiceTime(call.arrival_time),
          dep: formatServiceTime(call.departure_time),
        })),
      };
    }),
  };
}
