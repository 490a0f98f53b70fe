import { createMatcher, soundsIn, type Matcher } from '../search';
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

function namesOf({ name, aliases, hi, te }: Locality): string[] {
  return [name, ...aliases, hi ?? name, te ?? name];
}

/** Finds localities by any of their names, each above the stops within it. */
export function createLocalityMatcher(
  localities: readonly Locality[],
): Matcher<Locality> {
  const match = createMatcher(localities, (locality) => ({
    names: [...namesOf(locality), locality.name.replace(QUALIFIER, '')],
    weight: WEIGHTS[locality.kind] + (locality.hi ? WELL_KNOWN_WEIGHT : 0),
  }));
  return Object.assign(
    (query: string) => (namesAnotherCity(query) ? [] : match(query)),
    { prepare: match.prepare },
  );
}

/** Whether the text is one of a locality's names in full, however spelt. */
export function isNameOf(locality: Locality, text: string): boolean {
  const sound = soundsIn(text).join('');
  return namesOf(locality).some((name) => soundsIn(name).join('') === sound);
}
