import { network } from '@jodi/railway/bundled/network';
import { expect, test } from 'vitest';
import { directionsOf } from './directions';

test('every train is on one route, one way', () => {
  const listed = network.routes.flatMap((route) =>
    directionsOf(route, network.trips).flatMap(({ trips }) => trips),
  );
  expect(new Set(listed)).toEqual(new Set(network.trips));
  expect(listed).toHaveLength(network.trips.length);
});

test('a direction is named for where most of its trains end, and lists them by time', () => {
  const directions = directionsOf(network.route('FM-LPI')!, network.trips);
  const starts = directions[0].trips.map(({ stops }) => stops[0].dep);
  expect(directions.map(({ towardsId }) => towardsId)).toEqual(['LPI', 'FM']);
  expect(starts).toEqual(starts.toSorted());
});
