import type { Route, ScheduledTrip, StationId } from '@jodi/railway/network';

/** A route's trains that run one way. */
export interface Direction {
  /** Where most of them end. */
  towardsId: StationId;
  /** In order of departure. */
  trips: ScheduledTrip[];
}

function commonestEnd(trips: readonly ScheduledTrip[]): StationId | undefined {
  const ends = trips.map(({ stops }) => stops.at(-1)?.stationId);
  const countOf = (id?: StationId): number =>
    ends.filter((end) => end === id).length;
  return [...ends].sort((a, b) => countOf(b) - countOf(a))[0];
}

/** The ways in which trains run on a route, which may be only one. */
export function directionsOf(
  { id, stationIds }: Route,
  allTrips: readonly ScheduledTrip[],
): Direction[] {
  const isOutward = ({ stops }: ScheduledTrip): boolean => {
    const [first = 0, second = 0] = stops.map((stop) =>
      stationIds.indexOf(stop.stationId),
    );
    return first < second;
  };
  const startOf = ({ stops }: ScheduledTrip): string => stops[0]?.dep ?? '';

  return [true, false].flatMap((way) => {
    const trips = allTrips
      .filter((trip) => trip.routeId === id && isOutward(trip) === way)
      .sort((a, b) => (startOf(a) < startOf(b) ? -1 : 1));
    const towardsId = commonestEnd(trips);
    return towardsId ? { towardsId, trips } : [];
  });
}
