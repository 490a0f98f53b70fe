import { COST, lowest } from './costs';
import { createNameIndex } from './name-index';
import { bestReading } from './readings';
import { wordsOf } from './words';

/** What an item can be found by. */
export interface Description {
  /** In any script. */
  names: readonly string[];
  /** A station code or train number, matched whole or by its start. */
  code?: string;
  /** Of two equally good matches, the heavier comes first, then the earlier. */
  weight?: number;
}

/** A search that gives the best match first, and none for nonsense. */
export interface Matcher<Item> {
  (query: string): Item[];
  /** Indexes in short turns, so that the first keystroke need not do it all. */
  prepare: () => Promise<void>;
}

const MAX_QUERY_LENGTH = 80;
const MAX_QUERY_WORDS = 8;
const MS_PER_TURN = 10;

/** Costs nothing until it is first searched or prepared. */
export function createMatcher<Item>(
  items: readonly Item[],
  describe: (item: Item) => Description,
): Matcher<Item> {
  const index = createNameIndex<{
    item: Item;
    weight: number;
    order: number;
  }>();
  let indexed = 0;

  function indexUntil(deadline: number): void {
    for (const item of items.slice(indexed)) {
      const { names, code = '', weight = 0 } = describe(item);
      const entry = { item, weight, order: indexed++ };
      for (const name of new Set([...names, code.toLowerCase()])) {
        index.add(entry, name);
      }
      if (Date.now() > deadline) return;
    }
  }

  async function prepare(): Promise<void> {
    while (indexed < items.length) {
      await new Promise((resume) => setTimeout(resume, 0));
      indexUntil(Date.now() + MS_PER_TURN);
    }
  }

  function match(query: string): Item[] {
    const words = wordsOf(query.trim().slice(0, MAX_QUERY_LENGTH));
    if (words.length === 0) return [];
    indexUntil(Infinity);

    const costs = bestReading(index, words.slice(0, MAX_QUERY_WORDS));
    // Guesses show only where nothing matches much better.
    const limit = lowest(costs) + COST.guess;
    return [...costs]
      .filter(([, cost]) => cost < limit)
      .sort(
        ([a, costOfA], [b, costOfB]) =>
          costOfA - costOfB || b.weight - a.weight || a.order - b.order,
      )
      .map(([{ item }]) => item);
  }

  return Object.assign(match, { prepare });
}
