import { SECOND } from '@jodi/railway/time';
import { liveCommuterTrainSchema } from '@jodi/railway/wire';
import { defineFeed } from '@/core/feed/feed-store';

/** Every route at once, so that the server never learns the rider's. */
export const commuterFeed = defineFeed({
  path: '/live/commuter',
  rowSchema: liveCommuterTrainSchema,
  pollEvery: 30 * SECOND,
});
