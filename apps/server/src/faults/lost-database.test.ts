import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openDatabase } from '../core/database/database';
import { LIMITS } from '../core/limits';
import { aReport, aServer, report } from '../test/builders';
import { aDatabaseProxy } from '../test/database-proxy';

const eventually = (read) => expect.poll(read, { timeout: 40_000 });

const statusOf = async (url) => (await fetch(url)).status;

test('a report to one process is served by another, with no timer', async () => {
  const first = await aServer();
  const second = await aServer({
    databaseUrl: first.databaseUrl,
    limits: { reloadEvery: 3_600_000, staleAfter: Infinity },
  });
  await report(first, '47188 departed LPI 17:56');
  await eventually(() => second.rows('/live/commuter')).toHaveLength(1);
});

test.each(['refusing', 'silent'])(
  'with a %s database nothing frozen looks fresh, and nothing is missed',
  async (fault) => {
    const uptime = vi.spyOn(performance, 'now').mockReturnValue(0);
    onTestFinished(() => uptime.mockRestore());
    const other = await aServer();
    const proxy = await aDatabaseProxy(other.databaseUrl);
    const server = await aServer({
      databaseUrl: proxy.url,
      limits: { databaseTimeout: LIMITS.databaseTimeout, reloadEvery: 1000 },
      log: vi.fn(),
    });
    const feed = `${server.publicUrl}/live/commuter`;
    const health = () => server.operator('GET', '/health');
    const send = () =>
      server.operator('POST', '/reports', [
        aReport('47187 departed LPI 17:36'),
      ]);

    proxy.become(fault);
    expect(await send()).toEqual({
      status: 503,
      body: { message: 'The database is unavailable. Send this again.' },
    });
    await eventually(health).toMatchObject({
      status: 503,
      body: { database: 'unreachable' },
    });
    await report(other, '47188 departed LPI 17:56');

    uptime.mockReturnValue(30_000);
    expect(await statusOf(feed)).toBe(200);
    uptime.mockReturnValue(30_001);
    expect(await statusOf(feed)).toBe(503);
    uptime.mockReturnValue(60_000);
    expect((await health()).body.liveData).toBe('stale');

    proxy.become('open');
    await eventually(health).toMatchObject({ status: 200 });
    expect((await send()).status).toBe(204);
    expect(await server.rows('/live/commuter')).toMatchObject([
      { trainNo: '47187' },
      { trainNo: '47188' },
    ]);
  },
);

test('a process cut off in mid-change does not hold up the others', async () => {
  const server = await aServer();
  const proxy = await aDatabaseProxy(server.databaseUrl);
  const db = openDatabase(proxy.url, { connect: 60_000, hold: 2000 });

  const change = db.transaction().execute(async (transaction) => {
    await sql`lock table disruptions`.execute(transaction);
    proxy.become('silent');
  });
  await expect(change).rejects.toThrow();
  expect(await server.ops('cancel', '47188')).toContain('cancelled');
});
