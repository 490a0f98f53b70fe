import type { StationId } from '@jodi/railway/network';
import {
  destinationOf,
  freshnessAt,
  originOf,
  type Call,
  type RunId,
} from '@jodi/railway/runs';
import { HOUR, MINUTE, minutesBetween, type Instant } from '@jodi/railway/time';
import type { LiveCommuterTrain } from '@jodi/railway/wire';
import type { Predictor } from '../../prediction';
import { departureAfter, forecast } from './forecast';
import { callIndexOf, scheduledEndOf, type Plan } from './plan';
import type { ReportEvent } from './report';

/** The report from furthest along a run. */
export interface Position extends RunId {
  stationId: StationId;
  event: ReportEvent;
  at: Instant;
  /** When the train was last heard from, at a station or between two. */
  heardAt: Instant;
}

/** Where a run is now, and when it should reach the stations ahead. */
export interface LiveRun {
  plan: Plan;
  position?: Position;
  state: NonNullable<LiveCommuterTrain['state']>;
  /** The call that it is at or has left; its origin until it starts. */
  call: Call;
  /** The calls after that one, where anything is known of their times. */
  ahead: Call[];
  delayMin: number;
}

/** How long a run stays listed after its end, or its last report. */
export const SILENT_RUNS_STAY = 3 * HOUR;

function callsFrom(
  calls: Plan['calls'],
  index: number,
): Pick<LiveRun, 'call' | 'ahead'> {
  return {
    call: calls[index] ?? calls[0],
    ahead: calls.slice(index + 1).filter((call) => !call.isCancelled),
  };
}

// With no report, nothing says that a train is overdue, so it does not slide.
function notStarted(plan: Plan, predict?: Predictor): LiveRun {
  const call = originOf(plan);
  const delayMin = plan.lateStartMin;
  const run: LiveRun = {
    plan,
    state: 'not-started',
    call,
    ahead: [],
    delayMin,
  };
  if (delayMin === 0) return run;

  const callIndex = plan.calls.indexOf(call);
  const from = { run: plan, callIndex, delay: delayMin * MINUTE };
  return { ...run, ...callsFrom(forecast(from, predict), callIndex) };
}

/**
 * Whether an announced late start replaces `position`. The app shows timetable
 * times for an expired position, which would hide the announcement.
 */
function isSupersededByLateStart(
  position: Position,
  plan: Plan,
  now: Instant,
): boolean {
  const origin = originOf(plan);
  const announcedDeparture =
    origin.scheduledDeparture + plan.lateStartMin * MINUTE;
  return (
    plan.lateStartMin > 0 &&
    position.stationId === origin.stationId &&
    position.event === 'arrived' &&
    position.heardAt <= announcedDeparture &&
    freshnessAt(now, position.heardAt) === 'expired'
  );
}

export function liveRun(
  plan: Plan,
  position: Position | undefined,
  now: Instant,
  predict?: Predictor,
): LiveRun {
  const origin = originOf(plan);
  if (plan.status.kind === 'cancelled') {
    return {
      plan,
      position,
      state: 'cancelled',
      call: origin,
      ahead: [],
      delayMin: 0,
    };
  }

  const callIndex = callIndexOf(plan, position?.stationId) ?? -1;
  const call = plan.calls[callIndex];
  if (!position || !call || callIndex < plan.calls.indexOf(origin)) {
    return notStarted(plan, predict);
  }

  if (isSupersededByLateStart(position, plan, now)) {
    return notStarted(plan, predict);
  }

  const destination = destinationOf(plan);
  if (callIndex >= plan.calls.indexOf(destination)) {
    const delayMin = minutesBetween(call.scheduledArrival, position.at);
    return {
      plan,
      position,
      state: 'finished',
      call: destination,
      ahead: [],
      delayMin,
    };
  }

  // An overdue train slides by whole minutes, so its answer seldom changes.
  const slide = (time: Instant): Instant =>
    time < now ? Math.ceil(now / MINUTE) * MINUTE : time;
  const isStanding = position.event === 'arrived';
  const lateStart = call === origin ? plan.lateStartMin * MINUTE : 0;
  const ready = departureAfter(position.at, call);
  const leaves = isStanding
    ? slide(Math.max(ready, call.scheduledDeparture + lateStart))
    : position.at;
  const from = {
    run: plan,
    callIndex,
    delay: leaves - call.scheduledDeparture,
  };
  const expected = callsFrom(forecast(from, predict, slide), callIndex);
  const [next = destination] = expected.ahead;

  return {
    plan,
    position,
    state: isStanding ? 'standing' : 'departed',
    ...expected,
    delayMin: minutesBetween(next.scheduledArrival, next.arrival),
  };
}

/**
 * Whether riders are told of a run. A finished one stays until its scheduled
 * end, so that it cannot come back as a row from the timetable.
 */
export function isListed(
  { plan, position, state }: LiveRun,
  now: Instant,
): boolean {
  const end = scheduledEndOf(plan);
  if (state === 'finished') return now <= end;
  if (position)
    return now <= Math.max(end, position.heardAt) + SILENT_RUNS_STAY;
  return (
    plan.announcedAt !== undefined &&
    now <= end + Math.max(plan.lateStartMin * MINUTE, SILENT_RUNS_STAY)
  );
}
