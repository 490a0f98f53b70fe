import rows from '../../assets/localities.json';
import type { Locality } from '../localities';
import { createMatcher } from '../search';

const localities = (rows as [string, number, number][]).map(
  ([name, lat, lon]): Locality => ({ name, aliases: [], lat, lon }),
);

let match: ((query: string) => Locality[]) | undefined;

/** The places that a rider may mean, the likeliest first. */
export function findLocalities(query: string): Locality[] {
  match ??= createMatcher(localities, ({ name }) => ({ names: [name] }));
  return match(query).slice(0, 20);
}

/** Builds the index ahead of the first keystroke. */
export async function prepareLocalities(): Promise<void> {
  await Promise.resolve(findLocalities(''));
}
