import { isOutdated, runKey } from '@jodi/railway/runs';
import { Fragment, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Polyline } from 'react-native-maps';
import { useLocale } from '@/core/i18n/locale';
import { space } from '@/core/theme/tokens';
import { useColors } from '@/core/theme/use-colors';
import { coordinateOf } from '../../domain/region';
import type { Scene } from '../../domain/scene';
import type { MapViewProps } from '../map-view';
import { lineColor } from '../marks/colors';
import { stationDisc } from '../marks/station-disc';
import { StationLabel } from '../marks/station-label';
import { TrainBadge } from '../marks/train-badge';
import { DrawnMarker } from './drawn-marker';

type Pressable = Pick<MapViewProps, 'onPress'>;

export const RouteLines = memo(function RouteLines({
  layout,
  highlight,
}: Pick<Scene, 'layout' | 'highlight'>): ReactNode {
  const colors = useColors();
  return layout.lines.map(({ routeId, spots }) => (
    <Polyline
      key={routeId}
      coordinates={spots.map(coordinateOf)}
      strokeColor={lineColor(colors, routeId, highlight)}
      strokeWidth={layout.lineWidth}
    />
  ));
});

export const StationMarkers = memo(function StationMarkers({
  layout,
  labels,
  highlight,
  onPress,
}: Omit<Scene, 'trains'> & Pressable): ReactNode {
  const { language } = useLocale();
  const colors = useColors();
  return layout.stations.map((station) => {
    const { stationId, isMajor } = station;
    const disc = stationDisc(colors, station, highlight);
    const label = labels.get(stationId);
    const minutes = highlight.reach?.get(stationId)?.minutes;
    const press = (): void => onPress(station);
    return (
      <Fragment key={stationId}>
        <DrawnMarker
          identifier={stationId}
          at={station}
          zIndex={2}
          look={disc}
          onPress={press}
        >
          <View style={[disc, styles.roomForThumb]} />
        </DrawnMarker>
        {label && (
          <DrawnMarker
            at={station}
            box={label}
            zIndex={1}
            look={[language, minutes]}
            onPress={press}
          >
            <StationLabel
              stationId={stationId}
              isMajor={isMajor}
              minutes={minutes}
            />
          </DrawnMarker>
        )}
      </Fragment>
    );
  });
});

export function TrainMarkers({
  layout: { trainScale },
  trains,
  highlight,
  onPress,
}: Omit<Scene, 'labels'> & Pressable): ReactNode {
  return trains.map((train) => {
    const { run, heading } = train;
    const isChosen = run === highlight.run;
    return (
      <DrawnMarker
        key={runKey(run)}
        identifier={run.trainNo}
        at={train}
        zIndex={3}
        look={[heading, trainScale, isChosen, isOutdated(run)]}
        onPress={() => onPress(train)}
      >
        <TrainBadge
          run={run}
          heading={heading}
          scale={trainScale}
          isChosen={isChosen}
        />
      </DrawnMarker>
    );
  });
}

const styles = StyleSheet.create({ roomForThumb: { margin: space.s } });
