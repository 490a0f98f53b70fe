import { MINUTE, type Instant } from '../time';

/** Live data is shown as it is, outdated data greyed, expired data never. */
export type Freshness = 'live' | 'outdated' | 'expired';

const LIVE_FOR = 5 * MINUTE;
const SHOWN_FOR = 30 * MINUTE;

// A report may be dated 2 min ahead, and a phone's clock be 1 min out.
const CLOCK_SLACK = 3 * MINUTE;

/** How far to trust data, going by the oldest of its timestamps. */
export function freshnessAt(now: Instant, ...stamps: Instant[]): Freshness {
  const age = now - Math.min(...stamps);
  const isFromTheFuture = Math.max(...stamps) > now + CLOCK_SLACK;
  if (isFromTheFuture || age > SHOWN_FOR) return 'expired';
  return age > LIVE_FOR ? 'outdated' : 'live';
}

/** The moments at which the freshness of a timestamp changes. */
export function freshnessTurns(stamp: Instant): Instant[] {
  return [stamp - CLOCK_SLACK, stamp + LIVE_FOR + 1, stamp + SHOWN_FOR + 1];
}
