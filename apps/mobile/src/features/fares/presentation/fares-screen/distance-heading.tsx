import type { Quote } from '@jodi/railway/fares';
import type { ReactNode } from 'react';
import { SectionHeading } from '@/core/components/section-heading';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { formatDistance } from '../fare-phrases';

export function DistanceHeading({ quote }: { quote: Quote }): ReactNode {
  const { t } = useLocale();
  return (
    <SectionHeading title={t('fares.distance')}>
      <Text bold>{formatDistance(t, quote)}</Text>
    </SectionHeading>
  );
}
