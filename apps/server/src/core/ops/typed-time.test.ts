import { india } from '@jodi/railway/test';
import { expect, test } from 'vitest';
import { readDate, readTime } from './typed-time';

const now = india('00:05');

test.each([
  ['Today', '2027-01-13'],
  ['yesterday', '2027-01-12'],
  ['wed', '2027-01-13'],
  ['TUESDAY', '2027-01-19'],
  ['2027-02-01', '2027-02-01'],
])('on a Wednesday, %s is %s', (text, date) => {
  expect(readDate(text, now)).toBe(date);
});

test.each([
  ['now', '00:05'],
  ['23:58', '2027-01-12 23:58'],
  ['6.10', '06:10'],
  ['today 23:58:30', '23:58:30'],
  ['2027-01-13T12:30:00Z', '18:00'],
])('just after midnight, %s is %s', (text, time) => {
  expect(readTime(text, now)).toBe(india(time));
});

test('a date or time that could be read two ways is refused', () => {
  expect(() => readDate('01/02/2027', now)).toThrow('is not a date');
  expect(() => readDate('t', now)).toThrow('is not a date');
  expect(() => readTime('6', now)).toThrow('is not a time');
});
