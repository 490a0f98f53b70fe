import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Text } from '@/core/components/text';
import { space } from '@/core/theme/tokens';
import { themedStyles } from '@/core/theme/use-colors';

const WARNINGS = ['Simulated trains', 'काल्पनिक ट्रेनें', 'కల్పిత రైళ్లు'];

export function SimulatedRibbon(): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView edges={['bottom']} style={styles.ribbon}>
      {WARNINGS.map((warning) => (
        <Text key={warning} bold size="caption" color="onHighlight">
          {warning}
        </Text>
      ))}
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  ribbon: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.l,
    paddingVertical: 2,
    backgroundColor: colors.highlight,
  },
}));
