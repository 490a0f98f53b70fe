import type { Instant } from '@jodi/railway/time';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Banner } from '../components/banner';
import { useLocale } from '../i18n/locale';
import { formatMoment } from '../i18n/time-phrases';
import type { Feed } from './use-feed';

interface Props {
  feed: Feed<unknown>;
  now: Instant;
}

/** Says why a live feed is not current, if it is not. */
export function FeedBanner({ feed, now }: Props): ReactNode {
  const { t } = useLocale();
  if (!feed.trouble) return null;

  if (feed.trouble === 'offline' && feed.snapshot) {
    const time = formatMoment(t, feed.snapshot.fetchedAt, now);
    return <Banner icon={CloudOff} message={t('feed.offline', { time })} />;
  }
  return (
    <Banner
      isWarning
      icon={TriangleAlert}
      message={t('feed.unavailable')}
      action={{ label: t('common.retry'), onPress: () => void feed.refresh() }}
    />
  );
}
