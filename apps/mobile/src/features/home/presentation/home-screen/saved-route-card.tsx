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
import { useIsCramped } from '@/core/theme/use-is-cramped';
import { outlookFor } from '@/features/journeys';
import { SavedRouteName, type SavedRoute } from '@/features/saved-routes';
import { pairParams, stationName } from '@/features/stations';
import type { Trains } from '@/features/trains';
import { describeNextTrain } from './next-train';

interface Props {
  route: SavedRoute;
  trains: Trains;
  /** The first route shows more detail, and its countdown as a headline. */
  isFirst: boolean;
}

export function SavedRouteCard({ route, trains, isFirst }: Props): ReactNode {
  const locale = useLocale();
  const isCramped = useIsCramped();
  const { runsDuring, now } = trains;
  const outlook = useMemo(
    () => outlookFor(runsDuring, route, now),
    [runsDuring, route, now],
  );
  const { time, when, status, detail, place, following, cancellations } =
    describeNextTrain(locale, outlook, trains);

  const stations = `${stationName(locale, route.fromId)} → ${stationName(locale, route.toId)}`;
  const isLarge = isFirst && when !== undefined;
  const lead = isLarge ? when : line(detail, when);
  const footnotes = isFirst ? [line(isLarge && detail, place), following] : [];

  return (
    <Card
      look={isLarge ? 'brand' : 'filled'}
      aria-label={sentence(
        route.label,
        stations,
        lead,
        time,
        status?.text,
        ...footnotes,
        cancellations,
      )}
      onPress={() =>
        router.push({ pathname: '/live', params: pairParams(route) })
      }
    >
      {isLarge && <SavedRouteName route={route} />}
      <Row wrap={isCramped} style={isLarge && styles.spaced}>
        <View style={styles.lead}>
          {!isLarge && <SavedRouteName route={route} />}
          <Text
            bold={isLarge}
            size={isLarge ? 'headline' : 'detail'}
            color={isLarge ? 'text' : 'muted'}
          >
            {lead}
          </Text>
        </View>
        {status && (
          <View style={[styles.time, !isCramped && styles.narrow]}>
            <Text bold size="title" color={when ? 'text' : 'muted'}>
              {time}
            </Text>
            <StatusText {...status} />
          </View>
        )}
      </Row>
      {footnotes.map(
        (text) =>
          text && (
            <Text key={text} size="detail" color="muted">
              {text}
            </Text>
          ),
      )}
      {cancellations && (
        <Text bold size="detail" color="danger">
          {cancellations}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  spaced: { marginVertical: space.xs },
  lead: { flexShrink: 1 },
  time: { alignItems: 'flex-end', maxWidth: '100%', marginLeft: 'auto' },
  narrow: { maxWidth: '45%' },
});
