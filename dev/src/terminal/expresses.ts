import { timesOn, type CallTimes } from '@jodi/railway/board';
import { terminalCalls } from '@jodi/railway/bundled/terminal-calls';
import type { TerminalCode } from '@jodi/railway/network';
import { MINUTE, type Instant, type ServiceDate } from '@jodi/railway/time';
import { seededRandom } from '../random';

/** How a train's day turns out. */
export interface Fate {
  delay: number;
  isCancelled: boolean;
  changesPlatform: boolean;
  /** It is announced, and then nobody says that it came or left. */
  fallsSilent: boolean;
  /** Brings forward whatever is said before the train comes. */
  announcedBy: Instant;
}

/** One train at one terminal on one day. */
export interface Express extends CallTimes, Fate {
  terminalCode: TerminalCode;
  trainNo: string;
  date: ServiceDate;
  /** The first of its scheduled times. */
  due: Instant;
}

/** A day's trains at the three terminals, each with a fate drawn by seed. */
export function expressesOn(date: ServiceDate, seed: string): Express[] {
  return terminalCalls.flatMap((call) => {
    const times = timesOn(call, date);
    const due = times?.arrival ?? times?.departure;
    if (!times || !due) return [];

    const { terminalCode, trainNo } = call;
    const { chance, exponential } = seededRandom(seed, trainNo, date);
    return {
      terminalCode,
      trainNo,
      date,
      due,
      ...times,
      delay: chance(0.5) ? 0 : Math.round(exponential(25)) * MINUTE,
      isCancelled: chance(0.02),
      changesPlatform: chance(0.1),
      fallsSilent: chance(0.02),
      announcedBy: Infinity,
    };
  });
}
