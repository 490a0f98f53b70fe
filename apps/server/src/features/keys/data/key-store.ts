import { sql } from 'kysely';
import { hash, randomBytes } from 'node:crypto';
import type { Context, Database, Key, Role } from '../../../core';

interface NewKey {
  name: string;
  role?: Role;
  secret?: string;
}

interface ListedKey extends Key {
  createdAt: Date;
  revokedAt: Date | null;
}

// A secret is 128 random bits, so a fast hash is as safe as a slow one.
const hashOf = (secret: string): string => hash('sha256', secret);

/**
 * Makes a key and gives its secret, of which only the hash is kept.
 *
 * @throws if a current key has the name.
 */
export async function createKey(
  db: Database,
  { name, role = 'full', secret = randomBytes(16).toString('hex') }: NewKey,
): Promise<string> {
  const created = await db
    .insertInto('keys')
    .values({ name, role, secretHash: hashOf(secret) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (created) return secret;
  throw new Error(`A key is already named ${name}. Choose another name.`);
}

export function findKey(
  { db }: Context,
  secret: string,
): Promise<Key | undefined> {
  return db
    .selectFrom('keys')
    .select(['id', 'name', 'role'])
    .where('secretHash', '=', hashOf(secret))
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
}

export function listKeys(db: Database): Promise<ListedKey[]> {
  return db
    .selectFrom('keys')
    .select(['id', 'name', 'role', 'createdAt', 'revokedAt'])
    .orderBy('id')
    .execute();
}

/** @throws if no current key has the name, in any case. */
export async function revokeKey(db: Database, name: string): Promise<void> {
  const revoked = await db
    .updateTable('keys')
    .set({ revokedAt: sql`now()` })
    .where(sql<boolean>`lower(name) = lower(${name})`)
    .where('revokedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!revoked) {
    throw new Error(`No current key is named ${name}. See: ops key list`);
  }
}
