import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import type { Spot } from '../../domain/plane';

interface Props extends Pick<ViewProps, 'children' | 'testID'> {
  at: Spot;
  scale: DerivedValue<number>;
}

/** Keeps its children centred on a place, and the same size at any scale. */
export function Pin({ at: { x, y }, scale, ...props }: Props): ReactNode {
  const place = useAnimatedStyle(() => ({
    transform: [
      { translateX: x * scale.get() },
      { translateY: y * scale.get() },
    ],
  }));
  return <Animated.View {...props} style={[styles.pin, place]} />;
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    width: 0,
    height: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
