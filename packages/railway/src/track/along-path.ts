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
  const scale = Math.cos(radians(position.lat));

  let [from] = vertices;
  let nearest = from;
  let least = Infinity;
  for (const to of vertices) {
    if (to === from) continue;
    const east = (position.lon - from.lon) * scale;
    const north = position.lat - from.lat;
    const stepEast = (to.lon - from.lon) * scale;
    const stepNorth = to.lat - from.lat;
    const share = withinEnds(
      (east * stepEast + north * stepNorth) / (stepEast ** 2 + stepNorth ** 2),
    );
    const squared =
      (east - share * stepEast) ** 2 + (north - share * stepNorth) ** 2;
    if (squared < least) {
      least = squared;
      nearest = partWay(from, to, share);
    }
    from = to;
  }
  return { km: nearest.km, offKm: haversineKm(position, nearest) };
}

const withinEnds = (share: number): number => Math.min(1, Math.max(0, share));

function partWay(from: PathVertex, to: PathVertex, share: number): PathVertex {
  const part = withinEnds(share);
  return {
    lat: from.lat + (to.lat - from.lat) * part,
    lon: from.lon + (to.lon - from.lon) * part,
    km: from.km + (to.km - from.km) * part,
  };
}
