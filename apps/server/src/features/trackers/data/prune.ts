import { dateAt } from '@jodi/railway/time';
import type { Context } from '../../../core';
import { FIXES_KEPT_FOR } from '../domain/fix';

export async function prune({ db, clock }: Context): Promise<void> {
  const oldest = clock() - FIXES_KEPT_FOR;
  await db.deleteFrom('fixes').where('at', '<', new Date(oldest)).execute();
  await db
    .deleteFrom('assignments')
    .where('serviceDate', '<', dateAt(oldest))
    .execute();
}
