import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '../i18n/locale';
import { themedStyles } from '../theme/use-colors';

/** Shows that a request is under way, without moving what is on screen. */
export function ProgressStrip(): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <View
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.strip}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  strip: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: 2,
    backgroundColor: colors.brand,
  },
}));
