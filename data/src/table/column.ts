import * as v from 'valibot';
import { DataError } from './data-error';
import { tidy } from './grid';

const LONGEST_CELL = 300;

const DAMAGE = [
  [/\uFFFD/, 'is not Unicode: save the table as "CSV UTF-8"'],
  [/\p{Cc}/u, 'holds a control character'],
  [/^#(N\/A|[A-Z/0]+[!?])$/, "is a spreadsheet's error"],
  [RegExp(`^.{${LONGEST_CELL}}.`), `is over ${LONGEST_CELL} characters long`],
] as const;

const quoted = (text: string): string =>
  JSON.stringify(text.length > 40 ? `${text.slice(0, 40)}…` : text);

/** @throws DataError if a cell does not suit its column. */
type ReadCell = (written: string, line: number) => unknown;

/** Checks each distinct cell once, as times and ids recur thousands of times. */
export function columnReader(
  file: string,
  name: string,
  schema: v.GenericSchema,
): ReadCell {
  function check(text: string, line: number): unknown {
    const result = v.safeParse(schema, text || undefined, { abortEarly: true });
    const cause =
      DAMAGE.find(([sign]) => sign.test(text))?.[1] ??
      result.issues?.[0].message;
    if (!cause) return result.output;
    throw new DataError(
      { file, line },
      text ? `${name} ${quoted(text)} ${cause}` : `${name} is empty`,
    );
  }

  const values = new Map<string, unknown>();
  return (written, line) => {
    if (!values.has(written)) values.set(written, check(tidy(written), line));
    return values.get(written);
  };
}
