import { useState, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { pressFade } from '../theme/tokens';

export interface TappableProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const FadingPressable = Animated.createAnimatedComponent(Pressable);

/** A button that fades while it is pressed. */
export function Tappable({ style, ...props }: TappableProps): ReactNode {
  const [opacity] = useState(() => new Animated.Value(1));
  const fadeTo = (toValue: number): void =>
    Animated.timing(opacity, {
      toValue,
      duration: pressFade.durationMs,
      useNativeDriver: true,
    }).start();

  return (
    <FadingPressable
      role="button"
      onPressIn={() => fadeTo(pressFade.opacity)}
      onPressOut={() => fadeTo(1)}
      {...props}
      style={[style, { opacity }]}
    />
  );
}
