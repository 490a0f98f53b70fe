import { iso } from '@jodi/railway/test';
import { expect, test } from 'vitest';
import { withDatabase } from '../../core/database/with-database';
import { startServer } from '../../server';
import { aDatabase, aSharedServer } from '../../test/builders';

const server = await aSharedServer();

const storedKeys = (databaseUrl) =>
  withDatabase(databaseUrl, (db) =>
    db.selectFrom('keys').selectAll().execute(),
  );

const statusWith = async (key) =>
  (await server.operator('GET', '/disruptions', undefined, key)).status;

test('a new server has no key', async () => {
  const databaseUrl = await aDatabase();
  const { close } = await startServer({
    databaseUrl,
    host: '127.0.0.1',
    port: 0,
    operatorHost: '127.0.0.1',
    operatorPort: 0,
    clock: Date.now,
  });
  await close();
  expect(await storedKeys(databaseUrl)).toEqual([]);
});

test('a key is shown once, and neither stored nor listed', async () => {
  const key = await server.ops('key', 'create', 'maps', '--role', 'read-only');
  expect(await statusWith(key)).toBe(200);

  const list = await server.ops('key', 'list');
  expect(list).toMatch(/^maps +read-only/m);
  expect(
    list + JSON.stringify(await storedKeys(server.databaseUrl)),
  ).not.toContain(key);
});

test('a revoked key stops at once, and frees its name', async () => {
  const create = () => server.ops('key', 'create', 'Begumpet');
  const old = await create();
  await expect(create()).rejects.toThrow('A key is already named Begumpet');

  await server.ops('key', 'revoke', 'begumpet');
  expect(await statusWith(old)).toBe(401);
  expect(await statusWith(await create())).toBe(200);
});

test('revoking a mistyped name says so', async () => {
  await expect(server.ops('key', 'revoke', 'nobody')).rejects.toThrow(
    'No current key is named nobody',
  );
});

test('each change that is made records its key and time', async () => {
  const key = await server.createKey('full', 'night desk');
  const cancel = [{ trainNo: '47188', kind: 'cancelled' }];
  const undo = [{ trainNo: '47188' }];
  await server.operator('POST', '/disruptions', cancel, key);
  await server.setTime('18:05');
  await server.operator('POST', '/disruptions/undo', undo, key);
  await server.operator('POST', '/disruptions/undo', undo, key);
  await server.ops('cancel', '47190');

  expect(
    (await server.operator('GET', '/changes?key=Night+Desk')).body,
  ).toEqual([
    {
      at: iso('18:05'),
      key: 'night desk',
      method: 'POST',
      path: '/disruptions/undo',
      body: undo,
    },
    {
      at: iso('18:00'),
      key: 'night desk',
      method: 'POST',
      path: '/disruptions',
      body: cancel,
    },
  ]);
  expect(await server.ops('changes', '--limit', '1')).toMatch(
    /^Time.*\n2027-01-13T18:05\S+ +full-\d+ +POST \/disruptions .*47190.*$/,
  );
});
