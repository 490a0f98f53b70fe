import { CsvError, parse, type Options } from 'csv-parse/sync';
import { DataError } from './data-error';

export interface GridRow {
  line: number;
  cells: string[];
}

/** A table's cells as text, under a header whose names are in snake case. */
export interface Grid {
  header: GridRow;
  body: GridRow[];
}

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 20;

export function columnName(heading: string): string {
  return heading.toLowerCase().replace(/[ -]/g, '_');
}

function split(file: string, content: Buffer, options: Options): GridRow[] {
  const rows: GridRow[] = [];
  try {
    parse(content, {
      ...options,
      bom: true,
      relax_column_count: true,
      relax_quotes: true,
      on_record: (record: string[], { lines }) => {
        const cells = record.map((cell) => cell.replace(/\s+/g, ' ').trim());
        rows.push({ line: lines, cells });
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const line = (rows.at(-1)?.line ?? 0) + 1;
    throw new DataError({ file, line }, 'a quotation mark is never closed');
  }
  return rows.filter(({ cells }) => cells.some(Boolean));
}

/**
 * Splits a file into cells. The header is the row, and the separator the one,
 * that yields most of the expected columns, so titles above it are passed over.
 */
export function readGrid(
  file: string,
  content: Buffer,
  columns: readonly string[],
): Grid {
  const [best] = SEPARATORS.flatMap((delimiter) =>
    split(file, content, {
      delimiter,
      to: HEADER_WITHIN_ROWS,
      skip_records_with_error: true,
    }).map(({ line, cells }) => {
      const names = cells.map(columnName);
      const found = columns.filter((column) => names.includes(column)).length;
      return { delimiter, found, header: { line, cells: names } };
    }),
  ).sort((a, b) => b.found - a.found);
  if (!best?.found) {
    throw new DataError(
      { file, line: 1 },
      `no header row names the columns ${columns.join(', ')}`,
    );
  }

  const { delimiter, header } = best;
  const rows = split(file, content, { delimiter });
  return { header, body: rows.filter(({ line }) => line > header.line) };
}
