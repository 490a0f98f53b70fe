import type { Network } from '@jodi/railway/network';
import { weekdaysIn, type ServiceDate } from '@jodi/railway/time';
import { isDeepStrictEqual } from 'node:util';
import type { FeedTrip } from '../gtfs/read-feed';
import { directionOn } from '../network/direction';

interface Placing {
  /** One trip for each train, on one of our routes, in the order of numbers. */
  placed: FeedTrip[];
  leftOut: { trip: FeedTrip; reason: string }[];
}

const isInForce = ({ period }: FeedTrip, date: ServiceDate): boolean =>
  period.start <= date && date <= period.end;

const dayCount = ({ daysMask }: FeedTrip): number =>
  weekdaysIn(daysMask).length;

/** Today if the feed covers it; else the next date that it does, or its last. */
function dateToTake(
  trips: readonly FeedTrip[],
  today: ServiceDate,
): ServiceDate {
  if (trips.some((trip) => isInForce(trip, today))) return today;
  const starts = trips.map(({ period }) => period.start).sort();
  const ends = trips.map(({ period }) => period.end).sort();
  return starts.find((start) => start > today) ?? ends.at(-1) ?? today;
}

/** Of the routes that a trip fits, the feed's choice, or the one that it had. */
function routeIdFor(trip: FeedTrip, network: Network): string | undefined {
  return [
    trip.routeId,
    network.trip(trip.trainNo)?.routeId,
    ...network.routes.map(({ id }) => id),
  ].find(
    (id) => id && directionOn(network.route(id), trip.stops) !== undefined,
  );
}

/**
 * Fits a feed's trips to our network, where a train has one route and one set
 * of times. Of several timetables in a feed, the one in force is taken.
 */
export function placeTrips(
  trips: readonly FeedTrip[],
  network: Network,
  today: ServiceDate,
): Placing {
  const date = dateToTake(trips.filter(dayCount), today);
  const placed = new Map<string, FeedTrip>();

  /** Gives the reason if it cannot. */
  function place(trip: FeedTrip): string | undefined {
    const { trainNo, daysMask, stops } = trip;
    if (daysMask === 0) return 'with no weekly running day';
    if (!isInForce(trip, date)) return `not in force on ${date}`;
    if (stops.some(({ stationId }) => !network.station(stationId))) {
      return 'calling at unknown stations';
    }
    const routeId = routeIdFor(trip, network);
    if (!routeId) return 'following none of our routes';

    const twin = placed.get(trainNo);
    if (twin && !isDeepStrictEqual(twin.stops, stops)) {
      return 'on the days when their times differ';
    }
    placed.set(trainNo, {
      ...trip,
      routeId,
      daysMask: daysMask | (twin?.daysMask ?? 0),
      exceptions: trip.exceptions.concat(twin?.exceptions ?? []),
    });
    return undefined;
  }

  const leftOut = trips
    .toSorted(
      (a, b) =>
        Number(a.trainNo) - Number(b.trainNo) || dayCount(b) - dayCount(a),
    )
    .flatMap((trip) => {
      const reason = place(trip);
      return reason ? { trip, reason } : [];
    });
  return { placed: [...placed.values()], leftOut };
}
