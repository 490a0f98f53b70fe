import type { Feature } from './core';
import { articles } from './features/articles';
import { commuter } from './features/commuter';
import { keys } from './features/keys';
import { prediction } from './features/prediction';
import { realtimeFeed } from './features/realtime-feed';
import { status } from './features/status';
import { terminal } from './features/terminal';
import { trackers } from './features/trackers';

/** Everything that the server and `ops` are made of. */
export const features: readonly Feature[] = [
  // In the order of `ops --help`.
  keys,
  commuter,
  trackers,
  prediction,
  realtimeFeed,
  terminal,
  articles,
  status,
];
