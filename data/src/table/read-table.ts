import * as v from 'valibot';
import { DataError, type Location } from './data-error';
import type { TableFile } from './folder';
import { readGrid } from './grid';

/** A row's checked values, and where it stands for messages about it. */
export type Row<Columns extends v.ObjectEntries> = v.InferOutput<
  v.ObjectSchema<Columns, undefined>
> & { at: Location };

/**
 * Reads a table as people and spreadsheets save it. An empty cell reaches its
 * column's schema as `undefined`, and other columns are ignored.
 *
 * @throws DataError naming the file, line and cause of the first fault.
 */
export function readTable<Columns extends v.ObjectEntries>(
  { path: file, content }: TableFile,
  columns: Columns,
): Row<Columns>[] {
  if (!content) throw new DataError({ file }, 'there is no such file');

  const { header, body } = readGrid(file, content, Object.keys(columns));
  const places = Object.entries(columns).map(([name, schema]) => {
    const at = { file, line: header.line };
    const place = header.cells.indexOf(name);
    if (place < 0 && schema.type !== 'optional') {
      throw new DataError(at, `the column ${name} is missing`);
    }
    if (place !== header.cells.lastIndexOf(name)) {
      throw new DataError(at, `two columns are named ${name}`);
    }
    return [name, place] as const;
  });

  const schema = v.object(columns);
  return body.map(({ line, cells }) => {
    const at = { file, line };
    const values = Object.fromEntries(
      places.map(([name, place]) => [name, cells[place] || undefined]),
    );
    const result = v.safeParse(schema, values, { abortEarly: true });
    if (result.success) return { ...result.output, at };

    const [issue] = result.issues;
    const name = String(issue.path?.[0].key);
    const value = values[name];
    throw new DataError(
      at,
      value ? `${name} "${value}" ${issue.message}` : `${name} is empty`,
    );
  });
}
