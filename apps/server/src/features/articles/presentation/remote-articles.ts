import * as v from 'valibot';
import type { Ops } from '../../../core';
import type { StoredArticle } from '../data/article-store';
import { storedArticlesSchema } from './schemas';

export const articlePath = (id: string): string =>
  `/articles/${encodeURIComponent(id)}`;

export async function fetchArticles(ops: Ops): Promise<StoredArticle[]> {
  return v.parse(storedArticlesSchema, await ops.call('GET', '/articles'));
}

export async function fetchArticle(
  ops: Ops,
  id: string,
): Promise<StoredArticle | undefined> {
  const articles = await fetchArticles(ops);
  return articles.find((article) => article.id === id.toLowerCase());
}
