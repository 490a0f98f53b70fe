import { liveCommuterTrainSchema } from '@jodi/railway/wire';
import * as v from 'valibot';
import { operatorRoute, trainNoSchema } from '../../../core';
import { liveRuns } from '../data/live-runs';
import { feedRow } from '../domain/feed-row';

export const feedRowsSchema = v.array(liveCommuterTrainSchema);

export const runsRoute = operatorRoute({
  method: 'GET',
  path: '/runs',
  summary: "A commuter train's rows of the live feed, as riders get them",
  role: 'read-only',
  isLive: true,
  query: v.strictObject({ trainNo: trainNoSchema }),
  response: feedRowsSchema,
  handle: ({ query }, context) =>
    liveRuns(context)
      .filter(({ plan }) => plan.trainNo === query.trainNo)
      .map(feedRow),
});
