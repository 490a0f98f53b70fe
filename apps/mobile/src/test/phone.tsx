import { india } from '@jodi/railway/test';
import {
  act,
  fireEvent,
  renderRouter,
  screen,
} from 'expo-router/testing-library';
import { createHttpBackend, type Fetch } from '@/core/http/http-backend';
import { ServicesContext } from '@/core/services';

/** Lets time pass, and whatever was waiting for it happen. */
export const wait = (duration = 0) =>
  act(() => jest.advanceTimersByTimeAsync(duration));

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await wait();
}

/** What a screen reader says of each row that matches, from the top. */
export const sentences = (pattern: RegExp) =>
  screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);

/**
 * A phone with the whole app on it. Set `rows` by path, or `fetch`, to decide
 * what the backend answers. Storage outlives each `open`, which is a restart.
 */
export function aPhone({ time = '18:00', language = 'en' } = {}) {
  const listeners = new Set<(isOnline: boolean) => void>();
  const stored = new Map<string, string>();
  let isOnline = true;
  let running: { unmount: () => void } | undefined;
  jest.useFakeTimers({ now: india(time) });

  const phone = {
    stored,
    rows: {} as Record<string, unknown[]>,
    requests: [] as string[],
    fetch: (async (path) => Response.json(phone.rows[path] ?? [])) as Fetch,
    storage: {
      getItem: async (key: string) => stored.get(key) ?? null,
      setItem: async (key: string, text: string) => void stored.set(key, text),
    },

    store(name: string, data: unknown) {
      stored.set(`jodi-rail/${name}`, JSON.stringify({ version: 1, data }));
    },

    async setOnline(value: boolean) {
      isOnline = value;
      act(() => listeners.forEach((listener) => listener(value)));
      await wait();
    },

    async open(link: string) {
      running?.unmount();
      const services = {
        backend: createHttpBackend('', async (path, init) => {
          phone.requests.push(path);
          if (!isOnline) throw new TypeError('Network request failed');
          return phone.fetch(path, init);
        }),
        storage: phone.storage,
        deviceClock: () => Date.now(),
        deviceLanguage: language,
        watchConnection(listener: (isOnline: boolean) => void) {
          listener(isOnline);
          listeners.add(listener);
          return () => void listeners.delete(listener);
        },
      };
      running = renderRouter(`${__dirname}/../app`, {
        initialUrl: link,
        wrapper: ({ children }) => (
          <ServicesContext value={services}>{children}</ServicesContext>
        ),
      });
      await wait();
      await wait();
    },
  };
  return phone;
}
