import { expect, test } from 'vitest';
import { strings } from '.';

const entries = Object.entries(strings).flatMap(([area, table]) =>
  Object.entries(table).map(([key, text]) => ({
    key: `${area}.${key}`,
    ...text,
  })),
);

const blanksIn = (text: string) => String(text.match(/{{.*?}}/g)?.sort());

test.each([
  ['hi', /\p{Script=Devanagari}/u],
  ['te', /\p{Script=Telugu}/u],
])(
  'every string has a translation in %s, with the same blanks to fill',
  (language, script) => {
    const faulty = entries.filter(
      (text) =>
        !script.test(text[language] ?? '') ||
        blanksIn(text[language]) !== blanksIn(text.en),
    );
    expect(entries.length).toBeGreaterThan(100);
    expect(faulty).toEqual([]);
  },
);
