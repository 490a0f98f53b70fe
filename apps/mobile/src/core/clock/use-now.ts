import { freshnessTurns } from '@jodi/railway/runs';
import { MINUTE, SECOND, type Instant } from '@jodi/railway/time';
import { useCallback, useSyncExternalStore } from 'react';
import { useIsInView } from '../navigation/use-is-in-view';
import { useServices } from '../services';
import { correctedClock } from './corrected-clock';

/** Reads the clock each second, and renders when the reading changes. */
function useClock(read: (now: Instant) => Instant): Instant {
  const clock = correctedClock(useServices());
  const isInView = useIsInView();

  const watchSeconds = useCallback(
    (onTick: () => void) => {
      const timer = isInView ? setInterval(onTick, SECOND) : undefined;
      return () => clearInterval(timer);
    },
    [isInView],
  );

  return useSyncExternalStore(watchSeconds, () => read(clock.now()));
}

/** The time to the second, for what moves. */
export function useSecondHand(): Instant {
  return useClock((now) => now - (now % SECOND));
}

/**
 * The time, for drawing a screen. It moves on only when that could show: as
 * the minute turns, or as one of the given timestamps goes out of date.
 */
export function useNow(stamps: readonly Instant[] = []): Instant {
  return useClock((now) => {
    const turns = stamps.flatMap(freshnessTurns).filter((turn) => turn <= now);
    return Math.max(now - (now % MINUTE), ...turns);
  });
}
