import type { Journey } from '@jodi/railway/journeys';
import type { StationPair } from '@jodi/railway/network';
import {
  boardingTime,
  destinationOf,
  isAtPlatform,
  isGone,
  isLive,
  isRideCancelled,
  ridesBetween,
  type Ride,
  type RunsDuring,
} from '@jodi/railway/runs';
import {
  DAY,
  HOUR,
  minutesBetween,
  WEEK,
  type Instant,
  type TimeWindow,
} from '@jodi/railway/time';
import { selectUsableRuns, sensibleJourneys } from './sensible-journeys';

/** What a rider at From can take to To, each list in order of time. */
export interface Outlook {
  atPlatform: Ride[];
  running: Ride[];
  /** Not started, not reported, or cancelled. */
  later: Ride[];
  /** Those that arrive before any direct train does. */
  connections: Journey[];
}

const LATER_TRAINS = 4;
const CONNECTIONS = 3;

// Whoever is still waiting for a cancelled train needs to be told.
const CANCELLED_STAYS_MIN = 15;

// A late train can go silent near or after its scheduled end.
const SILENT_RUN_TIMEOUT = HOUR;

const arrivalOf = ({ rides }: Journey): Instant =>
  Math.max(...rides.map(({ alight }) => alight.arrival));

const byTime = (a: Ride, b: Ride): number => boardingTime(a) - boardingTime(b);

/** After its departure time, only a live report shows that a train has not left. */
export function canBeCaught(ride: Ride, now: Instant): boolean {
  return (
    !isRideCancelled(ride) &&
    (isLive(ride.run) || minutesBetween(now, ride.board.departure) >= 0)
  );
}

function sectionOf(ride: Ride, now: Instant): keyof Outlook | undefined {
  const { run, board } = ride;
  if (isRideCancelled(ride)) {
    return minutesBetween(board.departure, now) <= CANCELLED_STAYS_MIN
      ? 'later'
      : undefined;
  }
  if (run.status.kind === 'running')
    return isAtPlatform(ride) ? 'atPlatform' : 'running';

  // A silent train may be stuck on the way, however long ago it was due.
  const mayYetCome =
    run.status.kind === 'silent' &&
    now <=
      Math.max(
        destinationOf(run).arrival,
        run.status.seen.at + SILENT_RUN_TIMEOUT,
      );
  return mayYetCome || canBeCaught(ride, now) ? 'later' : undefined;
}

/** Whether a list of what is coming should hold a ride. */
export function isToCome(ride: Ride, now: Instant): boolean {
  return !isGone(ride) && sectionOf(ride, now) !== undefined;
}

function outlookIn(
  window: TimeWindow,
  runsDuring: RunsDuring,
  pair: StationPair,
): Outlook {
  const now = window.start;
  const runs = runsDuring(window);
  const rides = ridesBetween(runs, pair)
    .filter((ride) => isToCome(ride, now))
    .sort(byTime);
  const section = (name: keyof Outlook): Ride[] =>
    rides.filter((ride) => sectionOf(ride, now) === name);

  const later = section('later');
  const lastListed = later.filter((ride) => canBeCaught(ride, now))[
    LATER_TRAINS - 1
  ];
  const directArrival = Math.min(
    ...rides
      .filter((ride) => canBeCaught(ride, now))
      .map(({ alight }) => alight.arrival),
  );
  const usableRuns = selectUsableRuns(runs, now, directArrival);

  return {
    atPlatform: section('atPlatform'),
    running: section('running'),
    later: lastListed ? later.slice(0, later.indexOf(lastListed) + 1) : later,
    connections: sensibleJourneys(usableRuns, pair, window)
      .filter((journey) => arrivalOf(journey) < directArrival)
      .slice(0, CONNECTIONS),
  };
}

/** Looks a day ahead or, if no train goes in that time, a week. */
export function outlookFor(
  runsDuring: RunsDuring,
  pair: StationPair,
  now: Instant,
): Outlook {
  const nextDay = outlookIn({ start: now, end: now + DAY }, runsDuring, pair);
  return nextJourneys(nextDay, now).length > 0
    ? nextDay
    : outlookIn({ start: now, end: now + WEEK }, runsDuring, pair);
}

/** The ways in an outlook that the rider can still take, the soonest first. */
export function nextJourneys(
  { atPlatform, running, later, connections }: Outlook,
  now: Instant,
): Journey[] {
  return [...atPlatform, ...running, ...later]
    .filter((ride) => canBeCaught(ride, now))
    .map((ride): Journey => ({ rides: [ride] }))
    .concat(connections)
    .sort((a, b) => byTime(a.rides[0], b.rides[0]));
}
