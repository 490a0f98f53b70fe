import { dateAt, DAY, formatIso } from '@jodi/railway/time';
import {
  isoInstantSchema,
  serviceDateSchema,
  serviceTimeSchema,
} from '@jodi/railway/wire';
import * as v from 'valibot';
import { operatorRoute, stationIdSchema } from '../../../core';
import { announce, withdraw } from '../data/announce';
import { listDisruptions } from '../data/disruption-store';
import { describeChange, KINDS, type Disruption } from '../domain/disruption';
import { runRangeFields } from './run-ranges';

const MOST_IN_A_BATCH = 200;
const LATEST_START_MIN = 720;

const stopSchema = v.strictObject({
  stationId: stationIdSchema,
  arr: serviceTimeSchema,
  dep: serviceTimeSchema,
});

const announcementSchema = v.pipe(
  v.variant('kind', [
    v.strictObject({ ...runRangeFields, kind: v.literal('cancelled') }),
    v.strictObject({
      ...runRangeFields,
      kind: v.picklist(['ends-at', 'starts-at']),
      stationId: stationIdSchema,
    }),
    v.strictObject({
      ...runRangeFields,
      kind: v.literal('late-start'),
      delayMin: v.pipe(
        v.number(),
        v.integer(),
        v.minValue(1),
        v.maxValue(LATEST_START_MIN),
      ),
    }),
    v.strictObject({
      ...runRangeFields,
      kind: v.literal('special'),
      stops: v.pipe(v.array(stopSchema), v.minLength(2, 'must be two or more')),
    }),
  ]),
  v.transform(({ trainNo, serviceDate, until, ...change }) => ({
    trainNo,
    serviceDate,
    until,
    change,
  })),
);

const withdrawalSchema = v.strictObject({
  ...runRangeFields,
  kind: v.optional(v.picklist(KINDS)),
});

/** What each of these routes answers: a row for each run and kind. */
export const disruptionsSchema = v.array(
  v.object({
    trainNo: v.string(),
    serviceDate: serviceDateSchema,
    kind: v.picklist(KINDS),
    stationId: v.optional(v.string()),
    delayMin: v.optional(v.number()),
    routeId: v.optional(v.string()),
    stops: v.optional(v.array(stopSchema)),
    summary: v.string(),
    announcedAt: isoInstantSchema,
  }),
);

function toRows(
  disruptions: readonly Disruption[],
): v.InferOutput<typeof disruptionsSchema> {
  return disruptions.map(({ change, announcedAt, ...id }) => ({
    ...id,
    ...change,
    summary: describeChange(change),
    announcedAt: formatIso(announcedAt),
  }));
}

export const disruptionRoutes = [
  operatorRoute({
    method: 'GET',
    path: '/disruptions',
    summary: 'List the disruptions of runs that start from yesterday on',
    role: 'read-only',
    response: disruptionsSchema,
    handle: async (_request, context) =>
      toRows(await listDisruptions(context, dateAt(context.clock() - DAY))),
  }),

  operatorRoute({
    method: 'POST',
    path: '/disruptions',
    summary: 'Cancel, shorten, delay or add commuter trains',
    role: 'full',
    body: v.pipe(v.array(announcementSchema), v.maxLength(MOST_IN_A_BATCH)),
    response: disruptionsSchema,
    handle: async ({ body }, context) => toRows(await announce(context, body)),
  }),

  operatorRoute({
    method: 'POST',
    path: '/disruptions/undo',
    summary: 'Take disruptions back',
    role: 'full',
    body: v.pipe(v.array(withdrawalSchema), v.maxLength(MOST_IN_A_BATCH)),
    response: disruptionsSchema,
    handle: async ({ body }, context) => toRows(await withdraw(context, body)),
  }),
];
