import { mapCalls, type Call, type Run } from '@jodi/railway/runs';
import type { Instant } from '@jodi/railway/time';

/** A train leaving one of its calls, as reported or as expected. */
export interface Departure {
  run: Run;
  callIndex: number;
  /** In milliseconds; negative when early. */
  delay: number;
}

/**
 * How late a train will reach a later call, in milliseconds. Where it gives
 * nothing, the delay at the call before is carried forward.
 */
export type Predictor = (
  from: Departure,
  callIndex: number,
) => number | undefined;

/** A late train keeps its delay through a halt. An early one waits. */
export function departureAfter(arrival: Instant, call: Call): Instant {
  return call.scheduledDeparture + Math.max(0, arrival - call.scheduledArrival);
}

/**
 * A run's calls with their expected times, which never run backwards.
 *
 * @param slide Puts off an arrival that is overdue. Later calls follow it.
 */
export function forecast(
  from: Departure,
  predict?: Predictor,
  slide = (arrival: Instant): Instant => arrival,
): Run['calls'] {
  let { delay } = from;
  let departure = -Infinity;
  let slip = 0;

  return mapCalls(from.run, (call, index) => {
    if (index < from.callIndex || call.isCancelled) return call;
    if (index === from.callIndex) {
      departure = call.scheduledDeparture + delay;
      return { ...call, departure };
    }

    const predicted = predict?.(from, index);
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
