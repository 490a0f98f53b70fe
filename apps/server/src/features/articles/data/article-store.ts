import { formatIso } from '@jodi/railway/time';
import type { Article, ArticleKind } from '@jodi/railway/wire';
import { sql } from 'kysely';
import {
  Refusal,
  type ChangeContext,
  type Context,
  type Database,
  type View,
} from '../../../core';
import { ARTICLE_LIMITS, type ArticleDraft } from '../domain/article';

export interface StoredArticle extends Article {
  kind: ArticleKind;
  position: number;
  isPublished: boolean;
}

/** Every article in the order that riders see, withdrawn ones too. */
export async function listArticles(db: Database): Promise<StoredArticle[]> {
  const rows = await db
    .selectFrom('articles')
    .selectAll()
    .orderBy('position')
    .execute();
  return rows.map(({ updatedAt, withdrawnAt, ...row }) => ({
    ...row,
    updatedAt: formatIso(updatedAt.getTime()),
    isPublished: withdrawnAt === null,
  }));
}

export const publishedView: View<StoredArticle[]> = {
  name: 'articles',
  load: async ({ db }) =>
    (await listArticles(db)).filter(({ isPublished }) => isPublished),
};

/**
 * Adds an article at the end of its list, or replaces one where it stands.
 *
 * @param first Puts it at the top instead.
 * @throws Refusal if the list is full.
 */
export async function publishArticle(
  { db, clock, changed }: ChangeContext,
  id: string,
  { first, ...draft }: ArticleDraft & { first: boolean },
): Promise<void> {
  await sql`lock table articles in exclusive mode`.execute(db);
  const articles = await listArticles(db);

  const most = ARTICLE_LIMITS.publishedOfAKind;
  const others = articles.filter(
    (other) =>
      other.isPublished && other.kind === draft.kind && other.id !== id,
  );
  if (others.length >= most) {
    throw new Refusal(
      `There are already ${most} ${draft.kind} articles. Withdraw one first.`,
      409,
    );
  }

  const top = (articles[0]?.position ?? 0) - 1;
  const end = (articles.at(-1)?.position ?? 0) + 1;
  const own = articles.find((article) => article.id === id)?.position;
  const row = {
    ...draft,
    position: first ? top : (own ?? end),
    updatedAt: new Date(clock()),
    withdrawnAt: null,
  };
  await db
    .insertInto('articles')
    .values({ id, ...row })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  changed(publishedView);
}

/**
 * Hides an article from riders, and keeps its text.
 *
 * @throws Refusal unless it is published.
 */
export async function withdrawArticle(
  { db, clock, changed }: ChangeContext,
  id: string,
): Promise<void> {
  const { numUpdatedRows } = await db
    .updateTable('articles')
    .set({ withdrawnAt: new Date(clock()) })
    .where('id', '=', id)
    .where('withdrawnAt', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) {
    throw new Refusal(`No published article is called ${id}`, 404);
  }
  changed(publishedView);
}

export async function pruneArticles({ db, clock }: Context): Promise<void> {
  const oldest = new Date(clock() - ARTICLE_LIMITS.withdrawnKeptFor);
  await db.deleteFrom('articles').where('withdrawnAt', '<', oldest).execute();
}
