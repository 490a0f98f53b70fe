import type { Article } from '@jodi/railway/wire';
import * as v from 'valibot';
import { operatorRoute, publicRoute } from '../../../core';
import {
  listArticles,
  publishArticle,
  publishedView,
  withdrawArticle,
} from '../data/article-store';
import {
  articleIdSchema,
  draftSchema,
  kindSchema,
  storedArticlesSchema,
} from './schemas';

export const publishedRoute = publicRoute({
  path: '/articles',
  query: v.object({ kind: kindSchema }),
  views: [publishedView],
  isLive: false,
  // A correction shows at the next visit. Asking again costs only a 304.
  maxAgeSeconds: 0,
  answer: (query, { read }): Article[] =>
    read(publishedView)
      .filter(({ kind }) => kind === query.kind)
      .map(({ id, title, bodyMd, updatedAt }) => ({
        id,
        title,
        bodyMd,
        updatedAt,
      })),
});

export const articleRoutes = [
  operatorRoute({
    method: 'GET',
    path: '/articles',
    summary: 'Every article, withdrawn ones too',
    role: 'read-only',
    response: storedArticlesSchema,
    handle: (_request, { db }) => listArticles(db),
  }),
  operatorRoute({
    method: 'PUT',
    path: '/articles/:id',
    summary: 'Publish an article, in place of any with the same id',
    role: 'full',
    params: articleIdSchema,
    body: draftSchema,
    handle: ({ params, body }, context) =>
      publishArticle(context, params.id, body),
  }),
  operatorRoute({
    method: 'DELETE',
    path: '/articles/:id',
    summary: 'Withdraw an article, keeping its text',
    role: 'full',
    params: articleIdSchema,
    handle: ({ params }, context) => withdrawArticle(context, params.id),
  }),
];
