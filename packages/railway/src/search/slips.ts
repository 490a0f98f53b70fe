import type SearchableMap from 'minisearch/SearchableMap';

const LETTERS_PER_SLIP = 4;
const MAX_SLIPS = 2;

interface Correction {
  key: string;
  slips: number;
}

function swapsOf(text: string): Correction[] {
  return Array.from(text.slice(1), (next, at) => ({
    key: text.slice(0, at) + next + text.charAt(at) + text.slice(at + 2),
    slips: 1,
  }));
}

/** What the text may be a mistyping of. A number is taken as it stands. */
export function correctionsOf(text: string, tree: SearchableMap): Correction[] {
  const limit = Math.min(MAX_SLIPS, Math.floor(text.length / LETTERS_PER_SLIP));
  if (limit === 0 || /\d/.test(text)) return [];

  // The first letter is seldom the one that slips, so it counts twice.
  const edited = Array.from(tree.fuzzyGet(text, limit), ([key, [, edits]]) => ({
    key,
    slips: edits + Number(key[0] !== text[0]),
  }));
  return [...swapsOf(text), ...edited.filter(({ slips }) => slips <= limit)];
}
