import { isDeepStrictEqual } from 'node:util';
import type { Files } from './table';

/** Tables to take the place of ours, and what that changes, line by line. */
export interface Replacement {
  tables: Files;
  summary: string[];
}

// A feed for all of India has ten thousand trains that nobody wants named.
const MOST_LISTED = 500;

export function listed(heading: string, items: readonly string[]): string {
  const counted = `${heading} (${items.length})`;
  return items.length > MOST_LISTED
    ? counted
    : `${counted}: ${items.join(', ')}`;
}

/**
 * A line for the records added, those gone, and those that differ in each of
 * some aspects, which are given by heading. No lines means no change.
 */
export function describeChanges<Item>(
  before: readonly Item[],
  after: readonly NoInfer<Item>[],
  keyOf: (item: Item) => string,
  aspects: Record<string, (item: Item) => unknown>,
): string[] {
  const old = new Map(before.map((item) => [keyOf(item), item]));
  const kept = new Set(after.map(keyOf));

  const differing = (aspect: (item: Item) => unknown): Item[] =>
    after.filter((item) => {
      const was = old.get(keyOf(item));
      return was && !isDeepStrictEqual(aspect(was), aspect(item));
    });

  return [
    { heading: 'Added', items: after.filter((item) => !old.has(keyOf(item))) },
    { heading: 'Gone', items: before.filter((item) => !kept.has(keyOf(item))) },
    ...Object.entries(aspects).map(([heading, aspect]) => ({
      heading,
      items: differing(aspect),
    })),
  ]
    .filter(({ items }) => items.length > 0)
    .map(({ heading, items }) => `  ${listed(heading, items.map(keyOf))}`);
}
