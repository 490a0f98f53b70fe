import type { Network } from '@jodi/railway/network';
import { runKey } from '@jodi/railway/runs';
import { SECOND, type Instant } from '@jodi/railway/time';
import bindings, {
  type transit_realtime as Gtfs,
} from 'gtfs-realtime-bindings';
import type { LiveRun } from '../../commuter';
import { knownTimes } from '../domain/known-times';

const { FeedHeader, FeedMessage, TripDescriptor, TripUpdate } =
  bindings.transit_realtime;
const { ADDED, CANCELED, SCHEDULED } = TripDescriptor.ScheduleRelationship;
const { SKIPPED } = TripUpdate.StopTimeUpdate.ScheduleRelationship;

const inSeconds = (instant: Instant): number => Math.floor(instant / SECOND);

function stopTimeUpdates(
  run: LiveRun,
  now: Instant,
): Gtfs.TripUpdate.IStopTimeUpdate[] {
  const { calls, isSpecial } = run.plan;
  const eventAt = (
    time: Instant | undefined,
    scheduled: Instant,
  ): Gtfs.TripUpdate.IStopTimeEvent | undefined =>
    time === undefined
      ? undefined
      : {
          time: inSeconds(time),
          // A delay counts from the static feed, which has no specials.
          delay: isSpecial ? undefined : inSeconds(time - scheduled),
        };

  const known = knownTimes(run, now);
  return calls.flatMap((call): Gtfs.TripUpdate.IStopTimeUpdate[] => {
    const stopId = call.stationId;
    if (call.isCancelled) return [{ stopId, scheduleRelationship: SKIPPED }];

    const times = known.get(stopId);
    if (!times) return [];
    const arrival = eventAt(times.arrival, call.scheduledArrival);
    const departure = eventAt(times.departure, call.scheduledDeparture);
    return [{ stopId, arrival, departure }];
  });
}

function entitiesOf(
  run: LiveRun,
  network: Network,
  now: Instant,
): Gtfs.IFeedEntity[] {
  const { plan, position, state } = run;
  const { trainNo, routeId, serviceDate, isSpecial } = plan;
  const isCancelled = state === 'cancelled';
  const stopTimeUpdate = isCancelled ? [] : stopTimeUpdates(run, now);
  // A planner forgets a special as soon as the feed leaves it out.
  if (isCancelled ? isSpecial : stopTimeUpdate.length === 0) return [];

  const running = isSpecial ? ADDED : SCHEDULED;
  const trip = {
    tripId: isSpecial ? `special-${trainNo}` : network.trip(trainNo)?.tripId,
    routeId,
    startDate: serviceDate.replaceAll('-', ''),
    scheduleRelationship: isCancelled ? CANCELED : running,
  };
  const updatedAt = Math.max(position?.heardAt ?? 0, plan.announcedAt ?? 0);
  const timestamp = inSeconds(Math.min(updatedAt, now));
  return [
    { id: runKey(plan), tripUpdate: { trip, timestamp, stopTimeUpdate } },
  ];
}

/** A whole feed, with an entity for each run of which anything is known. */
export function encodeTripUpdates(
  runs: readonly LiveRun[],
  network: Network,
  now: Instant,
): Uint8Array {
  return FeedMessage.encode({
    header: {
      gtfsRealtimeVersion: '2.0',
      incrementality: FeedHeader.Incrementality.FULL_DATASET,
      timestamp: inSeconds(now),
    },
    entity: runs.flatMap((run) => entitiesOf(run, network, now)),
  }).finish();
}
