import { freshnessAt } from '@jodi/railway/runs';
import type { Translate } from '@/core/i18n/locale';
import type { Trains } from './use-trains';

/** Returns `emptyMessage` only if a fresh snapshot confirms the empty result. */
export function formatEmptyMessage(
  t: Translate,
  { feed, now }: Trains,
  emptyMessage: string,
): string {
  if (feed.snapshot && freshnessAt(now, feed.snapshot.fetchedAt) === 'live') {
    return emptyMessage;
  }
  return t(feed.trouble ? 'live.unknown' : 'live.looking');
}
