import type { Article } from '@jodi/railway/wire';
import BookOpen from 'lucide-react-native/icons/book-open';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useNow } from '@/core/clock/use-now';
import { Banner } from '@/core/components/banner';
import { EmptyState } from '@/core/components/empty-state';
import { FeedBanner } from '@/core/feed/feed-banner';
import type { Feed } from '@/core/feed/use-feed';
import { useLocale } from '@/core/i18n/locale';
import { formatMoment } from '@/core/i18n/time-phrases';

interface Props {
  feed: Feed<Article>;
}

/** Says why articles are missing or may be old, if they are. */
export function ArticlesState({ feed }: Props): ReactNode {
  const { t } = useLocale();
  const now = useNow();
  const { snapshot, trouble } = feed;
  const retry = {
    label: t('common.retry'),
    onPress: () => void feed.refresh(),
  };

  if (!snapshot?.rows.length) {
    return trouble ? (
      <EmptyState
        icon={CloudOff}
        message={t('articles.unavailable')}
        action={retry}
      />
    ) : (
      <EmptyState
        icon={BookOpen}
        message={t(snapshot ? 'articles.none' : 'common.loading')}
      />
    );
  }
  if (trouble !== 'unavailable') return <FeedBanner feed={feed} now={now} />;

  const time = formatMoment(t, snapshot.fetchedAt, now);
  return (
    <Banner
      icon={CloudOff}
      message={t('articles.savedCopy', { time })}
      action={retry}
    />
  );
}
