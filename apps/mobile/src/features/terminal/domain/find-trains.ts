import { LANGUAGES, localize } from '@jodi/railway/language';
import { createMatcher, type Matcher } from '@jodi/railway/search';
import { farEnd, type BoardRow } from './board';

/** A search by number, name or place, in any script, that keeps the rows' order. */
export function createTrainFinder(
  rows: readonly BoardRow[],
): Matcher<BoardRow> {
  const match = createMatcher(rows, (row) => ({
    code: row.trainNo,
    names: [row.trainName, farEnd(row)].flatMap((name) =>
      name ? LANGUAGES.map((language) => localize(name, language)) : [],
    ),
  }));

  function find(query: string): BoardRow[] {
    const found = new Set(query.trim() ? match(query) : rows);
    return rows.filter((row) => found.has(row));
  }
  return Object.assign(find, { prepare: match.prepare });
}
