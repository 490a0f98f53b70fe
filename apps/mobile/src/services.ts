import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createHttpBackend, type Fetch } from '@/core/http/http-backend';
import { watchConnection } from '@/core/http/watch-connection';
import type { Services } from '@/core/services';

/** The real device, and the backend at an address. */
export function createServices(apiUrl: string, send: Fetch = fetch): Services {
  return {
    backend: createHttpBackend(apiUrl, send),
    storage: AsyncStorage,
    deviceClock: () => Date.now(),
    deviceLanguage: getLocales()[0].languageCode,
    watchConnection,
  };
}
