import { network } from '@jodi/railway/bundled/network';
import { boxAround, spotOf, type Size, type Spot } from './plane';

/**
 * Where the plane's origin is drawn, in points from the middle of the view.
 * Part way between two such cameras, the place zoomed into stays put.
 */
export interface Camera extends Spot {
  /** Points to a km. */
  scale: number;
}

/** How many points of a view are hidden along its edges. */
export type Margins = Record<'top' | 'bottom' | 'left', number>;

const FURTHEST = 5;
const CLOSEST = 200;
const NEAR_ENOUGH = 20;
const LEVELS_PER_DOUBLING = 4;
const MARGIN = { width: 76, height: 220 };
// Most stations are in the east, and their names need the room.
const OVERVIEW_SHIFT = { x: -20, y: -20 };

const NETWORK = boxAround(network.stations.map(spotOf));
export const TWIN_CITIES = boxAround(
  network.stations.filter(({ isCore }) => isCore).map(spotOf),
);

/** Shows a place in the middle of the view, or so many points from it. */
export function lookingAt(
  place: Spot,
  scale: number,
  at: Spot = { x: 0, y: 0 },
): Camera {
  return { x: at.x - place.x * scale, y: at.y - place.y * scale, scale };
}

/** Shows every station of the twin cities. */
export function overview({ width, height }: Size): Camera {
  const scale = Math.min(
    (width - MARGIN.width) / TWIN_CITIES.width,
    (height - MARGIN.height) / TWIN_CITIES.height,
  );
  return lookingAt(TWIN_CITIES, Math.max(FURTHEST, scale), OVERVIEW_SHIFT);
}

/** Puts a place, if there is one, in the middle of what can be seen. */
export function showing(
  camera: Camera,
  place: Spot | undefined,
  { top, bottom, left }: Margins,
): Camera {
  const middle = { x: left / 2, y: (top - bottom) / 2 };
  return place
    ? lookingAt(place, Math.max(NEAR_ENOUGH, camera.scale), middle)
    : camera;
}

/** The place under a point of the view. */
export function placeUnder({ x, y, scale }: Camera, point: Spot): Spot {
  return { x: (point.x - x) / scale, y: (point.y - y) / scale };
}

// The rest are worklets, so that a gesture never waits for JavaScript's thread.

function clamp(value: number, low: number, high: number): number {
  'worklet';
  return Math.min(high, Math.max(low, value));
}

/** The middle of the view never leaves the network. */
export function panned({ x, y, scale }: Camera, by: Spot): Camera {
  'worklet';
  const within = (shift: number, middle: number, length: number): number =>
    clamp(
      shift,
      (-middle - length / 2) * scale,
      (-middle + length / 2) * scale,
    );
  return {
    x: within(x + by.x, NETWORK.x, NETWORK.width),
    y: within(y + by.y, NETWORK.y, NETWORK.height),
    scale,
  };
}

/** What is under the focus, a point of the view, stays there. */
export function zoomed(
  camera: Camera,
  factor: number,
  focus: Spot = { x: 0, y: 0 },
): Camera {
  'worklet';
  // A street map can be pinched closer than our own.
  const closest = Math.max(CLOSEST, camera.scale);
  const scale = clamp(camera.scale * factor, FURTHEST, closest);
  const growth = scale / camera.scale - 1;
  return panned(
    { ...camera, scale },
    { x: (camera.x - focus.x) * growth, y: (camera.y - focus.y) * growth },
  );
}

/** The scale that a scene is laid out for: in steps, so that it seldom is. */
export function levelOf(scale: number): number {
  'worklet';
  return (
    2 **
    (Math.floor(Math.log2(Math.max(FURTHEST, scale)) * LEVELS_PER_DOUBLING) /
      LEVELS_PER_DOUBLING)
  );
}
