import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/core/components/card';
import { Row } from '@/core/components/layout';
import { StatusText } from '@/core/components/status-text';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { line, sentence } from '@/core/i18n/phrases';
import { space } from '@/core/theme/tokens';
import { outlookFor } from '@/features/journeys';
import { SavedRouteName, type SavedRoute } from '@/features/saved-routes';
import { pairName, pairParams } from '@/features/stations';
import type { Trains } from '@/features/trains';
import { describeNextTrain } from './next-train';

interface Props {
  route: SavedRoute;
  trains: Trains;
  /** The rider's first route is drawn large. */
  isFirst: boolean;
}

export function RouteCard({ route, trains, isFirst }: Props): ReactNode {
  const locale = useLocale();
  const { runsDuring, now } = trains;
  const outlook = useMemo(
    () => outlookFor(runsDuring, route, now),
    [runsDuring, route, now],
  );
  const next = describeNextTrain(locale, outlook, trains);
  const detail = next?.detail ?? locale.t('journeys.none');
  const following = isFirst && next?.following;

  return (
    <Card
      look={isFirst ? 'brand' : 'filled'}
      aria-label={sentence(
        route.label,
        pairName(locale, route),
        next?.time,
        next?.when,
        next?.status.text,
        detail,
        next?.cancellations,
        following,
      )}
      onPress={() =>
        router.push({ pathname: '/live', params: pairParams(route) })
      }
    >
      <SavedRouteName route={route} />
      <Row wrap spread style={isFirst && styles.spaced}>
        <View style={styles.train}>
          {isFirst && next?.when && (
            <Text bold size="headline">
              {next.when}
            </Text>
          )}
          <Text size="detail" color="muted">
            {line(detail, !isFirst && next?.when)}
          </Text>
        </View>
        {next && (
          <View style={styles.time}>
            <Text bold size="title" color={next.when ? 'text' : 'muted'}>
              {next.time}
            </Text>
            <StatusText {...next.status} />
          </View>
        )}
      </Row>
      {next?.cancellations && (
        <Text bold size="detail" color="danger">
          {next.cancellations}
        </Text>
      )}
      {following && (
        <Text size="detail" color="muted">
          {following}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  spaced: { marginVertical: space.xs },
  train: { flexShrink: 1 },
  time: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' },
});
