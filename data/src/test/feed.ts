import { aTrip } from '@jodi/railway/test';
import type { Files } from '../table';

const CALENDAR = `service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date
daily,1,1,1,1,1,1,1,20270101,20271231
weekdays,1,1,1,1,1,0,0,20270101,20271231
sunday,0,0,0,0,0,0,1,20270101,20271231
past,1,1,1,1,1,1,1,20190401,20200401
future,1,1,1,1,1,1,1,20280101,20281231
`;

const table = (header: string, rows: string[]) =>
  `${[header, ...rows].join('\n')}\n`;

/**
 * A feed shaped like the railway's, with a route for each train. A train is
 * written `47101 daily: HYB 05:50, LKPL 05:52-05:53`.
 */
export function aFeed(...trains: string[]): Files {
  const trips = trains.map((train, index) => {
    const [head, calls] = train.split(': ');
    const [trainNo, service] = head.split(' ');
    return { ...aTrip(trainNo, calls), tripId: `T${index + 1}`, service };
  });
  const codes = new Set(
    trips.flatMap(({ stops }) => stops.map(({ stationId }) => stationId)),
  );

  return {
    'calendar.txt': CALENDAR,
    'stops.txt': table(
      'stop_id,stop_name',
      [...codes].map((code) => `${code},${code} HALT`),
    ),
    'trips.txt': table(
      'route_id,service_id,trip_id,trip_short_name',
      trips.map(({ trainNo, service, tripId }) =>
        [`R${tripId}`, service, tripId, trainNo].join(),
      ),
    ),
    'stop_times.txt': table(
      'trip_id,stop_id,stop_sequence,arrival_time,departure_time',
      trips.flatMap(({ tripId, stops }) =>
        stops.map(({ stationId, arr, dep }, index) =>
          [tripId, stationId, index + 1, `${arr}:00`, `${dep}:00`].join(),
        ),
      ),
    ),
  };
}

/** A feed with some text in one of its tables replaced. */
export function edited(
  feed: Files,
  name: string,
  from: string | RegExp,
  to: string,
) {
  return { ...feed, [name]: (feed[name] ?? '').replace(from, to) };
}
