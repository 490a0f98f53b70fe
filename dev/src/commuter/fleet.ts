import { SECOND, type Instant } from '@jodi/railway/time';
import { createKey, withDatabase } from '@jodi/server';
import { seededRandom } from '../random';
import type { Simulation } from '../simulator';
import { track, type SentFix } from './tracker';
import type { Working } from './working';

/** Rakes with trackers in them, which speak to a server as real ones would. */
export interface Fleet {
  /** Assigns a day's rakes their trains, and runs their trackers from a time. */
  enlist: (rakes: Working[][], from: Instant) => Promise<void>;
  /** Sends the fixes that are due. One that fails is first in line next time. */
  sendUntil: (
    now: Instant,
    isWanted?: (fix: SentFix) => boolean,
  ) => Promise<void>;
}

interface Tracker {
  id: string;
  fixes: Generator<SentFix, undefined>;
  next?: SentFix;
}

export function createFleet({
  operator,
  operatorUrl,
  databaseUrl,
  seed,
}: Omit<Simulation, 'clock'>): Fleet {
  const ids: string[] = [];
  let trackers: Tracker[] = [];

  async function send(id: string, { lat, lon, at }: SentFix): Promise<void> {
    const response = await fetch(
      `${operatorUrl}/osmand?id=${id}&lat=${lat}&lon=${lon}&timestamp=${at / SECOND}`,
    );
    const answer = await response.text();
    if (!response.ok) throw new Error(`A fix was refused: ${answer}`);
  }

  return {
    async enlist(rakes, from) {
      const nameOf = (index: number): string => `rake-${index + 1}`;
      await withDatabase(databaseUrl, async (db) => {
        while (ids.length < rakes.length) {
          ids.push(
            await createKey(db, { name: nameOf(ids.length), role: 'tracker' }),
          );
        }
      });
      const assignments = rakes.flatMap((rake, index) =>
        rake.map(({ run: { trainNo, serviceDate } }) => ({
          tracker: nameOf(index),
          trainNo,
          serviceDate,
        })),
      );
      await operator('POST', '/assignments', assignments);

      const added = ids.map((id, index) => {
        const fixes = track(
          rakes[index] ?? [],
          from,
          seededRandom(seed, index),
        );
        return { id, fixes, next: fixes.next().value };
      });
      trackers = [...trackers, ...added].filter(({ next }) => next);
    },

    async sendUntil(now, isWanted = () => true) {
      const sendings = trackers.map(async (tracker) => {
        while (tracker.next && tracker.next.sentAt <= now) {
          if (isWanted(tracker.next)) await send(tracker.id, tracker.next);
          tracker.next = tracker.fixes.next().value;
        }
      });
      // One failure must not leave the others sending into the next call.
      await Promise.allSettled(sendings);
      await Promise.all(sendings);
    },
  };
}
