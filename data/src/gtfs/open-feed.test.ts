import { truncateSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { aProject, zipOf } from '../test/project';
import { openFeed } from './open-feed';

const STOPS = 'stop_id\nSC\n';

const stopsIn = (path) => openFeed(path)('stops.txt').content?.toString();

test('a table is found in a folder, a zip, or a folder within a zip', () => {
  const { file, folder } = aProject();
  const fromAMac = { 'stops.txt': STOPS, '__MACOSX/._stops.txt': 'other' };

  expect(stopsIn(folder({ 'Stops.CSV': STOPS }))).toBe(STOPS);
  expect(stopsIn(file('a.zip', zipOf({ 'stops.txt': STOPS })))).toBe(STOPS);
  expect(stopsIn(file('b.zip', zipOf(fromAMac, 'mmts/')))).toBe(STOPS);
});

test('the operator must choose between two copies of a table', () => {
  const path = aProject().folder({ 'stops.csv': STOPS, 'stops.txt': STOPS });

  expect(() => stopsIn(path)).toThrow('holds both stops.csv and stops.txt');
});

test('a path that is missing, or is no zip, is named', () => {
  const page = aProject().file('feed.zip', '<html>Please sign in</html>');

  expect(() => openFeed(page)).toThrow(`${page}: it cannot be read`);
  expect(() => openFeed(`${page}x`)).toThrow('no such file');
});

test('a table over 100 MB is refused unread', () => {
  const path = aProject().folder({ 'stops.txt': STOPS });
  truncateSync(join(path, 'stops.txt'), 100_000_001);

  expect(() => stopsIn(path)).toThrow('stops.txt: it is over 100 MB');
});
