import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { pressFade } from '../theme/tokens';
import type { TappableProps } from './tappable';

/** Fades by a CSS transition, since `Animated` would render each frame. */
export function Tappable({ style, ...props }: TappableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [styles.fading, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  fading: {
    transitionProperty: 'opacity',
    transitionDuration: `${pressFade.durationMs}ms`,
  },
  pressed: { opacity: pressFade.opacity },
});
