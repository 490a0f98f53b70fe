import { network } from '@jodi/railway/bundled/network';
import { india } from '@jodi/railway/test';
import { expect, test } from 'vitest';
import { aSharedServer, report } from '../../test/builders';

const server = await aSharedServer();
await report(server, '47188 departed CDNR 18:00');

const poll = (headers = {}, query = '') =>
  fetch(`${server.publicUrl}/live/commuter${query}`, { headers });

test.each([
  ['gzip, deflate, br', 'br'],
  ['gzip', 'gzip'],
  ['br;q=0, gzip', 'gzip'],
  ['identity', null],
])('a phone that accepts %s gets %s', async (accepted, encoding) => {
  const response = await poll({ 'accept-encoding': accepted });
  expect(response.headers.get('content-encoding')).toBe(encoding);
  expect(await response.json()).toMatchObject([{ trainNo: '47188' }]);
});

test("any web page may read the server's clock and timetable version", async () => {
  expect(Object.fromEntries((await poll()).headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-expose-headers': 'Age, Date, ETag, Schedule-Version',
    'cache-control': 'public, max-age=5',
    'content-type': 'application/json; charset=utf-8',
    date: new Date(india('18:00')).toUTCString(),
    'schedule-version': String(network.meta.version),
    vary: 'Accept-Encoding',
  });
});

test('a web page may read a refusal too, and no cache keeps it', async () => {
  const { status, headers } = await poll({}, '?routeId=a&routeId=b');
  expect(status).toBe(400);
  expect(headers.get('access-control-allow-origin')).toBe('*');
  expect(headers.has('cache-control')).toBe(false);
});

test('a URL that GET has validated still rejects POST', async () => {
  await poll();

  const response = await fetch(`${server.publicUrl}/live/commuter`, {
    method: 'POST',
  });

  expect(response.status).toBe(404);
});

test('a poll gets 304 until something changes', async () => {
  const seen = { 'if-none-match': (await poll()).headers.get('etag') };
  await server.setTime('18:01');
  const unchanged = await poll(seen);
  expect(unchanged.status).toBe(304);
  expect(Date.parse(unchanged.headers.get('date'))).toBe(india('18:01'));

  await report(server, '47187 departed BTNR 18:01');
  expect((await poll(seen)).status).toBe(200);
});
