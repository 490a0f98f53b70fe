import { india } from '@jodi/railway/test';
import { SECOND } from '@jodi/railway/time';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { withDatabase } from '../../core/database/with-database';
import { aServer, aSharedServer } from '../../test/builders';
import { aTracker, osmand, rowsOf } from './test/builders';

const server = await aSharedServer();
const id = await aTracker(server, 'rake', '47188');
beforeEach(() =>
  withDatabase(server.databaseUrl, async (db) => {
    await db.deleteFrom('fixes').execute();
  }),
);

const AT = india('17:59');
const PLACE = 'lat=17.48&lon=78.32';
const KEPT = { status: 200, body: { isKept: true } };

const post = (type, body) => ({
  method: 'POST',
  headers: { 'content-type': type },
  body,
});
const form = (text) =>
  post('application/x-www-form-urlencoded; charset=UTF-8', text);
const json = (value) => post('application/json', JSON.stringify(value));

const jsonFix = (coords, timestamp: unknown = new Date(AT + 862)) =>
  json({
    device_id: id,
    location: {
      timestamp,
      coords,
      is_moving: true,
      battery: { level: -1 },
      extras: {},
    },
  });

test.each([
  ['OsmAnd', `id=${id}&${PLACE}&timestamp=${AT}&hdop=6.0&speed=0.0`],
  [
    'Traccar Client before 9',
    `id=${id}&timestamp=${AT / SECOND}&${PLACE}&accuracy=8.0&batt=80.0`,
    form(''),
  ],
  [
    'Traccar Client 9',
    '',
    jsonFix({
      latitude: 17.48,
      longitude: 78.32,
      accuracy: 5,
      speed: -1,
      floor: null,
    }),
  ],
  [
    'Traccar Client 10',
    '',
    form(`id=${id}&${PLACE}&timestamp=${AT / SECOND}&charge=true`),
  ],
  [
    'a post with no body',
    `id=${id}&${PLACE}&timestamp=${AT}`,
    { method: 'POST' },
  ],
  [
    'the other names',
    `deviceid=${id}&location=17.48,78.32&valid=1&timestamp=${AT}`,
  ],
  [
    'a device with no accuracy estimate',
    `id=${id}&${PLACE}&timestamp=${AT}&accuracy=NaN`,
  ],
  ['an ISO time', `id=${id}&${PLACE}&timestamp=2027-01-13T12%3A29%3A00Z`],
  [
    'a bare + in a zone',
    `id=${id}&${PLACE}&timestamp=2027-01-13T17:59:00+05:30`,
  ],
  [
    'a time with no zone, as UTC',
    `id=${id}&${PLACE}&timestamp=2027-01-13+12:29:00`,
  ],
])('a fix is read from %s', async (_sender, query, init?) => {
  expect(await osmand(server, query, init)).toEqual(KEPT);
  expect(await rowsOf(server, 'fixes')).toMatchObject([
    { lat: 17.48, lon: 78.32, at: new Date(AT) },
  ]);
});

test('a fix with no time is taken to be from now', async () => {
  await osmand(server, `id=${id}&${PLACE}`);

  expect(await rowsOf(server, 'fixes')).toMatchObject([
    { at: new Date(india('18:00')) },
  ]);
});

test.each([
  ['batt=50', 'It has no valid position'],
  ['lat=0.0&lon=0.0', 'It has no valid position'],
  ['lat=&lon=', 'It has no valid position'],
  [`${PLACE}&valid=false`, 'It has no valid position'],
  [`${PLACE}&accuracy=1500`, 'Its accuracy is worse than 200 m'],
  [`${PLACE}&timestamp=${india('18:03')}`, 'Its time is in the future'],
  [`${PLACE}&timestamp=0`, 'It is over 7 days old'],
])(
  '%s is not kept, but does not jam the tracker’s queue',
  async (query, reason) => {
    expect(await osmand(server, `id=${id}&${query}`)).toEqual({
      status: 200,
      body: { isKept: false, reason },
    });
    expect(await rowsOf(server, 'fixes')).toEqual([]);
  },
);

test.each([
  ['lat=north&lon=78.32', 'lat must be a number'],
  ['lat=1748.2&lon=78.32', 'lat must be at most 90'],
  ['location=17.48', 'location must be a latitude and a longitude'],
  [`${PLACE}&timestamp=2027-02-30T10:00:00Z`, 'timestamp must be Unix seconds'],
  ['', 'location.coords.longitude is missing', jsonFix({ latitude: 17.48 })],
])('"%s" is refused: %s', async (query, message, init?) => {
  expect(await osmand(server, `id=${id}&${query}`, init)).toEqual({
    status: 400,
    body: { message: expect.stringContaining(message) },
  });
});

test('no malformed fix fails the server, or loses one that was kept', async () => {
  const junk = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.double(),
    fc.constantFrom('', '\0', '1e999', '-0', '0x11', '17,48', '__proto__'),
  );
  const mostly = (arbitrary) => fc.oneof({ arbitrary, weight: 5 }, junk);
  const near = (min, max) => mostly(fc.double({ min, max, noNaN: true }));
  const fields = fc.record({
    lat: near(17.48, 17.486),
    lon: near(78.315, 78.335),
    timestamp: near(india('17:45'), india('18:03')),
    accuracy: near(1, 220),
  });
  const senders = fc.constantFrom(
    (sent) => osmand(server, `${new URLSearchParams({ id, ...sent })}`),
    (sent) =>
      osmand(server, '', form(`${new URLSearchParams({ id, ...sent })}`)),
    ({ lat, lon, accuracy, timestamp }) =>
      osmand(
        server,
        '',
        jsonFix({ latitude: lat, longitude: lon, accuracy }, timestamp),
      ),
  );

  let kept = [];
  const property = fc.asyncProperty(fields, senders, async (sent, send) => {
    const { status, body } = await send(sent);
    const stored = await rowsOf(server, 'fixes');

    expect([200, 400]).toContain(status);
    expect(stored).toEqual(body.isKept ? expect.arrayContaining(kept) : kept);
    kept = stored;
  });
  await fc.assert(property, { seed: 11, numRuns: 150 });

  expect(kept.length).toBeGreaterThan(30);
  expect(await server.rows('/live/commuter')).toMatchObject([
    { trainNo: '47188' },
  ]);
});

test('a tracker’s id is in no log line, even when its fix fails', async () => {
  const lines = [];
  const broken = await aServer({ log: (line) => lines.push(line) });
  const secret = await aTracker(broken, 'rake');
  await withDatabase(broken.databaseUrl, (db) =>
    db.schema.dropTable('fixes').execute(),
  );

  expect((await osmand(broken, `id=${secret}&${PLACE}`)).status).toBe(500);
  expect(lines.join()).toContain('GET /osmand failed');
  expect(lines.join()).not.toContain(secret);
});
