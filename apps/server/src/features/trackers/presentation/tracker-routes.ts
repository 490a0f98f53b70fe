import { dateAt, formatIso } from '@jodi/railway/time';
import { isoInstantSchema, serviceDateSchema } from '@jodi/railway/wire';
import * as v from 'valibot';
import { operatorRoute } from '../../../core';
import { runRangeFields } from '../../commuter';
import { assign, unassign } from '../data/assignment-store';
import { listTrackers } from '../data/fleet';

const MOST_IN_A_BATCH = 200;

const assignmentSchema = v.strictObject({
  tracker: v.string(),
  ...runRangeFields,
});

export const trackersSchema = v.array(
  v.object({
    name: v.string(),
    trainNos: v.array(v.string()),
    lastFixAt: v.optional(isoInstantSchema),
  }),
);

export const trackerRoutes = [
  operatorRoute({
    method: 'GET',
    path: '/trackers',
    summary: 'List the trackers, with their trains for a date',
    role: 'read-only',
    query: v.strictObject({ serviceDate: v.optional(serviceDateSchema) }),
    response: trackersSchema,
    async handle({ query }, context) {
      const date = query.serviceDate ?? dateAt(context.clock());
      const trackers = await listTrackers(context, date);
      return trackers.map(({ lastFixAt, ...tracker }) => ({
        ...tracker,
        lastFixAt: lastFixAt && formatIso(lastFixAt),
      }));
    },
  }),

  operatorRoute({
    method: 'POST',
    path: '/assignments',
    summary: 'Give trackers the trains that their rakes work',
    role: 'full',
    body: v.pipe(v.array(assignmentSchema), v.maxLength(MOST_IN_A_BATCH)),
    handle: ({ body }, context) => assign(context, body),
  }),

  operatorRoute({
    method: 'POST',
    path: '/assignments/undo',
    summary: 'Take trains from their trackers',
    role: 'full',
    body: v.pipe(
      v.array(v.strictObject(runRangeFields)),
      v.maxLength(MOST_IN_A_BATCH),
    ),
    handle: ({ body }, context) => unassign(context, body),
  }),
];
