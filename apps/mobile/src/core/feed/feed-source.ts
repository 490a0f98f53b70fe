import type { Instant } from '@jodi/railway/time';
import type * as v from 'valibot';

/** One of the backend's lists. */
export interface FeedSource<Row> {
  path: string;
  rowSchema: v.GenericSchema<unknown, Row>;
  /** Makes it a live feed: polled while in view, and trusted for the time. */
  pollEvery?: number;
}

/** A feed's last good answer. */
export interface Snapshot<Row> {
  rows: Row[];
  fetchedAt: Instant;
  serverTime?: Instant;
  scheduleVersion?: number;
}
