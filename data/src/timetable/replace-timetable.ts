import type { ServiceDate } from '@jodi/railway/time';
import { describeChanges, type Replacement } from '../changes';
import { overlap } from '../gtfs/services';
import { writeFeed } from '../gtfs/write-feed';
import { readNetwork } from '../network/network';
import type { Folder, Warn } from '../table';
import { readEdition } from './schedule';
import { takeTrips } from './take-trips';

/**
 * The tables that put a feed's trains in place of ours. Stations, routes, names
 * and track stay, and the version rises if anything changes.
 *
 * @throws DataError at the first fault in the feed.
 */
export function replaceTimetable(
  tables: Folder,
  feed: Folder,
  today: ServiceDate,
  warn: Warn,
): Replacement {
  const network = readNetwork(tables, warn);
  const trips = takeTrips(feed, network, today, warn);

  const changes = describeChanges(
    network.trips,
    trips,
    (trip) => trip.trainNo,
    {
      Retimed: ({ stops }) => stops,
      'On other days': ({ daysMask }) => daysMask,
      'On another route': ({ routeId }) => routeId,
    },
  );
  const old = readEdition(tables);
  const period = trips.map((trip) => trip.period).reduce(overlap);
  const isSame = changes.length === 0 && period.start === old.start;
  const version = isSame ? old.version : old.version + 1;

  return {
    tables: writeFeed(trips, { ...old, ...period, version }, network),
    summary: [
      isSame
        ? `Timetable: no train changes, so it stays at version ${version}.`
        : `Timetable: version ${version}, valid from ${period.start}. Trains: ${trips.length}, were ${network.trips.length}.`,
      ...changes,
    ],
  };
}
