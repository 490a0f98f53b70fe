import { aMovement, india, iso } from '@jodi/railway/test';
import { expect, test } from 'vitest';
import { countEarlier, listedRows } from './board';
import { createTrainFinder } from './find-trains';

const now = india('18:00');

test('a late train is listed after one that it has fallen behind, and once', () => {
  const late = aMovement('1', '18:00', { expected: iso('18:20') });
  const punctual = aMovement('2', '18:10');
  const longGone = aMovement('3', '17:00');

  expect(listedRows([longGone, late, punctual, late], 'live', now)).toEqual([
    punctual,
    late,
  ]);
});

test('the next train may be one that is a little past its time', () => {
  const rows = [
    aMovement('1', '17:30', { expected: iso('17:30') }),
    aMovement('2', '17:50'),
    aMovement('3', '17:56', { expected: iso('17:56'), status: 'DEPARTED' }),
    aMovement('4', '17:58', { expected: iso('17:58') }),
    aMovement('5', '18:10'),
  ];

  expect(countEarlier(rows, now)).toBe(3);
  expect(countEarlier(rows.slice(0, 3), now)).toBe(0);
});

const findTrains = createTrainFinder([
  aMovement('12734', '18:10', {
    trainName: { en: 'Narayanadri Express' },
    origin: { en: 'Lingampalli' },
    destination: { en: 'Tirupati', te: 'తిరుపతి' },
  }),
  aMovement('12760', '18:25', {
    trainName: { en: 'Charminar Express', hi: 'चारमीनार एक्सप्रेस' },
    destination: { en: 'Tambaram (Chennai)' },
  }),
]);

test.each([
  [' ', ['12734', '12760']],
  ['127', ['12734', '12760']],
  ['12760', ['12760']],
  ['12761', []],
  ['charmnar', ['12760']],
  ['चारमीनार', ['12760']],
  ['chennai', ['12760']],
  ['tirupathi', ['12734']],
  ['తిరుపతి', ['12734']],
  ['lingampalli', []],
])('among departures, "%s" finds %j', (query, trainNos) => {
  expect(findTrains(query).map(({ trainNo }) => trainNo)).toEqual(trainNos);
});

test('an expired board still sorts a late train by its last expected time', () => {
  const late = aMovement('1', '16:00', { expected: iso('19:00') });

  const rows = listedRows([late, aMovement('2', '18:10')], 'expired', now);

  expect(rows).toMatchObject([
    { trainNo: '2' },
    { trainNo: '1', expected: null, lastExpectedAt: india('19:00') },
  ]);
});
