import { createHttpBackend, type Fetch } from '@/core/http/http-backend';
import type { Services } from '@/core/services';

/**
 * A device and its backend, in memory. Set `rows` by path, or `fetch`, to decide
 * what the backend answers. Storage outlives each `start` of the app.
 */
export function aDevice(deviceLanguage = 'en') {
  const listeners = new Set<(isOnline: boolean) => void>();
  const stored = new Map<string, string>();
  let isOnline = true;

  const device = {
    stored,
    rows: {} as Record<string, unknown[]>,
    requests: [] as string[],
    fetch: (async (path) => Response.json(device.rows[path] ?? [])) as Fetch,
    storage: {
      getItem: async (key: string) => stored.get(key) ?? null,
      setItem: async (key: string, text: string) => void stored.set(key, text),
    },

    store(name: string, data: unknown) {
      stored.set(`jodi-rail/${name}`, JSON.stringify({ version: 1, data }));
    },

    connect(value: boolean) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },

    start: (): Services => ({
      backend: createHttpBackend('', async (path, init) => {
        device.requests.push(path);
        if (!isOnline) throw new TypeError('Network request failed');
        return device.fetch(path, init);
      }),
      storage: device.storage,
      deviceClock: () => Date.now(),
      deviceLanguage,
      watchConnection(listener) {
        listener(isOnline);
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    }),
  };
  return device;
}
