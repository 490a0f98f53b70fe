import { sql, type Kysely, type Migration } from 'kysely';
import type { Tables } from '../../../core/database/database';
import type { ArticleDraft } from '../domain/article';
import { FIRST_ARTICLES, WRITTEN_AT } from './first-articles';

declare module '../../../core/database/database' {
  interface Tables {
    articles: ArticleDraft & {
      id: string;
      /** The lowest is listed first. */
      position: number;
      updatedAt: Date;
      withdrawnAt: Date | null;
    };
  }
}

export const migrations: Record<string, Migration> = {
  '005-articles': {
    // The first articles come with the table, so no upgrade can undo an edit.
    async up(db: Kysely<Tables>) {
      await sql`
        create table articles (
          id text primary key,
          kind text not null check (kind in ('ticket-machines', 'info')),
          position integer not null,
          title jsonb not null,
          body_md jsonb not null,
          updated_at timestamptz not null,
          withdrawn_at timestamptz
        );
      `.execute(db);

      const rows = Object.entries(FIRST_ARTICLES).map(
        ([id, draft], position) => ({
          ...draft,
          id,
          position,
          updatedAt: new Date(WRITTEN_AT),
        }),
      );
      await db.insertInto('articles').values(rows).execute();
    },
  },
};
