import { haversineKm, type Point, type Position } from '../geo';
import type {
  Network,
  Route,
  StationId,
  StationPair,
  TrackSection,
} from '../network';
import { destinationOf, originOf, type Run } from '../runs';

/** A vertex of a path, and how far along the path it lies. */
export interface PathVertex extends Position {
  km: number;
}

/** A stretch of track, in the direction of travel. */
export interface TrackPath {
  vertices: readonly [PathVertex, PathVertex, ...PathVertex[]];
  lengthKm: number;
  /** How far along each station lies, those that a train may skip included. */
  stationKm: ReadonlyMap<StationId, number>;
}

/**
 * The track from one station of a route to another, either way. There is none
 * unless both are on the route, differ, and have mapped track between them.
 */
export function pathBetween(
  sections: readonly TrackSection[],
  route: Pick<Route, 'stationIds'>,
  pair: StationPair,
): TrackPath | undefined {
  const vertices: PathVertex[] = [];
  const stationKm = new Map([[pair.fromId, 0]]);
  let { fromId } = pair;
  let km = 0;

  for (const toId of stationsAfter(route.stationIds, pair)) {
    const points = pointsBetween(sections, { fromId, toId });
    if (!points) return undefined;
    for (const [lat, lon] of points) {
      const last = vertices.at(-1);
      if (last?.lat === lat && last.lon === lon) continue;
      if (last) km += haversineKm(last, { lat, lon });
      vertices.push({ lat, lon, km });
    }
    stationKm.set(toId, km);
    fromId = toId;
  }

  const [first, second, ...rest] = vertices;
  if (!first || !second) return undefined;
  return { vertices: [first, second, ...rest], lengthKm: km, stationKm };
}

/** The track that a run covers, from where it really starts to where it ends. */
export function pathOfRun(
  sections: readonly TrackSection[],
  network: Network,
  run: Run,
): TrackPath | undefined {
  const route = network.route(run.routeId);
  const fromId = originOf(run).stationId;
  const toId = destinationOf(run).stationId;
  return route && pathBetween(sections, route, { fromId, toId });
}

function stationsAfter(
  stationIds: readonly StationId[],
  { fromId, toId }: StationPair,
): StationId[] {
  const from = stationIds.indexOf(fromId);
  const to = stationIds.indexOf(toId);
  if (from < 0 || to < 0) return [];
  return from < to
    ? stationIds.slice(from + 1, to + 1)
    : stationIds.slice(to, from).reverse();
}

function pointsBetween(
  sections: readonly TrackSection[],
  { fromId, toId }: StationPair,
): Point[] | undefined {
  const drawn = (start: StationId, end: StationId): Point[] | undefined =>
    sections.find((each) => each.fromId === start && each.toId === end)?.points;
  return drawn(fromId, toId) ?? drawn(toId, fromId)?.slice().reverse();
}
