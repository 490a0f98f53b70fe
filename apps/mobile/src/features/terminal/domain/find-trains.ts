import { LANGUAGES, localize } from '@jodi/railway/language';
import { createMatcher, type Matcher } from '@jodi/railway/search';
import type { TerminalMovement } from '@jodi/railway/wire';
import { farEnd } from './board';

/** A search by number, name or place, in any script, that keeps the rows' order. */
export function createTrainFinder(
  rows: readonly TerminalMovement[],
): Matcher<TerminalMovement> {
  const match = createMatcher(rows, (row) => ({
    code: row.trainNo,
    names: [row.trainName, farEnd(row)].flatMap((name) =>
      name ? LANGUAGES.map((language) => localize(name, language)) : [],
    ),
  }));

  function find(query: string): TerminalMovement[] {
    const found = new Set(query.trim() ? match(query) : rows);
    return rows.filter((row) => found.has(row));
  }
  return Object.assign(find, { prepare: match.prepare });
}
