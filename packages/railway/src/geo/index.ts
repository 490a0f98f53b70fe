/** A place on the earth, in degrees. */
export interface Position {
  lat: number;
  lon: number;
}

/** A vertex of a drawn line, short because the track has hundreds. */
export type Point = readonly [lat: number, lon: number];

const EARTH_RADIUS_KM = 6371;

export const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** The straight-line distance between two places. */
export function haversineKm(from: Position, to: Position): number {
  const chord =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(chord));
}
