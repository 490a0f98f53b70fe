import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import { DataError } from './data-error';

export interface GridRow {
  line: number;
  cells: string[];
}

/** A table's cells as text, under a header whose names are in snake case. */
interface Grid {
  header: GridRow;
  /** Visits each row below the header that is not blank. */
  eachRow: (visit: (row: GridRow) => void) => void;
}

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN_LINES = 20;

/** A cell with its spaces, and the forms of its letters, made regular. */
export function tidy(cell = ''): string {
  return cell.normalize('NFKC').replace(/\s+/g, ' ').trim();
}

function columnNames(line: string, delimiter: string): string[] {
  const [headings = []] = Papa.parse<string[]>(line, { delimiter }).data;
  return headings.map((each) => tidy(each).toLowerCase().replace(/[ -]/g, '_'));
}

/**
 * Splits a file into cells. The header is the line, and the separator the one,
 * that yields most of the expected columns, so titles above it are passed over.
 */
export function readGrid(
  file: string,
  content: Buffer,
  columns: readonly string[],
): Grid {
  const text = legacyHookDecode(content).replace(/\r\n?/g, '\n');
  const top = text.split('\n', HEADER_WITHIN_LINES);
  const [best] = SEPARATORS.flatMap((delimiter) =>
    top.map((line, index) => {
      const cells = columnNames(line, delimiter);
      const found = columns.filter((column) => cells.includes(column)).length;
      return { delimiter, found, header: { line: index + 1, cells } };
    }),
  ).sort((a, b) => b.found - a.found);
  if (!best?.found) {
    throw new DataError(
      { file, line: 1 },
      `this is not a CSV table with the columns ${columns.join(', ')}`,
    );
  }

  const { delimiter, header } = best;
  const body = text.slice(top.slice(0, header.line).join('\n').length + 1);

  function eachRow(visit: (row: GridRow) => void): void {
    let line = header.line + 1;
    let lineEnd = body.indexOf('\n');
    Papa.parse<string[]>(body, {
      delimiter,
      newline: '\n',
      step({ data: cells, errors, meta }) {
        if (errors.length > 0) {
          throw new DataError({ file, line }, 'a quotation mark is unpaired');
        }
        if (cells.some((cell) => cell.trim())) visit({ line, cells });
        // A quoted cell can span lines.
        for (; lineEnd >= 0 && lineEnd < meta.cursor; line++) {
          lineEnd = body.indexOf('\n', lineEnd + 1);
        }
      },
    });
  }

  return { header, eachRow };
}

/** Records as a clean CSV file, by default with a column for every field. */
export function formatTable(records: object[], columns?: string[]): string {
  return `${Papa.unparse(records, { columns, newline: '\n' })}\n`;
}
