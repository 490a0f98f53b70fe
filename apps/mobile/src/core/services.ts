import type { Clock } from '@jodi/railway/time';
import { createContext, use } from 'react';
import type { Backend } from './http/backend';
import type { KeyValueStorage } from './storage/stored-value';

/** All that the app needs from outside. Tests and the dev app hand in theirs. */
export interface Services {
  backend: Backend;
  storage: KeyValueStorage;
  deviceClock: Clock;
  deviceLanguage: string | null;
  /** Tells a listener of each change. Returns the way to stop. */
  watchConnection: (listener: (isOnline: boolean) => void) => () => void;
}

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('No services were provided');
  return services;
}
