import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface Props {
  text: string;
  /** Says what is wrong with the fields above it. */
  isError?: boolean;
}

/** A quiet line that belongs to the list or form beside it. */
export function Note({ text, isError }: Props): ReactNode {
  useAnnouncement(isError ? text : undefined);

  return (
    <Text
      size="detail"
      color={isError ? 'danger' : 'muted'}
      role={isError ? 'alert' : undefined}
      style={styles.note}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 2, paddingVertical: space.xs },
});
