import { router, type ErrorBoundaryProps } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { EmptyState } from '@/core/components/empty-state';
import { Screen } from '@/core/components/screen';
import { useLocale } from '@/core/i18n/locale';

export function NotFoundScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon={SearchX}
        message={t('common.notFound')}
        action={{
          label: t('screens.home'),
          onPress: () => router.replace('/'),
        }}
      />
    </Screen>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useLocale();
  // React never asks again for code that it once failed to fetch.
  const onPress = (): void =>
    Platform.OS === 'web' ? location.reload() : void retry();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon={TriangleAlert}
        message={t('common.crashed')}
        action={{ label: t('common.retry'), onPress }}
      />
    </Screen>
  );
}
