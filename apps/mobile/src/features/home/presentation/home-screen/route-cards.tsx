import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/core/components/card';
import {
  isServed,
  SavedRouteName,
  type SavedRoute,
} from '@/features/saved-routes';
import { TrainsBanner, useTrains } from '@/features/trains';
import { SavedRouteCard } from './saved-route-card';

interface Props {
  routes: SavedRoute[];
}

/** Each saved route with its next train, all from one request. */
export function RouteCards({ routes }: Props): ReactNode {
  const trains = useTrains();
  return (
    <>
      {routes.map((route, index) =>
        isServed(route) ? (
          <SavedRouteCard
            key={route.id}
            route={route}
            trains={trains}
            isFirst={index === 0}
          />
        ) : (
          <Card key={route.id} onPress={() => router.push('/settings')}>
            <SavedRouteName route={route} />
          </Card>
        ),
      )}
      <TrainsBanner trains={trains} />
    </>
  );
}
