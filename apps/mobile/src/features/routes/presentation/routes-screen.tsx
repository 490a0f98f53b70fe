import { network } from '@jodi/railway/bundled/network';
import type { ReactNode } from 'react';
import { Note } from '@/core/components/note';
import { Screen } from '@/core/components/screen';
import { ScrollBody } from '@/core/components/scroll-body';
import { useLocale } from '@/core/i18n/locale';
import { RouteCard } from './route-card';

export function RoutesScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen title={t('screens.routes')}>
      <ScrollBody>
        {network.routes.map((route) => (
          <RouteCard key={route.id} route={route} />
        ))}
        <Note text={t('routes.kmNote')} />
      </ScrollBody>
    </Screen>
  );
}
