import type { ScheduledTrip } from '../network';
import {
  dateAt,
  DAY,
  includesWeekday,
  MINUTE,
  parseServiceTime,
  startOfDate,
  weekdayOf,
  type Instant,
  type ServiceDate,
  type TimeWindow,
} from '../time';
import type { Call, Run } from './run';

/**
 * A trip's run on a date, whether or not it runs that day. A time earlier than
 * the one before it is on the next day, so `00:05` may stand for `24:05`.
 *
 * @throws RangeError if the trip has no stops.
 */
export function scheduledRun(
  {
    trainNo,
    routeId,
    stops,
  }: Pick<ScheduledTrip, 'trainNo' | 'routeId' | 'stops'>,
  serviceDate: ServiceDate,
): Run {
  const midnight = startOfDate(serviceDate);
  let latest = midnight;
  const advanceTo = (time: string): Instant => {
    const instant = midnight + parseServiceTime(time) * MINUTE;
    latest = instant < latest ? instant + DAY : instant;
    return latest;
  };

  const [first, ...rest] = stops.map(({ stationId, arr, dep }): Call => {
    const arrival = advanceTo(arr);
    const departure = advanceTo(dep);
    return {
      stationId,
      scheduledArrival: arrival,
      scheduledDeparture: departure,
      arrival,
      departure,
      isCancelled: false,
    };
  });
  if (!first) throw new RangeError(`Train ${trainNo} has no stops`);

  return {
    trainNo,
    serviceDate,
    routeId,
    calls: [first, ...rest],
    status: { kind: 'scheduled' },
  };
}

/** The runs that start on a date. */
export function scheduledRunsOn(
  trips: readonly ScheduledTrip[],
  date: ServiceDate,
): Run[] {
  const weekday = weekdayOf(date);
  return trips
    .filter((trip) => includesWeekday(trip.daysMask, weekday))
    .map((trip) => scheduledRun(trip, date));
}

/**
 * The service dates whose runs can be under way in a window. They begin a day
 * early, because last night's trains run past midnight.
 */
export function serviceDatesIn({ start, end }: TimeWindow): ServiceDate[] {
  const dates: ServiceDate[] = [];
  for (let day = startOfDate(dateAt(start)) - DAY; day <= end; day += DAY) {
    dates.push(dateAt(day));
  }
  return dates;
}
