import { describe, expect, test } from 'vitest';
import { createTariff, tripsToBreakEven } from '.';
import { tariff } from '../bundled/fares';
import { network } from '../bundled/network';

const pairs = network.stations.flatMap((from) =>
  network.stations
    .filter((to) => to !== from)
    .map((to) => ({ fromId: from.id, toId: to.id })),
);

describe('the bundled tariff', () => {
  test('Hitech City to Secunderabad is 15 km, ₹5 and ₹35', () => {
    const pair = { fromId: 'HTCY', toId: 'SC' };

    expect(tariff.quote(pair)).toEqual({
      km: 15,
      isApproximate: false,
      fare: { ...pair, km: 15, fareSecond: 5, fareFirst: 35 },
      pass: { kmMin: 11, kmMax: 15, secondMonthly: 100, firstMonthly: 430 },
    });
  });

  test('the way back is as long as the way out', () => {
    for (const { fromId, toId } of pairs) {
      expect(tariff.quote({ fromId: toId, toId: fromId }).km).toBe(
        tariff.quote({ fromId, toId }).km,
      );
    }
  });

  test('every trip up to 45 km has a fare and a pass, and no longer one', () => {
    const quotes = pairs.map(tariff.quote);

    expect(quotes.map(({ km }) => km)).toEqual(
      expect.arrayContaining([45, 46]),
    );
    for (const { km, fare, pass } of quotes) {
      expect([Boolean(fare), Boolean(pass)]).toEqual([km <= 45, km <= 45]);
    }
  });

  test('a distance that the railway does not give is marked approximate', () => {
    expect(tariff.quote({ fromId: 'BMT', toId: 'SNF' })).toMatchObject({
      km: 12,
      isApproximate: true,
      fare: { km: 12, fareSecond: 5 },
    });
  });

  test('the same station twice, or an unknown one, has no quote', () => {
    expect(tariff.quote({ fromId: 'SC', toId: 'SC' })).toBeUndefined();
    expect(tariff.quote({ fromId: 'SC', toId: 'NDLS' })).toBeUndefined();
    expect(tariff.quote({ fromId: 'NDLS', toId: 'SC' })).toBeUndefined();
  });
});

describe('a pair that the chart lacks', () => {
  const aRoute = (kmByStation) => ({
    stationIds: Object.keys(kmByStation),
    kmFromStart: Object.values(kmByStation),
  });
  const pass = { kmMin: 1, kmMax: 10, secondMonthly: 100, firstMonthly: 345 };
  const { quote } = createTariff(
    {
      fareSlabs: [{ kmMin: 1, kmMax: 10, fareSecond: 5, fareFirst: 25 }],
      passSlabs: [pass],
      chart: [],
    },
    [
      aRoute({ A: 0, B: 1.4, C: 4.4, D: 20 }),
      aRoute({ D: 0, B: 2.1 }),
      aRoute({ Y: 0, Z: 1 }),
    ],
  );

  test('gets the shortest way along the routes, rounded up, and no fare', () => {
    expect(quote({ fromId: 'A', toId: 'D' })).toEqual({
      km: 4,
      isApproximate: true,
      fare: undefined,
      pass,
    });
  });

  test('is not rounded up when it is a whole number of km', () => {
    expect(quote({ fromId: 'C', toId: 'B' }).km).toBe(3);
  });

  test('has no quote when no track joins it', () => {
    expect(quote({ fromId: 'A', toId: 'Z' })).toBeUndefined();
  });
});

test('a pass pays for itself on the trip that reaches its price', () => {
  expect(tripsToBreakEven(100, 5)).toBe(20);
  expect(tripsToBreakEven(430, 35)).toBe(13);
});
