import type { Instant } from '@jodi/railway/time';
import { Command } from 'commander';
import * as v from 'valibot';
import type { Database } from '../database/database';
import { migrate } from '../database/migrate';
import { withDatabase } from '../database/with-database';
import type { Feature } from '../feature';
import { healthSchema } from '../http/health';
import type { OperatorClient } from './operator-client';

/** What a command works with. An error that it throws becomes one line. */
export interface Ops {
  call: OperatorClient;
  /** The server's time, which is what `today` and `18:05` go by. */
  now: () => Promise<Instant>;
  /** For the commands that must work before any key exists. */
  withDatabase: <Result>(
    work: (db: Database) => Promise<Result>,
  ) => Promise<Result>;
  print: (text: string) => void;
}

interface Surroundings extends Pick<Ops, 'call' | 'print'> {
  databaseUrl: () => string;
}

const HELP = `
Examples:
  ops key create control-room
  ops status
  ops report 47188 departed htcy 18:16
  ops cancel 47188 47190 --date tomorrow
  ops assign rake-12 47188 47167
  ops terminal platform sc 12760 7
  ops help cancel

Settings, from the environment or a .env file:
  OPERATOR_KEY  your key
  OPERATOR_URL  the operator listener (default: http://127.0.0.1:4001)
  DATABASE_URL  PostgreSQL's address, for the key commands alone

Codes may be in any case. Dates and times are India's.`;

/** The operator's command line, with every feature's commands. */
export function createOps(
  features: readonly Feature[],
  { call, print, databaseUrl }: Surroundings,
): Command {
  const ops: Ops = {
    call,
    print,
    now: async () =>
      Date.parse(v.parse(healthSchema, await call('GET', '/health')).now),
    withDatabase: (work) =>
      withDatabase(databaseUrl(), async (db) => {
        await migrate(db, features);
        return work(db);
      }),
  };

  const program = new Command('ops')
    .description('Tell Jodi Rail what the trains are doing.')
    .addHelpText('after', HELP)
    .configureOutput({ writeOut: (text) => print(text.trimEnd()) })
    .exitOverride();
  for (const feature of features) feature.commands?.(program, ops);
  return program;
}
