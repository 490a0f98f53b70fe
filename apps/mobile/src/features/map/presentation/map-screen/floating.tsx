import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius } from '@/core/theme/tokens';
import { themedStyles } from '@/core/theme/use-colors';

export const SHADOW = '0 2px 14px #00000024';

/** A surface that lies over the map. */
export function Floating({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.surface, style]} />;
}

const useStyles = themedStyles((colors) => ({
  surface: {
    borderRadius: radius.control,
    backgroundColor: colors.background,
    boxShadow: SHADOW,
    pointerEvents: 'auto',
  },
}));
