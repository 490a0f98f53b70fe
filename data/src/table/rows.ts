import { DataError, type Location } from './data-error';

/**
 * Rows by a key that no two may share, in the table's order.
 *
 * @throws DataError at the second row with a key.
 */
export function indexRows<Row extends { at: Location }>(
  rows: readonly Row[],
  keyOf: (row: Row) => string,
): Map<string, Row> {
  const index = new Map<string, Row>();
  for (const row of rows) {
    const key = keyOf(row);
    const first = index.get(key);
    if (first) {
      throw new DataError(
        row.at,
        `${key} is already on line ${String(first.at.line)}`,
      );
    }
    index.set(key, row);
  }
  return index;
}

/** Rows gathered by a key, in the table's order. */
export function groupRows<Row>(
  rows: readonly Row[],
  keyOf: (row: Row) => string,
): Map<string, [Row, ...Row[]]> {
  const groups = new Map<string, [Row, ...Row[]]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row));
    if (group) group.push(row);
    else groups.set(keyOf(row), [row]);
  }
  return groups;
}

/**
 * What a row's column refers to in another table.
 *
 * @throws DataError at the row if that table lacks it.
 */
export function follow<Column extends string, Target>(
  row: Record<NoInfer<Column>, string> & { at: Location },
  column: Column,
  targets: ReadonlyMap<string, Target>,
  tableName: string,
): Target {
  const target = targets.get(row[column]);
  if (target !== undefined) return target;
  throw new DataError(
    row.at,
    `${column} "${row[column]}" is not in ${tableName}`,
  );
}

/** Each item with the one after it. */
export function neighbours<Item>(items: readonly Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}
