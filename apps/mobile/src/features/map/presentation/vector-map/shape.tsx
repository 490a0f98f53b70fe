import type { ReactNode } from 'react';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';
import type { Spot } from '../../domain/plane';

/** How the plane lies in the view, frame by frame. */
export interface Projection {
  /** In points from the top left corner. */
  origin: DerivedValue<Spot>;
  scale: DerivedValue<number>;
}

interface Props extends Pick<PathProps, 'fill' | 'stroke' | 'strokeWidth'> {
  spots: readonly Spot[];
  projection: Projection;
}

const MovingPath = Animated.createAnimatedComponent(Path);

/** Traced afresh at each scale rather than stretched, so it is always crisp. */
export function Shape({
  spots,
  projection: { origin, scale },
  ...paint
}: Props): ReactNode {
  // The steps are relative, which leaves a pan only the first move to change.
  const steps = useDerivedValue(() => {
    const tenths = scale.get() * 10;
    let last = { x: 0, y: 0 };
    return spots
      .map((spot) => {
        const from = last;
        last = {
          x: Math.round(spot.x * tenths),
          y: Math.round(spot.y * tenths),
        };
        return `${(last.x - from.x) / 10} ${(last.y - from.y) / 10}`;
      })
      .join(' ');
  });
  const outline = useAnimatedProps(() => ({
    d: `M${origin.get().x} ${origin.get().y}m${steps.get()}`,
  }));

  return (
    <MovingPath
      animatedProps={outline}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      {...paint}
    />
  );
}
