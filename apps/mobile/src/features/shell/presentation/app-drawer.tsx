import { DefaultTheme, ThemeProvider } from 'expo-router';
import { Drawer } from 'expo-router/drawer';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useLocale } from '@/core/i18n/locale';
import { useColors } from '@/core/theme/use-colors';
import { DrawerMenu } from '@/features/home';
import { DrawerPanel } from './drawer-panel';

export function AppDrawer(): ReactNode {
  const { t } = useLocale();
  const { background, scrim } = useColors();
  const colors = { ...DefaultTheme.colors, background, card: background };

  return (
    <ThemeProvider value={{ ...DefaultTheme, colors }}>
      <StatusBar style="auto" />
      <Drawer
        drawerContent={({ navigation }) => {
          const close = (): void => navigation.closeDrawer();
          return (
            <DrawerPanel onClose={close}>
              <DrawerMenu onClose={close} />
            </DrawerPanel>
          );
        }}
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
