import SearchableMap from 'minisearch/SearchableMap';
import { spellInitials } from './initials';
import { consonantsOf, soundOf } from './sound';
import { wordsOf } from './words';

/** How far each item that matches is from what was typed. 0 is exact. */
export type Costs<Item> = Map<Item, number>;

export interface NameIndex<Item> {
  add: (item: Item, name: string) => void;
  /** Matches the words as one run of letters, so spaces do not matter. */
  find: (words: readonly string[]) => Costs<Item>;
}

const COST = {
  otherSpelling: 1,
  unfinished: 2,
  laterWord: 4,
  otherVowels: 9,
  slip: 10,
};

const LETTERS_PER_SLIP = 4;
const MAX_SLIPS = 2;
const MIN_CONSONANTS = 4;

/** A word of a name, or all of it from that word on. */
interface Part<Item> {
  item: Item;
  startsName: boolean;
  endsName: boolean;
}

type Tree<Item> = SearchableMap<Part<Item>[]>;

/** Records a cost, unless the item already has a lower one. */
export function offer<Item>(
  costs: Costs<Item>,
  item: Item,
  cost: number,
): void {
  costs.set(item, Math.min(cost, costs.get(item) ?? Infinity));
}

function addParts<Item>(tree: Tree<Item>, item: Item, words: string[]): void {
  words.forEach((word, place) => {
    const rest = words.slice(place).join('');
    for (const key of new Set([word, rest])) {
      tree
        .fetch(key, () => [])
        .push({ item, startsName: place === 0, endsName: key === rest });
    }
  });
}

/** The text with each pair of neighbouring letters changing places. */
function swapsOf(text: string): string[] {
  return Array.from(
    text.slice(1),
    (next, at) =>
      text.slice(0, at) + next + text.charAt(at) + text.slice(at + 2),
  );
}

/** The keys that the text may be a mistyping of, each with its slips. */
function slipsFrom<Item>(tree: Tree<Item>, text: string): [string, number][] {
  const limit = Math.min(MAX_SLIPS, Math.floor(text.length / LETTERS_PER_SLIP));
  if (limit === 0 || /\d/.test(text)) return [];
  return [
    ...swapsOf(text).map((key): [string, number] => [key, 1]),
    // The first letter is seldom the one that slips, so it counts twice.
    ...Array.from(
      tree.fuzzyGet(text, limit),
      ([key, [, edits]]): [string, number] => [
        key,
        edits + Number(key[0] !== text[0]),
      ],
    ),
  ].filter(([, slips]) => slips <= limit);
}

/** Holds names as they are spelt, as they sound and by their consonants. */
export function createNameIndex<Item>(): NameIndex<Item> {
  const spellings: Tree<Item> = new SearchableMap();
  const sounds: Tree<Item> = new SearchableMap();
  const consonants: Tree<Item> = new SearchableMap();

  function add(item: Item, name: string): void {
    addParts(spellings, item, wordsOf(name));
    for (const spoken of new Set([name, spellInitials(name)])) {
      const heard = wordsOf(spoken).map(soundOf);
      addParts(sounds, item, heard);
      addParts(consonants, item, heard.map(consonantsOf));
    }
  }

  function find(words: readonly string[]): Costs<Item> {
    const costs: Costs<Item> = new Map();

    function take(
      parts: Part<Item>[] = [],
      cost: number,
      isWhole = true,
    ): void {
      for (const { item, startsName, endsName } of parts) {
        const before = startsName ? 0 : COST.laterWord;
        const after = endsName && isWhole ? 0 : COST.unfinished;
        offer(costs, item, cost + before + after);
      }
    }
    function takeStarting(tree: Tree<Item>, text: string, cost: number): void {
      take(tree.get(text), cost);
      for (const parts of tree.atPrefix(text).values())
        take(parts, cost, false);
    }
    function takeAlike(tree: Tree<Item>, text: string, cost: number): void {
      takeStarting(tree, text, cost);
      for (const [key, slips] of slipsFrom(tree, text)) {
        take(tree.get(key), cost + slips * COST.slip);
      }
    }

    const sound = words.map(soundOf).join('');
    if (!sound) return costs;
    takeAlike(spellings, words.join(''), 0);
    takeAlike(sounds, sound, COST.otherSpelling);
    if (consonantsOf(sound).length >= MIN_CONSONANTS) {
      takeStarting(consonants, consonantsOf(sound), COST.otherVowels);
    }
    return costs;
  }

  return { add, find };
}
