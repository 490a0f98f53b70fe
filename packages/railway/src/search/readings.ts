import { COST, lowest, type Costs } from './costs';
import type { NameIndex } from './name-index';

type Reading = <Item>(
  index: NameIndex<Item>,
  words: readonly string[],
) => Costs<Item>;

/** "kphb metro": each word is in the name, which matches as its worst does. */
const asWordsOfAName: Reading = (index, words) =>
  words
    .map((word) => index.find([word]))
    .reduce((shared, next) => {
      for (const [item, cost] of shared) {
        const nextCost = next.get(item);
        if (nextCost === undefined) shared.delete(item);
        else shared.set(item, Math.max(cost, nextCost));
      }
      return shared;
    });

/** "near banjara hills road no 12": the first whole name among the words. */
const asAnAddress: Reading = (index, words) => {
  for (let start = 0; start < words.length; start++) {
    for (let end = words.length; end > start; end--) {
      const costs = index.findWhole(words.slice(start, end));
      if (costs.size === 0) continue;
      for (const [item, cost] of costs) costs.set(item, cost + COST.extraWords);
      return costs;
    }
  }
  return new Map();
};

/** Reads the words as one name, and in other ways while that is only a guess. */
export const bestReading: Reading = (index, words) => {
  let best = index.find(words);
  for (const reading of words.length > 1 ? [asWordsOfAName, asAnAddress] : []) {
    if (lowest(best) < COST.guess) break;
    const costs = reading(index, words);
    if (lowest(costs) < lowest(best)) best = costs;
  }
  return best;
};
