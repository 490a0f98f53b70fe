import { network } from '@jodi/railway/bundled/network';
import type { RunsDuring } from '@jodi/railway/runs';
import type { Instant } from '@jodi/railway/time';
import type { LiveCommuterTrain } from '@jodi/railway/wire';
import { useMemo } from 'react';
import { useNow } from '@/core/clock/use-now';
import { useFeed, type Feed } from '@/core/feed/use-feed';
import { commuterFeed } from '../data/commuter-feed';
import { knownRuns } from '../domain/known-runs';

/** All that the app knows of the commuter trains at one moment. */
export interface Trains {
  feed: Feed<LiveCommuterTrain>;
  now: Instant;
  runsDuring: RunsDuring;
}

/** Call it once for a screen: it polls for as long as that is in view. */
export function useTrains(): Trains {
  const feed = useFeed(commuterFeed);
  const { snapshot } = feed;
  const now = useNow(
    snapshot && [
      snapshot.fetchedAt,
      ...snapshot.rows.map((row) => Date.parse(row.lastReportedAt)),
    ],
  );
  const runsDuring = useMemo(
    () => knownRuns(network, snapshot, now),
    [snapshot, now],
  );
  return { feed, now, runsDuring };
}
