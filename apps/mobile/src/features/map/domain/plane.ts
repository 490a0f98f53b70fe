import { haversineKm, type Position } from '@jodi/railway/geo';

/** Km east and south of Hussain Sagar or, on a screen, points right and down. */
export interface Spot {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle around its centre. */
export interface Box extends Spot, Size {}

const ORIGIN: Position = { lat: 17.424, lon: 78.474 };
const KM_PER_LAT = haversineKm(ORIGIN, { ...ORIGIN, lat: ORIGIN.lat + 1 });
const KM_PER_LON = haversineKm(ORIGIN, { ...ORIGIN, lon: ORIGIN.lon + 1 });

/** Over one city the earth is flat. */
export function spotOf({ lat, lon }: Position): Spot {
  return {
    x: (lon - ORIGIN.lon) * KM_PER_LON,
    y: (ORIGIN.lat - lat) * KM_PER_LAT,
  };
}

export function positionOf({ x, y }: Spot): Position {
  return { lat: ORIGIN.lat - y / KM_PER_LAT, lon: ORIGIN.lon + x / KM_PER_LON };
}

export function distance(from: Spot, to: Spot): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Degrees clockwise from north, from 0 up to 360. */
export function bearing(from: Spot, to: Spot): number {
  const turn = Math.atan2(to.x - from.x, from.y - to.y);
  return ((turn * 180) / Math.PI + 360) % 360;
}

export function between(from: Spot, to: Spot, share: number): Spot {
  return {
    x: from.x + (to.x - from.x) * share,
    y: from.y + (to.y - from.y) * share,
  };
}

export function boxAround(spots: readonly Spot[]): Box {
  const xs = spots.map(({ x }) => x);
  const ys = spots.map(({ y }) => y);
  const low = { x: Math.min(...xs), y: Math.min(...ys) };
  const high = { x: Math.max(...xs), y: Math.max(...ys) };
  return {
    ...between(low, high, 0.5),
    width: high.x - low.x,
    height: high.y - low.y,
  };
}

export function overlap(a: Box, b: Box): boolean {
  return (
    Math.abs(a.x - b.x) * 2 < a.width + b.width &&
    Math.abs(a.y - b.y) * 2 < a.height + b.height
  );
}
