import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useIsOnline } from '../http/use-is-online';
import { useIsInView } from '../navigation/use-is-in-view';
import { useServices } from '../services';
import type { Snapshot } from './feed-source';
import type { SharedFeed } from './feed-store';

export interface Feed<Row> {
  /** The last good answer. It stays through loading and through trouble. */
  snapshot: Snapshot<Row> | undefined;
  trouble: 'offline' | 'unavailable' | undefined;
  isFetching: boolean;
  refresh: () => Promise<void>;
}

/** Follows a feed, asking for it only while the screen is in view. */
export function useFeed<Row>({
  storeFor,
  pollEvery,
}: SharedFeed<Row>): Feed<Row> {
  const { snapshot, isFetching, hasFailed, refresh } = useStore(
    storeFor(useServices()),
  );
  const isInView = useIsInView();
  const isOnline = useIsOnline();

  // Starting over when the connection changes makes a return prompt.
  useEffect(() => {
    if (!isInView) return;
    void refresh();
    if (!pollEvery) return;
    const timer = setInterval(() => void refresh(), pollEvery);
    return () => clearInterval(timer);
  }, [isInView, isOnline, pollEvery, refresh]);

  // `isOnline` can be stale after the app resumes, so it only explains a failure.
  const failureCause = isOnline ? 'unavailable' : 'offline';
  const trouble = hasFailed ? failureCause : undefined;
  return { snapshot, trouble, isFetching, refresh };
}
