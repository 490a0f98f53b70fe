import { describe, expect, test } from 'vitest';
import { aSharedServer } from '../test/builders';
import { features } from '../wiring';

const server = await aSharedServer();
const routes = features.flatMap(({ operatorRoutes = [] }) => operatorRoutes);
routes.push({ method: 'GET', path: '/openapi.json', role: 'read-only' });

const publicPaths = features
  .flatMap(({ publicRoutes = [] }) => publicRoutes)
  .map(({ path }) => path);

const ROLES = ['full', 'read-only', 'tracker'];
const current = {};
const revoked = {};
for (const role of ROLES) {
  current[role] = await server.createKey(role);
  revoked[role] = await server.createKey(role, `lost ${role}`);
  await server.ops('key', 'revoke', `lost ${role}`);
}

describe.each(routes)('$method $path', ({ method, path, role, secretIn }) => {
  async function statusWith(key?, origin = server.operatorUrl) {
    const url = new URL(path.replaceAll(/:\w+/g, 'x'), origin);
    const headers = new Headers();
    if (key && secretIn) url.searchParams.set('id', key);
    if (key && !secretIn) headers.set('authorization', `Bearer ${key}`);
    return (await fetch(url, { method, headers })).status;
  }

  test('refuses a missing, wrong or revoked key', async () => {
    for (const key of [undefined, 'f'.repeat(32), revoked[role]]) {
      expect(await statusWith(key)).toBe(401);
    }
  });

  test('opens only to a key of its role', async () => {
    for (const held of ROLES) {
      const opens = held === role || (held === 'full' && role === 'read-only');
      const status = await statusWith(current[held]);
      expect(status).not.toBe(401);
      expect(status === 403).toBe(!opens);
    }
  });

  // Riders have a GET /articles of their own.
  const isNamesake = method === 'GET' && publicPaths.includes(path);
  if (isNamesake) return;

  test('does not exist on the public port', async () => {
    expect(await statusWith(current[role], server.publicUrl)).toBe(404);
  });
});

test('riders have three endpoints and no more', () => {
  expect(publicPaths).toEqual([
    '/live/commuter',
    '/live/terminal',
    '/articles',
  ]);
});

test('a read-only key opens no route that changes anything', () => {
  const opened = routes.filter(({ role }) => role === 'read-only');
  expect(new Set(opened.map(({ method }) => method))).toEqual(new Set(['GET']));
});

test('health is open, on the operator port alone', async () => {
  expect((await fetch(`${server.operatorUrl}/health`)).status).toBe(200);
  expect((await fetch(`${server.publicUrl}/health`)).status).toBe(404);
});
