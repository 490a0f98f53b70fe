import type { Network, ScheduledTrip, StationId } from '@jodi/railway/network';
import type { ServiceDate } from '@jodi/railway/time';
import { listed } from '../changes';
import { readFeed, type FeedTrip } from '../gtfs/read-feed';
import { DataError, groupRows, type Folder, type Warn } from '../table';
import { placeTrips } from './place-trips';

function servedBy(trips: readonly ScheduledTrip[]): Set<StationId> {
  return new Set(
    trips.flatMap(({ stops }) => stops.map(({ stationId }) => stationId)),
  );
}

/**
 * The trains of a feed that fit our network. It warns of all that is lost.
 *
 * @throws DataError if a table is broken, or no train fits.
 */
export function takeTrips(
  feed: Folder,
  network: Network,
  today: ServiceDate,
  warn: Warn,
): FeedTrip[] {
  function warnOf(heading: string, items: readonly string[]): void {
    if (items.length > 0) warn(listed(heading, [...new Set(items)].sort()));
  }

  const { trips, elsewhere, stops } = readFeed(feed, network.stations);
  warnOf('Passed over trips that run mostly elsewhere', elsewhere);

  const calledAt = servedBy(trips);
  warnOf(
    'Cannot place stations',
    stops
      .filter(({ code, isOurs }) => !isOurs && calledAt.has(code))
      .map(({ code, name }) => (name ? `${code} (${name})` : code)),
  );

  const { placed, leftOut } = placeTrips(trips, network, today);
  for (const [reason, group] of groupRows(leftOut, (each) => each.reason)) {
    const numbers = group.map(({ trip }) => trip.trainNo);
    warnOf(`Cannot place trains ${reason}`, numbers);
  }
  if (placed.length === 0) {
    throw new DataError(
      { file: feed('trips.txt').path },
      'no train can be placed. Stations are matched by a stop_code or stop_id such as HTCY',
    );
  }

  const served = servedBy(placed);
  warnOf(
    'Stations left with no train',
    [...servedBy(network.trips)].filter((id) => !served.has(id)),
  );
  warnOf(
    'Exceptions in calendar_dates.txt, to announce with `npm run ops`',
    placed.flatMap(({ exceptions }) => exceptions),
  );
  return placed;
}
