import { network } from '@jodi/railway/bundled/network';
import { createPlanner } from '@jodi/railway/journeys';
import { scheduledRunsOn, withLiveReports } from '@jodi/railway/runs';
import { aLiveTrain, aTrip, india, iso, WEDNESDAY } from '@jodi/railway/test';
import type { LiveCommuterTrain } from '@jodi/railway/wire';
import { describe, expect, test } from 'vitest';
import { diagramOf } from './diagram';
import { linesApart } from './lines';
import { distance, spotOf } from './plane';
import { reachFrom } from './reach';
import { trainMarks } from './train-marks';

const lines = linesApart(0);
const timetable = scheduledRunsOn(network.trips, WEDNESDAY);

const runsAt = (time: string, ...rows: LiveCommuterTrain[]) =>
  withLiveReports(
    timetable,
    { rows, fetchedAt: india(time) },
    network,
    india(time),
  );

/** A train that left Hafeezpet at 18:00, eastwards unless it says otherwise. */
const aTrain = (overrides: Partial<LiveCommuterTrain> = {}) =>
  aLiveTrain('90001', 'HFZ 18:00', {
    expectedAt: { HTCY: iso('18:04'), BRBD: iso('18:08') },
    ...overrides,
  });

const westwards = aTrain({
  trainNo: '90002',
  expectedAt: { CDNR: iso('18:04') },
});

describe('a train on the map', () => {
  const markAt = (time: string, train = aTrain()) =>
    trainMarks(lines, runsAt(time, train), india(time))[0];
  const kmTo = (stationId: string, time: string, train?: LiveCommuterTrain) =>
    distance(markAt(time, train)!, spotOf(network.station(stationId)!));

  test('moves from its last report towards its next call', () => {
    expect(kmTo('HFZ', '18:00')).toBeLessThan(0.1);
    expect(kmTo('HFZ', '18:02')).toBeCloseTo(1.3, 0);
    expect(kmTo('HTCY', '18:03')).toBeLessThan(kmTo('HTCY', '18:02'));
  });

  test('waits outside a station that it has not been reported at', () => {
    expect(kmTo('HFZ', '18:25')).toBe(kmTo('HFZ', '18:04'));
    expect(kmTo('HTCY', '18:25')).toBeCloseTo(0.3, 1);
  });

  test('stays at the platform while it is reported there', () => {
    expect(kmTo('HFZ', '18:03', aTrain({ state: 'standing' }))).toBeLessThan(
      0.1,
    );
  });

  test('does not run backwards for a report dated ahead of the clock', () => {
    expect(kmTo('HFZ', '17:58')).toBeLessThan(0.1);
  });

  test('points the way that it is going', () => {
    expect(markAt('18:02')!.heading).toBeLessThan(180);
    expect(markAt('18:02', westwards)!.heading).toBeGreaterThan(180);
  });

  test('goes after 30 minutes of silence, and no scheduled one is drawn', () => {
    expect(markAt('18:30:00')).toBeDefined();
    expect(markAt('18:30:01')).toBeUndefined();
  });

  test('is drawn on an unknown route, but not towards an unknown station', () => {
    expect(markAt('18:02', aTrain({ routeId: 'NEW' }))).toBeDefined();
    expect(
      markAt('18:02', aTrain({ expectedAt: { NEW: iso('18:04') } })),
    ).toBeUndefined();
  });

  test('stands in the list on the side of the station that it left by', () => {
    const rows = diagramOf(
      network.route('FM-LPI')!,
      runsAt('18:02', aTrain(), westwards),
    );
    const names = rows.map((row) =>
      'run' in row ? row.run.trainNo : row.stationId,
    );
    expect(names.join(' ')).toContain('HTCY 90001 HFZ 90002 CDNR');
  });
});

test('reach counts the wait, and each band holds its last minute', () => {
  const trip = aTrip('1', 'A 08:10, B 08:15, C 08:16, D 10:00, E 10:01');
  const planner = createPlanner(scheduledRunsOn([trip], WEDNESDAY));
  expect(Object.fromEntries(reachFrom(planner, 'A', india('08:00')))).toEqual({
    B: { minutes: 15, band: 15 },
    C: { minutes: 16, band: 30 },
    D: { minutes: 120, band: 120 },
  });
});
