import pg from 'pg';
import { expect, test } from 'vitest';
import { databaseFix } from './database-fix';

const refusal = (code) =>
  Object.assign(new pg.DatabaseError('no', 0, 'error'), { code });

test.each([
  [
    'a wrong password',
    refusal('28P01'),
    'DATABASE_URL=postgres://asha:PASSWORD@db:5433/postgres',
  ],
  [
    'no password',
    new Error('SASL: client password must be a string'),
    'refused the login of asha',
  ],
  ['no such role', refusal('28000'), 'createuser --createdb --pwprompt asha'],
  ['no right to create', refusal('42501'), 'alter role "asha" createdb'],
  ['no such database', refusal('3D000'), 'End it with /postgres'],
])(
  '%s gets its fix in one line, without the password',
  (_fault, cause, fix) => {
    const line = databaseFix(
      new Error('', { cause }),
      'postgres://asha:s3cret@db:5433/jodi',
    );

    expect(line).toContain(fix);
    expect(line).not.toMatch(/\n|s3cret/);
  },
);
