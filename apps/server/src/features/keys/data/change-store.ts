import { DAY } from '@jodi/railway/time';
import { sql } from 'kysely';
import type { Context, Database, Gatekeeper } from '../../../core';

interface ListedChange {
  at: Date;
  key: string;
  method: string;
  path: string;
  body: unknown;
}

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

/** The latest changes first, of every key or of those with one name. */
export function listChanges(
  db: Database,
  { limit, key }: { limit: number; key?: string },
): Promise<ListedChange[]> {
  return db
    .selectFrom('changes')
    .innerJoin('keys', 'keys.id', 'keyId')
    .select(['at', 'name as key', 'method', 'path', 'body'])
    .$if(key !== undefined, (query) =>
      query.where(sql<boolean>`lower(name) = lower(${key})`),
    )
    .orderBy('changes.id', 'desc')
    .limit(limit)
    .execute();
}

export async function pruneChanges({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('changes')
    .where('at', '<', new Date(clock() - KEPT_FOR))
    .execute();
}
