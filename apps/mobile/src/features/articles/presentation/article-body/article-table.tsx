import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

interface Props {
  children: ReactNode;
}

/** A table that is too wide scrolls sideways, and so keeps its words whole. */
export function ArticleTable({ children }: Props): ReactNode {
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.wide}>
      <View role="table" style={styles.wide}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ wide: { flexGrow: 1 } });
