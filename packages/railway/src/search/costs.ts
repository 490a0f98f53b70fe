/** How far each item that matches is from what was typed. 0 is exact. */
export type Costs<Item> = Map<Item, number>;

export const COST = {
  otherSpelling: 1,
  unfinished: 2,
  laterWord: 4,
  /** More than all the above together: from here on, a match is a guess. */
  guess: 8,
  otherVowels: 9,
  slip: 10,
  /** Ignoring a word is worse than any one slip, and better than two. */
  extraWords: 18,
};

/** Infinity where nothing matches. */
export function lowest(costs: Costs<unknown>): number {
  return Math.min(...costs.values());
}
