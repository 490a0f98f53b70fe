import { spawnSync } from 'node:child_process';
import { basename, dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { aFeed, edited } from './test/feed';
import { aProject } from './test/project';

const FEED = aFeed('47101 daily: HYB 05:55, LKPL 05:57');

test.each([
  [
    'gtfs/trips.txt',
    'HYB-LPI',
    'HYB-XYZ',
    'line 2: route_id "HYB-XYZ" is not in routes.txt',
  ],
  [
    'gtfs/trips.txt',
    'HYB-LPI',
    'FM-MED',
    'line 2: the calls of 47101 do not follow FM-MED',
  ],
  [
    'gtfs/stops.txt',
    '17.48281',
    '71.48281',
    'line 2: stop_lat "71.48281" is not near',
  ],
  [
    'station-details.csv',
    'CDNR',
    'CDRN',
    'line 3: code "CDRN" is not in stops.txt',
  ],
  [
    'route-stations.csv',
    'KQD,2.5',
    'KQD,1',
    'line 4: KQD at km 1 is not beyond LKPL',
  ],
  ['fare-slabs.csv', '11,15', '12,15', 'line 3: km_min is 12, but must be 11'],
  [
    'fare-km.csv',
    'LPI,HFZ',
    'CDNR,LPI',
    'line 3: CDNR–LPI is already on line 2',
  ],
  ['track.csv', /^HYB,LKPL.*\n/gm, '', 'no track joins HYB and LKPL'],
])('a slip in %s is named, and no asset changes', (name, from, to, cause) => {
  const project = aProject();
  project.edit(name, from, to);
  const before = project.contents();

  expect(() => project.run()).toThrow(cause);
  expect(project.contents()).toEqual(before);
});

test('a sound feed is not taken alongside broken terminal calls', () => {
  const { run, file, folder, contents } = aProject();
  const before = contents();

  expect(() =>
    run({ gtfs: folder(FEED), terminalCalls: file('calls.csv', '') }),
  ).toThrow('calls.csv, line 1');
  expect(contents()).toEqual(before);
});

test('the command finds a feed from where it was typed, and fails in plain words', () => {
  const feed = aProject().folder(edited(FEED, 'trips.txt', '47101', 'local'));
  const main = join(import.meta.dirname, 'main.ts');

  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', main, '--dry-run', '--gtfs', basename(feed)],
    { env: { ...process.env, INIT_CWD: dirname(feed) }, encoding: 'utf8' },
  );

  expect(stderr).toBe(
    `${join(feed, 'trips.txt')}, line 2: trip_short_name "local" is not a five-digit train number\nNothing was changed.\n`,
  );
  expect(status).toBe(1);
});
