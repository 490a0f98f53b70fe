import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useLocale } from '@/core/i18n/locale';
import { useColors } from '@/core/theme/use-colors';

/** Stands in for a screen whose code the browser is still fetching. */
export function LoadingScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <ActivityIndicator
      size="large"
      color={useColors().accent}
      aria-label={t('common.loading')}
      style={StyleSheet.absoluteFill}
    />
  );
}
