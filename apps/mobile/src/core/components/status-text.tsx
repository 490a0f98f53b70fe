import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Status } from '../i18n/status-phrases';
import { Text } from './text';

/** A status under a time, at the right-hand end of a row. */
export function StatusText({ text, color }: Status): ReactNode {
  return (
    <Text bold size="caption" color={color} style={styles.status}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ status: { textAlign: 'right' } });
