import { india } from '@jodi/railway/test';
import { DAY, MINUTE } from '@jodi/railway/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createDay } from './history';
import { predictDelay } from './predict';

const NOW = india('18:00');

/** A run from A to B. Delays and the allowance are in minutes. */
function aRun(leftLate, cameLate, { ago = DAY, allowed = 15 } = {}) {
  const due = NOW - ago - cameLate * MINUTE;
  const visit = (stationId, scheduledAt, late) => {
    const timing = { scheduledAt, at: scheduledAt + late * MINUTE };
    return { stationId, arrival: timing, departure: timing };
  };
  return [
    visit('A', due - allowed * MINUTE, leftLate),
    visit('B', due, cameLate),
  ];
}

const times = (length, run) => Array.from({ length }, () => [...run]);

function lateAtB(leftLate, ...days) {
  const stretch = {
    fromId: 'A',
    toId: 'B',
    delay: leftLate * MINUTE,
    allowed: 15 * MINUTE,
  };
  const delay = predictDelay(days.map(createDay), stretch, NOW);
  return delay && delay / MINUTE;
}

test('a late train makes up what others made up', () => {
  expect(lateAtB(10, times(3, aRun(9, 2)))).toBe(3);
});

test('a punctual train loses what others lost at a signal', () => {
  expect(lateAtB(0, times(2, aRun(0, 4)))).toBe(4);
});

test('trains that were about as late count for most', () => {
  const day = [...times(20, aRun(0, 1)), ...times(3, aRun(10, 4))];

  expect(lateAtB(0, day)).toBe(1);
  expect(lateAtB(12, day)).toBe(6);
});

test('a train is expected early only where others came early', () => {
  expect(lateAtB(2, times(5, aRun(10, 0)))).toBe(0);
  expect(lateAtB(2, times(5, aRun(3, -9)))).toBe(-9);
});

test('one run is too little to go by', () => {
  expect(lateAtB(5)).toBeUndefined();
  expect(lateAtB(5, [aRun(5, 0)])).toBeUndefined();
});

test('one breakdown does not delay the trains behind it on paper', () => {
  const breakdown = aRun(20, 80, { ago: 10 * MINUTE });

  expect(lateAtB(20, [breakdown, aRun(0, 0)])).toBe(20);
});

test('trains with other padding, or going the other way, say nothing', () => {
  expect(lateAtB(5, times(9, aRun(5, 0, { allowed: 19 })))).toBeUndefined();
  expect(lateAtB(5, times(9, aRun(5, 0).toReversed()))).toBeUndefined();
});

test('two trains just ahead outvote four from other days', () => {
  const today = times(2, aRun(0, 6, { ago: 20 * MINUTE }));

  expect(lateAtB(0, today, times(4, aRun(0, 0)))).toBe(6);
});

test('old days give way to newer ones, and after four weeks to none', () => {
  const old = times(500, aRun(0, 9, { ago: 9 * DAY }));

  expect(lateAtB(0, times(100, aRun(0, 2)), old)).toBe(2);
  expect(lateAtB(0, times(9, aRun(0, 9, { ago: 29 * DAY })))).toBeUndefined();
});

test('what has yet to happen, or has only just, changes no prediction', () => {
  const late = fc.integer({ min: -2, max: 12 });
  const runsAgo = (min, max) =>
    fc.array(
      fc
        .tuple(late, late, fc.integer({ min, max }))
        .map(([left, came, ago]) => aRun(left, came, { ago: ago * MINUTE })),
    );

  fc.assert(
    fc.property(
      late,
      runsAgo(3, 600),
      runsAgo(-600, 2),
      (left, past, future) => {
        expect(lateAtB(left, [...future, ...past])).toBe(lateAtB(left, past));
      },
    ),
    { seed: 47188 },
  );
});
