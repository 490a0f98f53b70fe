import { changesOf } from '@jodi/railway/journeys';
import {
  boardingTime,
  isOutdated,
  isRideCancelled,
  type Ride,
} from '@jodi/railway/runs';
import { formatClock, HOUR } from '@jodi/railway/time';
import type { Locale } from '@/core/i18n/locale';
import { line } from '@/core/i18n/phrases';
import type { Status } from '@/core/i18n/status-phrases';
import {
  formatCountdown,
  formatMoment,
  formatOtherDay,
} from '@/core/i18n/time-phrases';
import { nextJourneys, type Outlook } from '@/features/journeys';
import { stationName } from '@/features/stations';
import {
  formatLiveStatus,
  formatRunStatus,
  whereabouts,
  type Trains,
} from '@/features/trains';

/** What a saved route's card says. */
interface NextTrain {
  time?: string;
  /** A countdown, or the day. An outdated train has neither. */
  when?: string;
  status?: Status;
  detail: string;
  place?: string;
  /** The trains before it that will not run. */
  cancellations?: string;
  following?: string;
}

const LONGEST_COUNTDOWN_OVERNIGHT = 3 * HOUR;

export function describeNextTrain(
  locale: Locale,
  outlook: Outlook,
  trains: Trains,
): NextTrain {
  const { t } = locale;
  const { now } = trains;
  const [next, following] = nextJourneys(outlook, now);
  if (!next) return { detail: t('journeys.none') };

  const [ride] = next.rides;
  const followingRide = following?.rides[0];
  const time = boardingTime(ride);
  const day =
    time - now > LONGEST_COUNTDOWN_OVERNIGHT
      ? formatOtherDay(t, time, now)
      : undefined;
  const momentOf = (other: Ride): string =>
    formatMoment(t, boardingTime(other), now);
  const cancelled = outlook.later.filter(
    (other) => isRideCancelled(other) && boardingTime(other) <= time,
  );

  return {
    time: formatClock(time),
    when: isOutdated(ride.run)
      ? undefined
      : (day ?? formatCountdown(t, time, now)),
    status: formatLiveStatus(t, trains, ride.run, [ride.board]),
    detail: line(
      ride.run.trainNo,
      ...changesOf(next).map(({ stationId }) =>
        t('journeys.change', { station: stationName(locale, stationId) }),
      ),
    ),
    place: whereabouts(locale, ride.run, now),
    cancellations:
      cancelled[0] &&
      line(
        cancelled.map(momentOf).join(', '),
        formatRunStatus(t, trains, cancelled[0].run, [
          cancelled[0].board,
          cancelled[0].alight,
        ]).text,
      ),
    following:
      followingRide &&
      line(
        t('home.following', { time: momentOf(followingRide) }),
        formatLiveStatus(t, trains, followingRide.run, [followingRide.board])
          .text,
      ),
  };
}
