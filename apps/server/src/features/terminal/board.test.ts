import { movementTime } from '@jodi/railway/board';
import { india, iso } from '@jodi/railway/test';
import { expect, test } from 'vitest';
import { withDatabase } from '../../core/database/with-database';
import { aServer } from '../../test/builders';
import { startTerminals } from './test/terminals';

const { server, board, rowsOf, update } = await startTerminals();

test('a board lists the last 30 minutes and the next 24 hours, in order', async () => {
  const times = (await board('sc')).map(movementTime);

  expect(times).toEqual(times.toSorted((a, b) => a - b));
  expect(times[0]).toBe(india('17:30'));
  expect(times.at(-1)).toBe(india('2027-01-14 18:00'));
});

test('with no report, no train has an expected time or a platform', async () => {
  const rows = await board('SC');

  expect(rows.filter((row) => row.expected ?? row.platform)).toEqual([]);
  expect((await rowsOf('SC 12760'))[1]).toMatchObject({
    kind: 'DEP',
    scheduled: iso('18:25'),
    trainName: { en: 'Charminar Express', hi: 'चारमीनार एक्सप्रेस' },
    origin: { en: 'Hyderabad' },
    destination: { en: 'Tambaram (Chennai)' },
  });
});

test('a halt over midnight leaves on the next day', async () => {
  await server.setTime('2027-01-14 23:00');

  expect(await rowsOf('KCG 12976')).toMatchObject([
    { kind: 'ARR', scheduled: iso('2027-01-14 23:55') },
    { kind: 'DEP', scheduled: iso('2027-01-15 00:05') },
  ]);
});

test("an express 25 h late has its own row beside today's run", async () => {
  await server.setTime('17:00');
  await update('HYB 12760', {
    date: '2027-01-12',
    expectedDeparture: iso('19:00'),
  });

  expect(await rowsOf('HYB 12760')).toMatchObject([
    { scheduled: iso('18:00'), expected: null },
    { scheduled: iso('2027-01-12 18:00'), status: 'LATE' },
  ]);
  expect(await update('HYB 12760', { platform: '5' })).toEqual({
    status: 409,
    body: {
      message:
        'Row 1: Train 12760 is due twice at HYB. Give the date: 2027-01-13 or 2027-01-12.',
    },
  });
});

test('a reported train that never came goes after 3 h', async () => {
  await update('HYB 17648', { expectedArrival: iso('19:30') });
  const awaited = async () =>
    (await rowsOf('HYB 17648')).filter((row) => row.expected);

  await server.setTime('22:30');
  expect(await awaited()).toHaveLength(1);
  await server.setTime('22:31');
  expect(await awaited()).toEqual([]);
});

test('a cancelled express that ends at Hyderabad is under arrivals only', async () => {
  await update('HYB 17648', { cancelled: true });

  expect(await rowsOf('HYB 17648')).toMatchObject([
    { kind: 'ARR', status: 'CANCELLED' },
  ]);
});

test('another process on the same database serves the same board', async () => {
  await update('SC 12760', { platform: '4' });
  const other = await aServer({ databaseUrl: server.databaseUrl });
  const rows = await other.rows('/live/terminal?code=SC');

  expect(rows).toEqual(await board('SC'));
});

test.each(['', '?code=BMT', '?code=SC&code=HYB'])(
  'the query "%s" is refused by name',
  async (query) => {
    const response = await fetch(`${server.publicUrl}/live/terminal${query}`);

    expect(response.status).toBe(400);
    expect(await response.text()).toContain('"code ');
  },
);

test.each(['gzip', 'br'])(
  'the busiest board, with every train reported, is under 12 KB in %s',
  async (encoding) => {
    const updates = (await board('SC')).map((row, index) => ({
      terminalCode: 'SC',
      trainNo: row.trainNo,
      date: row.scheduled.slice(0, 10),
      platform: String((index % 10) + 1),
      [row.kind === 'ARR' ? 'expectedArrival' : 'expectedDeparture']: new Date(
        movementTime(row) + (Number(row.trainNo) % 47) * 60_000,
      ),
    }));
    const sent = await server.operator('POST', '/terminal/updates', updates);
    const { headers } = await fetch(
      `${server.publicUrl}/live/terminal?code=SC`,
      { method: 'HEAD', headers: { 'accept-encoding': encoding } },
    );

    expect(sent.status).toBe(200);
    expect(headers.get('content-encoding')).toBe(encoding);
    expect(parseInt(headers.get('content-length')!)).toBeLessThan(12_000);
  },
);

test('what was said of a train is deleted after 30 days', async () => {
  const kept = () =>
    withDatabase(server.databaseUrl, (db) =>
      db.selectFrom('terminalVisits').select('trainNo').execute(),
    );
  await update('SC 12760', { platform: '4' });

  await server.setTime('2027-02-12 18:00');
  expect(await kept()).toHaveLength(1);
  await server.setTime('2027-02-13 18:00');
  expect(await kept()).toEqual([]);
});
