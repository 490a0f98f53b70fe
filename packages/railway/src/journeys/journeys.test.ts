import { describe, expect, test } from 'vitest';
import { network } from '../bundled/network';
import { createNetwork, type ScheduledTrip } from '../network';
import { scheduledRunsOn, serviceDatesIn, withLiveReports } from '../runs';
import { aLiveTrain, aTrip, india, iso, WEDNESDAY } from '../test';
import { formatClock, HOUR } from '../time';
import type { LiveCommuterTrain } from '../wire';
import {
  changeOverStations,
  changesOf,
  createPlanner,
  interchanges,
  type Journey,
} from '.';

const A_TO_C = { fromId: 'A', toId: 'C' };

function plannerAt(
  now: number,
  trips: readonly ScheduledTrip[],
  rows: LiveCommuterTrain[] = [],
) {
  const scheduled = serviceDatesIn({ start: now, end: now }).flatMap((date) =>
    scheduledRunsOn(trips, date),
  );
  const known = createNetwork({ ...network, trips });
  return createPlanner(
    withLiveReports(scheduled, { rows, fetchedAt: now }, known, now),
  );
}

const planAToC = (
  time: string,
  trips: ScheduledTrip[],
  ...rows: LiveCommuterTrain[]
) => plannerAt(india(time), trips, rows).journey(A_TO_C, india(time));

const planReal = (time: string, fromId: string, toId: string) =>
  plannerAt(india(time), network.trips).journey({ fromId, toId }, india(time));

const told = (journey: Journey | undefined) =>
  journey?.rides.map(
    ({ run, board, alight }) =>
      `${run.trainNo} ${board.stationId} ${formatClock(board.departure)} to ${alight.stationId}`,
  );

describe('around midnight', () => {
  test("at 00:10 yesterday's last train can still be caught", () => {
    expect(told(planReal('00:10', 'HTCY', 'LPI'))).toEqual([
      '47220 HTCY 00:21 to LPI',
    ]);
  });

  test('a Monday to Saturday train calls early on Sunday, not on Monday', () => {
    const trips = [aTrip('1', 'Z 23:40, A 24:05, C 24:15', { daysMask: 63 })];
    expect(told(planAToC('2027-01-17 00:01', trips))).toEqual([
      '1 A 00:05 to C',
    ]);
    const monday = planAToC('2027-01-18 00:01', trips);
    expect(monday?.rides[0].board.departure).toBe(india('2027-01-19 00:05'));
  });
});

describe('changing trains', () => {
  const first = aTrip('1', 'Z 07:50, A 08:00, B 08:10');
  const trips = [
    first,
    aTrip('2', 'B 08:15, C 08:25'),
    aTrip('3', 'B 08:45, C 08:55'),
  ];

  test('Hyderabad to Kacheguda is a timed journey with one change', () => {
    const journey = planReal('08:00', 'HYB', 'KCG')!;
    expect(changesOf(journey)).toMatchObject([{ stationId: 'BMT' }]);
  });

  test.each([
    ['08:12', undefined],
    ['08:13', [{ stationId: 'B', waitMin: 3, isTight: true }]],
    ['08:15', [{ stationId: 'B', waitMin: 5, isTight: true }]],
    ['08:16', [{ stationId: 'B', waitMin: 6, isTight: false }]],
  ])('a change needs 3 min and is tight under 6: 08:10 to %s', (time, want) => {
    const journey = planAToC('07:55', [
      first,
      aTrip('2', `B ${time}, C 09:00`),
    ]);
    expect(journey && changesOf(journey)).toEqual(want);
  });

  test('when the first train is 7 late, the next onward one is offered', () => {
    const late = aLiveTrain('1', 'Z 07:57', { delayMin: 7 });
    expect(told(planAToC('07:58', trips, late))).toEqual([
      '1 A 08:07 to B',
      '3 B 08:45 to C',
    ]);
  });

  test.each<[string, Partial<LiveCommuterTrain>, string]>([
    ['cancelled', { state: 'cancelled' }, '3'],
    ['ending short', { cancelledStationIds: ['C'] }, '3'],
    ['starting further on', { cancelledStationIds: ['B'] }, '3'],
    ['restored', { cancelledStationIds: [] }, '2'],
    ['off tomorrow', { state: 'cancelled', serviceDate: '2027-01-14' }, '2'],
  ])('with the onward train %s, only one that runs is used', (_, news, no) => {
    const row = aLiveTrain('2', 'B 07:00', {
      state: 'not-started',
      serviceDate: WEDNESDAY,
      ...news,
    });
    expect(planAToC('07:55', trips, row)?.rides[1]?.run.trainNo).toBe(no);
  });

  test('a change is offered only if it beats the direct train', () => {
    const direct = (arrival: string) => aTrip('4', `A 07:58, C ${arrival}`);
    expect(told(planAToC('07:55', [...trips, direct('08:25')]))).toEqual([
      '4 A 07:58 to C',
    ]);
    expect(told(planAToC('07:55', [...trips, direct('08:26')]))).toEqual([
      '1 A 08:00 to B',
      '2 B 08:15 to C',
    ]);
  });

  test('the rider changes at the junction and never doubles back', () => {
    const out = aTrip('1', 'A 08:00, J 08:05, X 08:08, Y 08:11');
    const back = aTrip('2', 'Y 08:20, X 08:23, J 08:26, C 08:30');
    expect(told(planAToC('07:55', [out, back]))).toEqual([
      '1 A 08:00 to J',
      '2 J 08:26 to C',
    ]);
  });
});

describe('which trains can be caught', () => {
  const trips = [
    aTrip('1', 'Z 07:50, A 08:00, C 08:10'),
    aTrip('2', 'Z 08:00, A 08:10, C 08:20'),
  ];
  const trainAt = (time: string, ...rows: LiveCommuterTrain[]) =>
    planAToC(time, trips, ...rows)?.rides[0].run.trainNo;

  test('the 08:00 is offered until the clock shows 08:01', () => {
    expect([trainAt('08:00:59'), trainAt('08:01')]).toEqual(['1', '2']);
  });

  test('a train that left two minutes early is gone', () => {
    const early = aLiveTrain('1', 'A 07:58', { delayMin: -2 });
    expect(trainAt('07:59', early)).toBe('2');
  });

  test('a punctual train goes before an earlier one that is 20 late', () => {
    const late = aLiveTrain('1', 'Z 07:55', { delayMin: 20 });
    expect(trainAt('07:56', late)).toBe('2');
  });

  test('a train said to arrive before it leaves is not relied on', () => {
    const expectedAt = { A: iso('08:15') };
    expect(trainAt('07:56', aLiveTrain('1', 'Z 07:55', { expectedAt }))).toBe(
      '2',
    );
  });

  test('47213 is never offered from Borabanda, where it does not stop', () => {
    const now = india('04:00');
    const { arrivals } = plannerAt(now, [network.trip('47213')!]);
    expect(arrivals('HTCY', now).size).toBeGreaterThan(0);
    expect(arrivals('BRBD', now).size).toBe(0);
  });

  test('a window lists each best journey once, and no overtaken train', () => {
    const slow = aTrip('3', 'A 08:05, C 08:40');
    const after = aTrip('4', 'A 09:01, C 09:10');
    const start = india('08:00');
    const journeys = plannerAt(start, [...trips, slow, after]).journeys(
      A_TO_C,
      { start, end: start + HOUR },
    );
    expect(journeys.map(told)).toEqual([
      ['1 A 08:00 to C'],
      ['2 A 08:10 to C'],
    ]);
  });

  test('an unknown station leads nowhere', () => {
    expect(planReal('08:00', 'XYZ', 'SC')).toBeUndefined();
  });
});

describe('without a time', () => {
  test.each([
    ['HYB', 'KCG', ['BMT']],
    ['HTCY', 'SC', []],
    ['HTCY', 'XYZ', []],
  ])('from %s to %s the rider changes at %j', (fromId, toId, stationIds) => {
    expect(changeOverStations(network, { fromId, toId })).toEqual(stationIds);
  });

  test('an interchange is where routes part, not wherever several call', () => {
    expect(interchanges(network)).toContain('BMT');
    expect(interchanges(network)).not.toContain('HTCY');
  });
});
