import { sql } from 'kysely';
import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { withDatabase } from '../core/database/with-database';
import { loadEnvFile, setting } from '../core/settings';

function serverUrl() {
  loadEnvFile(new URL('../../../../.env', import.meta.url));
  return process.env.DATABASE_URL
    ? setting('DATABASE_URL')
    : `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/postgres`;
}

/**
 * Creates an empty database on the server that `DATABASE_URL` names, in place
 * of any with the same name. The database in that address is never written to.
 *
 * @throws with PostgreSQL's `code` on the error, or on its `cause`.
 */
export async function createOwnDatabase(
  name = `jodi_test_${randomBytes(6).toString('hex')}`,
) {
  const server = serverUrl();
  await withDatabase(server, async (db) => {
    await sql`drop database if exists ${sql.id(name)}`.execute(db);
    await sql`create database ${sql.id(name)} template template0 encoding 'UTF8'`.execute(
      db,
    );
  });

  return {
    url: server.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`),
    drop: () =>
      withDatabase(server, async (db) => {
        await sql`drop database if exists ${sql.id(name)} (force)`.execute(db);
      }),
  };
}
