import Clock from 'lucide-react-native/icons/clock';
import { network } from '@jodi/railway/bundled/network';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '@/core/components/empty-state';
import { Note } from '@/core/components/note';
import { Screen } from '@/core/components/screen';
import { ScrollBody } from '@/core/components/scroll-body';
import { Section } from '@/core/components/section';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { formatDate } from '@/core/i18n/time-phrases';
import { PairPicker, usePairChoice } from '@/features/station-picker';
import { OldTimetableBanner, useTrains } from '@/features/trains';
import {
  formFor,
  windowOf,
  withTime,
  type WindowChoice,
} from '../domain/window-form';
import { DayPicker } from './day-picker';
import { Journeys } from './journeys';
import { WindowFields } from './window-fields';

export function TimetableScreen(): ReactNode {
  const { t } = useLocale();
  const trains = useTrains();
  const stations = usePairChoice();
  const [choice, setChoice] = useState<WindowChoice>({});
  const { now } = trains;
  const form = formFor(choice, now);
  const window = windowOf(form);
  const validFrom = t('timetable.validFrom', {
    date: formatDate(t, network.meta.validFrom),
  });

  return (
    <Screen title={t('screens.timetable')}>
      <ScrollBody>
        <PairPicker choice={stations} />
        <DayPicker
          value={form.date}
          now={now}
          onChange={(date) => setChoice({ ...choice, date })}
        />
        <WindowFields
          form={form}
          onTime={(change) => setChoice(withTime(choice, change, now))}
          onNextDay={(endsNextDay) =>
            setChoice({ ...choice, date: form.date, endsNextDay })
          }
        />
        <OldTimetableBanner trains={trains} />
        {typeof window === 'string' ? (
          <Note isError text={t(`timetable.${window}`)} />
        ) : (
          <Section
            title={t('timetable.trains')}
            aside={
              <Text size="caption" color="muted">
                {validFrom}
              </Text>
            }
          >
            {stations.pair ? (
              <Journeys pair={stations.pair} window={window} trains={trains} />
            ) : (
              <EmptyState icon={Clock} message={t('timetable.prompt')} />
            )}
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
}
