import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../theme/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
}

/** Children one above another. */
export function Column({
  gap = 'none',
  grow,
  style,
  ...props
}: Props): ReactNode {
  return (
    <View
      {...props}
      style={[{ gap: space[gap] }, grow && styles.grow, style]}
    />
  );
}

interface RowProps extends Props {
  wrap?: boolean;
  /** Pushes the children to the two ends. */
  spread?: boolean;
}

/** Children side by side, centred on one line. */
export function Row({
  gap = 's',
  grow,
  wrap,
  spread,
  style,
  ...props
}: RowProps): ReactNode {
  return (
    <View
      {...props}
      style={[
        styles.row,
        { columnGap: space[gap] },
        grow && styles.grow,
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  grow: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
