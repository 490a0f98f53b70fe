import { haversineKm } from '@jodi/railway/geo';
import { india, WEDNESDAY } from '@jodi/railway/test';
import { MINUTE, shiftDate } from '@jodi/railway/time';
import { expect, test } from 'vitest';
import { disruptionsAfter } from './disruptions';
import { positionOf, workDay } from './rakes';

const rakes = workDay(WEDNESDAY, 'test');

test('a seed gives the same day every time, and another seed another', () => {
  const startsOf = (seed) =>
    workDay(WEDNESDAY, seed)
      .flat()
      .map(({ start }) => start);

  expect(startsOf('a')).toEqual(startsOf('a'));
  expect(startsOf('a')).not.toEqual(startsOf('b'));
});

test('no train leaves early, most are near their time, and some are late', () => {
  const delays = rakes
    .flat()
    .flatMap(({ run, halts }) =>
      halts
        .filter(({ stationId }) => stationId)
        .map(
          ({ departure }, index) =>
            departure - run.calls[index].scheduledDeparture,
        ),
    )
    .sort((a, b) => a - b);

  expect(delays[0]).toBeGreaterThanOrEqual(0);
  expect(delays[Math.floor(delays.length / 2)]).toBeLessThan(5 * MINUTE);
  expect(delays.at(-1)).toBeGreaterThan(15 * MINUTE);
});

test('a rake never outruns 90 km/h, even from one train to the next', () => {
  const kmPerMinute = [];
  for (const rake of rakes) {
    for (let at = rake[0].start; at < rake.at(-1).end; at += MINUTE) {
      const [from, to] = [positionOf(rake, at), positionOf(rake, at + MINUTE)];
      if (from && to) kmPerMinute.push(haversineKm(from, to));
    }
  }

  expect(Math.max(...kmPerMinute)).toBeCloseTo(1.5, 1);
});

test.each([0, 1, 2, 3, 4, 5, 6])(
  'at 18:00, %i days after a Wednesday, a train is on its way to Hitech City',
  (days) => {
    const date = shiftDate(WEDNESDAY, days);
    const now = india(`${date} 18:00`);
    const { halts } = workDay(date, 'test', disruptionsAfter(now))
      .flat()
      .find(({ run }) => run.trainNo === '47188');
    const ahead = halts
      .filter(({ arrival }) => arrival > now)
      .map(({ stationId }) => stationId);

    expect(ahead).toEqual(expect.arrayContaining(['HTCY', 'SC']));
  },
);
