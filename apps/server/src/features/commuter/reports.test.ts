import { iso } from '@jodi/railway/test';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { withDatabase } from '../../core/database/with-database';
import { aReport, aServer, aSharedServer, report } from '../../test/builders';

const storedReports = ({ databaseUrl }) =>
  withDatabase(databaseUrl, (db) =>
    db.selectFrom('reports').selectAll().orderBy('at').execute(),
  );

test('reports give the same feed in any order, however often repeated', async () => {
  const server = await aServer();
  await server.setTime('18:20');
  const reports = [
    '47188 departed CDNR 18:03',
    '47188 departed HFZ 18:10',
    '47188 arrived HTCY 18:15',
    '47188 departed HTCY 18:15:40',
    '47188 departed HTCY 18:16',
    '47187 arrived JET 18:19',
  ].map(aReport);
  await server.operator('POST', '/reports', reports);
  const inOrder = await server.rows('/live/commuter');
  expect(inOrder).toMatchObject([
    { trainNo: '47187', lastStationId: 'JET', state: 'standing' },
    { trainNo: '47188', lastStationId: 'HTCY', lastReportedAt: iso('18:16') },
  ]);

  const twice = [...reports, ...reports];
  const orders = fc.shuffledSubarray(twice, { minLength: twice.length });
  for (const order of fc.sample(orders, { seed: 1, numRuns: 5 })) {
    await withDatabase(server.databaseUrl, async (db) => {
      await db.deleteFrom('reports').execute();
      await db.deleteFrom('heardRuns').execute();
    });
    for (const one of order) await server.operator('POST', '/reports', [one]);
    expect(await server.rows('/live/commuter')).toEqual(inOrder);
    expect(await storedReports(server)).toHaveLength(reports.length);
  }
});

test('batches that name the same trains in opposite orders are all taken', async () => {
  const server = await aServer();
  const answers = await Promise.all(
    Array.from({ length: 40 }, (_, index) => {
      const batch = ['47187', '47188'].map((trainNo) =>
        aReport(`${trainNo} departed LPI 17:55:${10 + (index >> 1)}`),
      );
      if (index % 2) batch.reverse();
      return server.operator('POST', '/reports', batch);
    }),
  );
  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([204]));
});

describe('a batch with a bad row', async () => {
  const server = await aSharedServer();
  const good = aReport('47188 departed LPI 17:56');

  test.each([
    [{ trainNo: '99999' }, 'Train 99999 is unknown'],
    [{ stationId: 'HYB' }, 'Train 47188 does not stop at HYB'],
    [aReport('47213 arrived BRBD 04:15'), 'Train 47213 does not stop at BRBD'],
    [
      aReport('47187 departed LPI 2027-01-10 17:35'),
      'Train 47187 does not run on 2027-01-10',
    ],
    [
      { at: iso('18:02:01') },
      `${iso('18:02:01')} is in the future: it is now ${iso('18:00')}`,
    ],
    [
      { serviceDate: '2027-01-11' },
      `${good.at} is over a day from the run of 2027-01-11`,
    ],
    [
      { at: '2027-01-13T17:56:00' },
      'at must be a time with its zone, such as 2027-01-13T18:16:00+05:30',
    ],
    [
      { ...aReport('47167 arrived LPI 17:56'), checkDelay: true },
      `Train 47167 would be 214 min early: it is due at LPI at ${iso('21:30')}. If its number and the time are right, give the run's date.`,
    ],
    [
      { ...aReport('47130 departed LPI 17:56'), checkDelay: true },
      `Train 47130 would be 491 min late: it is due at LPI at ${iso('09:45')}. If its number and the time are right, give the run's date.`,
    ],
    [{ event: 'left' }, 'event must be "arrived" or "departed"'],
    [{ trainNo: undefined }, 'trainNo is missing'],
    [{ platform: '2' }, 'platform is not a known field'],
  ])('is refused whole: %j', async (fault, cause) => {
    expect(
      await server.operator('POST', '/reports', [good, { ...good, ...fault }]),
    ).toEqual({ status: 400, body: { message: `Row 2: ${cause}` } });
    expect(await storedReports(server)).toEqual([]);
  });
});

test('ops report rejects an implausible delay', async () => {
  const server = await aServer();

  await expect(
    server.ops('report', '47130', 'departed', 'lpi'),
  ).rejects.toThrow('min late');
});

test.each([{}, { checkDelay: true, serviceDate: '2027-01-13' }])(
  'an implausible delay is accepted with %j',
  async (fields) => {
    const server = await aServer();
    await server.operator('POST', '/reports', [
      { ...aReport('47130 departed LPI 17:59'), ...fields },
    ]);
    expect(await server.rows('/live/commuter')).toMatchObject([
      { trainNo: '47130', delayMin: 494 },
    ]);
  },
);

test("a reporter's clock may be two minutes fast", async () => {
  const server = await aServer();
  expect(
    await server.ops('report', '47188', 'Departed', 'cdnr', '18:02'),
  ).toContain('Reported: 47188 departed from CDNR at 18:02.');
});

test('a retracted report puts the train back, even if it is sent again', async () => {
  const server = await aServer();
  await report(server, '47188 departed CDNR 18:01');
  await server.setTime('18:03');
  const before = await server.rows('/live/commuter');

  await report(server, '47188 arrived SC 18:03');
  expect(await server.ops('retract', '47188', 'arrived', 'sc')).toContain(
    'Retracted: 47188 arrived at SC at 18:03.',
  );
  expect(await server.rows('/live/commuter')).toEqual(before);

  await report(server, '47188 arrived SC 18:03');
  expect(await server.rows('/live/commuter')).toMatchObject([
    { lastStationId: 'CDNR' },
  ]);
});

test('ops report prints the resulting feed row', async () => {
  const server = await aServer();
  expect(await server.ops('report', '47188', 'departed', 'lpi')).toBe(
    [
      'Reported: 47188 departed from LPI at 18:00.',
      'Riders see the run of 2027-01-13: left LPI, 5 min late.',
    ].join('\n'),
  );
});

test('ops report shows that a cancelled run stays cancelled', async () => {
  const server = await aServer();
  await server.ops('cancel', '47188', '--until', 'tomorrow');
  expect(await server.ops('report', '47188', 'departed', 'lpi')).toMatch(
    /\nRiders see the run of 2027-01-13: cancelled\.$/,
  );
});

test('ops report shows that a retracted report is not restored', async () => {
  const server = await aServer();
  await server.ops('report', '47188', 'departed', 'lpi');
  await server.ops('retract', '47188', 'departed', 'lpi');
  expect(await server.ops('report', '47188', 'departed', 'lpi')).toContain(
    'Riders see nothing live of 47188.',
  );
});

test('retracting a mistyped time leaves the right one', async () => {
  const server = await aServer();
  await report(server, '47188 departed LPI 17:56', '47188 departed LPI 17:59');
  await server.ops('retract', '47188', 'departed', 'lpi');
  expect(await server.rows('/live/commuter')).toMatchObject([{ delayMin: 1 }]);
});

test("retracting twice does not reach yesterday's run", async () => {
  const server = await aServer();
  await report(
    server,
    '47188 departed LPI 2027-01-12 17:55',
    '47188 departed LPI 17:55',
  );
  const retract = (...options) =>
    server.ops('retract', '47188', 'departed', 'lpi', ...options);

  await retract();
  expect(await server.rows('/live/commuter')).toEqual([]);
  await expect(retract()).rejects.toThrow(
    'Train 47188 has no "departed" report at LPI in the last 12 hours',
  );
  expect(await retract('--date', 'yesterday')).toContain('Retracted');
});

test('reports are kept for a year', async () => {
  const server = await aServer();
  await report(server, '47188 departed LPI 17:55');
  await server.setTime('2028-01-13 23:59');
  expect(await storedReports(server)).toHaveLength(1);
  await server.setTime('2028-01-14 00:00');
  expect(await storedReports(server)).toEqual([]);
});
