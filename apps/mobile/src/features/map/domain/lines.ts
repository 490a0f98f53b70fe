import { network } from '@jodi/railway/bundled/network';
import { lake, trackSections } from '@jodi/railway/bundled/track';
import type { Route, StationId, StationPair } from '@jodi/railway/network';
import { pathBetween, placeAt } from '@jodi/railway/track';
import { oncePer } from '@/core/once-per';
import { laneAt } from './lanes';
import { between, distance, spotOf, type Spot } from './plane';

/** A route as it is drawn. */
export interface Line {
  routeId: string;
  /** About evenly spaced, so that an index also measures distance. */
  spots: readonly Spot[];
  stationIndex: ReadonlyMap<StationId, number>;
}

interface Step extends Spot {
  lane: number;
}

const STEP_KM = 0.125;

// Lanes that followed every kink of the track would tangle when seen from afar.
const STEPS_TO_TURN = 4;

export const LAKE = lake.map(([lat, lon]) => spotOf({ lat, lon })).map(rounded);

/** Every route along its track, side by side where they share it. */
export function linesApart(laneKm: number): Line[] {
  return network.routes.map((route) => {
    const { steps, stationIndex } = courseOf(route);
    const spots = steps.map((step, index) => {
      const behind = steps[Math.max(0, index - STEPS_TO_TURN)] ?? step;
      const ahead = steps[index + STEPS_TO_TURN] ?? steps.at(-1) ?? step;
      const aside = (step.lane * laneKm) / distance(behind, ahead);
      return {
        x: step.x - (ahead.y - behind.y) * aside,
        y: step.y + (ahead.x - behind.x) * aside,
      };
    });
    return { routeId: route.id, spots, stationIndex };
  });
}

/** The place at an index of a line, which need not be whole. */
export function spotAlong({ spots }: Line, index: number): Spot {
  const within = Math.min(spots.length - 1, Math.max(0, index));
  const from = spots[Math.floor(within)];
  const to = spots[Math.ceil(within)];
  if (!from || !to) throw new RangeError('The line has no track');
  return between(from, to, within % 1);
}

const courseOf = oncePer((route: Route) => {
  const steps: Step[] = [];
  const stationIndex = new Map<StationId, number>();
  route.stationIds.forEach((toId, index) => {
    const fromId = route.stationIds[index - 1];
    // A section begins with the step on which the one before it ended.
    if (fromId) steps.splice(-1, 1, ...stepsBetween(route, { fromId, toId }));
    stationIndex.set(toId, Math.max(0, steps.length - 1));
  });
  return { steps: steps.map(rounded).map(rounded), stationIndex };
});

function stepsBetween(route: Route, pair: StationPair): Step[] {
  const path = pathBetween(trackSections, route, pair);
  if (!path)
    throw new RangeError(`No track from ${pair.fromId} to ${pair.toId}`);

  const count = Math.ceil(path.lengthKm / STEP_KM);
  const firstLane = laneAt(route, pair.fromId);
  const lastLane = laneAt(route, pair.toId);
  return Array.from({ length: count + 1 }, (_, index) => ({
    ...spotOf(placeAt(path, (path.lengthKm * index) / count)),
    lane: firstLane + ((lastLane - firstLane) * index) / count,
  }));
}

/** Takes the edge off a corner: the mapped track has them, rails do not. */
function rounded<Each extends Spot>(
  step: Each,
  index: number,
  steps: Each[],
): Each {
  const behind = steps[index - 1];
  const ahead = steps[index + 1];
  if (!behind || !ahead) return step;
  return { ...step, ...between(step, between(behind, ahead, 0.5), 0.5) };
}
