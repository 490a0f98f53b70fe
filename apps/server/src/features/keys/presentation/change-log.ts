import { formatIso } from '@jodi/railway/time';
import { isoInstantSchema } from '@jodi/railway/wire';
import type { Command } from 'commander';
import * as v from 'valibot';
import { formatTable, operatorRoute, type Ops } from '../../../core';
import { listChanges } from '../data/change-store';

const MOST_LISTED = 200;
const BODY_WIDTH = 100;

const changesSchema = v.array(
  v.object({
    at: isoInstantSchema,
    key: v.string(),
    method: v.string(),
    path: v.string(),
    body: v.unknown(),
  }),
);

export const changesRoute = operatorRoute({
  method: 'GET',
  path: '/changes',
  summary: 'List the latest changes, with the key and time of each',
  role: 'full',
  query: v.object({
    limit: v.optional(
      v.pipe(
        v.string(),
        v.digits('must be a whole number'),
        v.transform(Number),
        v.maxValue(MOST_LISTED),
      ),
      '20',
    ),
    key: v.optional(v.string()),
  }),
  response: changesSchema,
  async handle({ query }, { db }) {
    const changes = await listChanges(db, query);
    return changes.map((change) => ({
      ...change,
      at: formatIso(change.at.getTime()),
    }));
  },
});

export function addChangesCommand(program: Command, ops: Ops): void {
  program
    .command('changes')
    .description('list who changed what and when, latest first')
    .option('--limit <count>', 'how many to list (default: 20)')
    .option('--key <name>', "one key's changes alone")
    .addHelpText('after', '\nExample:\n  ops changes --key control-room')
    .action(async (options: Record<string, string>) => {
      const query = new URLSearchParams(options).toString();
      const rows = v
        .parse(changesSchema, await ops.call('GET', `/changes?${query}`))
        .map(({ at, key, method, path, body }) => [
          at,
          key,
          `${method} ${path}`,
          body === null ? '' : JSON.stringify(body).slice(0, BODY_WIDTH),
        ]);
      ops.print(
        rows.length > 0
          ? formatTable(['Time', 'Key', 'Request', 'Body'], rows)
          : 'Nothing has been changed.',
      );
    });
}
