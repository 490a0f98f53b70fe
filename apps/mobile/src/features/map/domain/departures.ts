import type { StationId } from '@jodi/railway/network';
import {
  boardingTime,
  destinationOf,
  type Ride,
  type Run,
} from '@jodi/railway/runs';
import type { Instant } from '@jodi/railway/time';
import { canBeCaught, isToCome } from '@/features/journeys/domain';
import { routesAt } from './lanes';

/** The next trains that leave a station by one track. */
export interface Way {
  /** The neighbouring station, whether or not each train stops there. */
  towardsId: StationId;
  rides: Ride[];
}

const TRAINS_EACH_WAY = 2;

/** From a station to the end of each run that was to go on from it. */
export function ridesFrom(runs: readonly Run[], stationId: StationId): Ride[] {
  return runs.flatMap((run) => {
    const index = run.calls.findIndex((call) => call.stationId === stationId);
    const [board, next, ...rest] = index < 0 ? [] : run.calls.slice(index);
    if (!board || !next) return [];
    return {
      run,
      board,
      alight: destinationOf({ ...run, calls: [next, ...rest] }),
    };
  });
}

/** The upcoming rides by direction, until `TRAINS_EACH_WAY` of them can be caught. */
export function groupByDirection(rides: readonly Ride[], now: Instant): Way[] {
  const upcomingRides = rides
    .filter((ride) => isToCome(ride, now))
    .sort((a, b) => boardingTime(a) - boardingTime(b));

  const ways = new Map<StationId, Ride[]>();
  for (const ride of upcomingRides) {
    const towardsId = neighbourOn(ride);
    const listed = ways.get(towardsId) ?? [];
    const catchable = listed.filter((each) => canBeCaught(each, now));
    if (catchable.length < TRAINS_EACH_WAY)
      ways.set(towardsId, [...listed, ride]);
  }
  // In a fixed order, so that the lists do not swap places as trains leave.
  return [...ways]
    .map(([towardsId, listed]) => ({ towardsId, rides: listed }))
    .sort((a, b) => a.towardsId.localeCompare(b.towardsId));
}

function neighbourOn({ run: { calls }, board, alight }: Ride): StationId {
  const nextId = (calls[calls.indexOf(board) + 1] ?? alight).stationId;
  const ids =
    routesAt(board.stationId).find(({ stationIds }) =>
      stationIds.includes(nextId),
    )?.stationIds ?? [];
  const here = ids.indexOf(board.stationId);
  return ids[here + Math.sign(ids.indexOf(nextId) - here)] ?? nextId;
}
