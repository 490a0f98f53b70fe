import { lazy } from 'react';

// Home need not wait for the gesture and animation libraries.
export const MapScreen = lazy(async () => ({
  default: (await import('./presentation/map-screen/map-screen')).MapScreen,
}));
