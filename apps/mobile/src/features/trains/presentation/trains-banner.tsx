import { network } from '@jodi/railway/bundled/network';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { Banner } from '@/core/components/banner';
import { FeedBanner } from '@/core/feed/feed-banner';
import { useLocale } from '@/core/i18n/locale';
import type { Trains } from './use-trains';

interface Props {
  trains: Trains;
}

/** Says so when the server has a newer timetable than this release. */
export function OldTimetableBanner({ trains: { feed } }: Props): ReactNode {
  const { t } = useLocale();
  const isOld = (feed.snapshot?.scheduleVersion ?? 0) > network.meta.version;
  return (
    isOld && (
      <Banner isWarning icon={CalendarX} message={t('trains.oldTimetable')} />
    )
  );
}

/** Every reason not to trust the trains on screen. */
export function TrainsBanner({ trains }: Props): ReactNode {
  return (
    <>
      <FeedBanner feed={trains.feed} now={trains.now} />
      <OldTimetableBanner trains={trains} />
    </>
  );
}
