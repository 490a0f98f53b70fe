import * as v from 'valibot';
import { TERMINAL_CODES } from '../network';
import { isoInstantSchema, localizedSchema } from './fields';

/** One row of `GET /live/terminal`. */
export const terminalMovementSchema = v.object({
  trainNo: v.string(),
  trainName: localizedSchema,
  terminalCode: v.picklist(TERMINAL_CODES),
  kind: v.picklist(['ARR', 'DEP']),
  scheduled: isoInstantSchema,
  /** Null until somebody reports on the train. */
  expected: v.nullable(isoInstantSchema),
  platform: v.nullable(v.string()),
  status: v.picklist(['ONTIME', 'LATE', 'ARRIVED', 'DEPARTED', 'CANCELLED']),
  origin: v.optional(localizedSchema),
  destination: v.optional(localizedSchema),
  previousPlatform: v.nullish(v.string()),
});

export type TerminalMovement = v.InferOutput<typeof terminalMovementSchema>;
