import type { StationPair } from '@jodi/railway/network';
import { runKey, type Ride } from '@jodi/railway/runs';
import { useMemo, type ReactNode } from 'react';
import { Note } from '@/core/components/note';
import { Section } from '@/core/components/section';
import { FeedStamp } from '@/core/feed/feed-stamp';
import { useLocale } from '@/core/i18n/locale';
import { FareStrip } from '@/features/fares';
import {
  ChangeOverBanner,
  ConnectionCard,
  nextJourneys,
  outlookFor,
} from '@/features/journeys';
import { formatEmptyMessage, RideRow, type Trains } from '@/features/trains';

interface Props {
  pair: StationPair;
  trains: Trains;
}

export function Results({ pair, trains }: Props): ReactNode {
  const { t } = useLocale();
  const { feed, now, runsDuring } = trains;
  const outlook = useMemo(
    () => outlookFor(runsDuring, pair, now),
    [runsDuring, pair, now],
  );
  const { atPlatform, running, later, connections } = outlook;
  const ways = nextJourneys(outlook, now);
  const hasDirect = ways.length > connections.length;
  const stamp = <FeedStamp feed={feed} now={now} />;
  const row = (ride: Ride): ReactNode => (
    <RideRow key={runKey(ride.run)} ride={ride} trains={trains} />
  );

  return (
    <>
      <ChangeOverBanner pair={pair} firstJourney={ways[0]} />
      {atPlatform.length > 0 && (
        <Section title={t('trains.atPlatform')}>{atPlatform.map(row)}</Section>
      )}
      {(hasDirect || ways.length === 0) && (
        <Section title={t('live.running')} aside={stamp}>
          {running.length > 0 ? (
            running.map(row)
          ) : (
            <Note text={formatEmptyMessage(t, trains, t('live.noneRunning'))} />
          )}
        </Section>
      )}
      {connections.length > 0 && (
        <Section
          title={t(hasDirect ? 'live.soonerWithChange' : 'live.withChange')}
          aside={!hasDirect && stamp}
        >
          {connections.map((journey) => (
            <ConnectionCard
              key={runKey(journey.rides[0].run)}
              journey={journey}
              renderRide={(ride) => (
                <RideRow ride={ride} trains={trains} hasDivider={false} />
              )}
            />
          ))}
        </Section>
      )}
      {later.length > 0 && (
        <Section title={t('live.later')}>{later.map(row)}</Section>
      )}
      {ways.length === 0 && <Note text={t('journeys.none')} />}
      <FareStrip pair={pair} />
    </>
  );
}
