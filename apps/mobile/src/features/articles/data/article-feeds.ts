import { articleSchema } from '@jodi/railway/wire';
import { defineFeed } from '@/core/feed/feed-store';

export const infoFeed = defineFeed({
  path: '/articles?kind=info',
  rowSchema: articleSchema,
});

export const ticketMachinesFeed = defineFeed({
  path: '/articles?kind=ticket-machines',
  rowSchema: articleSchema,
});
