import { network } from '@jodi/railway/bundled/network';
import { isRideCancelled, type Ride } from '@jodi/railway/runs';
import {
  dateAt,
  formatClock,
  minutesBetween,
  type ServiceDate,
} from '@jodi/railway/time';
import type { ReactNode } from 'react';
import { useLocale } from '@/core/i18n/locale';
import { line } from '@/core/i18n/phrases';
import { formatDay, formatDuration } from '@/core/i18n/time-phrases';
import {
  runningDays,
  formatRunStatus,
  TrainRow,
  type Trains,
} from '@/features/trains';

interface Props {
  ride: Ride;
  trains: Trains;
  /** The day that the rider asked about. A row on another says so. */
  day: ServiceDate;
  hasDivider?: boolean;
}

export function ScheduledRow({
  ride,
  trains,
  day,
  hasDivider,
}: Props): ReactNode {
  const { t } = useLocale();
  const { run, board, alight } = ride;
  const trip = network.trip(run.trainNo);
  const date = dateAt(board.departure);

  return (
    <TrainRow
      ride={ride}
      time={board.departure}
      when={date === day ? undefined : formatDay(t, date, trains.now)}
      status={
        isRideCancelled(ride)
          ? formatRunStatus(t, trains, run, [board, alight])
          : undefined
      }
      details={[
        line(run.trainNo, trip && runningDays(t, trip.daysMask)),
        line(
          t('trains.arrives', { time: formatClock(alight.arrival) }),
          formatDuration(t, minutesBetween(board.departure, alight.arrival)),
        ),
      ]}
      hasDivider={hasDivider}
    />
  );
}
