import SearchableMap from 'minisearch/SearchableMap';
import { soundOf } from './sound';
import { wordsOf } from './words';

/** What an item can be found by. */
export interface Description {
  /** In any script. */
  names: readonly string[];
  /** A station code or train number, matched whole or by its start. */
  code?: string;
  /** Of two equally good matches, the heavier comes first. */
  weight?: number;
}

/** A search over the items that gives the best first, and none for nonsense. */
export function createMatcher<Item>(
  items: readonly Item[],
  describe: (item: Item) => Description,
): (query: string) => Item[] {
  const index = new SearchableMap<
    { item: Item; penalty: number; weight: number }[]
  >();
  for (const item of items) {
    const { names, code, weight = 0 } = describe(item);
    for (const name of code ? [...names, code] : names) {
      wordsOf(name)
        .map(soundOf)
        .forEach((_, start, sounds) => {
          index
            .fetch(sounds.slice(start).join(''), () => [])
            .push({ item, weight, penalty: start || name === code ? 0.3 : 0 });
        });
    }
  }

  return (query) => {
    const sound = wordsOf(query.slice(0, 60)).map(soundOf).join('');
    if (!sound) return [];
    const slips = /\d/.test(sound) ? 0 : Math.min(2, sound.length / 5);
    const hits = [
      ...[...index.atPrefix(sound).values()].map((all) => [all, 0.5] as const),
      ...index.fuzzyGet(sound, Math.floor(slips)).values(),
    ]
      .flatMap(([entries, cost]) =>
        entries.map((entry) => ({ ...entry, penalty: entry.penalty + cost })),
      )
      .sort((a, b) => a.penalty - b.penalty || b.weight - a.weight);
    return [...new Set(hits.map((hit) => hit.item))];
  };
}
