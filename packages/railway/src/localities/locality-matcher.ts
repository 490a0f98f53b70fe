import { createMatcher, type Matcher } from '../search';
import type { Locality, LocalityKind } from './locality';

const WEIGHTS: Record<LocalityKind, number> = {
  area: 4,
  landmark: 3,
  station: 1,
  metro: 0,
  stop: 0,
};
const WELL_KNOWN_WEIGHT = 4;

/** Finds localities by any of their names, each above the stops within it. */
export function createLocalityMatcher(
  localities: readonly Locality[],
): Matcher<Locality> {
  return createMatcher(localities, ({ name, kind, aliases, hi, te }) => ({
    names: [name, ...aliases, hi ?? '', te ?? ''],
    weight: WEIGHTS[kind] + (hi ? WELL_KNOWN_WEIGHT : 0),
  }));
}
