import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { useColors } from '@/core/theme/use-colors';
import type { Box } from '../../domain/plane';
import type { Scene } from '../../domain/scene';
import { stationDisc } from '../marks/station-disc';
import { StationLabel } from '../marks/station-label';
import { Pin } from './pin';

interface Props extends Omit<Scene, 'trains'> {
  scale: DerivedValue<number>;
}

const OPEN_WATER = { x: 0, y: 0, widthKm: 1.6 };
const LAKE_NAMED_FROM_SCALE = 45;

function over({ x, y, width, height }: Box): ViewStyle {
  return {
    position: 'absolute',
    left: x - width / 2,
    top: y - height / 2,
    width,
  };
}

/** The stations, and the names that there is room for. */
export const Places = memo(function Places({
  layout,
  labels,
  highlight,
  scale,
}: Props): ReactNode {
  const { t } = useLocale();
  const colors = useColors();
  return (
    <>
      {layout.scale >= LAKE_NAMED_FROM_SCALE && (
        <Pin at={OPEN_WATER} scale={scale}>
          <View style={{ width: OPEN_WATER.widthKm * layout.scale }}>
            <Text centered size="mapLabel" color="onWater" style={styles.lake}>
              {t('map.lake')}
            </Text>
          </View>
        </Pin>
      )}
      {layout.stations.map(({ stationId, isMajor, ...place }) => {
        const label = labels.get(stationId);
        return (
          label && (
            <Pin key={stationId} at={place} scale={scale}>
              <View testID={`label-${stationId}`} style={over(label)}>
                <StationLabel
                  stationId={stationId}
                  isMajor={isMajor}
                  minutes={highlight.reach?.get(stationId)?.minutes}
                />
              </View>
            </Pin>
          )
        );
      })}
      {[...layout.stations].reverse().map((station) => (
        <Pin key={station.stationId} at={station} scale={scale}>
          <View
            testID={`station-${station.stationId}`}
            style={stationDisc(colors, station, highlight)}
          />
        </Pin>
      ))}
    </>
  );
});

const styles = StyleSheet.create({ lake: { flexShrink: 0 } });
