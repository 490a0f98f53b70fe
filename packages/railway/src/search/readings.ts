import { offer, type Costs, type NameIndex } from './name-index';
import { wordsOf } from './words';

const COST = { anyOrder: 1, extraWords: 3 };

/** What people add to a place's name without meaning another place. */
const EXTRA_WORDS = new Set(
  wordsOf(`near hyderabad hyd secunderabad telangana mmts railway rly metro
    station stn junction jn bus stop stand depot main x cross road roads rd
    crossroad crossroads xroad xroads circle colony village
    हैदराबाद रेलवे मेट्रो स्टेशन जंक्शन बस स्टॉप स्टैंड रोड चौराहा कॉलोनी गाँव
    హైదరాబాద్ రైల్వే మెట్రో స్టేషన్ జంక్షన్ బస్ స్టాప్ స్టాండ్ రోడ్ చౌరస్తా కాలనీ గ్రామం`),
);

/** The items that match every word, each as well as its worst word does. */
function findEachWord<Item>(
  index: NameIndex<Item>,
  words: readonly string[],
): [Item, number][] {
  const [first = [], ...others] = words.map((word) => index.find([word]));
  return Array.from(first, ([item, cost]): [Item, number] => [
    item,
    Math.max(cost, ...others.map((other) => other.get(item) ?? Infinity)),
  ]).filter(([, cost]) => cost < Infinity);
}

/**
 * Reads the words as one name, as words of a name in any order ("kphb metro"),
 * and as a name with extras ("begumpet railway station").
 */
export function findAnyReading<Item>(
  index: NameIndex<Item>,
  words: readonly string[],
): Costs<Item> {
  const costs = index.find(words);
  if (words.length < 2) return costs;

  for (const [item, cost] of findEachWord(index, words)) {
    offer(costs, item, cost + COST.anyOrder);
  }
  const name = words.filter((word) => !EXTRA_WORDS.has(word));
  if (name.length < words.length) {
    const meant = name.length > 0 ? name : words.slice(0, 1);
    for (const [item, cost] of findAnyReading(index, meant)) {
      offer(costs, item, cost + COST.extraWords);
    }
  }
  return costs;
}
