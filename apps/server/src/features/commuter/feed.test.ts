import { iso } from '@jodi/railway/test';
import { expect, test } from 'vitest';
import { aServer, asRidersSee, report } from '../../test/builders';

const FEED = '/live/commuter';

test('a train with no report is left to the timetable', async () => {
  const server = await aServer();
  expect(await server.rows(FEED)).toEqual([]);
});

test('a delay is carried forward to the stations ahead', async () => {
  const server = await aServer();
  await report(server, '47188 departed HTCY 18:16');

  const [row] = await server.rows(FEED);
  expect(row).toMatchObject({
    trainNo: '47188',
    routeId: 'FM-LPI',
    serviceDate: '2027-01-13',
    state: 'departed',
    lastStationId: 'HTCY',
    lastReportedAt: iso('18:16'),
    delayMin: 4,
    expectedAt: { BRBD: iso('18:19'), SC: iso('18:54'), FM: iso('19:44') },
  });
  expect(row.expectedAt).not.toHaveProperty('HTCY');
});

test('a train that reaches Secunderabad 13 min early waits there', async () => {
  const server = await aServer();
  await report(server, '47187 arrived SC 18:22');
  expect(await server.rows(FEED)).toMatchObject([
    { state: 'standing', delayMin: 0, expectedAt: { KCG: iso('18:52') } },
  ]);
});

test('a train that left two minutes early has a negative delay', async () => {
  const server = await aServer();
  await report(server, '47188 departed HTCY 18:10');
  expect(await server.rows(FEED)).toMatchObject([
    { delayMin: -2, expectedAt: { BRBD: iso('18:13'), BTNR: iso('18:19') } },
  ]);
});

test('an overdue train slides, but does not look newly reported', async () => {
  const server = await aServer();
  await report(server, '47188 departed HTCY 18:12', '47187 arrived SJVP 18:13');
  await server.setTime('18:24:10');
  expect(await server.rows(FEED)).toMatchObject([
    { lastReportedAt: iso('18:13'), expectedAt: { JET: iso('18:28') } },
    {
      lastReportedAt: iso('18:12'),
      delayMin: 10,
      expectedAt: { BRBD: iso('18:25'), BTNR: iso('18:29') },
    },
  ]);
});

test("a report after midnight belongs to last night's run", async () => {
  const server = await aServer();
  await report(server, '47220 departed SJVP 2027-01-14 00:10');
  expect(await server.rows(FEED)).toMatchObject([
    {
      serviceDate: '2027-01-13',
      delayMin: 10,
      expectedAt: { HTCY: iso('2027-01-14 00:30') },
    },
  ]);
});

test('a run that ends early cannot come back as a scheduled row', async () => {
  const server = await aServer();
  await report(server, '47188 arrived FM 19:26');
  await server.setTime('19:40');
  expect((await asRidersSee(server, '47188')).status.kind).toBe('finished');
  await server.setTime('19:41');
  expect(await server.rows(FEED)).toEqual([]);
});

test.each([
  ['its scheduled end', '18:12', '22:40'],
  ['a later report', '20:00', '23:00'],
])('a silent run goes three hours after %s', async (_, reported, last) => {
  const server = await aServer();
  await report(server, `47188 departed HTCY ${reported}`);
  await server.setTime(last);
  expect((await asRidersSee(server, '47188')).status.kind).toBe('silent');
  await server.setTime(`${last}:01`);
  expect(await server.rows(FEED)).toEqual([]);
});

test('routeId picks one route, and an unknown one is named', async () => {
  const server = await aServer();
  await report(server, '47120 departed HYB 17:20', '47188 departed LPI 17:55');
  expect(await server.rows(`${FEED}?routeId=FM-LPI`)).toMatchObject([
    { trainNo: '47188' },
  ]);

  const response = await fetch(`${server.publicUrl}${FEED}?routeId=metro`);
  expect(response.status).toBe(400);
  expect((await response.json()).message).toMatch(/^routeId must be one of/);
});
