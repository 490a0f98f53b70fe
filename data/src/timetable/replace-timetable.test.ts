import { aTrip } from '@jodi/railway/test';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { PATHS } from '../paths';
import { aFeed } from '../test/feed';
import { aProject } from '../test/project';

const EARLY = '47101 daily: HYB 05:50, LKPL 05:52-05:53';

function take(feed) {
  const project = aProject();
  const printed = project.run({ gtfs: project.folder(feed) });
  return { printed, ...project.asset('schedule.json') };
}

test('a new timetable says which trains are added, gone and retimed', () => {
  const project = aProject();
  const { version } = project.asset('schedule.json').meta;
  const run = (...trains) =>
    project.run({ gtfs: project.folder(aFeed(EARLY, ...trains)) });
  run(
    '47102 daily: HYB 07:00, LPI 07:50',
    '47103 daily: HYB 08:00, LPI 08:50',
    '47104 daily: HYB 09:00, LPI 09:50',
  );

  const printed = run(
    '47103 daily: HYB 08:05, LPI 08:55',
    '47104 sunday: HYB 09:00, LPI 09:50',
    '47300 daily: MED 23:40, SC 24:20',
  );

  expect(printed).toEqual([
    `Timetable: version ${version + 2}, valid from 2027-01-01. Trains: 4, were 4.`,
    'Added (1): 47300',
    'Gone (1): 47102',
    'Retimed (1): 47103',
    'On other days (1): 47104',
    'The tables are sound, and the assets are up to date.',
  ]);
  const { meta, trips } = project.asset('schedule.json');
  expect(meta).toEqual({ validFrom: '2027-01-01', version: version + 2 });
  expect(trips.at(-1)).toEqual(
    aTrip('47300', 'MED 23:40, SC 24:20', { routeId: 'LPI-MED' }),
  );
});

test('our stations, routes, names and track stay as they are', () => {
  const project = aProject();
  const before = project.contents();

  project.run({ gtfs: project.folder(aFeed(EARLY)) });

  const after = project.contents();
  const changed = Object.keys(after).filter(
    (name) => after[name] !== before[name],
  );
  expect(changed.sort()).toEqual([
    'calendar.txt',
    'feed_info.txt',
    'schedule.json',
    'stop_times.txt',
    'trips.txt',
  ]);
  project.run();
  expect(project.contents()).toEqual(after);
});

test('neither the same timetable again nor a dry run changes a file', () => {
  const project = aProject();
  const before = project.contents();

  const [same] = project.run({ gtfs: join(PATHS.tables, 'gtfs') });
  const tried = project.run({
    gtfs: project.folder(aFeed(EARLY)),
    dryRun: true,
  });

  expect(same).toContain('no train changes');
  expect(tried).toContain('Retimed (1): 47101');
  expect(project.contents()).toEqual(before);
});

test('a train that fits two routes stays on the one that it had', () => {
  const calls = 'daily: SC 10:00, MED 11:00';
  const { trips } = take(aFeed(`47234 ${calls}`, `47300 ${calls}`));

  expect(trips.map(({ routeId }) => routeId)).toEqual(['HYB-MED', 'LPI-MED']);
});

test('the trains and stations that cannot be placed are named', () => {
  const { printed, trips } = take(
    aFeed(
      EARLY,
      '67276 daily: BG 05:00, GT 05:30, CHZ 05:40',
      '47300 daily: GT 06:00, MED 07:00',
      '47301 daily: SC 06:00, BMT 06:10, JET 06:20',
      '12723 daily: SC 06:00, BPL 20:00, NDLS 55:00',
    ),
  );

  expect(trips).toMatchObject([{ trainNo: '47101' }]);
  expect(printed.slice(0, 5)).toEqual([
    'Passed over trips that run mostly elsewhere (1): T5',
    'Cannot place stations (1): BG (BG HALT)',
    'Cannot place trains following none of our routes (2): 47300, 47301',
    'Cannot place trains calling at unknown stations (1): 67276',
    expect.stringMatching(/^Stations left with no train \(51\): ALW, /),
  ]);
});

test.each([
  ['past', 'This timetable expired on 2020-04-01. Do not release it.'],
  [
    'future',
    'This timetable begins on 2028-01-01. Do not release it before then.',
  ],
])('a timetable for the %s is taken, with a warning', (service, warning) => {
  const { printed, trips } = take(aFeed(EARLY.replace('daily', service)));

  expect(printed).toContain(warning);
  expect(trips).toHaveLength(1);
});

test('of several timetables in a feed, riders get the one in force', () => {
  const { printed, trips } = take(
    aFeed(
      '47101 past: HYB 04:00, LKPL 04:02',
      EARLY,
      '47102 future: HYB 07:00, LKPL 07:02',
    ),
  );

  expect(trips).toMatchObject([{ stops: [{ dep: '05:50' }, {}] }]);
  expect(printed).toContain(
    'Cannot place trains not in force on 2027-01-13 (2): 47101, 47102',
  );
});

test('a train listed twice runs on all the days that have its usual times', () => {
  const { printed, trips } = take(
    aFeed(
      '47101 sunday: HYB 05:50, LKPL 05:52',
      '47101 weekdays: HYB 05:50, LKPL 05:52',
      '47102 sunday: HYB 09:00, LKPL 09:02',
      '47102 weekdays: HYB 07:00, LKPL 07:02',
    ),
  );

  expect(trips.map(({ daysMask }) => daysMask)).toEqual([0b101_1111, 0b1_1111]);
  expect(printed).toContain(
    'Cannot place trains on the days when their times differ (1): 47102',
  );
});

test('single dates are left for the operator to announce', () => {
  const { printed, trips } = take({
    ...aFeed(EARLY, '07001 festival: HYB 23:00, LPI 23:50'),
    'calendar_dates.txt':
      'service_id,date,exception_type\ndaily,20270126,2\nfestival,20270914,1',
  });

  expect(trips).toHaveLength(1);
  expect(printed).toContain(
    'Cannot place trains with no weekly running day (1): 07001',
  );
  expect(printed).toContain(
    'Exceptions in calendar_dates.txt, to announce with `npm run ops` (1): 2027-01-26',
  );
});
