import * as v from 'valibot';
import { isoInstantSchema, localizedSchema } from './fields';

/** What `GET /articles?kind=` takes: one kind for each screen of articles. */
export const ARTICLE_KINDS = ['ticket-machines', 'info'] as const;

export type ArticleKind = (typeof ARTICLE_KINDS)[number];

/** One row of `GET /articles`. */
export const articleSchema = v.object({
  id: v.string(),
  title: localizedSchema,
  bodyMd: localizedSchema,
  updatedAt: isoInstantSchema,
});

export type Article = v.InferOutput<typeof articleSchema>;
