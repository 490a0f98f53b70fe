import Constants from 'expo-constants';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from '@/core/services';
import { createServices } from '@/services';
import { SimulatedRibbon } from './simulated-ribbon';
import { STAND_INS } from './stand-ins';

// The server runs on the computer that served this app, whatever its address.
const host =
  Platform.OS === 'web'
    ? location.hostname
    : Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');

const services = createServices(
  `http://${host ?? 'localhost'}:${String(process.env.EXPO_PUBLIC_API_PORT)}`,
  STAND_INS.get(String(process.env.EXPO_PUBLIC_FEED)),
);

/** The app's own screens, on the simulated railway or a stand-in. */
export function DevApp(): ReactNode {
  return (
    <SafeAreaProvider>
      <ServicesContext value={services}>
        <ExpoRoot context={require.context('../../apps/mobile/src/app')} />
      </ServicesContext>
      <SimulatedRibbon />
    </SafeAreaProvider>
  );
}
