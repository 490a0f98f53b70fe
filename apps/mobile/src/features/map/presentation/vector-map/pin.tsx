import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Spot } from '../../domain/plane';
import type { Projection } from './shape';

// So that an offset of 1% is 1 km.
const LAYER_SIZE_KM = 100;

interface LayerProps extends PropsWithChildren {
  projection: Projection;
}

/** The parent of every `Pin`. Moving and resizing it positions them all. */
export function PinLayer({
  projection: { origin, scale },
  children,
}: LayerProps): ReactNode {
  const offset = useAnimatedStyle(() => ({
    transform: [{ translateX: origin.get().x }, { translateY: origin.get().y }],
  }));
  // Separate from `offset`, so that a pan needs no layout.
  const size = useAnimatedStyle(() => ({
    width: LAYER_SIZE_KM * scale.get(),
    height: LAYER_SIZE_KM * scale.get(),
  }));
  return (
    <Animated.View style={[styles.layer, offset, size]}>
      {children}
    </Animated.View>
  );
}

interface PinProps extends Pick<ViewProps, 'children' | 'testID'> {
  at: Spot;
}

/** Keeps its children centred on `at`, and the same size at any scale. */
export function Pin({ at: { x, y }, ...props }: PinProps): ReactNode {
  return (
    <View {...props} style={[styles.pin, { left: `${x}%`, top: `${y}%` }]} />
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  pin: {
    position: 'absolute',
    width: 0,
    height: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
