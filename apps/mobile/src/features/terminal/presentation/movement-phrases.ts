import { minutesLate, movementTime, standingOf } from '@jodi/railway/board';
import { dateAt, formatClock, type Instant } from '@jodi/railway/time';
import type { TerminalMovement } from '@jodi/railway/wire';
import type { Locale, Translate } from '@/core/i18n/locale';
import { line } from '@/core/i18n/phrases';
import {
  delayStatus,
  formatCancellation,
  type Status,
} from '@/core/i18n/status-phrases';
import { formatDay, formatDuration } from '@/core/i18n/time-phrases';
import { farEnd } from '../domain/board';
import type { Age } from './use-terminal';

/** "12760 · To Tambaram". */
export function trainLine(
  { t, local }: Locale,
  movement: TerminalMovement,
): string {
  const place = farEnd(movement);
  const key = movement.kind === 'ARR' ? 'terminal.from' : 'terminal.to';
  return line(movement.trainNo, place && t(key, { place: local(place) }));
}

export function movementStatus(
  t: Translate,
  movement: TerminalMovement,
  age: Age,
): Status {
  const standing = standingOf(movement, age.now);
  const delay = minutesLate(movement);
  switch (standing) {
    case 'scheduled':
      return { text: t('status.scheduled'), color: 'muted' };
    case 'early':
    case 'onTime':
      return delayStatus(t, delay);
    case 'late':
      return {
        ...delayStatus(t, delay),
        text: t('terminal.late', { duration: formatDuration(t, delay) }),
      };
    case 'overdue':
      return { text: t('terminal.overdue'), color: 'late' };
    case 'arrived':
      return { text: t('terminal.arrived'), color: 'accent' };
    case 'departed':
      return { text: t('terminal.departed'), color: 'muted' };
    case 'cancelled':
      return formatCancellation(t, age);
  }
}

/** The scheduled time, if it no longer holds. With its day, if that differs. */
export function formerTime(
  t: Translate,
  movement: TerminalMovement,
  now: Instant,
): string | undefined {
  if (minutesLate(movement) === 0) return undefined;

  const scheduled = Date.parse(movement.scheduled);
  const date = dateAt(scheduled);
  return date === dateAt(movementTime(movement))
    ? formatClock(scheduled)
    : `${formatDay(t, date, now)} ${formatClock(scheduled)}`;
}

/** What the platform's number does not say by itself. */
export function platformNote(
  t: Translate,
  { platform, previousPlatform, status }: TerminalMovement,
  { freshness }: Age,
): string | undefined {
  if (platform) {
    return previousPlatform
      ? t('terminal.changedFrom', { platform: previousPlatform })
      : undefined;
  }
  if (status === 'CANCELLED') return undefined;

  const isPast = status === 'ARRIVED' || status === 'DEPARTED';
  return t(
    isPast || freshness === 'expired'
      ? 'terminal.unknownPlatform'
      : 'terminal.noPlatform',
  );
}
