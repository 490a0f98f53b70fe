import { HOUR, SECOND } from '@jodi/railway/time';

/** The figures that docs/api.md and docs/operating.md state. */
export const LIMITS = {
  bodyBytes: 512 * 1024,
  requestsPerKeyPerMinute: 6000,
  reloadEvery: 10 * SECOND,
  /** Live answers stop when their view has not been reloaded for this long. */
  staleAfter: 30 * SECOND,
  /** A database that is silent for this long counts as unreachable. */
  databaseTimeout: 5 * SECOND,
  pruneEvery: HOUR,
  /** How long a stopping server waits for slow callers and the database. */
  drainFor: 10 * SECOND,
};

export type Limits = typeof LIMITS;
