import { memo, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { useColors } from '@/core/theme/use-colors';
import type { Box } from '../../domain/plane';
import type { Scene } from '../../domain/scene';
import { stationDisc } from '../marks/station-disc';
import { StationLabel } from '../marks/station-label';
import { Pin } from './pin';

type Props = Omit<Scene, 'trains'>;

const OPEN_WATER = { x: 0, y: 0 };
const LAKE_NAME: Box = { x: 0, y: 0, width: 240, height: 16 };
const LAKE_NAMED_FROM_SCALE = 53;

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
}: Props): ReactNode {
  const { t } = useLocale();
  const colors = useColors();
  return (
    <>
      {layout.scale >= LAKE_NAMED_FROM_SCALE && (
        <Pin at={OPEN_WATER}>
          <View style={over(LAKE_NAME)}>
            <Text centered size="mapLabel" color="onWater">
              {t('map.lake')}
            </Text>
          </View>
        </Pin>
      )}
      {layout.stations.map(({ stationId, isMajor, ...place }) => {
        const label = labels.get(stationId);
        return (
          label && (
            <Pin key={stationId} at={place}>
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
        <Pin key={station.stationId} at={station}>
          <View
            testID={`station-${station.stationId}`}
            style={stationDisc(colors, station, highlight)}
          />
        </Pin>
      ))}
    </>
  );
});
