import * as v from 'valibot';
import { columnReader } from './column';
import { DataError, type Location } from './data-error';
import type { TableFile } from './folder';
import { readGrid, tidy, type GridRow } from './grid';

/** A row's checked values, and where it stands for messages about it. */
export type Row<Columns extends v.ObjectEntries> = v.InferOutput<
  v.ObjectSchema<Columns, undefined>
> & { at: Location };

/** A table whose rows are checked only as they are wanted. */
interface OpenTable<Columns extends v.ObjectEntries> {
  rows: GridRow[];
  /** Gives a reader that checks just one cell of a row. */
  column: <Name extends keyof Columns & string>(
    name: Name,
  ) => (row: GridRow) => v.InferOutput<Columns[Name]>;
  check: (row: GridRow) => Row<Columns>;
}

function placesOf(
  columns: v.ObjectEntries,
  names: readonly string[],
  at: Location,
): number[] {
  return Object.entries(columns).map(([name, schema]) => {
    const place = names.indexOf(name);
    if (place < 0 && schema.type !== 'optional') {
      throw new DataError(at, `the column ${name} is missing`);
    }
    if (place !== names.lastIndexOf(name)) {
      throw new DataError(at, `two columns are named ${name}`);
    }
    return place;
  });
}

/** Like `readTable`, for a large table of which few rows matter. */
export function openTable<Columns extends v.ObjectEntries>(
  { path: file, content }: TableFile,
  columns: Columns,
): OpenTable<Columns> {
  if (!content) throw new DataError({ file }, 'there is no such file');

  const names = Object.keys(columns);
  const { header, eachRow } = readGrid(file, content, names);
  const places = placesOf(columns, header.cells, { file, line: header.line });
  const width = header.cells.findLastIndex(Boolean) + 1;

  const rows: GridRow[] = [];
  eachRow(({ line, cells }) => {
    if (cells.length > width && cells.slice(width).some(tidy)) {
      throw new DataError(
        { file, line },
        'there are more cells than columns: put quotation marks around a value that holds the separator',
      );
    }
    rows.push({ line, cells: places.map((place) => cells[place] ?? '') });
  });

  function column(name: string): (row: GridRow) => unknown {
    const place = names.indexOf(name);
    const read = columnReader(file, name, columns[name] as v.GenericSchema);
    return ({ line, cells }) => read(cells[place] ?? '', line);
  }

  const readers = names.map((name) => ({ name, read: column(name) }));
  function check(row: GridRow): Row<Columns> {
    const values: Record<string, unknown> = { at: { file, line: row.line } };
    for (const { name, read } of readers) values[name] = read(row);
    return values as Row<Columns>;
  }

  return { rows, column, check };
}

/**
 * Reads a table as people and spreadsheets save it. An empty cell reaches its
 * column's schema as `undefined`, and other columns are ignored.
 *
 * @throws DataError naming the file, line and cause of the first fault.
 */
export function readTable<Columns extends v.ObjectEntries>(
  file: TableFile,
  columns: Columns,
): [Row<Columns>, ...Row<Columns>[]] {
  const { rows, check } = openTable(file, columns);
  const [first, ...rest] = rows.map(check);
  if (!first) throw new DataError({ file: file.path }, 'it has no rows');
  return [first, ...rest];
}

/** Like `readTable`, for a table that may be absent or empty. */
export function readOptionalTable<Columns extends v.ObjectEntries>(
  file: TableFile,
  columns: Columns,
): Row<Columns>[] {
  if (!file.content?.length) return [];
  const { rows, check } = openTable(file, columns);
  return rows.map(check);
}
