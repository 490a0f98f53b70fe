import TrainFront from 'lucide-react-native/icons/train-front';
import { useState, type ReactNode } from 'react';
import { Button } from '@/core/components/button';
import { Deferred } from '@/core/components/deferred';
import { EmptyState } from '@/core/components/empty-state';
import { Column, Row } from '@/core/components/layout';
import { Screen } from '@/core/components/screen';
import { ScrollBody } from '@/core/components/scroll-body';
import { useLocale } from '@/core/i18n/locale';
import { LanguageToggle } from '@/features/preferences';
import { StarButton } from '@/features/saved-routes';
import { PairPicker, usePairChoice } from '@/features/station-picker';
import { TrainsBanner, useTrains } from '@/features/trains';
import { Results } from './results';

export function LiveStatusScreen(): ReactNode {
  const { t } = useLocale();
  const trains = useTrains();
  const choice = usePairChoice();
  const { pair } = choice;
  // A link or the last trip shows at once; a new pick waits for Show.
  const [isShown, setIsShown] = useState(true);

  function show(): void {
    setIsShown(true);
    void trains.feed.refresh();
  }

  return (
    <Screen
      title={t('live.title')}
      tools={<LanguageToggle />}
      isLoading={trains.feed.isFetching}
    >
      <ScrollBody onRefresh={trains.feed.refresh}>
        <PairPicker choice={choice} onPick={() => setIsShown(false)} />
        <Row>
          <Column grow>
            <Button
              look="filled"
              label={t('live.show')}
              disabled={!pair}
              onPress={show}
            />
          </Column>
          <StarButton pair={pair} />
        </Row>
        <TrainsBanner trains={trains} />
        {pair && isShown ? (
          <Deferred key={`${pair.fromId} ${pair.toId}`}>
            <Results pair={pair} trains={trains} />
          </Deferred>
        ) : (
          <EmptyState icon={TrainFront} message={t('live.prompt')} />
        )}
      </ScrollBody>
    </Screen>
  );
}
