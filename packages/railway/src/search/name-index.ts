import SearchableMap from 'minisearch/SearchableMap';
import { COST, lowest, type Costs } from './costs';
import { spellInitials } from './initials';
import { correctionsOf } from './slips';
import { consonantsOf, soundOf, soundsIn } from './sound';
import { wordsOf } from './words';

/** Words are matched as one run of letters, so spaces do not matter. */
export interface NameIndex<Item> {
  add: (item: Item, name: string) => void;
  /** The items with a name, or a part of one, that is like the words. */
  find: (words: readonly string[]) => Costs<Item>;
  /** The items with a whole name that sounds like the words. */
  findWhole: (words: readonly string[]) => Costs<Item>;
}

/** A word of a name, or all of the name from that word on. */
interface Part<Item> {
  item: Item;
  startsName: boolean;
  endsName: boolean;
}

type Tree<Item> = SearchableMap<Part<Item>[]>;

/** Fewer would match most of the city. */
const MIN_CONSONANTS = 4;

function addParts<Item>(tree: Tree<Item>, item: Item, words: string[]): void {
  const add = (key: string, startsName: boolean, endsName: boolean): void => {
    tree.fetch(key, () => []).push({ item, startsName, endsName });
  };
  words.forEach((word, place) => {
    add(words.slice(place).join(''), place === 0, true);
    if (place < words.length - 1) add(word, place === 0, false);
  });
}

function offer<Item>(
  costs: Costs<Item>,
  parts: readonly Part<Item>[] = [],
  base: number,
  { isCutShort = false } = {},
): void {
  for (const { item, startsName, endsName } of parts) {
    const cost =
      base +
      (startsName ? 0 : COST.laterWord) +
      (endsName && !isCutShort ? 0 : COST.unfinished);
    if (cost < (costs.get(item) ?? Infinity)) costs.set(item, cost);
  }
}

const isWholeName = (part: Part<unknown>): boolean =>
  part.startsName && part.endsName;

/** Holds names as they are spelt, as they sound and by their consonants. */
export function createNameIndex<Item>(): NameIndex<Item> {
  const spellings: Tree<Item> = new SearchableMap();
  const sounds: Tree<Item> = new SearchableMap();
  const consonants: Tree<Item> = new SearchableMap();

  function keysFor(
    words: readonly string[],
  ): { tree: Tree<Item>; key: string; cost: number }[] {
    const sound = words.map(soundOf).join('');
    return [
      { tree: spellings, key: words.join(''), cost: 0 },
      { tree: sounds, key: sound, cost: COST.otherSpelling },
      { tree: consonants, key: consonantsOf(sound), cost: COST.otherVowels },
    ].filter(
      ({ tree, key }) =>
        key.length >= (tree === consonants ? MIN_CONSONANTS : 1),
    );
  }

  return {
    add(item, name) {
      addParts(spellings, item, wordsOf(name));
      for (const spoken of new Set([name, spellInitials(name)])) {
        const heard = soundsIn(spoken);
        addParts(sounds, item, heard);
        addParts(consonants, item, heard.map(consonantsOf));
      }
    },

    find(words) {
      const costs: Costs<Item> = new Map();
      const keys = keysFor(words);
      for (const { tree, key, cost } of keys) {
        offer(costs, tree.get(key), cost);
        for (const parts of tree.atPrefix(key).values()) {
          offer(costs, parts, cost, { isCutShort: true });
        }
      }
      if (lowest(costs) < COST.guess) return costs;

      for (const { tree, key, cost } of keys) {
        if (tree === consonants) continue;
        for (const meant of correctionsOf(key, tree)) {
          offer(costs, tree.get(meant.key), cost + meant.slips * COST.slip);
        }
      }
      return costs;
    },

    findWhole(words) {
      const costs: Costs<Item> = new Map();
      for (const { tree, key, cost } of keysFor(words)) {
        offer(costs, tree.get(key)?.filter(isWholeName), cost);
      }
      return costs;
    },
  };
}
