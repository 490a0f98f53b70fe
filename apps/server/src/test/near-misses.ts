import { iso } from '@jodi/railway/test';
import type { JsonSchema } from '@valibot/to-json-schema';
import fc from 'fast-check';

const JUNK = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom('', '\0', '\ud800', "';--", '__proto__', 'x'.repeat(5000)),
  fc.constantFrom(-1, 0.5, 2 ** 31, 2 ** 53, 1e308),
  fc.constantFrom('0001-01-01', '9999-12-31', '2027-02-30', '49:59'),
  fc.constantFrom('0001-01-01T00:00+23:59', '9999-12-31T23:59-23:59'),
);

const LIKELY_TEXT: [RegExp, string[]][] = [
  [/^trainNo/, ['47188', '47220', '12760', '12723', '07001']],
  [/^stationId$/, ['LPI', 'htcy', 'SC', 'FM']],
  [/code$/i, ['SC', 'hyb']],
  [/date$|^until$/i, ['2027-01-13', '2027-01-14']],
  [/^(arr|dep)$/, ['21:00', '21:30', '00:10']],
  [/^at$|At$|time|arriv|depart/i, [iso('17:58'), iso('18:01')]],
  [/^lat$/, ['17.4829']],
  [/^lon$/, ['78.3168']],
  [/^kind$/, ['info']],
  [/^routeId$/, ['FM-LPI']],
];

function wellShaped(schema: JsonSchema, name: string): fc.Arbitrary<unknown> {
  const { type, items, properties, required, minimum, maximum } = schema;
  const choices = schema.oneOf ?? schema.anyOf;
  if (choices)
    return fc.oneof(...choices.map((each) => wellShaped(each, name)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (items) return fc.array(nearMiss(items, name), { maxLength: 2 });
  if (properties) {
    const fields = Object.entries(properties).map(([key, field]) => [
      key,
      nearMiss(field, key),
    ]);
    return fc.record(Object.fromEntries(fields), { requiredKeys: required });
  }
  if (type === 'boolean') return fc.boolean();
  if (type === 'number' || type === 'integer') {
    return fc.integer({ min: minimum, max: maximum });
  }
  const texts = LIKELY_TEXT.find(([pattern]) => pattern.test(name))?.[1];
  return fc.constantFrom(...(texts ?? ['7', 'luggage']));
}

/**
 * Input that mostly keeps to a schema, so that much of it gets past the first
 * check and reaches the code behind.
 */
export function nearMiss(schema: JsonSchema, name = '') {
  return fc.oneof(
    { arbitrary: wellShaped(schema, name), weight: 7 },
    { arbitrary: JUNK, weight: 1 },
  );
}
