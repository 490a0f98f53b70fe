import { iso } from '@jodi/railway/test';
import { expect, test } from 'vitest';
import { withDatabase } from '../../core/database/with-database';
import { aReport, aServer, report } from '../../test/builders';

// 47188 has 12 minutes from James Street, at 18:38, to Secunderabad.
const TODAY = '47188 departed JET 18:48';
const CARRIED_FORWARD = { SC: iso('19:00'), KCG: iso('19:20') };
const LEARNED = { SC: iso('18:52'), KCG: iso('19:12') };

async function reportRecoveries(server, dates) {
  const reports = dates.flatMap((date) => [
    aReport(`47188 departed JET ${date} 18:47`),
    aReport(`47188 arrived SC ${date} 18:51`),
  ]);
  expect((await server.operator('POST', '/reports', reports)).status).toBe(204);
}

async function expectedToday(server) {
  const rows = await server.rows('/live/commuter');
  return rows.find((row) => row.trainNo === '47188')?.expectedAt;
}

test('riders get the time that history suggests, once there is enough', async () => {
  const server = await aServer();
  await report(server, TODAY);
  expect(await expectedToday(server)).toMatchObject(CARRIED_FORWARD);

  await reportRecoveries(server, ['2027-01-11']);
  expect(await expectedToday(server)).toMatchObject(CARRIED_FORWARD);

  await reportRecoveries(server, ['2027-01-12']);
  expect(await expectedToday(server)).toMatchObject(LEARNED);
});

test('a railway that reports only departures is learned from too', async () => {
  const server = await aServer();
  for (const date of ['2027-01-11', '2027-01-12']) {
    await report(
      server,
      `47188 departed HTCY ${date} 18:12`,
      `47188 departed BRBD ${date} 18:19`,
    );
  }
  await report(server, '47188 departed HTCY 18:12');

  expect(await expectedToday(server)).toMatchObject({ BRBD: iso('18:18') });
});

test('a retracted report is unlearned', async () => {
  const server = await aServer();
  await reportRecoveries(server, ['2027-01-11', '2027-01-12']);
  await report(server, TODAY);

  await server.operator('POST', '/reports/retract', {
    trainNo: '47188',
    serviceDate: '2027-01-12',
    stationId: 'SC',
    event: 'arrived',
  });

  expect(await expectedToday(server)).toMatchObject(CARRIED_FORWARD);
});

test('a report that a tracker has retimed is learned anew', async () => {
  const server = await aServer();
  await reportRecoveries(server, ['2027-01-11', '2027-01-12']);

  await withDatabase(server.databaseUrl, (db) =>
    db
      .updateTable('reports')
      .set({ at: iso('2027-01-12 18:54') })
      .where('at', '=', iso('2027-01-12 18:51'))
      .execute(),
  );
  await report(server, TODAY);

  expect(await expectedToday(server)).toMatchObject({ SC: iso('18:55') });
});

test('reports over four weeks old are not learned from', async () => {
  const server = await aServer();
  await reportRecoveries(server, ['2026-12-15', '2027-01-12']);
  await report(server, TODAY);

  expect(await expectedToday(server)).toMatchObject(CARRIED_FORWARD);
});

test('a train that is overdue by the learned time still slides', async () => {
  const server = await aServer();
  await reportRecoveries(server, ['2027-01-11', '2027-01-12']);
  await report(server, TODAY);
  await server.setTime('18:56');

  expect(await expectedToday(server)).toMatchObject({
    SC: iso('18:56'),
    KCG: iso('19:16'),
  });
});

test('every process gives the same times, whenever it started', async () => {
  const first = await aServer();
  const options = {
    databaseUrl: first.databaseUrl,
    clock: () => Date.parse(iso('18:48')),
  };
  const earlier = await aServer(options);
  await report(first, TODAY);
  await reportRecoveries(first, ['2027-01-11', '2027-01-12']);
  const later = await aServer(options);

  const times = await expectedToday(first);
  expect(times).toMatchObject(LEARNED);
  expect(await expectedToday(later)).toEqual(times);
  await expect
    .poll(() => expectedToday(earlier), { timeout: 30_000 })
    .toEqual(times);
});
