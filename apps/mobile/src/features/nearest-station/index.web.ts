import { lazy } from 'react';

// Home need not wait for the list of localities.
export const NearestStationScreen = lazy(async () => ({
  default: (await import('./presentation/nearest-station-screen'))
    .NearestStationScreen,
}));
