import type { Station } from '@jodi/railway/network';
import { runKey, type Run } from '@jodi/railway/runs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/core/components/button';
import { Note } from '@/core/components/note';
import { Section } from '@/core/components/section';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { line } from '@/core/i18n/phrases';
import { stationName } from '@/features/stations';
import { RideRow, type Trains } from '@/features/trains';
import { groupByDirection, ridesFrom } from '../../domain/departures';
import { routesAt } from '../../domain/lanes';
import type { Choice } from '../../domain/scene';
import { RouteKey } from '../marks/route-key';
import { Page, type PageActions } from './page';

interface Props extends PageActions {
  station: Station;
  trains: Trains;
  runs: readonly Run[];
  onChoose: (choice: Choice) => void;
}

export function StationPage({
  station,
  trains,
  runs,
  onChoose,
  ...actions
}: Props): ReactNode {
  const locale = useLocale();
  const { t, local } = locale;
  const ways = groupByDirection(ridesFrom(runs, station.id), trains.now);

  return (
    <Page
      {...actions}
      title={local(station.names)}
      subtitle={
        <Text size="caption" color="muted">
          {line(
            station.code,
            station.hasTicketMachine && t('map.ticketMachine'),
          )}
        </Text>
      }
    >
      <RouteKey routes={routesAt(station.id)} size="caption" />
      <Button
        look="filled"
        label={t('map.setAsFrom')}
        onPress={() =>
          router.push({ pathname: '/live', params: { from: station.id } })
        }
      />
      {ways.map(({ towardsId, rides }) => (
        <Section
          key={towardsId}
          title={t('map.via', { station: stationName(locale, towardsId) })}
        >
          {rides.map((ride) => (
            <RideRow
              key={runKey(ride.run)}
              ride={ride}
              trains={trains}
              onPress={() => onChoose(ride)}
            />
          ))}
        </Section>
      ))}
      {ways.length === 0 && <Note text={t('map.noTrains')} />}
    </Page>
  );
}
