import type { Instant } from '@jodi/railway/time';
import type { Database } from '../../../core';

export interface Tracker {
  name: string;
  lastFixAt?: Instant;
}

/** The trackers whose keys are not revoked, by name. */
export async function currentTrackers(db: Database): Promise<Tracker[]> {
  const rows = await db
    .selectFrom('keys')
    .select((keys) => [
      'name',
      keys
        .selectFrom('fixes')
        .select(({ fn }) => fn.max('at').as('at'))
        .whereRef('keyId', '=', 'keys.id')
        .as('lastFixAt'),
    ])
    .where('role', '=', 'tracker')
    .where('revokedAt', 'is', null)
    .execute();
  return rows
    .map(({ name, lastFixAt }) => ({ name, lastFixAt: lastFixAt?.getTime() }))
    .sort((a, b) => a.name.localeCompare(b.name, 'en', { numeric: true }));
}
