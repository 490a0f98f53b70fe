import type { Localized } from '@jodi/railway/language';
import * as v from 'valibot';

/** One line of text that riders will read. */
export function lineSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(),
    v.maxLength(maxLength),
    v.check((text) => !/\p{Cc}/u.test(text), 'must be one line of plain text'),
  );
}

/** Text in English, and in Hindi and Telugu where there is any. */
export function translatedSchema(
  text: v.GenericSchema<string>,
): v.GenericSchema<Localized> {
  return v.strictObject({ en: text, hi: v.nullish(text), te: v.nullish(text) });
}
