import { DefaultTheme, ThemeProvider } from 'expo-router';
import {
  Drawer,
  useDrawerStatus,
  type DrawerContentComponentProps,
} from 'expo-router/drawer';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Column } from '@/core/components/layout';
import { useLocale } from '@/core/i18n/locale';
import { useColors } from '@/core/theme/use-colors';
import { DrawerMenu } from '@/features/home';

export function AppDrawer(): ReactNode {
  const { t } = useLocale();
  const { background, scrim } = useColors();
  const colors = { ...DefaultTheme.colors, background, card: background };

  return (
    <ThemeProvider value={{ ...DefaultTheme, colors }}>
      <StatusBar style="auto" />
      <Drawer
        drawerContent={(props) => <DrawerPanel {...props} />}
        screenOptions={{
          headerShown: false,
          drawerType: 'front',
          // The screen's edge belongs to the system's Back gesture.
          swipeEdgeWidth: 0,
          overlayColor: scrim,
          overlayAccessibilityLabel: t('common.closeMenu'),
        }}
      />
    </ThemeProvider>
  );
}

/** A closed drawer is only off screen, where Tab and screen readers still go. */
function DrawerPanel({ navigation }: DrawerContentComponentProps): ReactNode {
  const isClosed = useDrawerStatus() === 'closed';
  if (isClosed && Platform.OS === 'web') return null;
  return (
    <Column grow aria-hidden={isClosed}>
      <DrawerMenu onClose={() => navigation.closeDrawer()} />
    </Column>
  );
}
