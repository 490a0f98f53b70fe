import type { Journey } from '@jodi/railway/journeys';
import type { StationPair } from '@jodi/railway/network';
import { runKey } from '@jodi/railway/runs';
import { dateAt, type TimeWindow } from '@jodi/railway/time';
import { useMemo, type ReactNode } from 'react';
import { Note } from '@/core/components/note';
import { SectionHeading } from '@/core/components/section-heading';
import { useLocale } from '@/core/i18n/locale';
import { ChangeOverBanner, ConnectionCard } from '@/features/journeys';
import type { Trains } from '@/features/trains';
import { timetableFor } from '../domain/timetable';
import { ScheduledRow } from './scheduled-row';

interface Props {
  pair: StationPair;
  window: TimeWindow;
  trains: Trains;
}

export function Journeys({
  pair,
  window: { start, end },
  trains,
}: Props): ReactNode {
  const { t } = useLocale();
  const { runsDuring } = trains;
  const { journeys, next } = useMemo(
    () => timetableFor(runsDuring, pair, { start, end }),
    [runsDuring, pair, start, end],
  );

  function renderJourney(journey: Journey): ReactNode {
    const { rides } = journey;
    const key = rides.map(({ run }) => runKey(run)).join();
    const row = { trains, day: dateAt(start) };
    return rides.length === 1 ? (
      <ScheduledRow key={key} {...row} ride={rides[0]} />
    ) : (
      <ConnectionCard
        key={key}
        journey={journey}
        renderRide={(ride) => (
          <ScheduledRow {...row} ride={ride} hasDivider={false} />
        )}
      />
    );
  }

  return (
    <>
      <ChangeOverBanner pair={pair} firstJourney={journeys[0] ?? next} />
      {journeys.map(renderJourney)}
      {journeys.length === 0 && (
        <Note text={t(next ? 'timetable.empty' : 'journeys.none')} />
      )}
      {next && <SectionHeading title={t('timetable.next')} />}
      {next && renderJourney(next)}
    </>
  );
}
