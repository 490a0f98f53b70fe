import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space } from '../theme/tokens';
import { themedStyles } from '../theme/use-colors';
import { Tappable } from './tappable';

interface Props extends Pick<ViewProps, 'style' | 'children' | 'aria-label'> {
  look?: 'filled' | 'brand' | 'outlined';
  /** Makes the whole card a button. */
  onPress?: () => void;
}

export function Card({
  look = 'filled',
  style,
  onPress,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[look], style];
  return onPress ? (
    <Tappable {...props} style={cardStyle} onPress={onPress} />
  ) : (
    <View
      {...props}
      {...(props['aria-label'] && { accessible: true, role: 'group' })}
      style={cardStyle}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: space.l, borderRadius: radius.card },
  filled: { backgroundColor: colors.card },
  brand: { backgroundColor: colors.brandTint },
  outlined: { borderWidth: 1, borderColor: colors.hairline },
}));
