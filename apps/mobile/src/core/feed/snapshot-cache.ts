import { isoInstantSchema } from '@jodi/railway/wire';
import * as v from 'valibot';
import {
  storedValue,
  type KeyValueStorage,
  type StoredValue,
} from '../storage/stored-value';
import { validRows } from '../valid-rows';
import type { FeedSource, Snapshot } from './feed-source';

const liveCacheSchema = v.object({
  payload: v.array(v.unknown()),
  fetchedAt: isoInstantSchema,
  serverTime: v.optional(v.number()),
  scheduleVersion: v.optional(v.number()),
});

/** Where a feed's last answer waits for the next start of the app. */
export function snapshotCache<Row>(
  storage: KeyValueStorage,
  { path, rowSchema }: FeedSource<Row>,
): StoredValue<Snapshot<Row>> {
  const cache = storedValue(storage, {
    name: `cache${path}`,
    version: 1,
    schema: liveCacheSchema,
  });

  return {
    async read() {
      const cached = await cache.read();
      if (!cached) return undefined;
      const { payload, fetchedAt, ...rest } = cached;
      const rows = validRows(rowSchema, payload);
      return { ...rest, rows, fetchedAt: Date.parse(fetchedAt) };
    },
    write: ({ rows, fetchedAt, ...rest }) =>
      cache.write({
        ...rest,
        payload: rows,
        fetchedAt: new Date(fetchedAt).toISOString(),
      }),
  };
}
