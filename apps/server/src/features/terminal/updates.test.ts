import { iso } from '@jodi/railway/test';
import { describe, expect, test } from 'vitest';
import { startTerminals } from './test/terminals';

const { rowsOf, update } = await startTerminals();

/** The rows of the 18:20 to 18:25 at Secunderabad, after some updates. */
async function charminarAfter(...updates: object[]) {
  for (const changes of updates) {
    expect(await update('SC 12760', changes)).toMatchObject({ status: 200 });
  }
  return rowsOf('SC 12760');
}

describe('expected times', () => {
  test('a late arrival pushes the departure, keeping the halt', async () => {
    expect(
      await charminarAfter({ expectedArrival: iso('18:45') }),
    ).toMatchObject([
      { expected: iso('18:45'), status: 'LATE' },
      { expected: iso('18:50'), status: 'LATE' },
    ]);
  });

  test('an early arrival does not bring the departure forward', async () => {
    const [, departure] = await charminarAfter({ arrivedAt: iso('18:00') });

    expect(departure).toMatchObject({
      expected: iso('18:25'),
      status: 'ONTIME',
    });
  });

  test('staff may shorten the halt, until the arrival slips past it', async () => {
    const [, shortened] = await charminarAfter({
      expectedArrival: iso('18:45'),
      expectedDeparture: iso('18:47'),
    });
    const [, pushed] = await charminarAfter({ expectedArrival: iso('19:00') });

    expect(shortened?.expected).toBe(iso('18:47'));
    expect(pushed?.expected).toBe(iso('19:05'));
  });

  test('a train that has departed has also arrived', async () => {
    await update('KCG 12862', { expectedArrival: iso('18:10') });
    await update('KCG 12862', { departedAt: iso('18:00') });

    expect((await rowsOf('KCG 12862')).slice(0, 2)).toMatchObject([
      { status: 'ARRIVED', expected: iso('18:00') },
      { status: 'DEPARTED', expected: iso('18:00') },
    ]);
  });
});

test.each([
  [['4', '7'], '7', '4'],
  [['7'], '7', null],
  [['4', '7', null], null, null],
  [['4', '7', '07'], '7', '4'],
  [['1a'], '1A', null],
])('platforms %j show as %s, changed from %s', async (said, now, before) => {
  const rows = await charminarAfter(...said.map((platform) => ({ platform })));
  const shown = { platform: now, previousPlatform: before, expected: null };

  expect(rows).toMatchObject([shown, shown]);
});

describe('cancelling', () => {
  test('hides the platform, which comes back when it is undone', async () => {
    const [off] = await charminarAfter({ platform: '4' }, { cancelled: true });
    const [on] = await charminarAfter({ cancelled: false });

    expect(off).toMatchObject({ status: 'CANCELLED', platform: null });
    expect(on).toMatchObject({ status: 'ONTIME', platform: '4' });
  });

  test('a train that has come in cancels only its departure', async () => {
    expect(
      await charminarAfter({ arrivedAt: iso('18:00') }, { cancelled: true }),
    ).toMatchObject([{ status: 'ARRIVED' }, { status: 'CANCELLED' }]);
  });

  test("tomorrow's run leaves today's untouched", async () => {
    expect(
      await charminarAfter({ date: '2027-01-14', cancelled: true }),
    ).toMatchObject([{ status: 'ONTIME' }, { status: 'ONTIME' }]);
  });
});

test.each(['expectedArrival', 'expectedDeparture', 'arrivedAt', 'departedAt'])(
  'null takes back %s',
  async (field) => {
    const before = await rowsOf('KCG 12862');

    await update('KCG 12862', { [field]: iso('18:01') });
    expect(await rowsOf('KCG 12862')).not.toEqual(before);
    await update('KCG 12862', { [field]: null });
    expect(await rowsOf('KCG 12862')).toEqual(before);
  },
);

test('two desks that update one train at once are both heard', async () => {
  await Promise.all([
    update('SC 12760', { platform: '4' }),
    update('SC 12760', { expectedArrival: iso('18:30') }),
    update('SC 12760', { expectedDeparture: iso('18:40') }),
  ]);

  expect(await rowsOf('SC 12760')).toMatchObject([
    { platform: '4', expected: iso('18:30') },
    { platform: '4', expected: iso('18:40') },
  ]);
});
