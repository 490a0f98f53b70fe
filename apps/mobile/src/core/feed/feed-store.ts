import { createStore, type StoreApi } from 'zustand/vanilla';
import { ignoreFailure } from '../failure';
import { oncePer } from '../once-per';
import type { Services } from '../services';
import type { FeedSource, Snapshot } from './feed-source';
import { fetchSnapshot } from './fetch-snapshot';
import { snapshotCache } from './snapshot-cache';

interface FeedState<Row> {
  snapshot?: Snapshot<Row>;
  isFetching: boolean;
  hasFailed: boolean;
  refresh: () => Promise<void>;
}

/** A feed whose one store every screen shares, so that they all agree. */
export interface SharedFeed<Row> {
  pollEvery?: number;
  storeFor: (services: Services) => StoreApi<FeedState<Row>>;
}

export function defineFeed<Row>(source: FeedSource<Row>): SharedFeed<Row> {
  return {
    pollEvery: source.pollEvery,
    storeFor: oncePer((services) => createFeedStore(services, source)),
  };
}

function createFeedStore<Row>(
  services: Services,
  source: FeedSource<Row>,
): StoreApi<FeedState<Row>> {
  const cache = snapshotCache(services.storage, source);

  return createStore((set, get) => {
    cache
      .read()
      .then((cached) => set({ snapshot: get().snapshot ?? cached }))
      .catch(ignoreFailure);

    async function fetchOnce(): Promise<void> {
      set({ isFetching: true });
      const snapshot = await fetchSnapshot(
        services,
        source,
        () => get().snapshot,
      ).catch(ignoreFailure);
      set({
        snapshot: snapshot ?? get().snapshot,
        hasFailed: !snapshot,
        isFetching: false,
      });
      if (snapshot) cache.write(snapshot).catch(ignoreFailure);
    }

    let request: Promise<void> | undefined;
    return {
      isFetching: false,
      hasFailed: false,
      refresh: () =>
        (request ??= fetchOnce().finally(() => (request = undefined))),
    };
  });
}
