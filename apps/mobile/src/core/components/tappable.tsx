import { useState, type ReactNode } from 'react';
import {
  Animated,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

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
      duration: 200,
      useNativeDriver: Platform.OS !== 'web',
    }).start();

  return (
    <FadingPressable
      role="button"
      onPressIn={() => fadeTo(0.6)}
      onPressOut={() => fadeTo(1)}
      {...props}
      style={[style, { opacity }]}
    />
  );
}
