import { preventAutoHideAsync } from 'expo-splash-screen';
import { use, useState, type ReactNode } from 'react';
import { NoticeHost } from '@/core/notice/notice-host';
import { ServicesContext } from '@/core/services';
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

  return (
    <ServicesContext value={services}>
      <PreferredLocale>
        <WhenReady>
          <NoticeHost>
            <AppDrawer />
          </NoticeHost>
        </WhenReady>
      </PreferredLocale>
    </ServicesContext>
  );
}
