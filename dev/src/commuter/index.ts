import { serviceDatesIn } from '@jodi/railway/runs';
import {
  DAY,
  MINUTE,
  SECOND,
  type Instant,
  type ServiceDate,
} from '@jodi/railway/time';
import type { Simulator } from '../simulator';
import { disruptionsAfter } from './disruptions';
import { createFleet } from './fleet';
import { workDay } from './rakes';
import { FIX_EVERY, type SentFix } from './tracker';

/** Long enough to show which way every rake is going, even one that is held. */
const LOOK_BACK = 30 * MINUTE;

/** At start-up, or after the machine has slept, a few old fixes will do. */
function isWorthSending({ sentAt }: SentFix, now: Instant): boolean {
  const age = now - sentAt;
  return age < MINUTE || (age < LOOK_BACK && age % (90 * SECOND) < FIX_EVERY);
}

/** Announces a few disruptions, and runs the timetable with tracked rakes. */
export const simulateCommuterTrains: Simulator = (simulation) => {
  const { operator, clock, seed } = simulation;
  const fleet = createFleet(simulation);
  const disruptions = disruptionsAfter(clock());
  const opened = new Set<ServiceDate>();

  async function open(date: ServiceDate, now: Instant): Promise<void> {
    const announcements = disruptions
      .filter(({ serviceDate }) => serviceDate === date)
      .map(({ trainNo, serviceDate, change }) => ({
        trainNo,
        serviceDate,
        ...change,
      }));
    await operator('POST', '/disruptions', announcements);
    await fleet.enlist(workDay(date, seed, disruptions), now - LOOK_BACK);
    opened.add(date);
  }

  return async (now) => {
    for (const date of serviceDatesIn({ start: now, end: now + DAY })) {
      if (!opened.has(date)) await open(date, now);
    }
    await fleet.sendUntil(now, (fix) => isWorthSending(fix, now));
  };
};
