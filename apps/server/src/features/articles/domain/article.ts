import type { Localized } from '@jodi/railway/language';
import { DAY } from '@jodi/railway/time';
import type { ArticleKind } from '@jodi/railway/wire';

/** An article as its author gives it. */
export interface ArticleDraft {
  kind: ArticleKind;
  title: Localized;
  bodyMd: Localized;
}

/**
 * The figures that docs/articles.md states. A kind at its fullest must fit
 * the 2 MB that Android can read back from one entry of the app's cache.
 */
export const ARTICLE_LIMITS = {
  titleLength: 80,
  bodyLength: 10_000,
  publishedOfAKind: 25,
  withdrawnKeptFor: 365 * DAY,
};
