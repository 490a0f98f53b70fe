import { SECOND, type Instant } from '@jodi/railway/time';
import { isoInstantSchema } from '@jodi/railway/wire';
import * as v from 'valibot';
import type { Reading } from '../domain/fix';

// The OsmAnd protocol, as traccar.org/osmand describes it. Speed, bearing,
// battery and whatever else a device adds are ignored.

/** A count up to here is of seconds, and a larger one of milliseconds. */
const MOST_SECONDS = 1e11;

function readTimestamp(sent: string | number): Instant {
  const count = Number(sent);
  if (count >= 0) return count > MOST_SECONDS ? count : count * SECOND;

  // A `+` that was not escaped arrives as a space.
  const [, date, time, zone = 'Z'] =
    /^(\S{10})[T ]([\d:.]+)(.+)?$/.exec(String(sent)) ?? [];
  const iso = `${date}T${time}${zone.replace(' ', '+')}`;
  return v.is(isoInstantSchema, iso) ? Date.parse(iso) : NaN;
}

const timestampSchema = v.message(
  v.pipe(
    v.union([v.string(), v.number()]),
    v.transform(readTimestamp),
    v.finite(),
  ),
  'must be Unix seconds or milliseconds, or a time such as 2027-01-13T12:46:00Z',
);

const numberSchema = v.message(
  v.pipe(v.union([v.string(), v.number()]), v.toNumber(), v.finite()),
  'must be a number',
);
const latitudeSchema = v.pipe(numberSchema, v.minValue(-90), v.maxValue(90));
const longitudeSchema = v.pipe(numberSchema, v.minValue(-180), v.maxValue(180));

// Some devices send NaN when they have no estimate.
const accuracySchema = v.message(
  v.union([
    numberSchema,
    v.pipe(
      v.literal('NaN'),
      v.transform(() => undefined),
    ),
  ]),
  'must be a number',
);

const deviceIdSchema = v.pipe(v.string(), v.description("The tracker's key"));

const parameters = {
  id: v.optional(deviceIdSchema),
  deviceid: v.optional(deviceIdSchema),
  timestamp: v.optional(timestampSchema),
  lat: v.optional(latitudeSchema),
  lon: v.optional(longitudeSchema),
  location: v.optional(
    v.pipe(
      v.string(),
      v.transform((text) => text.split(',')),
      v.length(2, 'must be a latitude and a longitude, such as 17.43,78.5'),
      v.transform(([lat, lon]): unknown => ({ lat, lon })),
      v.object({ lat: latitudeSchema, lon: longitudeSchema }),
    ),
  ),
  accuracy: v.optional(accuracySchema),
  valid: v.optional(
    v.pipe(
      v.string(),
      v.transform((text) => /^(true|1)$/i.test(text)),
    ),
  ),
};

const jsonSchema = v.object({
  device_id: deviceIdSchema,
  location: v.object({
    timestamp: timestampSchema,
    coords: v.optional(
      v.object({
        latitude: latitudeSchema,
        longitude: longitudeSchema,
        accuracy: v.nullish(numberSchema, 0),
      }),
    ),
  }),
});

export const querySchema = v.object(parameters);

export const bodySchema = v.optional(
  v.variant('device_id', [
    jsonSchema,
    v.object({ ...parameters, device_id: v.optional(v.never()) }),
  ]),
);

/** The device id of a request that has not been checked yet. */
export function deviceIdIn(request: {
  query: unknown;
  body: unknown;
}): string | undefined {
  return [request.query, request.body]
    .map((part) => Object(part) as Record<string, unknown>)
    .flatMap((part) => [part.id, part.deviceid, part.device_id])
    .find((id) => typeof id === 'string');
}

/** What a request says, be it in its query, a form or the JSON form. */
export function readingIn(
  query: v.InferOutput<typeof querySchema>,
  body: v.InferOutput<typeof bodySchema>,
): Reading {
  if (body?.device_id !== undefined) {
    const { timestamp, coords } = body.location;
    return {
      at: timestamp,
      lat: coords?.latitude,
      lon: coords?.longitude,
      accuracyMetres: coords?.accuracy,
    };
  }

  const { timestamp, lat, lon, location, accuracy, valid } = {
    ...query,
    ...body,
  };
  return {
    at: timestamp,
    lat,
    lon,
    ...location,
    accuracyMetres: accuracy,
    isValid: valid,
  };
}
