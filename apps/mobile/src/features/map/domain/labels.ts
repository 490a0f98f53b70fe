import type { StationId } from '@jodi/railway/network';
import { TWIN_CITIES, type Camera } from './camera';
import { LAKE, type Line } from './lines';
import { overlap, type Box, type Size, type Spot } from './plane';
import { createPointIndex } from './point-index';
import type { StationMark } from './station-marks';

/** How much room each station's label takes, in points. */
export type LabelSizes = ReadonlyMap<StationId, Size>;

/** Where each label that is shown stands, in points from its station. */
export type Labels = ReadonlyMap<StationId, Box>;

interface Drawing {
  lines: readonly Line[];
  /** The most important first. */
  stations: readonly StationMark[];
}

interface View {
  camera: Camera;
  width: number;
  sizes: LabelSizes;
  selectedId?: StationId;
}

const GAP = 2;
const LINE_CLEARANCE = 1;
// The cost of covering a station's disc. Covering a line's point costs 1.
const DISC_COST = 40;

/**
 * Where a label may stand, the best first: 1 is right beside its station, and
 * less is tucked in. `x` points to the city's middle, away from a phone's edge.
 */
const SIDES: Spot[] = [1, -1].flatMap((x) => [
  { x, y: 0 },
  ...[-1, 1].flatMap((y) => [
    { x: 0, y },
    { x, y: y * 0.5 },
    { x: x * 0.4, y },
    { x: x * 0.75, y },
  ]),
]);

/**
 * The labels that there is room for. None covers another label or a major
 * station, or is cut by a side of the view. Only a major or selected station's
 * may cover anything at all.
 */
export function placeLabels(
  { lines, stations }: Drawing,
  { camera, width, sizes, selectedId }: View,
): Labels {
  const square = ({ x, y }: Spot, side: number): Box => ({
    x: camera.x + x * camera.scale,
    y: camera.y + y * camera.scale,
    width: side,
    height: side,
  });
  const discs = stations.map((station) => square(station, station.radius * 2));
  const findLinePoints = createPointIndex(
    [...LAKE, ...lines.flatMap(({ spots }) => spots)].map((spot) =>
      square(spot, LINE_CLEARANCE),
    ),
  );
  const selected = stations.filter(({ stationId }) => stationId === selectedId);
  const taken: Box[] = [
    ...[-width / 2, width / 2].map((x) => ({
      x,
      y: 0,
      width: GAP,
      height: Infinity,
    })),
    ...discs.filter((_, index) => stations[index]?.isMajor),
  ];
  const labels = new Map<StationId, Box>();

  for (const station of new Set([...selected, ...stations])) {
    const size = sizes.get(station.stationId);
    if (!size) continue;

    const searchArea = {
      ...square(station, 2 * (station.radius + GAP + size.width)),
      height: 2 * (station.radius + GAP + size.height),
    };
    const isNearby = (box: Box): boolean => overlap(box, searchArea);
    const nearbyPoints = findLinePoints(searchArea);
    const nearbyDiscs = discs.filter(isNearby);
    const nearbyTaken = taken.filter(isNearby);
    const mustShow = station.isMajor || station.stationId === selectedId;
    const candidates = SIDES.map((side) => {
      const label = labelOn(side, station, size);
      const box = {
        ...size,
        x: searchArea.x + label.x,
        y: searchArea.y + label.y,
      };
      return { label, box };
    });
    const obstacles = mustShow
      ? nearbyTaken
      : [...nearbyTaken, ...nearbyDiscs, ...nearbyPoints];
    const [best] = candidates
      .filter(({ box }) => !obstacles.some((other) => overlap(box, other)))
      .map(({ label, box }) => ({
        label,
        box,
        cost:
          countOverlaps(box, nearbyPoints) +
          countOverlaps(box, nearbyDiscs) * DISC_COST,
      }))
      .sort((a, b) => a.cost - b.cost);

    if (best) {
      taken.push(best.box);
      labels.set(station.stationId, best.label);
    }
  }
  return labels;
}

function labelOn(side: Spot, { x, radius }: StationMark, size: Size): Box {
  const inwards = x < TWIN_CITIES.x ? 1 : -1;
  return {
    ...size,
    x: inwards * side.x * (radius + GAP + size.width / 2),
    y: side.y * (radius + GAP + size.height / 2),
  };
}

function countOverlaps(box: Box, others: readonly Box[]): number {
  return others.filter((other) => overlap(box, other)).length;
}
