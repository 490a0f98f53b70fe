import { aLiveTrain, aTrip, india, WEDNESDAY } from '@jodi/railway/test';
import type { LiveCommuterTrain } from '@jodi/railway/wire';
import { expect, test } from 'vitest';
import { runsAt } from '@/test/runs';
import { groupByDirection, ridesFrom } from './departures';

const trips = [
  aTrip('1', 'HFZ 07:57, HTCY 08:00, BRBD 08:03'),
  aTrip('2', 'HTCY 08:10, BMT 08:20'),
  aTrip('3', 'HTCY 08:20, BRBD 08:23'),
  aTrip('4', 'HTCY 08:30, HFZ 08:33'),
  aTrip('5', 'HFZ 08:00, HTCY 08:03'),
];

function listDepartures(time: string, rows: LiveCommuterTrain[] = []) {
  const now = india(time);
  const runs = runsAt(time, { trips, rows })({ start: now, end: now });
  return groupByDirection(ridesFrom(runs, 'HTCY'), now).map(
    ({ towardsId, rides }) =>
      `${towardsId}: ${rides.map(({ run }) => run.trainNo)}`,
  );
}

test('lists two departures per direction, and no train that terminates', () => {
  expect(listDepartures('07:50')).toEqual(['BRBD: 1,2', 'HFZ: 4']);
});

test('lists a cancelled train without counting it', () => {
  const cancelled = aLiveTrain('1', 'HFZ 07:00', {
    state: 'cancelled',
    serviceDate: WEDNESDAY,
  });

  expect(listDepartures('07:50', [cancelled])).toContain('BRBD: 1,2,3');
});

test('lists an outdated train that is past its time without counting it', () => {
  const outdated = aLiveTrain('1', 'HFZ 07:57');

  expect(listDepartures('08:08', [outdated])).toContain('BRBD: 1,2,3');
});
