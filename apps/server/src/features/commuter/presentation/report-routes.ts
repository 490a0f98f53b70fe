import { serviceDateSchema } from '@jodi/railway/wire';
import * as v from 'valibot';
import {
  instantSchema,
  operatorRoute,
  stationIdSchema,
  trainNoSchema,
} from '../../../core';
import { recordReports } from '../data/report-store';
import { EVENTS } from '../domain/report';

const MOST_IN_A_BATCH = 1000;

const reportSchema = v.strictObject({
  trainNo: trainNoSchema,
  stationId: stationIdSchema,
  event: v.picklist(EVENTS),
  at: instantSchema,
  serviceDate: v.optional(serviceDateSchema),
});

export const reportRoutes = [
  operatorRoute({
    method: 'POST',
    path: '/reports',
    summary: 'Report commuter trains arriving and departing',
    role: 'full',
    body: v.pipe(v.array(reportSchema), v.maxLength(MOST_IN_A_BATCH)),
    handle: ({ body }, context) => recordReports(context, body),
  }),
];
