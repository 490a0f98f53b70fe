import type { Instant } from '@jodi/railway/time';

interface Answer {
  body: unknown;
  /** The server's clock as the answer left it, or the last cache on the way. */
  serverTime?: Instant;
  /** Milliseconds that the answer spent in shared caches. */
  age?: number;
  scheduleVersion?: number;
}

/** Gets a path from the public listener, or rejects with a `Failure`. */
export type Backend = (path: string, signal: AbortSignal) => Promise<Answer>;
