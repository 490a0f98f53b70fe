import type { Feature } from './core';
import { commuter } from './features/commuter';
import { keys } from './features/keys';
import { realtimeFeed } from './features/realtime-feed';

/** Everything that the server and `ops` are made of. */
export const features: readonly Feature[] = [
  // In the order of `ops --help`.
  keys,
  commuter,
  realtimeFeed,
];
