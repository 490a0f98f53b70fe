import { hide as hideSplash } from 'expo-splash-screen';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { correctedClock } from '@/core/clock/corrected-clock';
import { useServices } from '@/core/services';
import { fonts } from '@/core/theme/fonts';

/** Keeps the splash up until the fonts and the time are right. */
export function WhenReady({ children }: PropsWithChildren): ReactNode {
  const clock = correctedClock(useServices());
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void Promise.allSettled([fonts.load(), clock.loaded]).then(() =>
      setIsReady(true),
    );
  }, [clock]);

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  return isReady && children;
}
