import { dateAt } from '@jodi/railway/time';
import type { Command } from 'commander';
import { formatTable, type Ops, type Role } from '../../../core';
import { createKey, listKeys, revokeKey } from '../data/key-store';

const ROLES: Role[] = ['full', 'read-only', 'tracker'];

const EXAMPLES = `
Examples:
  export OPERATOR_KEY=$(ops key create control-room)
  ops key create journey-planner --role read-only
  ops key create rake-12 --role tracker
  ops key revoke control-room`;

function readName(text: string): string {
  if (/^[\p{L}\p{N}][\p{L}\p{M}\p{N} .@_-]{0,59}$/u.test(text)) return text;
  throw new Error("A key's name is up to 60 letters, digits, spaces or .@_-");
}

export function addKeyCommands(program: Command, ops: Ops): void {
  const key = program
    .command('key')
    .description('create, list and revoke keys')
    .addHelpText('afterAll', EXAMPLES);

  key
    .command('create')
    .description('make a key and print it, this once')
    .argument('<name>', 'who or what will hold it', readName)
    .addOption(
      key
        .createOption('--role <role>', 'what it may do')
        .choices(ROLES)
        .default('full'),
    )
    .action(async (name: string, { role }: { role: Role }) => {
      ops.print(await ops.withDatabase((db) => createKey(db, { name, role })));
    });

  key
    .command('list')
    .description('list the keys, without their secrets')
    .action(async () => {
      const rows = (await ops.withDatabase(listKeys)).map((listed) => [
        listed.name,
        listed.role,
        dateAt(listed.createdAt.getTime()),
        listed.revokedAt ? dateAt(listed.revokedAt.getTime()) : '',
      ]);
      ops.print(
        rows.length > 0
          ? formatTable(['Name', 'Role', 'Created', 'Revoked'], rows)
          : 'There are no keys. Make one with: ops key create NAME',
      );
    });

  key
    .command('revoke')
    .description('stop a key from working, at once')
    .argument('<name>', "the key's name", readName)
    .action(async (name: string) => {
      await ops.withDatabase((db) => revokeKey(db, name));
      ops.print(`Revoked ${name}.`);
    });
}
