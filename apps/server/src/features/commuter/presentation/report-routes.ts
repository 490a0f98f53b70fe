import { formatIso } from '@jodi/railway/time';
import { serviceDateSchema } from '@jodi/railway/wire';
import * as v from 'valibot';
import {
  instantSchema,
  operatorRoute,
  stationIdSchema,
  trainNoSchema,
} from '../../../core';
import { recordReports, retractReport } from '../data/report-store';
import { EVENTS } from '../domain/report';

const MOST_IN_A_BATCH = 1000;

export const reportSchema = v.strictObject({
  trainNo: trainNoSchema,
  stationId: stationIdSchema,
  event: v.picklist(EVENTS),
  at: instantSchema,
  serviceDate: v.optional(serviceDateSchema),
  checkDelay: v.optional(v.boolean()),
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

  operatorRoute({
    method: 'POST',
    path: '/reports/retract',
    summary: 'Take back a mistaken report',
    role: 'full',
    body: v.omit(reportSchema, ['at', 'checkDelay']),
    response: reportSchema,
    async handle({ body }, context) {
      const report = await retractReport(context, body);
      return { ...report, at: formatIso(report.at) };
    },
  }),
];
