import { india } from '@jodi/railway/test';
import type { Role } from '../core';
import { withDatabase } from '../core/database/with-database';
import type { Method } from '../core/http/operator-route';
import {
  createOperatorClient,
  sendAsOperator,
} from '../core/ops/operator-client';
import { createOps } from '../core/ops/ops';
import { createKey } from '../features/keys';
import { startServer, type ServerOptions } from '../server';
import { features } from '../wiring';
import { createOwnDatabase } from './own-database';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

let keyCount = 0;

/**
 * A real server on free ports, with a full key. Unless it is given others, it
 * has a database of its own and a clock that stands at Wednesday 18:00.
 */
export async function startTestServer(options: Partial<ServerOptions> = {}) {
  const database = options.databaseUrl
    ? { url: options.databaseUrl, drop: undefined }
    : await createOwnDatabase();
  let now = india('18:00');

  const server = await startServer({
    host: '127.0.0.1',
    port: 0,
    operatorHost: '127.0.0.1',
    operatorPort: 0,
    clock: () => now,
    ...options,
    databaseUrl: database.url,
    // A busy machine must not pass for a lost database.
    limits: { databaseTimeout: 60_000, ...options.limits },
  });

  const newKey = (role: Role, name = `${role}-${++keyCount}`) =>
    withDatabase(database.url, (db) => createKey(db, { name, role }));
  const key = await newKey('full');

  return {
    publicUrl: server.publicUrl,
    operatorUrl: server.operatorUrl,
    databaseUrl: database.url,
    key,
    createKey: newKey,

    /** Calls the operator API. Riders see a change as soon as this resolves. */
    operator: (method: Method, path: string, body?: unknown, secret = key) =>
      sendAsOperator(server.operatorUrl + path, secret, method, body),

    /** The rows of a public endpoint. Throws unless it answers 200. */
    async rows(path: string) {
      const response = await fetch(server.publicUrl + path);
      if (!response.ok) throw new Error(await response.text());
      return (await response.json()) as Record<string, unknown>[];
    },

    /** Runs an `ops` command, and gives what it printed or throws its error. */
    async ops(...words: string[]) {
      const printed: string[] = [];
      await createOps(features, {
        call: createOperatorClient(server.operatorUrl, key),
        databaseUrl: () => database.url,
        print: (text) => printed.push(text),
      }).parseAsync(words, { from: 'user' });
      return printed.join('\n');
    },

    /** Moves the default clock to an India time, then prunes and reloads. */
    async setTime(time: string) {
      now = india(time);
      await server.catchUp();
    },

    async close() {
      await server.close();
      await database.drop?.();
    },
  };
}
