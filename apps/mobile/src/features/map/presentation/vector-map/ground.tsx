import { memo, type ReactNode } from 'react';
import Svg from 'react-native-svg';
import { useColors } from '@/core/theme/use-colors';
import { LAKE } from '../../domain/lines';
import type { Scene } from '../../domain/scene';
import { lineColor } from '../marks/colors';
import { Shape, type Projection } from './shape';

interface Props extends Pick<Scene, 'layout' | 'highlight'> {
  projection: Projection;
}

/** Hussain Sagar and the routes. */
export const Ground = memo(function Ground({
  layout,
  highlight,
  projection,
}: Props): ReactNode {
  const colors = useColors();
  return (
    <Svg width="100%" height="100%">
      <Shape
        spots={LAKE}
        projection={projection}
        fill={colors.water}
        stroke={colors.water}
        strokeWidth={2}
      />
      {layout.lines.map(({ routeId, spots }) => (
        <Shape
          key={routeId}
          spots={spots}
          projection={projection}
          stroke={lineColor(colors, routeId, highlight)}
          strokeWidth={layout.lineWidth}
        />
      ))}
    </Svg>
  );
});
