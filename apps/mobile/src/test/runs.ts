import { network as bundled } from '@jodi/railway/bundled/network';
import type { Journey } from '@jodi/railway/journeys';
import { createNetwork, type ScheduledTrip } from '@jodi/railway/network';
import { boardingTime, isRideCancelled, type Ride } from '@jodi/railway/runs';
import { india } from '@jodi/railway/test';
import { formatClock } from '@jodi/railway/time';
import type { LiveCommuterTrain } from '@jodi/railway/wire';
import { knownRuns } from '@/features/trains/domain/known-runs';

export interface Railway {
  rows?: LiveCommuterTrain[];
  /** In place of the real timetable. */
  trips?: readonly ScheduledTrip[];
}

/** What the app knows just after a poll. */
export function runsAt(
  time: string,
  { rows = [], trips = bundled.trips }: Railway = {},
) {
  return knownRuns(
    createNetwork({ ...bundled, trips }),
    { rows, fetchedAt: india(time) },
    india(time),
  );
}

/** A pair from `HTCY-SC`. */
export function aPair(codes: string) {
  const [fromId, toId] = codes.split('-');
  return { fromId, toId };
}

export const describeRide = (ride: Ride) =>
  `${ride.run.trainNo} ${formatClock(boardingTime(ride))}${isRideCancelled(ride) ? ' cancelled' : ''}`;

export const describeJourney = ({ rides }: Journey) =>
  rides.map(describeRide).join(' + ');
