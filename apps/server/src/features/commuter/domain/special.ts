import type { Network, Route, ScheduledStop } from '@jodi/railway/network';
import { scheduledRun, type RunId } from '@jodi/railway/runs';
import { DAY, HOUR, startOfDate } from '@jodi/railway/time';
import { Refusal } from '../../../core/refusal';
import type { Change } from './disruption';
import { planRun } from './plan';

// A time out of order reads as the next day's, which this also catches.
const LONGEST_RUN_HOURS = 6;

function holdsInOrder({ stationIds }: Route, stops: ScheduledStop[]): boolean {
  const wanted = stops.map(({ stationId }) => stationId);
  const held = stationIds.filter((id) => wanted.includes(id));
  return [held, held.toReversed()].some((ids) => ids.join() === wanted.join());
}

/**
 * An extra train, on the first route that holds its stops.
 *
 * @throws Refusal if its number is taken, or no train could keep to the stops.
 */
export function special(
  id: RunId,
  stops: ScheduledStop[],
  network: Network,
): Change {
  const { trainNo, serviceDate } = id;
  if (planRun(id, network)) {
    throw new Refusal(`Train ${trainNo} already runs on ${serviceDate}`);
  }

  const unknown = stops.find(({ stationId }) => !network.station(stationId));
  if (unknown) throw new Refusal(`Station ${unknown.stationId} is unknown`);
  const routeId = network.routes.find((each) => holdsInOrder(each, stops))?.id;
  if (!routeId) throw new Refusal('No route has these stops in this order');

  const { calls } = scheduledRun({ trainNo, routeId, stops }, serviceDate);
  const start = Math.min(calls[0].arrival, startOfDate(serviceDate) + DAY);
  const mistimed = calls.find(
    ({ arrival, departure }, index) =>
      arrival < (calls[index - 1]?.departure ?? start) ||
      departure < arrival ||
      departure > start + LONGEST_RUN_HOURS * HOUR,
  );
  if (mistimed) {
    throw new Refusal(
      `The time at ${mistimed.stationId} is out of order, or over ${LONGEST_RUN_HOURS} hours from the start`,
    );
  }

  return { kind: 'special', routeId, stops };
}
