import type { Journey } from '@jodi/railway/journeys';
import type { StationPair } from '@jodi/railway/network';
import {
  isRideCancelled,
  mapCalls,
  ridesBetween,
  type Run,
  type RunsDuring,
} from '@jodi/railway/runs';
import {
  DAY,
  MINUTE,
  WEEK,
  type Instant,
  type TimeWindow,
} from '@jodi/railway/time';
import { selectUsableRuns, sensibleJourneys } from '@/features/journeys/domain';

interface Timetable {
  /** Every direct train, and each connection that beats them, by departure. */
  journeys: Journey[];
  /** The first after the window, if none in it will run. */
  next?: Journey;
}

const departureOf = ({ rides }: Journey): Instant => rides[0].board.departure;

const willRun = ({ rides }: Journey): boolean => !rides.some(isRideCancelled);

/** A run without its delays, but with its cancellations. */
function asScheduled(run: Run): Run {
  if (run.status.kind === 'scheduled') return run;
  return {
    ...run,
    status: { kind: 'scheduled' },
    calls: mapCalls(run, (call) => ({
      ...call,
      arrival: call.scheduledArrival,
      departure: call.scheduledDeparture,
    })),
  };
}

function journeysIn(
  { start, end }: TimeWindow,
  runsDuring: RunsDuring,
  pair: StationPair,
): Journey[] {
  const runs = runsDuring({ start, end: end + DAY }).map(asScheduled);
  const directRides = ridesBetween(runs, pair);
  const direct = directRides
    .filter(({ board }) => start <= board.departure && board.departure <= end)
    .map((ride): Journey => ({ rides: [ride] }));

  // A connection is no use if waiting for a later direct train arrives sooner.
  const deadline = Math.min(
    ...directRides
      .filter((ride) => ride.board.departure > end && !isRideCancelled(ride))
      .map(({ alight }) => alight.arrival),
  );
  const usableRuns = selectUsableRuns(runs, start, deadline);
  const connections = sensibleJourneys(usableRuns, pair, { start, end }).filter(
    ({ rides }) => rides.length > 1,
  );
  return [...direct, ...connections].sort(
    (a, b) => departureOf(a) - departureOf(b),
  );
}

export function timetableFor(
  runsDuring: RunsDuring,
  pair: StationPair,
  window: TimeWindow,
): Timetable {
  const journeys = journeysIn(window, runsDuring, pair);
  if (journeys.some(willRun)) return { journeys };

  const start = window.end + MINUTE;
  const firstWithin = (length: number): Journey | undefined =>
    journeysIn({ start, end: start + length }, runsDuring, pair).find(willRun);
  return { journeys, next: firstWithin(DAY) ?? firstWithin(WEEK) };
}
