import type { Call } from '@jodi/railway/runs';
import { HOUR, SECOND } from '@jodi/railway/time';
import type { Report } from '../../commuter';
import type { Leg } from './duty';
import { haltAt, STATION_REACH_KM, type Halt } from './halt';
import type { Mark } from './marks';

/** A call that a tracker's marks show to have been made. */
export interface MadeCall extends Halt {
  call: Call;
  /** No mark lies at or before the station, so the time assumes `USUAL_SPEED`. */
  isExtrapolated?: boolean;
}

export type TrackerReport = Report & Pick<MadeCall, 'isExtrapolated'>;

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

  // A station just ahead counts only if the train has halted at it.
  const behind =
    first &&
    stops.findLast(
      ({ km, halt }) => km <= first.km + (halt ? STATION_REACH_KM : 0),
    );
  if (!behind || behind.halt) return seen;
  const departed = first.at - (first.km - behind.km) / USUAL_SPEED;
  return [{ call: behind.call, departed, isExtrapolated: true }, ...seen];
}

/** The calls as the reports that station staff would have sent. */
export function reportsOf(
  { plan: { trainNo, serviceDate } }: Leg,
  calls: readonly MadeCall[],
): TrackerReport[] {
  return calls.flatMap(({ call: { stationId }, isExtrapolated, ...halt }) =>
    (['arrived', 'departed'] as const).flatMap((event) => {
      const at = halt[event];
      return at === undefined
        ? []
        : {
            trainNo,
            serviceDate,
            stationId,
            event,
            at: at - (at % SECOND),
            isExtrapolated,
          };
    }),
  );
}
