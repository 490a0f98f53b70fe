import { SECOND, type Instant } from '@jodi/railway/time';
import { NOISE_KM, STRAY_KM, type Mark } from './marks';
import { edgeOfRest } from './rest-time';

/** When a train came to a station and left it, as far as is known. */
export interface Halt {
  arrived?: Instant;
  departed?: Instant;
}

/** Half a long train, and some noise. The closest stations are 660 m apart. */
export const STATION_REACH_KM = 0.2;

// A departure takes the train off riders' screens, so one stray fix must not
// make one: the train is well clear of where it stood, and has been for a time.
const CLEAR_KM = 3 * NOISE_KM;
const CLEAR_FOR = 15 * SECOND;

const REFINEMENTS = 2;

/** Roughly when a train was at a station, be that in a gap between marks. */
function timeAt(
  stationKm: number,
  marks: readonly Mark[],
): Instant | undefined {
  // The closer marks first, since the others may be of a wait at a signal.
  for (const reach of [STATION_REACH_KM / 2, STATION_REACH_KM]) {
    const near = marks.filter(({ km }) => Math.abs(km - stationKm) <= reach);
    if (near.length > 0) return near[Math.floor(near.length / 2)]?.at;
  }

  const index = marks.findIndex(({ km }) => km > stationKm);
  const [from, to] = [marks[index - 1], marks[index]];
  if (!from || !to) return undefined;
  const share = (stationKm - from.km) / (to.km - from.km);
  return from.at + (to.at - from.at) * share;
}

function hasGoneFrom(restKm: number, marks: readonly Mark[]): boolean {
  const last = marks.at(-1);
  if (!last || last.km < restKm + STRAY_KM) return false;
  return marks.every(
    ({ at, km }) => at < last.at - CLEAR_FOR || km >= restKm + CLEAR_KM,
  );
}

/**
 * A train's halt at a station, if its marks reach there. A tracker may be at
 * either end of a long train, so where it stood is found too: the times give
 * the place, and the place gives better times.
 */
export function haltAt(
  stationKm: number,
  marks: readonly Mark[],
): Halt | undefined {
  const at = timeAt(stationKm, marks);
  if (at === undefined) return undefined;

  let rest: Mark = { at, km: stationKm };
  for (let round = 0; ; round++) {
    const arrived = edgeOfRest(rest, marks, -1);
    const departed = edgeOfRest(rest, marks, 1);
    if (round === REFINEMENTS) {
      const hasGone = hasGoneFrom(Math.max(rest.km, stationKm), marks);
      if (hasGone) return { arrived, departed };
      return rest.km < stationKm - STATION_REACH_KM ? undefined : { arrived };
    }

    // The station counts as two marks, which steadies a short halt.
    const standing = marks.filter(({ at }) => at >= arrived && at <= departed);
    const kms = [stationKm, stationKm, ...standing.map(({ km }) => km)];
    rest = {
      at: (arrived + departed) / 2,
      km: kms.reduce((sum, km) => sum + km) / kms.length,
    };
  }
}
