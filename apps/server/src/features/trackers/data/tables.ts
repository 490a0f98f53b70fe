import type { RunId } from '@jodi/railway/runs';
import { sql, type Migration } from 'kysely';

declare module '../../../core/database/database' {
  interface Tables {
    assignments: RunId & {
      /** A key's name in lower case, so that a replaced key keeps its trains. */
      tracker: string;
    };
    fixes: {
      keyId: number;
      at: Date;
      lat: number;
      lon: number;
      run: string | null;
    };
  }
}

export const migrations: Record<string, Migration> = {
  '003-trackers': {
    async up(db) {
      await sql`
        create table assignments (
          service_date date,
          train_no text,
          tracker text not null,
          primary key (service_date, train_no)
        );

        create table fixes (
          key_id integer references keys,
          at timestamptz,
          lat double precision not null,
          lon double precision not null,
          run text,
          primary key (key_id, at)
        );
      `.execute(db);
    },
  },
};
