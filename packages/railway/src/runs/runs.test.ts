import { describe, expect, test } from 'vitest';
import { network } from '../bundled/network';
import { aLiveTrain, aTrip, india, iso, WEDNESDAY } from '../test';
import { formatClock } from '../time';
import type { LiveCommuterTrain } from '../wire';
import {
  destinationOf,
  freshnessAt,
  scheduledRun,
  scheduledRunsOn,
  withLiveReports,
  type Run,
} from '.';

function runsOf(
  trainNo: string,
  time: string,
  rows: LiveCommuterTrain[],
  fetched = time,
) {
  const scheduled = scheduledRunsOn(network.trips, WEDNESDAY);
  return withLiveReports(
    scheduled,
    { rows, fetchedAt: india(fetched) },
    network,
    india(time),
  ).filter((run) => run.trainNo === trainNo);
}

function timesAt({ calls }: Run, stationId: string) {
  const { arrival, departure } = calls.find(
    (call) => call.stationId === stationId,
  )!;
  return [arrival, departure].map(formatClock).join('-');
}

describe('the age of live data', () => {
  test.each([
    ['18:05:00', 'live'],
    ['18:05:01', 'outdated'],
    ['18:30:00', 'outdated'],
    ['18:30:01', 'expired'],
    ['17:58:00', 'live'],
    ['17:50:00', 'expired'],
  ])('at %s, word from 18:00 is %s', (now, freshness) => {
    expect(freshnessAt(india(now), india('18:00'))).toBe(freshness);
  });

  test('is that of the older of the answer and the report', () => {
    const [frozen] = runsOf('47188', '18:06', [
      aLiveTrain('47188', 'CDNR 18:00'),
    ]);
    const [cached] = runsOf(
      '47188',
      '18:06',
      [aLiveTrain('47188', 'CDNR 18:02')],
      '18:00',
    );
    expect([frozen.status, cached.status]).toMatchObject([
      { isOutdated: true },
      { isOutdated: true },
    ]);
  });

  test('takes a silent train back to the timetable, but not a cancelled one', () => {
    const rows = [
      aLiveTrain('47188', 'LPI 18:05', { delayMin: 10 }),
      aLiveTrain('47190', 'LPI 09:00', {
        state: 'cancelled',
        serviceDate: WEDNESDAY,
      }),
    ];
    const [silent] = runsOf('47188', '18:36', rows, '18:05');
    expect(silent.status.kind).toBe('silent');
    expect(timesAt(silent, 'SC')).toBe('18:50-18:55');
    expect(runsOf('47190', '18:36', rows, '18:05')[0].status.kind).toBe(
      'cancelled',
    );
  });
});

describe('a report', () => {
  test('twice in the feed and once in the schedule gives one run, from the newest', () => {
    const runs = runsOf('47188', '18:10', [
      aLiveTrain('47188', 'HFZ 18:09', { delayMin: 2 }),
      aLiveTrain('47188', 'CDNR 18:07', { delayMin: 7 }),
    ]);
    expect(runs.map((run) => timesAt(run, 'HTCY'))).toEqual(['18:13-18:14']);
  });

  test('gives its expected time where it has one, and its delay elsewhere', () => {
    const [run] = runsOf('47188', '18:05', [
      aLiveTrain('47188', 'CDNR 18:04', {
        delayMin: 4,
        expectedAt: { BMT: iso('18:30') },
      }),
    ]);
    expect([timesAt(run, 'HTCY'), timesAt(run, 'BMT')]).toEqual([
      '18:15-18:16',
      '18:30-18:31',
    ]);
  });

  test('of an early train does not make it leave early', () => {
    const [run] = runsOf('47187', '18:19', [
      aLiveTrain('47187', 'JET 18:18', { expectedAt: { SC: iso('18:22') } }),
    ]);
    expect([timesAt(run, 'SC'), timesAt(run, 'KCG')]).toEqual([
      '18:22-18:37',
      '18:52-18:53',
    ]);
  });

  test('with no date, after midnight, is about the run that began yesterday', () => {
    const runs = runsOf('47220', '2027-01-14 00:10', [
      aLiveTrain('47220', 'JET 2027-01-14 00:06', { delayMin: 10 }),
    ]);
    expect(runs).toMatchObject([
      { serviceDate: WEDNESDAY, status: { kind: 'running' } },
    ]);
  });

  test("of tomorrow's cancellation leaves today's run alone", () => {
    const runs = runsOf('47188', '18:05', [
      aLiveTrain('47188', 'CDNR 18:01', { serviceDate: WEDNESDAY }),
      aLiveTrain('47188', 'LPI 18:04', {
        state: 'cancelled',
        serviceDate: '2027-01-14',
      }),
    ]);
    expect(runs.map(({ status }) => status.kind)).toEqual([
      'running',
      'cancelled',
    ]);
  });

  test('of a short run changes its destination', () => {
    const [run] = runsOf('47188', '18:05', [
      aLiveTrain('47188', 'CDNR 18:01', { cancelledStationIds: ['HPG', 'FM'] }),
    ]);
    expect(destinationOf(run).stationId).toBe('YKA');
  });

  test("with stops of its own overrides this release's timetable", () => {
    const { stops } = aTrip('47188', 'LPI 18:00, HTCY 18:20-18:21, SC 19:00');
    const [run] = runsOf('47188', '18:01', [
      aLiveTrain('47188', 'LPI 18:00', { stops }),
    ]);
    expect(timesAt(run, 'HTCY')).toBe('18:20-18:21');
  });
});

test('a time before the one above it falls on the next day', () => {
  const { calls } = scheduledRun(
    aTrip('1', 'A 23:55, B 00:05, C 24:10'),
    WEDNESDAY,
  );
  expect(calls.map((call) => call.arrival)).toEqual(
    ['23:55', '2027-01-14 00:05', '2027-01-14 00:10'].map(india),
  );
});

test('a standing train does not depart before its last report', () => {
  const train = aLiveTrain('47188', 'JET 18:47', {
    state: 'standing',
    delayMin: 2,
  });

  const [run] = runsOf('47188', '18:47', [train]);

  expect(timesAt(run, 'JET')).toBe('18:47-18:47');
});

test('a late start from an expired snapshot is kept as outdated', () => {
  const train = aLiveTrain('47188', 'LPI 17:00', {
    state: 'not-started',
    serviceDate: WEDNESDAY,
    delayMin: 60,
  });

  const [run] = runsOf('47188', '18:20', [train], '17:30');

  expect(run.status).toEqual({
    kind: 'late-start',
    delayMin: 60,
    isOutdated: true,
  });
});

test('a cancellation applies although its origin is not in the bundled trip', () => {
  const train = aLiveTrain('47188', 'RCPT 09:00', {
    state: 'cancelled',
    serviceDate: WEDNESDAY,
  });

  const [run] = runsOf('47188', '18:00', [train]);

  expect(run.status.kind).toBe('cancelled');
});
