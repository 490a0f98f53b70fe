import * as v from 'valibot';
import { DataError, type Location } from './data-error';
import type { TableFile } from './folder';
import { readGrid, tidy, type GridRow } from './grid';

/** A row's checked values, and where it stands for messages about it. */
export type Row<Columns extends v.ObjectEntries> = v.InferOutput<
  v.ObjectSchema<Columns, undefined>
> & { at: Location };

/** A table whose rows are checked only as they are wanted. */
interface OpenTable<Columns extends v.ObjectEntries> {
  /** Their cells are as written, in the order of the columns asked for. */
  rows: GridRow[];
  check: (row: GridRow) => Row<Columns>;
}

const LONGEST_CELL = 300;

const DAMAGE = [
  [/\uFFFD/, 'is not Unicode: save the table as "CSV UTF-8"'],
  [/\p{Cc}/u, 'holds a control character'],
  [/^#(N\/A|[A-Z/0]+[!?])$/, "is a spreadsheet's error"],
  [RegExp(`^.{${LONGEST_CELL}}.`), `is over ${LONGEST_CELL} characters long`],
] as const;

function cellError(
  at: Location,
  column: string,
  value: string | undefined,
  cause: string,
): DataError {
  if (!value) return new DataError(at, `${column} is empty`);
  const quoted = JSON.stringify(value.replace(/(?<=^.{40}).+/u, '…'));
  return new DataError(at, `${column} ${quoted} ${cause}`);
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

  const schema = v.object(columns);
  function check({ line, cells }: GridRow): Row<Columns> {
    const at = { file, line };
    const values: Partial<Record<string, string>> = {};
    for (const [index, name] of names.entries()) {
      const value = tidy(cells[index]);
      const [, cause] = DAMAGE.find(([sign]) => sign.test(value)) ?? [];
      if (cause) throw cellError(at, name, value, cause);
      values[name] = value || undefined;
    }

    const result = v.safeParse(schema, values, { abortEarly: true });
    if (result.success) return { ...result.output, at };
    const [issue] = result.issues;
    const name = String(issue.path?.[0].key);
    throw cellError(at, name, values[name], issue.message);
  }

  return { rows, check };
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
