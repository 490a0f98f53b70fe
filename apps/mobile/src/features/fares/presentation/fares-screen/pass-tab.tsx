import { tripsToBreakEven, type Quote } from '@jodi/railway/fares';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Banner } from '@/core/components/banner';
import { Note } from '@/core/components/note';
import { useLocale } from '@/core/i18n/locale';
import { DistanceHeading } from './distance-heading';
import { PriceCards, type Price } from './price-cards';
import { SlabTable } from './slab-table';

interface Props {
  quote: Quote | undefined;
}

export function PassTab({ quote }: Props): ReactNode {
  const { t } = useLocale();
  const monthly = (price: number, singleFare?: number): Price => ({
    price,
    remark: singleFare
      ? t('fares.breakEven', { trips: tripsToBreakEven(price, singleFare) })
      : undefined,
  });

  return (
    <>
      {quote && <DistanceHeading quote={quote} />}
      {quote?.pass && (
        <PriceCards
          second={monthly(quote.pass.secondMonthly, quote.fare?.fareSecond)}
          first={monthly(quote.pass.firstMonthly, quote.fare?.fareFirst)}
        />
      )}
      {quote && !quote.pass && <Note text={t('fares.noPass')} />}
      <Banner icon={Info} message={t('fares.indicative')} />
      <SlabTable marked={quote?.pass} />
    </>
  );
}
