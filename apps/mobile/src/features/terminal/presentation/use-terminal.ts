import type { TerminalCode } from '@jodi/railway/network';
import { freshnessAt, type Freshness } from '@jodi/railway/runs';
import type { Instant } from '@jodi/railway/time';
import type { TerminalMovement } from '@jodi/railway/wire';
import { useMemo } from 'react';
import { useNow } from '@/core/clock/use-now';
import { useFeed, type Feed } from '@/core/feed/use-feed';
import { terminalFeeds } from '../data/terminal-feeds';
import { listedRows, type BoardRow } from '../domain/board';

/** How old a terminal's rows are. */
export interface Age {
  now: Instant;
  fetchedAt: Instant;
  freshness: Freshness;
  /** The last request failed. */
  hasFailed: boolean;
}

/** All that the app knows of one terminal at one moment. */
export interface Terminal {
  feed: Feed<TerminalMovement>;
  age: Age;
  /** Arrivals and departures together. */
  rows: BoardRow[];
}

/** Polls a terminal for as long as the screen is in view. */
export function useTerminal(code: TerminalCode): Terminal {
  const feed = useFeed(terminalFeeds[code]);
  const { snapshot } = feed;
  const hasFailed = feed.trouble !== undefined;
  const now = useNow(snapshot && [snapshot.fetchedAt]);

  const known = useMemo(() => {
    const { rows = [], fetchedAt = now } = snapshot ?? {};
    const freshness = freshnessAt(now, fetchedAt);
    return {
      age: { now, fetchedAt, freshness, hasFailed },
      rows: listedRows(rows, freshness, now),
    };
  }, [snapshot, now, hasFailed]);
  return { feed, ...known };
}
