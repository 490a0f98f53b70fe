import { india } from '@jodi/railway/test';
import { SECOND } from '@jodi/railway/time';
import {
  act,
  fireEvent,
  renderRouter,
  screen,
} from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { ServicesContext } from '@/core/services';
import { aDevice } from './device';

/** Lets time pass, and whatever was waiting for it happen. */
export const wait = (duration = 0) =>
  act(() => jest.advanceTimersByTimeAsync(duration));

/** Jumps to an India time, as a phone does that wakes from sleep. */
export async function skipTo(time: string) {
  jest.setSystemTime(india(time) - SECOND);
  await wait(SECOND);
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await wait();
}

export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export const selectTab = (name: string | RegExp) => press(name, TAB_ROLE);

/** What a screen reader says of each row that matches, from the top. */
export const sentences = (pattern: RegExp) =>
  screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);

/** A device with the whole app on it. Each `open` is a restart. */
export function aPhone({ time = '18:00', language = 'en' } = {}) {
  const device = aDevice(language);
  let running: { unmount: () => void } | undefined;
  jest.useFakeTimers({ now: india(time) });

  return Object.assign(device, {
    async setOnline(isOnline: boolean) {
      act(() => device.connect(isOnline));
      await wait();
    },

    async open(link: string) {
      running?.unmount();
      const services = device.start();
      running = renderRouter(`${__dirname}/../app`, {
        initialUrl: link,
        wrapper: ({ children }) => (
          <ServicesContext value={services}>{children}</ServicesContext>
        ),
      });
      await wait();
      await wait();
    },
  });
}
