import { MINUTE, minutesBetween, type Instant } from '../time';
import type { LiveCommuterTrain } from '../wire';
import { isApproaching, isAtPlatform } from './boarding';
import { mapCalls, type Call, type Run } from './run';

function getExpectedArrival(
  train: LiveCommuterTrain,
  run: Run,
  call: Call,
): Instant {
  const expected = train.expectedAt[call.stationId];
  if (typeof expected === 'string') return Date.parse(expected);

  const delayedArrival = call.scheduledArrival + train.delayMin * MINUTE;
  // `delayMin` refers to the next call, and is too low here if the train will recover time.
  return isAtPlatform({ run, board: call })
    ? Math.max(delayedArrival, Date.parse(train.lastReportedAt))
    : delayedArrival;
}

/** Applies the feed row's cancellations and expected times to `run.calls`. */
export function addExpectedTimes(run: Run, train: LiveCommuterTrain): Run {
  const { status } = run;
  const seenIndex = 'seen' in status ? status.seen.callIndex : 0;

  const calls = mapCalls(run, (call, index) => {
    const isCancelled =
      status.kind === 'cancelled' ||
      (train.cancelledStationIds?.includes(call.stationId) ?? false);
    if (isCancelled || index < seenIndex || !('delayMin' in status)) {
      return { ...call, isCancelled };
    }

    // An early train waits for its time; a late one may cut its halt short.
    const arrival = getExpectedArrival(train, run, call);
    const nextCall = run.calls[index + 1];
    const nextArrival = nextCall
      ? getExpectedArrival(train, run, nextCall)
      : Infinity;
    const delay = Math.min(
      arrival - call.scheduledArrival,
      nextArrival - (nextCall?.scheduledArrival ?? 0),
    );
    const departure = Math.min(
      call.scheduledDeparture + Math.max(0, delay),
      nextArrival,
    );
    return { ...call, arrival, departure: Math.max(arrival, departure) };
  });
  return { ...run, calls };
}

/** Sets each call's `delayMin` to the delay of its `boardingTime`. */
export function addCallDelays(run: Run): Run {
  const calls = mapCalls(run, (call) => ({
    ...call,
    delayMin: isApproaching({ run, board: call })
      ? minutesBetween(call.scheduledArrival, call.arrival)
      : minutesBetween(call.scheduledDeparture, call.departure),
  }));
  return { ...run, calls };
}
