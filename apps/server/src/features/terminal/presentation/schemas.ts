import { TERMINAL_CODES } from '@jodi/railway/network';
import { serviceDateSchema, terminalMovementSchema } from '@jodi/railway/wire';
import * as v from 'valibot';
import {
  instantSchema,
  lineSchema,
  trainNoSchema,
  translatedSchema,
} from '../../../core';
import { TERMINAL_LIMITS } from '../domain/limits';

const terminalCodeSchema = v.pipe(
  v.string(),
  v.toUpperCase(),
  v.picklist(TERMINAL_CODES, 'must be SC, HYB or KCG'),
);

// Without its leading zero, so that 04 after 4 is no change of platform.
const platformSchema = v.pipe(
  v.string(),
  v.regex(/^0?[1-9]\d?[A-Za-z]?$/, 'must be a platform such as 4 or 1A'),
  v.transform((platform) => platform.replace(/^0/, '').toUpperCase()),
);

const nameSchema = translatedSchema(lineSchema(TERMINAL_LIMITS.nameLength));

const train = { terminalCode: terminalCodeSchema, trainNo: trainNoSchema };

export const boardQuerySchema = v.object({ code: terminalCodeSchema });

export const movementsSchema = v.array(terminalMovementSchema);

export const visitNameSchema = v.strictObject({
  ...train,
  date: v.optional(serviceDateSchema),
});

export const updatesSchema = v.pipe(
  v.array(
    v.strictObject({
      ...visitNameSchema.entries,
      expectedArrival: v.nullish(instantSchema),
      expectedDeparture: v.nullish(instantSchema),
      arrivedAt: v.nullish(instantSchema),
      departedAt: v.nullish(instantSchema),
      platform: v.nullish(platformSchema),
      cancelled: v.optional(v.boolean()),
    }),
  ),
  v.maxLength(TERMINAL_LIMITS.updatesInABatch),
);

export const specialSchema = v.strictObject({
  ...train,
  trainName: nameSchema,
  origin: nameSchema,
  destination: nameSchema,
  arrival: v.nullish(instantSchema, null),
  departure: v.nullish(instantSchema, null),
});
