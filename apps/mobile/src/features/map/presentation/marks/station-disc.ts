import type { ViewStyle } from 'react-native';
import type { Colors } from '@/core/theme/tokens';
import { routeColor } from '@/features/stations';
import type { Highlight } from '../../domain/scene';
import type { StationMark } from '../../domain/station-marks';
import { bandColor } from './colors';

const round = (radius: number): ViewStyle => ({
  width: radius * 2,
  height: radius * 2,
  borderRadius: radius,
});

/** A ring in its routes' colours or, once a station is chosen, its reach's. */
export function stationDisc(
  colors: Colors,
  {
    stationId,
    routeIds,
    radius,
  }: Pick<StationMark, 'stationId' | 'routeIds' | 'radius'>,
  highlight: Highlight,
): ViewStyle {
  if (stationId === highlight.stationId) {
    return {
      ...round(radius + 2),
      borderWidth: (radius + 2) * 0.6,
      borderColor: colors.text,
      backgroundColor: colors.background,
    };
  }
  if (highlight.reach) {
    return {
      ...round(radius + 1),
      borderWidth: 1,
      borderColor: colors.onReach,
      backgroundColor: colors[bandColor(highlight.reach.get(stationId)?.band)],
    };
  }

  const quarter = (place: number): string =>
    colors[
      routeColor(routeIds[Math.floor((place * routeIds.length) / 4)] ?? '')
    ];
  return {
    ...round(radius),
    borderWidth: radius < 10 ? 2 : 3,
    borderTopColor: quarter(0),
    borderRightColor: quarter(1),
    borderBottomColor: quarter(2),
    borderLeftColor: quarter(3),
    backgroundColor: colors.background,
  };
}
