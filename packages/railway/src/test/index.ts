import { network } from '../bundled/network';
import type { ScheduledTrip } from '../network';
import { EVERY_DAY, formatIso } from '../time';
import type { Article, LiveCommuterTrain, TerminalMovement } from '../wire';

export * from './saved-routes';

/** The day on which tests take place unless they name another. */
export const WEDNESDAY = '2027-01-13';

/** India time, as `18:05`, `18:05:30` or `2027-01-14 00:10`. */
export function india(text: string) {
  const [time, date = WEDNESDAY] = text.split(' ').reverse();
  return Date.parse(`${date}T${time}+05:30`);
}

export const iso = (text: string) => formatIso(india(text));

/** A trip from its calls: `A 08:00, B 08:04-08:05, C 08:10`. */
export function aTrip(
  trainNo: string,
  calls: string,
  overrides: Partial<ScheduledTrip> = {},
): ScheduledTrip {
  return {
    tripId: trainNo,
    trainNo,
    routeId: 'FM-LPI',
    daysMask: EVERY_DAY,
    stops: calls.split(', ').map((call) => {
      const [stationId = '', arr = '', dep = arr] = call.split(/[ -]/);
      return { stationId, arr, dep };
    }),
    ...overrides,
  };
}

/** A feed row for a train that has left a station: `CDNR 18:00`. */
export function aLiveTrain(
  trainNo: string,
  lastSeen: string,
  overrides: Partial<LiveCommuterTrain> = {},
): LiveCommuterTrain {
  const [lastStationId = '', ...time] = lastSeen.split(' ');
  return {
    trainNo,
    routeId: 'FM-LPI',
    lastStationId,
    lastReportedAt: iso(time.join(' ')),
    delayMin: 0,
    expectedAt: {},
    ...overrides,
  };
}

/** A feed row that cancels a run of a train in the real timetable. */
export function aCancellation(trainNo: string, serviceDate = WEDNESDAY) {
  const { routeId, stops } = network.trip(trainNo)!;
  return aLiveTrain(trainNo, `${stops[0]?.stationId} 09:00`, {
    routeId,
    serviceDate,
    state: 'cancelled',
  });
}

/** A departure from Secunderabad that nobody has reported on. */
export function aMovement(
  trainNo: string,
  scheduled: string,
  overrides: Partial<TerminalMovement> = {},
): TerminalMovement {
  return {
    trainNo,
    trainName: { en: 'Express' },
    terminalCode: 'SC',
    kind: 'DEP',
    scheduled: iso(scheduled),
    expected: null,
    platform: null,
    status: 'ONTIME',
    ...overrides,
  };
}

/** An article in English alone. */
export function anArticle(title: string, body: string): Article {
  return {
    id: title.toLowerCase(),
    title: { en: title },
    bodyMd: { en: body },
    updatedAt: iso('09:00'),
  };
}
