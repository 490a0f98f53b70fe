import * as v from 'valibot';
import { isoInstantSchema, localizedSchema } from './fields';

/** One row of `GET /articles`. */
export const articleSchema = v.object({
  id: v.string(),
  title: localizedSchema,
  bodyMd: localizedSchema,
  updatedAt: isoInstantSchema,
});

export type Article = v.InferOutput<typeof articleSchema>;
