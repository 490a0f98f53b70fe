import { india } from '@jodi/railway/test';
import { expect, test } from 'vitest';
import { readOptions } from './options';

const read = (...words) =>
  readOptions(['node', 'dev', ...words], india('01:15'));

test('the clock starts at 18:00 today, whatever the hour', () => {
  expect(read().at).toBe(india('18:00'));
});

test.each([
  ['23:50', '23:50'],
  ['now', '01:15'],
  ['sunday 7:30', '2027-01-17 07:30'],
  ['2027-03-01T09:00', '2027-03-01 09:00'],
])('--at %s starts it at %s', (text, time) => {
  expect(read('--at', text).at).toBe(india(time));
});

test('a time that cannot be read is named', () => {
  expect(() => read('--at', 'teatime')).toThrow('"teatime" is not a time');
  expect(() => read('--at', '25:00')).toThrow('25:00" is not a time');
});
