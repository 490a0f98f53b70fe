import type { StationId } from '../network';
import type { Ride } from '../runs';
import { minutesBetween } from '../time';

/** The least time in which a rider can get from one train to another. */
export const MIN_CHANGE_MIN = 3;

const EASY_CHANGE_MIN = 6;

/** A way from one station to another. Each ride starts where the last ended. */
export interface Journey {
  rides: readonly [Ride, ...Ride[]];
}

export interface Change {
  stationId: StationId;
  waitMin: number;
  /** A small delay would break it. */
  isTight: boolean;
}

/** The change after each ride but the last. */
export function changesOf({ rides }: Journey): Change[] {
  return rides.flatMap(({ alight }, index) => {
    const onward = rides[index + 1];
    if (!onward) return [];
    const waitMin = minutesBetween(alight.arrival, onward.board.departure);
    const isTight = waitMin < EASY_CHANGE_MIN;
    return { stationId: alight.stationId, waitMin, isTight };
  });
}
