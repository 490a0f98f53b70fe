import { isoInstantSchema } from '@jodi/railway/wire';
import * as v from 'valibot';

export const trainNoSchema = v.pipe(
  v.string(),
  v.regex(/^[0-9A-Za-z]{1,8}$/, 'must be a train number such as 47188'),
  v.toUpperCase(),
);

/** A station's code in any case. */
export const stationIdSchema = v.pipe(
  v.string(),
  v.regex(/^[0-9A-Za-z]{1,8}$/, 'must be a station code such as HTCY'),
  v.toUpperCase(),
);

/** An ISO time with its zone, read as an instant. */
export const instantSchema = v.pipe(isoInstantSchema, v.transform(Date.parse));

/** The body of every answer but 2xx. */
export const refusalSchema = v.object({ message: v.string() });
