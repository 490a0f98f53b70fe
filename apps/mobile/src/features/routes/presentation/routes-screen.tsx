import { network } from '@jodi/railway/bundled/network';
import type { ReactNode } from 'react';
import { Note } from '@/core/components/note';
import { Screen } from '@/core/components/screen';
import { ScrollBody } from '@/core/components/scroll-body';
import { useLocale } from '@/core/i18n/locale';
import { RouteCard } from '@/features/stations';
import { directionsOf } from '../domain/directions';
import { DirectionTrains } from './direction-trains';
import { RouteStations } from './route-stations';

export function RoutesScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen title={t('screens.routes')}>
      <ScrollBody>
        {network.routes.map((route) => (
          <RouteCard key={route.id} route={route}>
            <RouteStations route={route} />
            {directionsOf(route, network.trips).map((direction) => (
              <DirectionTrains
                key={direction.trips[0]?.trainNo}
                {...direction}
              />
            ))}
          </RouteCard>
        ))}
        <Note text={t('routes.kmNote')} />
      </ScrollBody>
    </Screen>
  );
}
