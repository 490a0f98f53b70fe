import { network } from '@jodi/railway/bundled/network';
import { aTrip } from '@jodi/railway/test';
import { expect, test } from 'vitest';
import { withFiles } from '../table';
import { aFeed, edited } from '../test/feed';
import { readFeed } from './read-feed';

const CALLS = 'SC 23:50, JET 23:59-24:00, BMT 24:04';
const FEED = aFeed(`07220 daily: ${CALLS}`);
const TRAIN = { trainNo: '07220', stops: aTrip('', CALLS).stops };

const tripsOf = (files) =>
  readFeed(
    withFiles((path) => ({ path }), files),
    network.stations,
  ).trips;

test.each([
  ['hours that start again at midnight', 'stop_times.txt', /24:/g, '0:'],
  ['no arrival at the origin', 'stop_times.txt', '1,23:50:00', '1,'],
  ['rows out of order', 'stop_times.txt', /(T1,SC.*\n)(.*\n)/, '$2$1'],
  ['ids in another case', 'stop_times.txt', 'T1,JET', 't1, jet'],
  ['a number that has lost its zero', 'trips.txt', '07220', '7220'],
  ['words around the number', 'trips.txt', '07220', 'MMTS 07220'],
  ['the number only in an id', 'trips.txt', /RT1(.*)07220/, 'R_07220$1'],
])('a feed with %s reads the same', (_, name, from, to) => {
  expect(tripsOf(edited(FEED, name, from, to))).toMatchObject([TRAIN]);
});

test('a station is known by its code, and a platform by its station', () => {
  const feed = {
    ...aFeed('07220 daily: 11 23:50, 2 23:59-24:00, BMT 24:04'),
    'stops.txt':
      'stop_id,stop_code,parent_station\n1,SC,\n11,,1\n2,JET,\nBMT,,',
  };

  expect(tripsOf(feed)).toMatchObject([TRAIN]);
});

test('a stop where nobody may board or alight is no call', () => {
  const feed = edited(
    FEED,
    'stop_times.txt',
    '\n',
    ',pickup_type,drop_off_type\nT1,JET,0,23:40:00,23:40:00,1,1\n',
  );

  expect(tripsOf(feed)).toMatchObject([TRAIN]);
});

test.each([
  ['stop_times.txt, line 1: the column stop_id is missing', 'stop_id', 'stop'],
  [
    'stop_times.txt, line 3: arrival_time "23:61:00" is not a time',
    '23:59',
    '23:61',
  ],
  [
    'stop_times.txt, line 3: T1 goes back in time, from 23:50 to 23:49',
    '23:59',
    '23:49',
  ],
  [
    'stop_times.txt, line 3: T1 goes back in time, from 23:50 to 11:59',
    '23:59',
    '11:59',
  ],
  [
    'stop_times.txt, line 4: arrival_time "48:04:00" is not before',
    '24:04',
    '48:04',
  ],
  [
    'stop_times.txt, line 3: arrival_time and departure_time are both',
    /23:59.*/,
    ',',
  ],
  ['stop_times.txt, line 3: stop_id "JTE" is not in stops.txt', 'JET', 'JTE'],
  [
    'stop_times.txt, line 3: trip_id "T9" is not in trips.txt',
    'T1,JET',
    'T9,JET',
  ],
  [
    'stop_times.txt, line 3: stop 1 of T1 is already on line 2',
    'JET,2',
    'JET,1',
  ],
  [
    'trips.txt, line 2: service_id "DAYLY" is not in calendar.txt',
    'daily',
    'dayly',
  ],
  [
    'trips.txt, line 2: trip_short_name "FL-9" is not a five-digit',
    '07220',
    'FL-9',
  ],
  [
    'trips.txt, line 3: trip_id "T2" is not in stop_times.txt',
    /$/,
    'R,daily,T2,47101',
  ],
  [
    'calendar.txt, line 2: end_date is before start_date',
    '20271231',
    '20261231',
  ],
  ['frequencies.txt, line 2: T1 repeats at intervals', '', 'trip_id\nT1'],
  ['stops.txt: it has no rows', /\n.*/s, ''],
])('a broken feed is refused with "%s"', (message, from, to) => {
  const [name] = message.split(/[,:]/);

  expect(() => tripsOf(edited(FEED, name, from, to))).toThrow(message);
});
