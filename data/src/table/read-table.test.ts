import * as v from 'valibot';
import { expect, test } from 'vitest';
import { cell, readTable } from '.';

const COLUMNS = { train_no: cell.trainNo, name: cell.text, due: cell.time };
const CLEAN = 'train_no,name,due\n07001,కోణార్క్,18:05\n12723,Telangana,00:30\n';

const read = (content) =>
  readTable({ path: 'trains.csv', content: Buffer.from(content) }, COLUMNS);

test.each([
  ['semicolons', CLEAN.replaceAll(',', ';')],
  [
    'tabs, as Unicode text',
    Buffer.from(`\uFEFF${CLEAN.replaceAll(',', '\t')}`, 'utf16le'),
  ],
  ['a byte-order mark', `\uFEFF${CLEAN}`],
  ['mixed line ends', CLEAN.replace('\n', '\r\n').replace('5\n', '5\r')],
  ['a title', `Trains by name,,\n\n${CLEAN}`],
  ['empty rows and columns', CLEAN.replaceAll('\n', ',\n,, ,\n')],
  ['quotation marks', CLEAN.replace(/[^,\n]+/g, '"$&"')],
  ['stray spaces', CLEAN.replaceAll(',', '\u00A0, ')],
  ['headings in words', CLEAN.replace('train_no', 'Train No')],
  [
    'numbers respelled',
    CLEAN.replace('07001', '7001.0').replace('12723', '"12,723"'),
  ],
  [
    'AM and PM',
    CLEAN.replace('18:05', '6:05:00 PM').replace('00:30', '12:30 am'),
  ],
])('a table saved with %s reads like a clean one', (_, content) => {
  expect(read(content)).toMatchObject([
    { train_no: '07001', name: 'కోణార్క్', due: 18 * 60 + 5 },
    { train_no: '12723', name: 'Telangana', due: 30 },
  ]);
});

test.each([
  ['', 'name is empty'],
  ['"Telangana', 'a quotation mark is unpaired'],
  ['Telangana, Delhi', 'there are more cells than columns'],
  ['#N/A', 'name "#N/A" is a spreadsheet\'s error'],
  ['Tel\0', 'name "Tel\\u0000" holds a control character'],
  ['x'.repeat(301), `name "${'x'.repeat(40)}…" is over 300 characters long`],
])('a bad cell is refused with its line and cause (%#)', (name, cause) => {
  expect(() => read(CLEAN.replace('Telangana', name))).toThrow(
    `trains.csv, line 3: ${cause}`,
  );
});

test('lines are counted as an editor shows them', () => {
  const table =
    'Title\ntrain_no,name,due\n\n07001,"Two\nlines",18:05\n12723,T,soon';

  expect(() => read(table)).toThrow('line 6: due "soon" is not a time');
});

test('text in an old encoding is refused, with the way to save it', () => {
  const table = Buffer.from('train_no,name,due\n12723,Café,06:00', 'latin1');

  expect(() => read(table)).toThrow('save the table as "CSV UTF-8"');
});

test.each([
  ['', 'this is not a CSV table with the columns train_no, name, due'],
  ['train_no,name,due\n', 'it has no rows'],
  ['train_no,name,due,Name\n', 'two columns are named name'],
])('the table %j is refused', (table, cause) => {
  expect(() => read(table)).toThrow(cause);
});

test('a date or time that could mean two things is not guessed', () => {
  expect(v.parse(cell.date, '2026/04/01')).toBe('2026-04-01');
  expect(() => v.parse(cell.date, '04/01/2026')).toThrow('the year first');
  expect(() => v.parse(cell.time, '18:05 AM')).toThrow('an hour above 12');
});
