import { india } from '@jodi/railway/test';
import { parseServiceTime as at } from '@jodi/railway/time';
import { expect, test } from 'vitest';
import { formFor, windowOf, withTime, type WindowChoice } from './window-form';

const windowAt = (time: string, choice: WindowChoice = {}) =>
  windowOf(formFor(choice, india(time)));

const between = (start: string, end: string) => ({
  start: india(start),
  end: india(end),
});

const chosen = (start: string, end: string, now = '18:00') =>
  withTime({}, { start: at(start), end: at(end) }, india(now));

test('opened at 23:10, the window ends at 01:10 the next day', () => {
  expect(windowAt('23:10')).toEqual(between('23:10', '2027-01-14 01:10'));
});

test('an untouched window moves with the clock, and chosen times stay', () => {
  expect(windowAt('21:00')).toEqual(between('21:00', '23:00'));
  expect(
    windowAt('21:00', withTime({}, { start: at('17:00') }, india('18:00'))),
  ).toEqual(between('17:00', '20:00'));
});

test('the end must be after the start', () => {
  expect(windowAt('18:00', chosen('10:00', '09:00'))).toBe('endNotAfterStart');
  expect(windowAt('18:00', chosen('10:00', '10:00'))).toBe('endNotAfterStart');
});

test('a window may be 24 hours long and no more', () => {
  expect(
    windowAt('18:00', { ...chosen('10:00', '10:00'), endsNextDay: true }),
  ).toEqual(between('10:00', '2027-01-14 10:00'));
  expect(
    windowAt('18:00', { ...chosen('10:00', '10:01'), endsNextDay: true }),
  ).toBe('longerThanADay');
});

test('late at night, a morning window needs no switching off of Next day', () => {
  expect(
    windowAt('23:10', {
      ...chosen('08:00', '10:00', '23:10'),
      date: '2027-01-14',
    }),
  ).toEqual(between('2027-01-14 08:00', '2027-01-14 10:00'));
});

test('a chosen day that has gone by gives way to today', () => {
  expect(windowAt('08:00', { date: '2027-01-12' })).toEqual(
    between('08:00', '10:00'),
  );
});

test.each([
  ['2027-01-14 00:05', '2027-01-13'],
  ['2027-01-14 02:00', '2027-01-14'],
])(
  'at %s, a window chosen as 23:45–01:50 starts on %s',
  (time, expectedDate) => {
    const choice = withTime({}, { start: at('23:45') }, india('23:50'));

    expect(formFor(choice, india(time)).date).toBe(expectedDate);
  },
);
