import {
  boardingTime,
  isLive,
  isOutdated,
  isRideCancelled,
} from '@jodi/railway/runs';
import { formatClock, minutesBetween } from '@jodi/railway/time';
import type { ReactNode } from 'react';
import { useLocale } from '@/core/i18n/locale';
import { line } from '@/core/i18n/phrases';
import { formatCountdown, formatOtherDay } from '@/core/i18n/time-phrases';
import { formatRunStatus, whereabouts } from './run-phrases';
import { TrainRow, type TrainRowProps } from './train-row';
import type { Trains } from './use-trains';

const LONGEST_USUAL_HALT_MIN = 2;

interface Props extends Pick<TrainRowProps, 'ride' | 'hasDivider' | 'onPress'> {
  trains: Trains;
}

/** A train by the best known times, with where it is and how late. */
export function RideRow({ trains, ...props }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { now } = trains;
  const { run, board, alight } = props.ride;

  const time = boardingTime(props.ride);
  const isCancelled = isRideCancelled(props.ride);
  const place = whereabouts(locale, run, now);
  const waitsHere =
    minutesBetween(time, board.departure) > LONGEST_USUAL_HALT_MIN;
  const onward = isCancelled
    ? ''
    : line(
        waitsHere && t('trains.leaves', { time: formatClock(board.departure) }),
        t('trains.arrives', { time: formatClock(alight.arrival) }),
        isOutdated(run) && t('status.outdated'),
      );

  return (
    <TrainRow
      {...props}
      time={time}
      when={
        isLive(run) && !isCancelled
          ? formatCountdown(t, time, now)
          : formatOtherDay(t, time, now)
      }
      status={formatRunStatus(t, trains, run, [board, alight])}
      details={
        place && onward
          ? [line(run.trainNo, place), onward]
          : [line(run.trainNo, place, onward)]
      }
    />
  );
}
