import { DAY, HOUR, MINUTE } from '@jodi/railway/time';

/** The figures that docs/terminals.md states. */
export const TERMINAL_LIMITS = {
  updatesInABatch: 500,
  specialsInADay: 50,
  nameLength: 80,
  earlyArrival: 3 * HOUR,
  earlyDeparture: 5 * MINUTE,
  late: 3 * DAY,
  /** How long before its date a visit can be updated or added. */
  notice: 120 * DAY,
  /** A reporter's clock may run a little fast. */
  clockSlack: 2 * MINUTE,
  keptFor: 30 * DAY,
};
