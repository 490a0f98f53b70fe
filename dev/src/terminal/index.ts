import { dateAt, DAY, HOUR, type Instant } from '@jodi/railway/time';
import { Refusal } from '@jodi/server';
import type { Simulator } from '../simulator';
import { announcementsOf } from './announcements';
import { expressesOn, type Express } from './expresses';
import { stageOpening } from './opening';

const isSame = (a: Express, b: Express): boolean =>
  a.trainNo === b.trainNo && a.due === b.due;

// Whoever cancels a simulated train with `ops` has the last word.
function unlessOverruled(error: unknown): void {
  if (!(error instanceof Refusal && error.statusCode < 429)) throw error;
}

/** Plays the staff of the three terminals. */
export const simulateTerminals: Simulator = ({ operator, seed }) => {
  let opening: Express[] | undefined;
  let toldUntil: Instant = -Infinity;

  return async (now) => {
    const expresses = [now - DAY, now, now + DAY].flatMap((instant) =>
      expressesOn(dateAt(instant), seed),
    );
    const staged = (opening ??= stageOpening(expresses, now));

    const updates = expresses
      .map((drawn) => staged.find((each) => isSame(each, drawn)) ?? drawn)
      .filter(({ due, delay }) => due + delay > now - 2 * HOUR)
      .flatMap((express) => {
        const { terminalCode, trainNo, date } = express;
        return announcementsOf(express)
          .filter(({ at }) => at > toldUntil && at <= now)
          .map(({ changes }) => ({ terminalCode, trainNo, date, ...changes }));
      });
    if (updates.length > 0) {
      await operator('POST', '/terminal/updates', updates).catch(
        unlessOverruled,
      );
    }
    toldUntil = now;
  };
};
