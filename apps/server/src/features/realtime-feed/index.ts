import { operatorRoute, type Feature } from '../../core';
import { liveRuns } from '../commuter';
import { encodeTripUpdates } from './presentation/trip-updates';

/** Commuter trains as GTFS-Realtime, for journey planners. */
export const realtimeFeed: Feature = {
  operatorRoutes: [
    operatorRoute({
      method: 'GET',
      path: '/gtfs-realtime/trip-updates',
      summary: 'Commuter trains as GTFS-Realtime trip updates',
      role: 'read-only',
      isLive: true,
      contentType: 'application/x-protobuf',
      handle: (_request, context) =>
        encodeTripUpdates(liveRuns(context), context.network, context.clock()),
    }),
  ],
};
