import type { Position } from '@jodi/railway/geo';
import { DAY, MINUTE, SECOND, type Instant } from '@jodi/railway/time';

/** What a tracker sends, any part of which may be missing. */
export interface Reading extends Partial<Position> {
  at?: Instant;
  accuracyMetres?: number;
  isValid?: boolean;
}

/** Where a tracker was, to the second. */
export interface Fix extends Position {
  at: Instant;
  /** The `runKey` of the train that it was matched to, if that was under way. */
  run?: string | null;
}

export const FIXES_KEPT_FOR = 7 * DAY;

const MOST_AHEAD = 2 * MINUTE;
const WORST_ACCURACY_METRES = 200;

/** The fix in a reading, or why it holds none worth keeping. */
export function fixIn(
  reading: Reading,
  now: Instant,
): { fix: Fix } | { flaw: string } {
  const { lat, lon, at = now, accuracyMetres = 0, isValid = true } = reading;
  // A device that sees no satellites may send zeros.
  if (!lat || !lon || !isValid) return { flaw: 'It has no valid position' };
  if (accuracyMetres > WORST_ACCURACY_METRES) {
    return { flaw: `Its accuracy is worse than ${WORST_ACCURACY_METRES} m` };
  }
  if (at > now + MOST_AHEAD) return { flaw: 'Its time is in the future' };
  if (at < now - FIXES_KEPT_FOR) {
    return { flaw: `It is over ${FIXES_KEPT_FOR / DAY} days old` };
  }
  return { fix: { lat, lon, at: at - (at % SECOND) } };
}
