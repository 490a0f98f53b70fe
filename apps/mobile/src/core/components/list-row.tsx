import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '../theme/tokens';
import { themedStyles } from '../theme/use-colors';
import { useIsCramped } from '../theme/use-is-cramped';
import { Column, Row } from './layout';
import { Tappable } from './tappable';

interface Props {
  /** All that a screen reader says: the words of `trailing`, then the rest. */
  sentence: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
  onPress?: () => void;
  hasDivider?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An icon, a title over quiet lines, and a figure on the right. */
export function ListRow({
  sentence,
  leading,
  trailing,
  children,
  onPress,
  hasDivider = true,
  style,
}: Props): ReactNode {
  const styles = useStyles();
  // With large type the figure takes a line of its own, and so stays whole.
  const isStacked = useIsCramped() && trailing !== undefined;
  const rowStyle = [
    styles.row,
    isStacked && styles.wrapped,
    hasDivider && styles.divider,
    style,
  ];
  const content = isStacked ? (
    <>
      {leading}
      <Column grow style={styles.trailing}>
        {trailing}
      </Column>
      <View style={styles.ownLine}>{children}</View>
    </>
  ) : (
    <>
      {leading}
      <Row grow gap="m" style={styles.figureFirst}>
        {trailing && (
          <View style={[styles.trailing, styles.narrow]}>{trailing}</View>
        )}
        <Column grow>{children}</Column>
      </Row>
    </>
  );

  return onPress ? (
    <Tappable aria-label={sentence} style={rowStyle} onPress={onPress}>
      {content}
    </Tappable>
  ) : (
    <View accessible role="group" aria-label={sentence} style={rowStyle}>
      {content}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.m,
    paddingVertical: space.m,
  },
  wrapped: { flexWrap: 'wrap' },
  divider: { borderBottomWidth: 1, borderColor: colors.hairline },
  trailing: { alignItems: 'flex-end' },
  narrow: { maxWidth: '38%' },
  figureFirst: { flexDirection: 'row-reverse' },
  ownLine: { width: '100%' },
}));
