import { mapCalls, type Call, type Run } from '@jodi/railway/runs';
import type { Instant } from '@jodi/railway/time';
import type { Predictor } from '../../prediction';

/** A train leaving one of its calls, as reported or as expected. */
interface Departure {
  run: Run;
  callIndex: number;
  /** In milliseconds; negative when early. */
  delay: number;
}

/** A late train keeps its delay through a halt. An early one waits. */
export function departureAfter(arrival: Instant, call: Call): Instant {
  return call.scheduledDeparture + Math.max(0, arrival - call.scheduledArrival);
}

/**
 * A run's calls with their expected times, which never run backwards.
 *
 * @param predict Where it gives nothing, the delay is carried forward.
 * @param slide Puts off an arrival that is overdue. Later calls follow it.
 */
export function forecast(
  from: Departure,
  predict?: Predictor,
  slide = (arrival: Instant): Instant => arrival,
): Run['calls'] {
  const start = from.run.calls[from.callIndex] ?? from.run.calls[0];
  let { delay } = from;
  let departure = -Infinity;
  let slip = 0;

  return mapCalls(from.run, (call, index) => {
    if (index < from.callIndex || call.isCancelled) return call;
    if (index === from.callIndex) {
      departure = call.scheduledDeparture + delay;
      return { ...call, departure };
    }

    const predicted = predict?.({
      fromId: start.stationId,
      toId: call.stationId,
      delay: from.delay,
      allowed: call.scheduledArrival - start.scheduledDeparture,
    });
    const expected =
      call.scheduledArrival +
      (predicted === undefined ? delay : predicted + slip);
    const arrival = slide(Math.max(expected, departure));
    if (index === from.callIndex + 1) slip = arrival - expected;

    departure = departureAfter(arrival, call);
    delay = departure - call.scheduledDeparture;
    return { ...call, arrival, departure };
  });
}
