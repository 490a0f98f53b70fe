import type { Network } from '../network';
import { dateAt, DAY, MINUTE, type Instant } from '../time';
import type { LiveCommuterTrain } from '../wire';
import type { Call, Run } from './run';
import { scheduledRun } from './scheduled-runs';

/**
 * The run that a feed row speaks of, as it was planned: from the row's own
 * stops, the timetable or, for a train that neither knows, its expected times.
 */
export function plannedRun(
  train: LiveCommuterTrain,
  network: Network,
): Run | undefined {
  const stops = train.stops ?? network.trip(train.trainNo)?.stops ?? [];
  const seenIndex = stops.findIndex(
    (stop) => stop.stationId === train.lastStationId,
  );
  // A newer timetable may add stations, which must not hide a cancellation.
  const hasEnded = train.state === 'cancelled' || train.state === 'finished';
  const matchesStops = hasEnded ? stops.length > 0 : seenIndex >= 0;
  if (!matchesStops) return runFromExpectedTimes(train);

  const trip = { ...train, stops };
  if (train.serviceDate) return scheduledRun(trip, train.serviceDate);

  const dueAt = Date.parse(train.lastReportedAt) - train.delayMin * MINUTE;
  const { calls } = scheduledRun(trip, dateAt(dueAt));
  const sameDayCall = calls[seenIndex] ?? calls[0];
  const daysOut = Math.round((dueAt - sameDayCall.departure) / DAY);
  return scheduledRun(trip, dateAt(dueAt + daysOut * DAY));
}

function runFromExpectedTimes(train: LiveCommuterTrain): Run | undefined {
  const callAt = (stationId: string, time: string): Call => {
    const due: Instant = Date.parse(time) - train.delayMin * MINUTE;
    return {
      stationId,
      scheduledArrival: due,
      scheduledDeparture: due,
      arrival: due,
      departure: due,
      isCancelled: false,
    };
  };

  const ahead = Object.entries(train.expectedAt)
    .filter(([stationId]) => stationId !== train.lastStationId)
    .map(([stationId, time]) => callAt(stationId, time))
    .sort((a, b) => a.arrival - b.arrival);
  if (ahead.length === 0) return undefined;

  const seen = callAt(train.lastStationId, train.lastReportedAt);
  return {
    trainNo: train.trainNo,
    serviceDate: train.serviceDate ?? dateAt(seen.departure),
    routeId: train.routeId,
    calls: [seen, ...ahead],
    status: { kind: 'scheduled' },
  };
}
