import { LANGUAGES, localize } from '../language';
import type { Station } from '../network';
import { createMatcher, type Matcher } from './matcher';

/** Finds stations by code or by any of their names, the busier first. */
export function createStationMatcher(
  stations: readonly Station[],
): Matcher<Station> {
  return createMatcher(stations, (station) => ({
    names: [
      ...LANGUAGES.map((language) => localize(station.names, language)),
      ...station.aliases,
    ],
    code: station.code,
    weight: Number(station.isCore) + Number(station.isTerminal),
  }));
}
