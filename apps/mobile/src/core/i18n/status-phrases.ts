import { freshnessAt } from '@jodi/railway/runs';
import type { Instant } from '@jodi/railway/time';
import type { ColorName } from '../theme/tokens';
import type { Translate } from './locale';
import { formatDuration, formatMoment } from './time-phrases';

/** How a train is doing. The colour never goes without the words. */
export interface Status {
  text: string;
  color: ColorName;
}

const BADLY_LATE_MINUTES = 15;

/** Includes `fetchedAt` unless the feed is current, since a cancellation can be undone. */
export function formatCancellation(
  t: Translate,
  {
    now,
    fetchedAt,
    hasFailed,
  }: { now: Instant; fetchedAt: Instant; hasFailed: boolean },
): Status {
  const isCurrent = !hasFailed && freshnessAt(now, fetchedAt) === 'live';
  const time = formatMoment(t, fetchedAt, now);
  return {
    text: isCurrent
      ? t('status.cancelled')
      : t('status.cancelledAsOf', { time }),
    color: 'danger',
  };
}

export function delayStatus(t: Translate, delayMin: number): Status {
  const duration = formatDuration(t, Math.abs(delayMin));
  if (delayMin === 0) return { text: t('status.onTime'), color: 'accent' };
  if (delayMin < 0)
    return { text: t('status.early', { duration }), color: 'accent' };
  return {
    text: t('status.late', { duration }),
    color: delayMin < BADLY_LATE_MINUTES ? 'late' : 'danger',
  };
}
