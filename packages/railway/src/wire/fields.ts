import * as v from 'valibot';
import { isServiceDate } from '../time';

/** The response header that carries the version of the server's timetable. */
export const SCHEDULE_VERSION_HEADER = 'Schedule-Version';

const ISO_INSTANT =
  /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

export const isoInstantSchema = v.pipe(
  v.string(),
  v.check(
    (text) =>
      ISO_INSTANT.test(text) &&
      isServiceDate(text.slice(0, 10)) &&
      !Number.isNaN(Date.parse(text)),
    'must be a time with its zone, such as 2027-01-13T18:16:00+05:30',
  ),
);

export const serviceDateSchema = v.pipe(
  v.string(),
  v.check(isServiceDate, 'must be a date such as 2027-01-13'),
);

export const serviceTimeSchema = v.pipe(
  v.string(),
  v.regex(/^[0-4]\d:[0-5]\d$/, 'must be a time such as 18:05'),
);

export const localizedSchema = v.object({
  en: v.string(),
  hi: v.nullish(v.string()),
  te: v.nullish(v.string()),
});
