import type { ScheduledTrip } from '@jodi/railway/network';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/core/components/card';
import { SectionHeading } from '@/core/components/section-heading';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { sentence } from '@/core/i18n/phrases';
import { radius, space } from '@/core/theme/tokens';
import { stationName } from '@/features/stations';
import type { Direction } from '../domain/directions';

export function DirectionTrains({ towardsId, trips }: Direction): ReactNode {
  const locale = useLocale();
  const station = stationName(locale, towardsId);
  return (
    <>
      <SectionHeading title={locale.t('routes.trainsTowards', { station })} />
      <View style={styles.chips}>
        {trips.map((trip) => (
          <TrainChip key={trip.trainNo} {...trip} />
        ))}
      </View>
    </>
  );
}

function TrainChip({ trainNo, stops: [origin] }: ScheduledTrip): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const start =
    origin &&
    t('routes.startsFrom', {
      time: origin.dep,
      station: stationName(locale, origin.stationId),
    });
  return (
    <Card
      aria-label={sentence(t('trains.title', { trainNo }), start)}
      style={styles.chip}
      onPress={() => router.push(`/train/${trainNo}`)}
    >
      <Text bold size="detail">
        {trainNo}
      </Text>
      <Text size="caption" color="muted">
        {origin?.dep}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  chip: {
    minWidth: 76,
    alignItems: 'center',
    padding: space.s,
    borderRadius: radius.block,
  },
});
