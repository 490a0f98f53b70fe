import { reasonOf } from '@jodi/server';
import { userInfo } from 'node:os';
import pg from 'pg';

const isMac = process.platform === 'darwin';
const START = isMac
  ? 'brew services start postgresql'
  : 'sudo service postgresql start';
const AS_ADMIN = isMac ? '' : 'sudo -u postgres ';

/** One line that says why PostgreSQL cannot be used, and how to put it right. */
export function databaseFix(error: Error, databaseUrl?: string): string {
  const cause = error.cause ?? error;
  const reason = reasonOf(cause);
  const code = cause instanceof pg.DatabaseError ? cause.code : undefined;
  const { host, port, user = userInfo().username } = new pg.Client(databaseUrl);
  const setUrl = `put DATABASE_URL=postgres://${encodeURIComponent(user)}:PASSWORD@${host}:${port}/postgres in .env`;

  // The driver itself gives up when it is asked for a password and has none.
  if (code === '28P01' || reason.startsWith('SASL')) {
    return `PostgreSQL refused the login of ${user}. With the right password, ${setUrl}. If there is no such role, first run: ${AS_ADMIN}createuser --createdb --pwprompt ${user}`;
  }
  switch (code) {
    case '28000':
      return `PostgreSQL refused the login (${reason}). Run \`${AS_ADMIN}createuser --createdb --pwprompt ${user}\`, then ${setUrl}.`;
    case '42501':
      return `The PostgreSQL role ${user} may not create a database. Run: ${AS_ADMIN}psql postgres -c 'alter role "${user}" createdb'`;
    case '3D000':
      return `DATABASE_URL names a database that does not exist. End it with /postgres: nothing is written there.`;
    case undefined:
      return `PostgreSQL is not answering at ${host}:${port} (${reason}). Run \`${START}\`, or put its address in .env as DATABASE_URL.`;
    default:
      return `PostgreSQL cannot make the development database: ${reason}.`;
  }
}
