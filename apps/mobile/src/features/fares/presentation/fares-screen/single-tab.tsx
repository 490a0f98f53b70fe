import type { Quote } from '@jodi/railway/fares';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import type { ReactNode } from 'react';
import { EmptyState } from '@/core/components/empty-state';
import { Note } from '@/core/components/note';
import { useLocale } from '@/core/i18n/locale';
import { DistanceHeading } from './distance-heading';
import { PriceCards } from './price-cards';

interface Props {
  quote: Quote | undefined;
  hasPair: boolean;
}

export function SingleTab({ quote, hasPair }: Props): ReactNode {
  const { t } = useLocale();
  return (
    <>
      {quote && <DistanceHeading quote={quote} />}
      {quote?.fare ? (
        <>
          <PriceCards
            second={{ price: quote.fare.fareSecond }}
            first={{ price: quote.fare.fareFirst }}
          />
          <Note text={t('fares.source')} />
        </>
      ) : (
        <EmptyState
          icon={IndianRupee}
          message={t(hasPair ? 'fares.unavailable' : 'fares.prompt')}
        />
      )}
    </>
  );
}
