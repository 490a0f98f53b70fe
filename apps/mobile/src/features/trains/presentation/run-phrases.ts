import {
  destinationOf,
  isLive,
  isOutdated,
  type Call,
  type Run,
} from '@jodi/railway/runs';
import {
  EVERY_DAY,
  weekdaysIn,
  type DaysMask,
  type Instant,
} from '@jodi/railway/time';
import type { Locale, Translate } from '@/core/i18n/locale';
import { line } from '@/core/i18n/phrases';
import {
  delayStatus,
  formatCancellation,
  type Status,
} from '@/core/i18n/status-phrases';
import { formatMoment, formatWeekday } from '@/core/i18n/time-phrases';
import { stationName } from '@/features/stations';
import type { Trains } from './use-trains';

/** "To Falaknuma": where the run really ends. */
export function direction(locale: Locale, run: Run): string {
  const station = stationName(locale, destinationOf(run).stationId);
  return locale.t('trains.towards', { station });
}

/** What is known of where a train is, if anything. */
export function whereabouts(
  locale: Locale,
  run: Run,
  now: Instant,
): string | undefined {
  const { t } = locale;
  const { status } = run;
  if (status.kind === 'late-start') return t('trains.lateStart');
  if (!('seen' in status)) return undefined;

  const { stationId, isStanding, at } = status.seen;
  const station = stationName(locale, stationId);
  return isLive(run)
    ? t(isStanding ? 'trains.standing' : 'trains.left', { station })
    : t('trains.lastSeen', { station, time: formatMoment(t, at, now) });
}

/** @param calls The calls that the rider uses. The first one's delay is shown. */
export function formatRunStatus(
  t: Translate,
  { feed, now }: Trains,
  { status }: Run,
  calls: readonly Call[] = [],
): Status {
  if (status.kind === 'cancelled' || calls.some((call) => call.isCancelled)) {
    const fetchedAt = feed.snapshot?.fetchedAt ?? now;
    return formatCancellation(t, {
      now,
      fetchedAt,
      hasFailed: feed.trouble !== undefined,
    });
  }
  if ('delayMin' in status) {
    const { text, color } = delayStatus(
      t,
      calls[0]?.delayMin ?? status.delayMin,
    );
    return { text, color: status.isOutdated ? 'muted' : color };
  }
  const isFinished = status.kind === 'finished';
  return {
    text: t(isFinished ? 'trains.finished' : 'status.scheduled'),
    color: 'muted',
  };
}

/** A run's status and how fresh it is, for where no heading says so. */
export function formatLiveStatus(
  t: Translate,
  trains: Trains,
  run: Run,
  calls?: readonly Call[],
): Status {
  const { text, color } = formatRunStatus(t, trains, run, calls);
  return {
    text: line(
      isLive(run) && t('status.live'),
      text,
      isOutdated(run) && t('status.outdated'),
    ),
    color,
  };
}

/** "Daily", "Mon–Sat" or "Mon, Thu". */
export function runningDays(t: Translate, daysMask: DaysMask): string {
  if (daysMask === EVERY_DAY) return t('trains.daily');
  const names = weekdaysIn(daysMask).map((day) => formatWeekday(t, day));
  const isRange = /^1{3,}0*$/.test(daysMask.toString(2));
  return isRange ? [names[0], names.at(-1)].join('–') : names.join(', ');
}
