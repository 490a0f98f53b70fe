import {
  destinationOf,
  isRideCancelled,
  originOf,
  ridesBetween,
} from '@jodi/railway/runs';
import { india } from '@jodi/railway/test';
import { describe, expect, test } from 'vitest';
import {
  aServer,
  aSharedServer,
  asRidersSee,
  report,
} from '../../test/builders';

const THURSDAY = '2027-01-14';

const ops = (server, line) => server.ops(...line.split(' '));

const isStruckOut = (run, fromId, toId) =>
  isRideCancelled(ridesBetween([run], { fromId, toId })[0]);

const callAt = (run, id) => run.calls.find((call) => call.stationId === id);

test("cancelling tomorrow's run leaves today's under way", async () => {
  const server = await aServer();
  await report(server, '47188 departed CDNR 18:02');
  await ops(server, 'cancel 47188 --date tomorrow');

  expect((await asRidersSee(server, '47188')).status).toMatchObject({
    kind: 'running',
    delayMin: 2,
  });
  const tomorrows = await asRidersSee(server, '47188', THURSDAY);
  expect(tomorrows.status.kind).toBe('cancelled');
  expect(isStruckOut(tomorrows, 'HTCY', 'SC')).toBe(true);
});

test('a range skips the days on which a train does not run', async () => {
  const server = await aServer();
  expect(await ops(server, 'cancel 47187, 47188 --date Fri --until sat')).toBe(
    [
      'Train  Date        Announced',
      '47187  2027-01-15  cancelled',
      '47188  2027-01-15  cancelled',
      '47188  2027-01-16  cancelled',
    ].join('\n'),
  );
});

test('a weekday in --until is the first on or after --date', async () => {
  const server = await aServer();
  await ops(server, 'cancel 47188 --date tuesday --until thursday');

  expect((await server.operator('GET', '/disruptions')).body).toMatchObject([
    { serviceDate: '2027-01-19' },
    { serviceDate: '2027-01-20' },
    { serviceDate: '2027-01-21' },
  ]);
});

test('riders learn of a cancellation seven days ahead', async () => {
  const server = await aServer();
  await ops(server, 'cancel 47188 --date 2027-01-20 --until 2027-02-28');
  expect(await server.rows('/live/commuter')).toMatchObject([
    { serviceDate: '2027-01-20', state: 'cancelled', lastStationId: 'LPI' },
  ]);
  await server.setTime(`${THURSDAY} 00:00`);
  expect(await server.rows('/live/commuter')).toHaveLength(2);
});

test('undoing a cancellation brings the train back where it was', async () => {
  const server = await aServer();
  await report(server, '47188 departed CDNR 18:02');
  const [before] = await server.rows('/live/commuter');
  await ops(server, 'cancel 47188 --until tomorrow');
  expect((await asRidersSee(server, '47188')).status.kind).toBe('cancelled');

  await ops(server, 'undo 47188');
  expect(await server.rows('/live/commuter')).toEqual([
    before,
    expect.objectContaining({ serviceDate: THURSDAY, state: 'cancelled' }),
  ]);
});

test("just after midnight, no date means last night's run", async () => {
  const server = await aServer();
  await server.setTime(`${THURSDAY} 00:02`);
  expect(await ops(server, 'end 47220 bmt')).toContain('2027-01-13');
  expect(await ops(server, 'cancel 47188')).toContain(THURSDAY);
});

test('a train that ends short is struck out beyond its new end', async () => {
  const server = await aServer();
  await report(server, '47188 departed CDNR 18:02');
  await ops(server, 'end 47188 kcg');
  await ops(server, 'end 47188 sc');

  const run = await asRidersSee(server, '47188');
  expect(destinationOf(run).stationId).toBe('SC');
  expect(isStruckOut(run, 'HTCY', 'SC')).toBe(false);
  expect(isStruckOut(run, 'HTCY', 'STPD')).toBe(true);

  await report(server, '47188 arrived SC 18:50');
  expect((await asRidersSee(server, '47188')).status.kind).toBe('finished');
});

test('a train that starts further on is not shown as live', async () => {
  const server = await aServer();
  await ops(server, 'start 47188 bmt --date tomorrow');

  const run = await asRidersSee(server, '47188', THURSDAY);
  expect(run.status.kind).toBe('scheduled');
  expect(originOf(run).stationId).toBe('BMT');
  expect(isStruckOut(run, 'HTCY', 'SC')).toBe(true);
  expect(isStruckOut(run, 'BMT', 'SC')).toBe(false);
});

test('a late start outlasts an expired report from the origin', async () => {
  const server = await aServer();
  await report(server, '47188 arrived LPI 17:45');
  await server.setTime('18:20');
  await ops(server, 'late 47188 60');

  const run = await asRidersSee(server, '47188');
  expect(run.status).toMatchObject({ kind: 'late-start', delayMin: 60 });
  expect(originOf(run).departure).toBe(india('18:55'));
});

test('a late start that a later report has disproved does not return', async () => {
  const server = await aServer();
  await ops(server, 'late 47188 10');
  await report(server, '47188 arrived LPI 18:20');
  await server.setTime('18:55');

  expect((await asRidersSee(server, '47188')).status.kind).toBe('silent');
});

test('a late start holds until the train really leaves', async () => {
  const server = await aServer();
  await ops(server, 'late 47190 25');
  const leaves = async () =>
    originOf(await asRidersSee(server, '47190')).departure;

  expect((await asRidersSee(server, '47190')).status.kind).toBe('late-start');
  expect(await leaves()).toBe(india('19:00'));

  await report(server, '47190 arrived LPI 18:30');
  expect(await leaves()).toBe(india('19:00'));

  await report(server, '47190 departed LPI 18:55');
  expect((await asRidersSee(server, '47190')).status.delayMin).toBe(20);
});

test('one kind of disruption can be undone alone', async () => {
  const server = await aServer();
  await ops(server, 'late 47190 25');
  await ops(server, 'start 47190 bmt');
  await ops(server, 'undo 47190 --only Late-Start');
  expect(await ops(server, 'disruptions')).toMatch(
    /Disruption\n47190 {2}2027-01-13 {2}starts at BMT$/,
  );
});

test('a special is listed, reported on and undone like any train', async () => {
  const server = await aServer();
  expect(
    await ops(server, 'special 07001 lpi=23:30 bmt=23:55-23:57 sc=0.15'),
  ).toContain('special, LPI 23:30 to SC 00:15');
  const announced = await asRidersSee(server, '07001');
  expect(announced).toMatchObject({
    routeId: 'FM-LPI',
    status: { kind: 'scheduled' },
  });
  expect(callAt(announced, 'SC').arrival).toBe(india(`${THURSDAY} 00:15`));

  await report(server, '07001 departed LPI 23:34');
  const running = await asRidersSee(server, '07001');
  expect(callAt(running, 'SC').arrival).toBe(india(`${THURSDAY} 00:19`));

  await ops(server, 'cancel 07001');
  expect((await asRidersSee(server, '07001')).status.kind).toBe('cancelled');

  await ops(server, 'undo 07001 --only special');
  expect(await server.rows('/live/commuter')).toEqual([]);
  expect(await ops(server, 'disruptions')).toBe('There are no disruptions.');
});

test('two operators cannot shorten a train to nothing between them', async () => {
  const server = await aServer();
  const outcomes = await Promise.allSettled([
    ops(server, 'end 47188 bmt'),
    ops(server, 'start 47188 sc'),
  ]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual([
    'fulfilled',
    'rejected',
  ]);
});

describe('a mistaken command', async () => {
  const server = await aSharedServer();

  test.each([
    ['cancel 47188 99999', 'Row 2: Train 99999 is unknown'],
    ['cancel 47187 --date sun', 'Train 47187 does not run on 2027-01-17'],
    ['cancel 47213', 'Train 47213 has already run on 2027-01-13'],
    ['cancel 47188 --date 2026-01-14', '2026-01-14 is in the past'],
    ['cancel 47188 --until 2028-01-14', '2028-01-14 is over 90 days ahead'],
    [
      'cancel 47188 --date fri --until tomorrow',
      '2027-01-14 is before 2027-01-15',
    ],
    ['cancel 47188 --date 01/02/2027', '"01/02/2027" is not a date'],
    ['end 47188 hyb', 'Train 47188 does not stop at HYB'],
    ['end 47188 fm', 'Train 47188 ends at FM by the timetable'],
    ['start 47188 fm', 'would serve fewer than two stations'],
    ['late 47190 soon', 'delayMin must be a number'],
    ['late 47190 0', 'delayMin must be at least 1'],
    ['special 47188 lpi=21:00 sc=22:00', 'Train 47188 already runs on'],
    ['special 07001 lpi=21:00', 'stops must be two or more'],
    ['special 07001 lpi=21:00 xyz=22:00', 'Station XYZ is unknown'],
    ['special 07001 lpi=21:00 sc=21:30 bmt=22:00', 'No route has these stops'],
    ['special 07001 lpi=21:00 sc=20:50', 'The time at SC is out of order'],
    ['special 07001 lpi 21:00', '"lpi" is not a stop'],
    ['undo 47188', 'Train 47188 has no disruption on 2027-01-13'],
  ])('changes nothing: %s', async (line, message) => {
    await expect(ops(server, line)).rejects.toThrow(message);
    expect((await server.operator('GET', '/disruptions')).body).toEqual([]);
  });
});
