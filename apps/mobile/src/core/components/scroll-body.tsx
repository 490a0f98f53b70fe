import type { ReactNode } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../feed/use-pull-to-refresh';
import { COLUMN_WIDTH, space } from '../theme/tokens';
import { Column } from './layout';
import { useKeyboardInset } from './use-keyboard-inset';

interface Props {
  /** Lets the rider pull to refresh. */
  onRefresh?: () => Promise<void>;
  children: ReactNode;
}

/** How a screen's list scrolls: centred, and clear of keyboard and home bar. */
export function useScrollProps(
  onRefresh?: Props['onRefresh'],
): ScrollViewProps {
  const bottomInset = useSafeAreaInsets().bottom + useKeyboardInset();
  return {
    automaticallyAdjustKeyboardInsets: true,
    keyboardShouldPersistTaps: 'handled',
    refreshControl: usePullToRefresh(onRefresh),
    contentContainerStyle: [
      styles.column,
      { paddingBottom: bottomInset + space.xl },
    ],
    ...Platform.select<ScrollViewProps>({
      // So that arrow keys can scroll a page that has no buttons.
      web: { tabIndex: 0 },
      default: { keyboardDismissMode: 'on-drag' },
    }),
  };
}

/** The scrolling part of a screen. */
export function ScrollBody({ onRefresh, children }: Props): ReactNode {
  return (
    <ScrollView {...useScrollProps(onRefresh)}>
      <Column gap="s">{children}</Column>
    </ScrollView>
  );
}

/** The part of a screen that stays put above a list. */
export function FixedBody({ children }: Pick<Props, 'children'>): ReactNode {
  return (
    <Column gap="s" style={styles.column}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: space.l,
  },
});
