import fc from 'fast-check';
import { expect, test } from 'vitest';
import { india } from '../test';
import {
  dateAt,
  formatClock,
  formatIso,
  formatServiceTime,
  instantOn,
  isServiceDate,
  minuteOfDay,
  minutesBetween,
  parseServiceTime,
  runsOn,
  shiftDate,
  weekdaysIn,
} from '.';

test('the date turns at midnight in India', () => {
  expect(dateAt(Date.parse('2027-01-13T18:29:59Z'))).toBe('2027-01-13');
  expect(dateAt(Date.parse('2027-01-13T18:30:00Z'))).toBe('2027-01-14');
});

test('a call at 24:21 falls at 00:21 on the following day', () => {
  const instant = instantOn('2027-01-13', parseServiceTime('24:21'));
  expect(formatIso(instant)).toBe('2027-01-14T00:21:00+05:30');
  expect(formatServiceTime(1461)).toBe('24:21');
});

test('summer time on the phone moves no Indian clock', () => {
  expect(formatClock(india('2027-03-14 02:30'))).toBe('02:30');
  expect(shiftDate('2027-03-14', 1)).toBe('2027-03-15');
});

test('a Monday to Saturday train rests on Sunday', () => {
  expect(runsOn(0b011_1111, '2027-01-16')).toBe(true);
  expect(runsOn(0b011_1111, '2027-01-17')).toBe(false);
  expect(weekdaysIn(0b100_0001)).toEqual([0, 6]);
});

test('a countdown agrees with the clock face', () => {
  expect(minutesBetween(india('18:06:59'), india('18:10:01'))).toBe(4);
  expect(minutesBetween(india('23:55'), india('2027-01-14 00:08'))).toBe(13);
});

test('only a day that exists is a service date', () => {
  expect(isServiceDate('2028-02-29')).toBe(true);
  expect(['2027-02-29', '13/01/2027', ''].filter(isServiceDate)).toEqual([]);
});

test('any minute survives the trip through its date and time of day', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 60_000_000 }), (minute) => {
      const instant = minute * 60_000;
      expect(instantOn(dateAt(instant), minuteOfDay(instant))).toBe(instant);
      expect(Date.parse(formatIso(instant))).toBe(instant);
    }),
    { seed: 1 },
  );
});
