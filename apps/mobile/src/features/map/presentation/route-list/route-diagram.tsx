import type { Route } from '@jodi/railway/network';
import { runKey } from '@jodi/railway/runs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/core/components/layout';
import { Tappable } from '@/core/components/tappable';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { line, sentence } from '@/core/i18n/phrases';
import { formatDuration } from '@/core/i18n/time-phrases';
import { space, TOUCH_SIZE } from '@/core/theme/tokens';
import { RouteRail, stationName } from '@/features/stations';
import {
  direction,
  formatLiveStatus,
  whereabouts,
  type Trains,
} from '@/features/trains';
import { diagramOf, type DiagramRow } from '../../domain/diagram';
import type { Selection } from '../map-screen/use-selection';
import { BandTag } from '../marks/band-tag';
import { TrainBadge } from '../marks/train-badge';

interface Props {
  route: Route;
  trains: Trains;
  selection: Selection;
}

type RowProps<Key extends string> = Props &
  Extract<DiagramRow, Record<Key, unknown>>;

/** A route as a straight line, with its stations and the trains between them. */
export function RouteDiagram(props: Props): ReactNode {
  return diagramOf(props.route, props.selection.runs).map((row) =>
    'run' in row ? (
      <TrainRow key={runKey(row.run)} {...props} {...row} />
    ) : (
      <StationRow key={row.stationId} {...props} {...row} />
    ),
  );
}

function StationRow({
  route,
  stationId,
  selection: { highlight, choose },
}: RowProps<'stationId'>): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const name = stationName(locale, stationId);
  const arrival = highlight.reach?.get(stationId);
  const duration = arrival && formatDuration(t, arrival.minutes);
  return (
    <Tappable
      aria-label={sentence(name, duration && t('map.thereIn', { duration }))}
      style={styles.row}
      onPress={() => choose({ stationId })}
    >
      <RouteRail route={route} stationId={stationId} />
      <Row grow wrap spread style={styles.words}>
        <Text bold={stationId === highlight.stationId}>{name}</Text>
        {duration && (
          <BandTag band={arrival.band} text={duration} style={styles.tag} />
        )}
      </Row>
    </Tappable>
  );
}

function TrainRow({
  route,
  run,
  isGoingDown,
  trains,
  selection,
}: RowProps<'run'>): ReactNode {
  const locale = useLocale();
  const title = line(run.trainNo, direction(locale, run));
  const status = formatLiveStatus(locale.t, trains, run);
  return (
    <Tappable
      aria-label={sentence(
        title,
        whereabouts(locale, run, trains.now),
        status.text,
      )}
      style={styles.row}
      onPress={() => selection.choose({ run })}
    >
      <RouteRail route={route}>
        <View style={styles.onRail}>
          <TrainBadge
            run={run}
            heading={isGoingDown ? 180 : 0}
            isChosen={run === selection.highlight.run}
          />
        </View>
      </RouteRail>
      <Column grow style={styles.words}>
        <Text size="caption">{title}</Text>
        <Text bold size="caption" color={status.color}>
          {status.text}
        </Text>
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: TOUCH_SIZE,
  },
  words: { paddingVertical: space.s },
  tag: {
    paddingVertical: 2,
    paddingHorizontal: space.s,
    borderRadius: space.s,
  },
  onRail: { zIndex: 1, marginVertical: -space.m },
});
