import { formatIso } from '@jodi/railway/time';
import { isoInstantSchema } from '@jodi/railway/wire';
import * as v from 'valibot';
import { databaseUnavailable } from '../database/failures';
import type { Store } from '../store/store';

export const healthSchema = v.object({
  status: v.picklist(['ok', 'unavailable']),
  database: v.picklist(['connected', 'unreachable']),
  liveData: v.picklist(['fresh', 'stale']),
  now: isoInstantSchema,
  message: v.optional(v.string()),
});

export function healthOf(store: Store): v.InferOutput<typeof healthSchema> {
  const isHealthy = store.isConnected() && store.isFresh();
  return {
    status: isHealthy ? 'ok' : 'unavailable',
    database: store.isConnected() ? 'connected' : 'unreachable',
    liveData: store.isFresh() ? 'fresh' : 'stale',
    now: formatIso(store.context.clock()),
    message: isHealthy ? undefined : databaseUnavailable().message,
  };
}
