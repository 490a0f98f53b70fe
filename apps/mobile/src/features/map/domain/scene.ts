import { network } from '@jodi/railway/bundled/network';
import type { StationId } from '@jodi/railway/network';
import type { Run } from '@jodi/railway/runs';
import type { Labels } from './labels';
import { linesApart, type Line } from './lines';
import { distance, overlap, spotOf, type Spot } from './plane';
import type { Reach } from './reach';
import { stationMarks, type StationMark } from './station-marks';
import type { TrainMark } from './train-marks';

/** The network laid out for one scale. Places are in km, sizes in points. */
export interface Layout {
  scale: number;
  lines: readonly Line[];
  lineWidth: number;
  /** Below 1 when zoomed out, so that trains cover fewer labels. */
  trainScale: number;
  stations: readonly StationMark[];
}

/** What the rider has picked out. */
export interface Highlight {
  stationId?: StationId;
  /** From that station. */
  reach?: Reach;
  run?: Run;
}

/** All that a map draws, whichever kind it is. */
export interface Scene {
  layout: Layout;
  labels: Labels;
  trains: readonly TrainMark[];
  highlight: Highlight;
}

/** A station or a train that the rider picks, on a map or in a list. */
export type Choice = { stationId: StationId } | { run: Run };

type Mark = StationMark | TrainMark;

export const TRAIN_RADIUS = 12;

const FULL_SIZE_TRAINS_MIN_SCALE = 25;
const THUMB_RADIUS = 24;

export function layOut(scale: number): Layout {
  const laneWidth = Math.min(6, 0.66 * Math.sqrt(scale));
  const lines = linesApart(laneWidth / scale);
  const stations = stationMarks(lines, laneWidth);
  const trainScale = scale < FULL_SIZE_TRAINS_MIN_SCALE ? 0.75 : 1;
  return { scale, lines, lineWidth: laneWidth * 0.9, trainScale, stations };
}

/** Where the chosen train is or, if it is not on the map, the chosen station. */
export function placeOf(
  { stationId, run }: Highlight,
  trains: readonly TrainMark[],
): Spot | undefined {
  const station = network.station(stationId ?? '');
  return (
    trains.find((train) => train.run === run) ?? (station && spotOf(station))
  );
}

/** What a tap on a place means: the label under it, or the nearest mark. */
export function markAt(
  { layout, labels, trains }: Scene,
  place: Spot,
  scale: number,
): Mark | undefined {
  const pointsTo = (mark: Mark): number => distance(mark, place) * scale;
  const [nearest] = [...trains, ...layout.stations]
    .filter((mark) => pointsTo(mark) <= THUMB_RADIUS)
    .sort((a, b) => pointsTo(a) - pointsTo(b));

  const labelled = layout.stations.find(({ stationId, x, y }) => {
    const label = labels.get(stationId);
    const tap = { x: (place.x - x) * scale, y: (place.y - y) * scale };
    return label && overlap(label, { ...tap, width: 0, height: 0 });
  });
  // Trains are drawn over everything else.
  return (
    trains.findLast((train) => pointsTo(train) <= TRAIN_RADIUS) ??
    labelled ??
    nearest
  );
}
