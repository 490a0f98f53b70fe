import {
  dateAt,
  DAY,
  startOfDate,
  weekdayOf,
  type Instant,
  type ServiceDate,
} from '@jodi/railway/time';
import type { ReactNode } from 'react';
import { SegmentedControl } from '@/core/components/segmented-control';
import { useLocale } from '@/core/i18n/locale';
import {
  dayOfMonth,
  formatWeekday,
  formatWeekdayAndDate,
} from '@/core/i18n/time-phrases';

interface Props {
  value: ServiceDate;
  now: Instant;
  onChange: (date: ServiceDate) => void;
}

export function DayPicker({ value, now, onChange }: Props): ReactNode {
  const { t } = useLocale();
  // `value` is yesterday while a window that spans midnight is in progress.
  const weekStart = Math.min(now, startOfDate(value));
  const week = Array.from({ length: 7 }, (_, days) =>
    dateAt(weekStart + days * DAY),
  );
  return (
    <SegmentedControl
      label={t('timetable.day')}
      segments={week.map((date) => ({
        value: date,
        caption: formatWeekday(t, weekdayOf(date)),
        label: String(dayOfMonth(date)),
        spokenLabel: formatWeekdayAndDate(t, date),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
