import { isOutdated, type Run } from '@jodi/railway/runs';
import TrainFront from 'lucide-react-native/icons/train-front';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon } from '@/core/components/icon';
import { tint } from '@/core/theme/tokens';
import { useColors } from '@/core/theme/use-colors';
import { routeColor } from '@/features/stations';
import { TRAIN_RADIUS } from '../../domain/scene';

interface Props {
  run: Run;
  heading: number;
  isChosen: boolean;
  /** Scales the drawing but not its layout box. Default: 1. */
  scale?: number;
}

const SIZE = 46;
const DROP = `M0 -19 L9.3 -7.6 A${TRAIN_RADIUS} ${TRAIN_RADIUS} 0 1 1 -9.3 -7.6 Z`;

/** A train in its route's colour, or grey, pointing the way it goes. */
export const TrainBadge = memo(function TrainBadge({
  run,
  heading,
  isChosen,
  scale = 1,
}: Props): ReactNode {
  const colors = useColors();
  const color = colors[isOutdated(run) ? 'outline' : routeColor(run.routeId)];
  return (
    <View style={styles.badge}>
      <Svg
        viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}
        style={StyleSheet.absoluteFill}
      >
        {isChosen && <Circle r={SIZE / 2} fill={tint(color)} />}
        <Path
          d={DROP}
          transform={`rotate(${heading}) scale(${scale})`}
          fill={color}
          stroke={colors.background}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <Icon icon={TrainFront} size={14 * scale} color="background" />
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
