import type { Call } from '@jodi/railway/runs';
import { HOUR, SECOND } from '@jodi/railway/time';
import type { Report } from '../../commuter';
import type { Leg } from './duty';
import { haltAt, STATION_REACH_KM, type Halt } from './halt';
import type { Mark } from './marks';

/** A call that a tracker's marks show to have been made. */
export interface MadeCall extends Halt {
  call: Call;
}

const USUAL_SPEED = 45 / HOUR;

/**
 * The calls of a train that some marks cover. If they begin between stations,
 * the departure before them is reckoned back at the usual speed.
 */
export function callsAlong(
  { plan, path }: Leg,
  marks: readonly Mark[],
): MadeCall[] {
  const [first] = marks;
  const stops = plan.calls.flatMap((call) => {
    const km = path.stationKm.get(call.stationId);
    return km === undefined ? [] : { call, km, halt: haltAt(km, marks) };
  });
  const seen = stops.flatMap(({ call, halt }) =>
    halt ? { call, ...halt } : [],
  );

  const behind =
    first && stops.findLast(({ km }) => km <= first.km + STATION_REACH_KM);
  if (!behind || behind.halt) return seen;
  const departed = first.at - (first.km - behind.km) / USUAL_SPEED;
  return [{ call: behind.call, departed }, ...seen];
}

/** The calls as the reports that station staff would have sent. */
export function reportsOf(
  { plan: { trainNo, serviceDate } }: Leg,
  calls: readonly MadeCall[],
): Report[] {
  return calls.flatMap(({ call: { stationId }, ...halt }) =>
    (['arrived', 'departed'] as const).flatMap((event) => {
      const at = halt[event];
      return at === undefined
        ? []
        : { trainNo, serviceDate, stationId, event, at: at - (at % SECOND) };
    }),
  );
}
