import { network } from '@jodi/railway/bundled/network';
import { expect, test } from 'vitest';
import {
  lookingAt,
  overview,
  panned,
  placeUnder,
  showing,
  zoomed,
} from './camera';
import { distance, spotOf } from './plane';
import { cameraOf, regionOf } from './region';

const PHONE = { width: 390, height: 844 };
const MIDDLE = { x: 0, y: 0 };
const begumpet = spotOf(network.station('BMT')!);

test.each([{ width: 320, height: 568 }, PHONE, { width: 1280, height: 800 }])(
  'the first view, $width points wide, holds all 26 stations of the twin cities',
  (size) => {
    const { x, y, scale } = overview(size);
    const inSight = network.stations
      .filter(({ isCore }) => isCore)
      .map(spotOf)
      .filter((spot) => Math.abs(x + spot.x * scale) < size.width / 2)
      .filter((spot) => Math.abs(y + spot.y * scale) < size.height / 2);
    expect(inSight).toHaveLength(26);
  },
);

test('the place between the fingers stays there, even at the closest zoom', () => {
  const fingers = { x: 80, y: -40 };
  const before = overview(PHONE);
  for (const factor of [0.8, 2, 1000]) {
    const after = zoomed(before, factor, fingers);
    expect(
      distance(placeUnder(before, fingers), placeUnder(after, fingers)),
    ).toBeCloseTo(0);
  }
});

test('the network cannot be flung or zoomed out of sight', () => {
  const flung = panned(overview(PHONE), { x: -1e6, y: 0 });
  expect(placeUnder(flung, MIDDLE).x).toBeCloseTo(
    spotOf(network.station('GT')!).x,
  );
  expect(zoomed(flung, 1e-6).scale).toBe(5);
});

test('a chosen station is centred above the sheet, and no further out', () => {
  const covered = { top: 60, bottom: 460, left: 0 };
  const camera = showing(lookingAt(MIDDLE, 90), begumpet, covered);
  expect(distance(placeUnder(camera, { x: 0, y: -200 }), begumpet)).toBeCloseTo(
    0,
  );
  expect(camera.scale).toBe(90);
});

test('a street map shows the same ground as the vector map', () => {
  const camera = lookingAt(begumpet, 39);
  const region = regionOf(camera, PHONE);
  expect(region.latitude).toBeCloseTo(17.43859, 5);
  expect(region.longitude).toBeCloseTo(78.45806, 5);
  // Ten km.
  expect(region.longitudeDelta).toBeCloseTo(0.0943, 4);
  expect(distance(cameraOf(region, PHONE), camera)).toBeCloseTo(0);
  expect(cameraOf(region, PHONE).scale).toBeCloseTo(39);
});
