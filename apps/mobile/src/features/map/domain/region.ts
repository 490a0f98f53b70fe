import { lookingAt, placeUnder, type Camera } from './camera';
import { positionOf, spotOf, type Size, type Spot } from './plane';

/** A place as street maps spell it. */
interface Coordinate {
  latitude: number;
  longitude: number;
}

/** What a street map shows: its middle, and the degrees from edge to edge. */
interface Region extends Coordinate {
  latitudeDelta: number;
  longitudeDelta: number;
}

export function coordinateOf(spot: Spot): Coordinate {
  const { lat, lon } = positionOf(spot);
  return { latitude: lat, longitude: lon };
}

export function regionOf(camera: Camera, { width, height }: Size): Region {
  const middle = coordinateOf(placeUnder(camera, { x: 0, y: 0 }));
  const corner = coordinateOf(
    placeUnder(camera, { x: width / 2, y: -height / 2 }),
  );
  return {
    ...middle,
    latitudeDelta: 2 * (corner.latitude - middle.latitude),
    longitudeDelta: 2 * (corner.longitude - middle.longitude),
  };
}

export function cameraOf(region: Region, { width }: Size): Camera {
  const { latitude: lat, longitude: lon, longitudeDelta } = region;
  const middle = spotOf({ lat, lon });
  const widthKm = spotOf({ lat, lon: lon + longitudeDelta }).x - middle.x;
  return lookingAt(middle, width / widthKm);
}
