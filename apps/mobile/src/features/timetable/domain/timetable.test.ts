import { aCancellation, aLiveTrain, aTrip, india } from '@jodi/railway/test';
import { describe, expect, test } from 'vitest';
import { aPair, describeJourney, runsAt, type Railway } from '@/test/runs';
import { timetableFor } from './timetable';

function list(codes: string, start: string, end: string, railway?: Railway) {
  const { journeys, next } = timetableFor(
    runsAt(start, railway),
    aPair(codes),
    { start: india(start), end: india(end) },
  );
  return [
    ...journeys.map(describeJourney),
    ...(next ? [`next: ${describeJourney(next)}`] : []),
  ];
}

test('a window includes both of its ends', () => {
  expect(list('HTCY-SC', '18:12', '18:52')).toEqual([
    '47188 18:12',
    '47227 18:42',
    '47190 18:52',
  ]);
});

test('a weekday train rests on Saturday', () => {
  expect(list('HTCY-SC', '2027-01-16 18:12', '2027-01-16 18:52')).toEqual([
    '47188 18:12',
    '47227 18:42',
  ]);
});

test('a train after midnight sorts last', () => {
  const night = list('HTCY-LPI', '22:00', '2027-01-14 01:10');
  expect(night.length).toBeGreaterThan(1);
  expect(night.at(-1)).toBe('47220 00:21');
});

test('an empty window names the next train', () => {
  expect(list('HTCY-SC', '01:00', '03:00')).toEqual(['next: 47213 04:12']);
});

test('so does a window whose only train is cancelled', () => {
  expect(
    list('HTCY-SC', '18:30', '18:45', { rows: [aCancellation('47227')] }),
  ).toEqual(['47227 18:42 cancelled', 'next: 47190 18:52']);
});

test('a delay does not move a scheduled time', () => {
  const rows = [aLiveTrain('47188', 'LPI 18:05', { delayMin: 10 })];
  expect(list('HTCY-SC', '18:05', '18:15', { rows })).toEqual(['47188 18:12']);
});

describe('a connection that a direct train after the window overtakes', () => {
  const trips = [
    aTrip('first', 'A 08:00, B 08:10'),
    aTrip('onward', 'B 08:40, C 08:50'),
    aTrip('direct', 'A 08:10, C 08:30'),
  ];

  test('is not listed', () => {
    expect(list('A-C', '07:55', '08:05', { trips })).toEqual([
      'next: direct 08:10',
    ]);
  });

  test('is listed if that train is cancelled', () => {
    const rows = [aLiveTrain('direct', 'A 07:50', { state: 'cancelled' })];
    expect(list('A-C', '07:55', '08:05', { trips, rows })).toEqual([
      'first 08:00 + onward 08:40',
    ]);
  });
});

test('a trip with no direct train lists its connections', () => {
  expect(list('HYB-KCG', '18:30', '19:30')).toEqual([
    '47121 19:00 + 47217 19:49',
  ]);
});
