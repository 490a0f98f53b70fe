import { preventAutoHideAsync } from 'expo-splash-screen';
import { use, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { NoticeHost } from '@/core/notice/notice-host';
import { ServicesContext } from '@/core/services';
import { palettes } from '@/core/theme/tokens';
import { ColorsContext } from '@/core/theme/use-colors';
import { PreferredLocale } from '@/features/preferences';
import { createServices } from '@/services';
import { AppDrawer } from './app-drawer';
import { WhenReady } from './when-ready';

void preventAutoHideAsync();

/** The whole app, on the real services unless others were handed in. */
export function RootLayout(): ReactNode {
  const handedIn = use(ServicesContext);
  const [services] = useState(
    () => handedIn ?? createServices(String(process.env.EXPO_PUBLIC_API_URL)),
  );

  const colors = useColorScheme() === 'dark' ? palettes.dark : palettes.light;

  return (
    <ServicesContext value={services}>
      <ColorsContext value={colors}>
        <PreferredLocale>
          <WhenReady>
            <NoticeHost>
              <AppDrawer />
            </NoticeHost>
          </WhenReady>
        </PreferredLocale>
      </ColorsContext>
    </ServicesContext>
  );
}
