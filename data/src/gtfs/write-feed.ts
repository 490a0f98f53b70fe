import type { Network, ScheduledTrip } from '@jodi/railway/network';
import { EVERY_DAY, weekdaysIn, type DaysMask } from '@jodi/railway/time';
import { formatTable, type Files } from '../table';
import { directionOn } from '../network/direction';
import { WEEKDAYS, type Period } from './services';

/** What a feed says of itself. */
export interface Edition extends Period {
  version: number;
  publisher: string;
  url: string;
}

function serviceId(daysMask: DaysMask): string {
  if (daysMask === EVERY_DAY) return 'daily';
  return weekdaysIn(daysMask)
    .map((weekday) => WEEKDAYS[weekday]?.slice(0, 3))
    .join('-');
}

function weekOf(daysMask: DaysMask): Record<string, number> {
  const running = weekdaysIn(daysMask);
  return Object.fromEntries(
    WEEKDAYS.map((name, weekday) => [name, Number(running.includes(weekday))]),
  );
}

/** The tables that hold a timetable. Stops, routes and names are not in them. */
export function writeFeed(
  trips: readonly ScheduledTrip[],
  edition: Edition,
  { station, route }: Network,
): Files {
  const start = edition.start.replaceAll('-', '');
  const end = edition.end.replaceAll('-', '');
  const masks = new Set(trips.map(({ daysMask }) => daysMask));

  return {
    'gtfs/feed_info.txt': formatTable([
      {
        feed_publisher_name: edition.publisher,
        feed_publisher_url: edition.url,
        feed_lang: 'en',
        feed_start_date: start,
        feed_end_date: end,
        feed_version: edition.version,
      },
    ]),
    'gtfs/calendar.txt': formatTable(
      Array.from(masks, (daysMask) => ({
        service_id: serviceId(daysMask),
        ...weekOf(daysMask),
        start_date: start,
        end_date: end,
      })),
    ),
    'gtfs/trips.txt': formatTable(
      trips.map(({ routeId, daysMask, trainNo, stops }) => ({
        route_id: routeId,
        service_id: serviceId(daysMask),
        trip_id: trainNo,
        trip_headsign: station(stops.at(-1)?.stationId ?? '')?.names.en,
        trip_short_name: trainNo,
        direction_id: directionOn(route(routeId), stops),
      })),
    ),
    'gtfs/stop_times.txt': formatTable(
      trips.flatMap(({ trainNo, stops }) =>
        stops.map(({ stationId, arr, dep }, index) => ({
          trip_id: trainNo,
          arrival_time: `${arr}:00`,
          departure_time: `${dep}:00`,
          stop_id: stationId,
          stop_sequence: index + 1,
        })),
      ),
    ),
  };
}
