import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '../theme/use-colors';

/** A list's `refreshControl`. It spins for a pull, never for a poll. */
export function usePullToRefresh(
  refresh: (() => Promise<void>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const [isPulled, setIsPulled] = useState(false);
  return (
    refresh && (
      <RefreshControl
        refreshing={isPulled}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.raised}
        onRefresh={() => {
          setIsPulled(true);
          void refresh().finally(() => setIsPulled(false));
        }}
      />
    )
  );
}
