import type { StationPair } from '@jodi/railway/network';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { Icon } from '@/core/components/icon';
import { Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { stationName } from './names';

/** Two stations with an arrow between them, which the fonts cannot draw. */
export function PairName({ fromId, toId }: StationPair): ReactNode {
  const locale = useLocale();
  return (
    <Row wrap gap="xs">
      <Text bold>{stationName(locale, fromId)}</Text>
      <Icon icon={ArrowRight} size={16} />
      <Text bold>{stationName(locale, toId)}</Text>
    </Row>
  );
}
