import { formatIso } from '@jodi/railway/time';
import { serviceDateSchema } from '@jodi/railway/wire';
import * as v from 'valibot';
import { instantSchema, operatorRoute } from '../../../core';
import { silentTrackers } from '../../trackers';
import { trainStatuses } from '../data/train-statuses';

export const statusSchema = v.object({
  now: instantSchema,
  trains: v.array(
    v.object({
      trainNo: v.string(),
      serviceDate: serviceDateSchema,
      state: v.picklist(['standing', 'departed', 'unreported']),
      stationId: v.string(),
      at: instantSchema,
      delayMin: v.optional(v.number()),
      isSilent: v.boolean(),
    }),
  ),
  silentTrackers: v.array(
    v.object({
      name: v.string(),
      trainNos: v.array(v.string()),
      lastFixAt: v.optional(instantSchema),
    }),
  ),
});

export const statusRoute = operatorRoute({
  method: 'GET',
  path: '/status',
  summary: 'List the running trains, and the silent trains and trackers',
  role: 'read-only',
  isLive: true,
  response: statusSchema,
  async handle(_request, context): Promise<v.InferInput<typeof statusSchema>> {
    const trackers = await silentTrackers(context);
    return {
      now: formatIso(context.clock()),
      trains: trainStatuses(context).map((train) => ({
        ...train,
        at: formatIso(train.at),
      })),
      silentTrackers: trackers.map(({ name, trainNos, lastFixAt }) => ({
        name,
        trainNos,
        lastFixAt: lastFixAt ? formatIso(lastFixAt) : undefined,
      })),
    };
  },
});
