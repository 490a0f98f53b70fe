import {
  dateAt,
  formatClock,
  minutesBetween,
  shiftDate,
  weekdayOf,
  type Instant,
  type ServiceDate,
} from '@jodi/railway/time';
import type { Translate } from './locale';

// The names are our own, as Hermes's Intl depends on what the phone has.
const nth = (list: string, index: number): string =>
  list.split(',')[index] ?? '';

/** A weekday's short name, from Monday as 0. */
export function formatWeekday(t: Translate, weekday: number): string {
  return nth(t('time.weekdays'), weekday);
}

export function dayOfMonth(date: ServiceDate): number {
  return Number(date.slice(8));
}

function formatDayAndMonth(t: Translate, date: ServiceDate): string {
  return `${dayOfMonth(date)} ${nth(t('time.months'), Number(date.slice(5, 7)) - 1)}`;
}

/** "9 Nov 2025". */
export function formatDate(t: Translate, date: ServiceDate): string {
  return `${formatDayAndMonth(t, date)} ${date.slice(0, 4)}`;
}

/** "Mon 18 Jan". */
export function formatWeekdayAndDate(t: Translate, date: ServiceDate): string {
  return `${formatWeekday(t, weekdayOf(date))} ${formatDayAndMonth(t, date)}`;
}

/** "Today", "Tomorrow" or "Mon 18 Jan". */
export function formatDay(
  t: Translate,
  date: ServiceDate,
  now: Instant,
): string {
  const today = dateAt(now);
  if (date === today) return t('time.today');
  if (date === shiftDate(today, 1)) return t('time.tomorrow');
  return formatWeekdayAndDate(t, date);
}

/** The day of an instant, unless that is today. */
export function formatOtherDay(
  t: Translate,
  instant: Instant,
  now: Instant,
): string | undefined {
  const date = dateAt(instant);
  return date === dateAt(now) ? undefined : formatDay(t, date, now);
}

/** A time of day, after its day unless that is today. */
export function formatMoment(
  t: Translate,
  instant: Instant,
  now: Instant,
): string {
  const day = formatOtherDay(t, instant, now);
  return day ? `${day} ${formatClock(instant)}` : formatClock(instant);
}

/** "9 min", "2 h" or "2 h 5 min". */
export function formatDuration(t: Translate, totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('time.minutes', { minutes });
  return minutes === 0
    ? t('time.hours', { hours })
    : t('time.hoursAndMinutes', { hours, minutes });
}

/** "In 9 min", or "Due" once the time has come. Never a negative count. */
export function formatCountdown(
  t: Translate,
  instant: Instant,
  now: Instant,
): string {
  const minutes = minutesBetween(now, instant);
  return minutes > 0
    ? t('time.countdown', { duration: formatDuration(t, minutes) })
    : t('time.due');
}
