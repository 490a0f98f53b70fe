import { aLiveTrain, india } from '@jodi/railway/test';
import { expect, test } from 'vitest';
import { runsAt, type Railway } from '@/test/runs';
import { findRun } from './find-run';

const dateOf = (
  trainNo: string,
  time: string,
  { date, ...railway }: Railway & { date?: string } = {},
) =>
  findRun(runsAt(time, railway), { trainNo, date }, india(time))?.serviceDate;

test('a link with no date opens the run that is under way or next to go', () => {
  expect(dateOf('47220', '2027-01-14 00:10')).toBe('2027-01-13');
  expect(dateOf('47187', '2027-01-15 20:00')).toBe('2027-01-18');
});

test('a late run is still the one, past its scheduled end', () => {
  const rows = [aLiveTrain('47187', 'KCG 19:28', { delayMin: 35 })];
  expect(dateOf('47187', '19:30', { rows })).toBe('2027-01-13');
});

test("a link's date is kept, unless it is no date or the train rests then", () => {
  expect(dateOf('47187', '18:00', { date: '2027-01-15' })).toBe('2027-01-15');
  expect(dateOf('47187', '18:00', { date: '2027-01-16' })).toBe('2027-01-13');
  expect(dateOf('47187', '18:00', { date: '2027-02-30' })).toBe('2027-01-13');
});

test('a running special is found before the next scheduled run of its number', () => {
  const rows = [aLiveTrain('47187', 'FNB 2027-01-16 18:05')];

  expect(dateOf('47187', '2027-01-16 18:05', { rows })).toBe('2027-01-16');
});
