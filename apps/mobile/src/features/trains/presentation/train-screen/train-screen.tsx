import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState } from '@/core/components/empty-state';
import { Screen } from '@/core/components/screen';
import { ScrollBody } from '@/core/components/scroll-body';
import { useLocale } from '@/core/i18n/locale';
import { useLinkCode, useLinkParam } from '@/core/navigation/use-link-param';
import { findRun } from '../../domain/find-run';
import { formatEmptyMessage } from '../empty-message';
import { StopTimeline } from '../stop-timeline/stop-timeline';
import { TrainsBanner } from '../trains-banner';
import { useTrains } from '../use-trains';
import { RunSummary } from './run-summary';
import { ShareButton } from './share-button';

const LONGEST_TRAIN_NO = 10;

export function TrainScreen(): ReactNode {
  const { t } = useLocale();
  const trains = useTrains();
  const { feed, now, runsDuring } = trains;
  const trainNo = useLinkCode('trainNo')?.slice(0, LONGEST_TRAIN_NO) ?? '';
  const pair = { fromId: useLinkCode('from'), toId: useLinkCode('to') };
  const run = findRun(runsDuring, { trainNo, date: useLinkParam('date') }, now);

  return (
    <Screen
      title={t('trains.title', { trainNo })}
      parent="/"
      isLoading={feed.isFetching}
      tools={run && <ShareButton run={run} trains={trains} toId={pair.toId} />}
    >
      <ScrollBody onRefresh={feed.refresh}>
        <TrainsBanner trains={trains} />
        {run ? (
          <>
            <RunSummary run={run} trains={trains} />
            <StopTimeline run={run} now={now} pair={pair} />
          </>
        ) : (
          <EmptyState
            icon={SearchX}
            message={formatEmptyMessage(t, trains, t('trains.unknown'))}
            action={{
              label: t('screens.timetable'),
              onPress: () => router.replace('/timetable'),
            }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
