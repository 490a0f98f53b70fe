import type { Feature } from '../../core';
import { pruneArticles, publishedView } from './data/article-store';
import { migrations } from './data/tables';
import { addArticleCommands } from './presentation/commands';
import { articleRoutes, publishedRoute } from './presentation/routes';

/** Markdown articles on ticket machines and other matters for passengers. */
export const articles: Feature = {
  migrations,
  views: [publishedView],
  publicRoutes: [publishedRoute],
  operatorRoutes: articleRoutes,
  prune: pruneArticles,
  commands: addArticleCommands,
};
