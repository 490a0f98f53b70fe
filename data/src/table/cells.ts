import { isServiceDate } from '@jodi/railway/time';
import * as v from 'valibot';

// Each message completes the sentence `COLUMN "VALUE" …`.

export const text = v.string();

/** Items with semicolons between them. */
export const list = v.pipe(
  v.optional(v.string(), ''),
  v.transform((items) =>
    items
      .split(';')
      .map((item) => item.trim())
      .filter(Boolean),
  ),
);

/** A station's or a route's code, in capitals. */
export const code = v.pipe(
  v.string(),
  v.toUpperCase(),
  v.regex(/^[A-Z][A-Z\d-]*$/, 'is not a code such as HTCY'),
);

/** One of a few words, in any case. */
export function oneOf<const Word extends string>(
  words: readonly Word[],
): v.GenericSchema<string, Word> {
  return v.pipe(
    v.string(),
    v.transform((given) =>
      words.find((word) => word.toLowerCase() === given.toLowerCase()),
    ),
    v.picklist(words, `is not one of ${words.join(', ')}`),
  );
}

/** Digits that a spreadsheet may have taken for a number, and given decimals. */
const numeral = v.pipe(
  v.string(),
  v.transform((digits) => digits.replace(/^(\d+)[.,]00?$/, '$1')),
);

/** Digits that are no quantity, so a mark between thousands means nothing. */
export const ungrouped = v.pipe(
  numeral,
  v.transform((digits) =>
    /^\d{1,3}([,. ]\d{2,3})*[,. ]\d{3}$/.test(digits)
      ? digits.replace(/\D/g, '')
      : digits,
  ),
);

/** What ties a feed's tables together. A spreadsheet may have respelled it. */
export const id = v.pipe(numeral, v.toUpperCase());

/** A special train's begins with a zero, which a spreadsheet drops. */
export const trainNo = v.pipe(
  ungrouped,
  v.regex(/^\d{4,5}$/, 'is not a five-digit train number'),
  v.transform((digits) => digits.padStart(5, '0')),
);

export const flag = v.pipe(
  numeral,
  v.parseBoolean(undefined, 'is neither 1 nor 0'),
);

export const decimal = v.pipe(
  v.string(),
  v.regex(/^-?\d+([.,]\d+)?$/, 'is not a number'),
  v.transform((digits) => Number(digits.replace(',', '.'))),
);

export const whole = v.pipe(
  numeral,
  v.regex(/^\d{1,9}$/, 'is not a whole number in plain digits'),
  v.transform(Number),
);

export const rupees = v.pipe(
  v.string(),
  v.transform((price) => price.replace(/^(₹|Rs\.?) ?|,(?=\d{3})/gi, '')),
  whole,
  v.minValue(1, 'is less than a rupee'),
);

function degrees(min: number, max: number): v.GenericSchema<string, number> {
  const message = `is not near Hyderabad, which lies between ${min} and ${max}`;
  return v.pipe(decimal, v.minValue(min, message), v.maxValue(max, message));
}

export const latitude = degrees(16, 19);
export const longitude = degrees(77, 80);

const CLOCK = /^(\d\d?):([0-5]\d)(?::[0-5]\d)?(?: ?([AP])M)?$/;

/** Minutes since midnight. Hours may pass 23, or have AM or PM after them. */
export const time = v.pipe(
  v.string(),
  v.toUpperCase(),
  v.regex(CLOCK, 'is not a time such as 18:05'),
  v.check(
    (clock) => !clock.endsWith('M') || parseInt(clock) <= 12,
    'has AM or PM after an hour above 12',
  ),
  v.transform((clock) => {
    const [, hours, minutes, half] = CLOCK.exec(clock) ?? [];
    const hour = half
      ? (Number(hours) % 12) + (half === 'P' ? 12 : 0)
      : Number(hours);
    return hour * 60 + Number(minutes);
  }),
);

/** The year must come first, since 04/01/2026 could be in April or January. */
export const date = v.pipe(
  ungrouped,
  v.transform((day) =>
    day.replace(/^(\d{4})([-/.]?)(\d\d)\2(\d\d)$/, '$1-$3-$4'),
  ),
  v.check(isServiceDate, 'is not a date with the year first, such as 20251109'),
);
