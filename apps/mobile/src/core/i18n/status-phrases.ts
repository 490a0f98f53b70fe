import type { ColorName } from '../theme/tokens';
import type { Translate } from './locale';
import { formatDuration } from './time-phrases';

/** How a train is doing. The colour never goes without the words. */
export interface Status {
  text: string;
  color: ColorName;
}

const BADLY_LATE_MINUTES = 15;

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
