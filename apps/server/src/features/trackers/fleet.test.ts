import { iso } from '@jodi/railway/test';
import { expect, test } from 'vitest';
import { aServer } from '../../test/builders';
import { aTracker, drive, osmand, rowsOf, sendFixes } from './test/builders';
import { aRake } from './test/following';

const FIXES = drive('FM-LPI', 'LPI 17:54-17:55, CDNR 17:58-18:00:01');

async function trainsOn(server, date = '2027-01-13') {
  const { body } = await server.operator(
    'GET',
    `/trackers?serviceDate=${date}`,
  );
  return Object.fromEntries(body.map(({ name, trainNos }) => [name, trainNos]));
}

test('an operator gives a rake its trains, and sees them in working order', async () => {
  const server = await aServer();
  await sendFixes(server, await aTracker(server, 'Rake-12'), FIXES.slice(-1));

  expect(await server.ops('assign', 'RAKE-12', '47167,', '47188')).toBe(
    'Tracker  Last fix          Trains on 2027-01-13\n' +
      'Rake-12  2027-01-13 18:00  47188 47167',
  );
});

test('a range of dates skips the days on which a train rests', async () => {
  const server = await aServer();
  await aTracker(server, 'rake');
  await server.ops(
    'assign',
    'rake',
    '47187',
    '--date',
    'fri',
    '--until',
    'mon',
  );

  expect(await trainsOn(server, '2027-01-15')).toEqual({ rake: ['47187'] });
  expect(await trainsOn(server, '2027-01-17')).toEqual({ rake: [] });
  expect(await trainsOn(server, '2027-01-18')).toEqual({ rake: ['47187'] });
});

test('a train moves to another rake, or is taken from its own', async () => {
  const server = await aServer();
  await aTracker(server, 'failed', '47188', '47167');
  await aTracker(server, 'spare', '47167');
  expect(await trainsOn(server)).toEqual({
    failed: ['47188'],
    spare: ['47167'],
  });

  await server.ops('unassign', '47188');
  expect(await trainsOn(server)).toEqual({ failed: [], spare: ['47167'] });
});

test('a mistaken assignment is refused whole, with its cause', async () => {
  const server = await aServer();
  await aTracker(server, 'rake', '47188');
  const refusalOf = (words) =>
    server.ops(...words.split(' ')).catch(({ message }) => message);

  expect(await refusalOf('assign rake-2 47167')).toContain(
    'Row 1: No tracker has that name',
  );
  expect(await refusalOf('assign rake 47167 99999')).toBe(
    'Row 2: Train 99999 is unknown',
  );
  expect(await refusalOf('assign rake 47187 --date sunday')).toBe(
    'Row 1: Train 47187 does not run on 2027-01-17',
  );
  expect(await refusalOf('assign rake 47167 47190')).toBe(
    'rake cannot work both trains on 2027-01-13: 47190 leaves at 18:35, and 47188 runs until 19:40',
  );
  expect(await refusalOf('unassign 47188 47167')).toBe(
    'Train 47167 has no tracker on 2027-01-13',
  );
  expect(await trainsOn(server)).toEqual({ rake: ['47188'] });
});

test('a revoked id stops at once, and its replacement keeps the trains', async () => {
  const { server, id, feed } = await aRake('47188');
  await server.ops('key', 'revoke', 'rake');
  expect((await osmand(server, `id=${id}&lat=17.48&lon=78.32`)).status).toBe(
    401,
  );

  await sendFixes(server, await aTracker(server, 'rake'), FIXES);
  expect(await feed()).toEqual(['47188 standing CDNR']);
});

test('fixes are gone after seven days, and their reports stay', async () => {
  const { server, send } = await aRake('47188');
  await send('18:00', FIXES);

  await server.setTime('2027-01-20 18:00');
  expect(await rowsOf(server, 'fixes')).toMatchObject([
    { at: new Date(iso('18:00')) },
  ]);
  await server.setTime('2027-01-21 00:00');
  expect(await rowsOf(server, 'fixes')).toEqual([]);
  expect(await trainsOn(server)).toEqual({ rake: [] });
  expect(await rowsOf(server, 'reports')).toHaveLength(3);
});
