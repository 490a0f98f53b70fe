import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { withDatabase } from '../core/database/with-database';
import { aReport, aServer, aSharedServer } from '../test/builders';

const server = await aSharedServer();
const report = aReport('47188 departed LPI 17:56');

test('a body over 512 KB is refused', async () => {
  expect(
    await server.operator('POST', '/reports', 'x'.repeat(524_287)),
  ).toEqual({ status: 413, body: { message: 'The body is over 512 KB' } });
});

test.each([
  ['/reports', 1000, report],
  ['/disruptions', 200, { trainNo: '47188', kind: 'cancelled' }],
])('%s takes %i rows at a time', async (path, most, row) => {
  const send = (length) =>
    server.operator('POST', path, Array(length).fill(row));
  expect((await send(most)).status).toBeLessThan(300);
  expect(await send(most + 1)).toEqual({
    status: 400,
    body: { message: `The body must have at most ${most} rows` },
  });
});

test('a key that calls too often is refused, but no other, and no rider', async () => {
  const strict = await aServer({ limits: { requestsPerKeyPerMinute: 3 } });
  const send = (key?) => strict.operator('POST', '/reports', [report], key);
  const fourTimes = (call) => Promise.all([1, 2, 3, 4].map(() => call()));

  expect((await fourTimes(send)).filter(({ body }) => body)).toEqual([
    {
      status: 429,
      body: { message: expect.stringMatching(/^A key may make 3 requests/) },
    },
  ]);
  expect((await send(await strict.createKey('full'))).status).toBe(204);
  expect(await fourTimes(() => strict.rows('/live/commuter'))).toHaveLength(4);
});

test('a queue at the operator listener does not leave riders stale', async () => {
  const busy = await aServer();
  await busy.ops('cancel', '47188', '--date', '2027-01-21');

  const queue = await withDatabase(busy.databaseUrl, async (db) => {
    await sql`begin; lock table keys`.execute(db);
    const waiting = Array.from({ length: 10 }, () =>
      busy.operator('GET', '/status', undefined, 'guess'),
    );
    await busy.setTime('2027-01-14 00:00');
    expect(await busy.rows('/live/commuter')).toHaveLength(1);
    return waiting;
  });
  await Promise.all(queue);
});

test('JSON sent as a form is told which header it lacks', async () => {
  const response = await fetch(`${server.operatorUrl}/reports`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${server.key}`,
      'content-type': 'application/x-www-form-urlencoded',
    },
    body: JSON.stringify([report]),
  });
  expect(response.status).toBe(415);
  expect(await response.text()).toContain('Content-Type: application/json');
});
