import { haversineKm, radians, type Position } from '../geo';
import type { PathVertex, TrackPath } from './track-path';

/** A position on the track, and the way that a train there faces. */
export interface TrackPlace extends Position {
  /** Degrees clockwise from north, from 0 up to 360. */
  bearing: number;
}

/** Where a position lies beside a path. */
export interface PathProjection {
  km: number;
  /** How far the position is from the track. */
  offKm: number;
}

/** The place so far along a path. A distance past either end gives that end. */
export function placeAt({ vertices }: TrackPath, km: number): TrackPlace {
  let [from, to] = vertices;
  for (const vertex of vertices) {
    if (to.km >= km) break;
    if (vertex.km > to.km) [from, to] = [to, vertex];
  }

  const { lat, lon } = partWay(from, to, (km - from.km) / (to.km - from.km));
  const east = (to.lon - from.lon) * Math.cos(radians(lat));
  const turn = Math.atan2(east, to.lat - from.lat) / radians(1);
  return { lat, lon, bearing: (turn + 360) % 360 };
}

/** The point of a path that is nearest to a position. */
export function projectOnto(
  { vertices }: TrackPath,
  position: Position,
): PathProjection {
  // Over a few km the earth is flat, once longitude is shrunk to scale.
  const lonWeight = Math.cos(radians(position.lat)) ** 2;
  const dot = (origin: Position, a: Position, b: Position): number =>
    (a.lat - origin.lat) * (b.lat - origin.lat) +
    (a.lon - origin.lon) * (b.lon - origin.lon) * lonWeight;

  let [from] = vertices;
  let nearest = from;
  for (const to of vertices.slice(1)) {
    const share = dot(from, position, to) / dot(from, to, to);
    const foot = partWay(from, to, share);
    if (dot(position, foot, foot) < dot(position, nearest, nearest)) {
      nearest = foot;
    }
    from = to;
  }
  return { km: nearest.km, offKm: haversineKm(position, nearest) };
}

function partWay(from: PathVertex, to: PathVertex, share: number): PathVertex {
  const part = Math.min(1, Math.max(0, share));
  return {
    lat: from.lat + (to.lat - from.lat) * part,
    lon: from.lon + (to.lon - from.lon) * part,
    km: from.km + (to.km - from.km) * part,
  };
}
