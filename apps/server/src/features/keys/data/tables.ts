import { sql, type Generated, type Migration } from 'kysely';
import type { Role } from '../../../core';

declare module '../../../core/database/database' {
  interface Tables {
    keys: {
      id: Generated<number>;
      name: string;
      role: Role;
      secretHash: string;
      createdAt: Generated<Date>;
      revokedAt: Date | null;
    };
    changes: {
      id: Generated<string>;
      keyId: number;
      at: Date;
      method: string;
      path: string;
      body: unknown;
    };
  }
}

export const migrations: Record<string, Migration> = {
  '001-keys': {
    async up(db) {
      await sql`
        create table keys (
          id integer primary key generated always as identity,
          name text not null,
          role text not null check (role in ('full', 'read-only', 'tracker')),
          secret_hash text not null unique,
          created_at timestamptz not null default now(),
          revoked_at timestamptz
        );
        create unique index on keys (lower(name)) where revoked_at is null;

        create table changes (
          id bigint primary key generated always as identity,
          key_id integer not null references keys,
          at timestamptz not null,
          method text not null,
          path text not null,
          body json
        );
        create index on changes (at);
      `.execute(db);
    },
  },
};
