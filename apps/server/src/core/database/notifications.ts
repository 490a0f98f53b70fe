import { sql } from 'kysely';
import pg from 'pg';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Limits } from '../limits';
import { ignoreError, type Database } from './database';

const CHANNEL = 'view_changed';

/** Tells every process, on commit, that a view is out of date. */
export async function notify(db: Database, viewName: string): Promise<void> {
  await sql`select pg_notify(${CHANNEL}, ${viewName})`.execute(db);
}

interface Listener {
  onNotified: (viewName: string) => void;
  /** The connection is back, and what was sent meanwhile is lost. */
  onReconnected: () => void;
}

export interface Subscription {
  isConnected: () => boolean;
  close: () => Promise<void>;
}

/** Listens on a connection of its own, which it checks and renews. */
export async function subscribe(
  url: string,
  { databaseTimeout, reloadEvery }: Limits,
  { onNotified, onReconnected }: Listener,
): Promise<Subscription> {
  const closing = new AbortController();
  let client: pg.Client | undefined;

  async function connect(): Promise<pg.Client> {
    const fresh = new pg.Client({
      connectionString: url,
      connectionTimeoutMillis: databaseTimeout,
      query_timeout: databaseTimeout,
    });
    fresh.on('error', ignoreError);
    fresh.on('notification', ({ payload = '' }) => onNotified(payload));
    await fresh.connect();
    return fresh;
  }

  // Listening again changes nothing, so it also serves as the check.
  async function listen(): Promise<void> {
    const candidate = client ?? (await connect());
    try {
      await candidate.query(`listen ${CHANNEL}`);
      client = candidate;
    } catch (error) {
      client = undefined;
      await candidate.end();
      throw error;
    }
  }

  async function keepListening(): Promise<void> {
    const { signal } = closing;
    while (await sleep(reloadEvery / 10, true, { signal }).catch(() => false)) {
      await listen().then(client ? undefined : onReconnected, ignoreError);
    }
    await client?.end();
  }

  await listen();
  const listening = keepListening();
  return {
    isConnected: () => client !== undefined,
    close: () => {
      closing.abort();
      return listening;
    },
  };
}
