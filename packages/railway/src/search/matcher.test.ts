import { expect, onTestFinished, test, vi } from 'vitest';
import { createMatcher } from './matcher';

const TRAINS = ['12760 Charminar Express', '12723 Telangana Express'];

const describeTrain = (train: string) => ({
  code: train.slice(0, 5),
  names: [train.slice(6)],
});

const among = (...names: string[]) =>
  createMatcher(names, (name) => ({ names: [name] }));

test('a train is found by the start of its number, never by a near miss', () => {
  const match = createMatcher(TRAINS, describeTrain);

  expect(match('127')).toEqual(TRAINS);
  expect(match('१२७६०')).toEqual([TRAINS[0]]);
  expect(match('12761')).toEqual([]);
});

test('a whole name comes before a longer one, and that before a later word', () => {
  const match = among('Old Malakpet', 'Malakpet Metro', 'Malakpet');

  expect(match('malakpet')).toEqual([
    'Malakpet',
    'Malakpet Metro',
    'Old Malakpet',
  ]);
});

test('look-alikes are offered only where nothing matches as typed', () => {
  const match = among('Amberpet', 'Ameerpet');

  expect(match('ameerpet')).toEqual(['Ameerpet']);
  expect(match('amerpet')).toEqual(['Ameerpet', 'Amberpet']);
});

test('words may be left out or come in another order', () => {
  const match = among('KPHB Colony Metro Station', 'Osmania University');

  expect(match('kphb metro')).toEqual(['KPHB Colony Metro Station']);
  expect(match('university osmania')).toEqual(['Osmania University']);
});

test('a name is picked out of an address, but a slip is the likelier reading', () => {
  const match = among('Lingampally', 'Bagh Lingampally');

  expect(match('flat 4, lingampally main road')).toEqual(['Lingampally']);
  expect(match('bsgh lingampally')).toEqual(['Bagh Lingampally']);
});

test.each([
  ['कूकटपल्ली', 'Kukatpally'],
  ['కూకట్‌పల్లి', 'Kukatpally'],
  ['एलबी नगर', 'LB Nagar'],
  ['ఎల్బీ నగర్', 'LB Nagar'],
  ['ఉప్పల్', 'Uppal'],
])('"%s" finds %s, which has only an English name', (query, name) => {
  expect(among('Kukatpally', 'LB Nagar', 'Uppal')(query)).toEqual([name]);
});

test('nothing is indexed before the first search', () => {
  const describe = vi.fn(describeTrain);

  createMatcher(TRAINS, describe)('');

  expect(describe).not.toHaveBeenCalled();
});

test('a search while the index is half prepared misses nothing', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const stops = Array.from({ length: 100 }, (_, number) => `Stop ${number}`);
  const describe = vi.fn((name: string) => ({ names: [name] }));
  vi.spyOn(Date, 'now').mockImplementation(() => describe.mock.calls.length);
  const match = createMatcher(stops, describe);

  void match.prepare();
  await vi.advanceTimersToNextTimerAsync();
  expect(describe).toHaveBeenCalled();
  expect(describe).not.toHaveBeenCalledWith('Stop 99');

  expect(match('stop')).toEqual(stops);
  await vi.runAllTimersAsync();
  expect(describe).toHaveBeenCalledTimes(stops.length);
});
