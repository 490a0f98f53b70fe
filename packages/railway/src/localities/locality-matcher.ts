import { createMatcher, type Matcher } from '../search';
import type { Locality, LocalityKind } from './locality';
import { namesAnotherCity } from './other-cities';

const WEIGHTS: Record<LocalityKind, number> = {
  area: 4,
  landmark: 3,
  station: 3,
  metro: 1,
  stop: 0,
};
const WELL_KNOWN_WEIGHT = 4;

/** What tells two places of one name apart: "Ashok Nagar (BHEL)". */
const QUALIFIER = / \(.+\)$/;

/** Finds localities by any of their names, each above the stops within it. */
export function createLocalityMatcher(
  localities: readonly Locality[],
): Matcher<Locality> {
  const match = createMatcher(
    localities,
    ({ name, kind, aliases, hi, te }) => ({
      names: [
        name,
        name.replace(QUALIFIER, ''),
        ...aliases,
        hi ?? '',
        te ?? '',
      ],
      weight: WEIGHTS[kind] + (hi ? WELL_KNOWN_WEIGHT : 0),
    }),
  );
  return Object.assign(
    (query: string) => (namesAnotherCity(query) ? [] : match(query)),
    { prepare: match.prepare },
  );
}
