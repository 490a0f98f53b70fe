import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Platform } from 'react-native';
import { correctedClock } from '@/core/clock/corrected-clock';
import { useLocale } from '@/core/i18n/locale';
import { useServices } from '@/core/services';
import { fonts } from '@/core/theme/fonts';
import { hideSplash } from './hide-splash';

/** Keeps the splash up until the fonts and the time are right. */
export function WhenReady({ children }: PropsWithChildren): ReactNode {
  const { language } = useLocale();
  const clock = correctedClock(useServices());
  const hasTime = useIsSettled(() => clock.loaded);
  const hasFonts = useIsSettled(() => fonts.load(language));

  useEffect(() => {
    if (hasTime && hasFonts) hideSplash();
  }, [hasTime, hasFonts]);

  // A browser sets text again when its font arrives, so it can get ahead.
  return hasTime && (hasFonts || Platform.OS === 'web') && children;
}

function useIsSettled(start: () => Promise<unknown>): boolean {
  const [work] = useState(() => Promise.allSettled([start()]));
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => {
    void work.then(() => setIsSettled(true));
  }, [work]);
  return isSettled;
}
