import { DAY, MINUTE, type Clock, type Instant } from '@jodi/railway/time';
import * as v from 'valibot';
import { ignoreFailure } from '../failure';
import { oncePer } from '../once-per';
import type { Services } from '../services';
import { storedValue } from '../storage/stored-value';

/** The phone's clock, put right by the server's. */
export interface CorrectedClock {
  now: Clock;
  setBy: (serverTime: Instant) => void;
  /** Settles once the correction from the last run of the app is in force. */
  loaded: Promise<void>;
}

// A smaller difference may be the network's delay, not the phone's fault.
const TOLERANCE = MINUTE;

// Covers a device clock that was reset to 1970.
const MAX_OFFSET = 100 * 365 * DAY;

export const correctedClock = oncePer(
  ({ deviceClock, storage }: Services): CorrectedClock => {
    const storedOffset = storedValue(storage, {
      name: 'clock-offset',
      version: 1,
      schema: v.pipe(
        v.number(),
        v.integer(),
        v.minValue(-MAX_OFFSET),
        v.maxValue(MAX_OFFSET),
      ),
    });
    let offset: number | undefined;

    return {
      now: () => deviceClock() + (offset ?? 0),
      setBy(serverTime) {
        const difference = Math.round(serverTime - deviceClock());
        const corrected = Math.abs(difference) < TOLERANCE ? 0 : difference;
        if (corrected === offset) return;
        offset = corrected;
        storedOffset.write(offset).catch(ignoreFailure);
      },
      loaded: storedOffset
        .read()
        .catch(ignoreFailure)
        .then((remembered) => {
          offset ??= remembered;
        }),
    };
  },
);
