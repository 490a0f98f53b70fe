import { DAY } from '@jodi/railway/time';
import type { Context, Gatekeeper } from '../../../core';

const KEPT_FOR = 365 * DAY;

export const recordChange: Gatekeeper['record'] = async (
  { db, key, clock },
  { method, path, body },
) => {
  await db
    .insertInto('changes')
    .values({
      keyId: key.id,
      at: new Date(clock()),
      method,
      path,
      body: JSON.stringify(body),
    })
    .execute();
};

export async function pruneChanges({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('changes')
    .where('at', '<', new Date(clock() - KEPT_FOR))
    .execute();
}
