import { tariff } from '@jodi/railway/bundled/fares';
import type { StationPair } from '@jodi/railway/network';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import type { ReactNode } from 'react';
import { Card } from '@/core/components/card';
import { Icon } from '@/core/components/icon';
import { Column, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { line } from '@/core/i18n/phrases';
import { pairParams } from '@/features/stations';
import { formatDistance, formatRupees } from './fare-phrases';

interface Props {
  pair: StationPair;
}

/** A trip's fares on one line, which leads to Fares & Passes. */
export function FareStrip({ pair }: Props): ReactNode {
  const { t } = useLocale();
  const quote = tariff.quote(pair);
  if (!quote) return null;

  const prices = quote.fare
    ? t('fares.both', {
        second: formatRupees(quote.fare.fareSecond),
        first: formatRupees(quote.fare.fareFirst),
      })
    : t('fares.unavailable');

  return (
    <Card
      onPress={() =>
        router.push({ pathname: '/fares', params: pairParams(pair) })
      }
    >
      <Row>
        <Icon icon={IndianRupee} size={18} />
        <Column grow>
          <Text size="detail">{line(formatDistance(t, quote), prices)}</Text>
        </Column>
        <Icon icon={ChevronRight} size={18} />
      </Row>
    </Card>
  );
}
