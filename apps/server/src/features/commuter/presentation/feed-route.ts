import * as v from 'valibot';
import { publicRoute, Refusal } from '../../../core';
import { historyView } from '../../prediction';
import { disruptionsView } from '../data/disruption-store';
import { liveRuns } from '../data/live-runs';
import { positionsView } from '../data/position-store';
import { feedRow } from '../domain/feed-row';

export const feedRoute = publicRoute({
  path: '/live/commuter',
  query: v.object({
    routeId: v.optional(v.pipe(v.string(), v.toUpperCase()), ''),
  }),
  views: [positionsView, disruptionsView, historyView],
  isLive: true,
  maxAgeSeconds: 5,
  answer({ routeId }, context) {
    const { route, routes } = context.network;
    if (routeId && !route(routeId)) {
      const ids = routes.map(({ id }) => id);
      throw new Refusal(`routeId must be one of ${ids.join(', ')}`);
    }
    return liveRuns(context)
      .filter(({ plan }) => !routeId || plan.routeId === routeId)
      .map(feedRow);
  },
});
