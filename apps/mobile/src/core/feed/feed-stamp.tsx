import type { Instant } from '@jodi/railway/time';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { IconButton } from '../components/icon-button';
import { Row } from '../components/layout';
import { Text } from '../components/text';
import { useLocale } from '../i18n/locale';
import { formatMoment } from '../i18n/time-phrases';
import type { Feed } from './use-feed';

interface Props {
  feed: Feed<unknown>;
  now: Instant;
}

/** When a feed last answered, and a button for those who cannot pull a list. */
export function FeedStamp({ feed, now }: Props): ReactNode {
  const { t } = useLocale();
  const { snapshot, trouble } = feed;
  return (
    <Row gap="none">
      {snapshot && trouble !== 'offline' && (
        <Text size="caption" color="muted">
          {t('feed.updated', {
            time: formatMoment(t, snapshot.fetchedAt, now),
          })}
        </Text>
      )}
      <IconButton
        icon={RefreshCw}
        size={18}
        color="muted"
        label={t('feed.refresh')}
        onPress={() => void feed.refresh()}
      />
    </Row>
  );
}
