import { dateAt, DAY } from '@jodi/railway/time';
import type { Context } from '../../../core';

const DAYS_KEPT = [
  ['reports', 365],
  ['heardRuns', 2],
  ['disruptions', 2],
] as const;

export async function prune({ db, clock }: Context): Promise<void> {
  for (const [table, days] of DAYS_KEPT) {
    await db
      .deleteFrom(table)
      .where('serviceDate', '<', dateAt(clock() - days * DAY))
      .execute();
  }
}
