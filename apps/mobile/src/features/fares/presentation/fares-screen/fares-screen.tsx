import { tariff } from '@jodi/railway/bundled/fares';
import { useState, type ReactNode } from 'react';
import { Screen } from '@/core/components/screen';
import { ScrollBody } from '@/core/components/scroll-body';
import { SegmentedControl } from '@/core/components/segmented-control';
import { useLocale } from '@/core/i18n/locale';
import { PairPicker, usePairChoice } from '@/features/station-picker';
import { PassTab } from './pass-tab';
import { SingleTab } from './single-tab';

const TABS = ['single', 'pass'] as const;

export function FaresScreen(): ReactNode {
  const { t } = useLocale();
  const choice = usePairChoice();
  const [tab, setTab] = useState<(typeof TABS)[number]>('single');
  const quote = choice.pair && tariff.quote(choice.pair);

  return (
    <Screen title={t('screens.fares')}>
      <ScrollBody>
        <PairPicker choice={choice} />
        <SegmentedControl
          label={t('screens.fares')}
          segments={TABS.map((value) => ({
            value,
            label: t(`fares.${value}`),
          }))}
          value={tab}
          onChange={setTab}
        />
        {tab === 'single' ? (
          <SingleTab quote={quote} hasPair={choice.pair !== undefined} />
        ) : (
          <PassTab quote={quote} />
        )}
      </ScrollBody>
    </Screen>
  );
}
