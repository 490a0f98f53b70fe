import { LANGUAGES } from '@jodi/railway/language';
import { ARTICLE_KINDS, articleSchema } from '@jodi/railway/wire';
import * as v from 'valibot';
import { lineSchema, translatedSchema } from '../../../core';
import { ARTICLE_LIMITS } from '../domain/article';

export const kindSchema = v.pipe(
  v.string(),
  v.toLowerCase(),
  v.picklist(ARTICLE_KINDS, `must be ${ARTICLE_KINDS.join(' or ')}`),
);

export const articleIdSchema = v.object({
  id: v.pipe(
    v.string(),
    v.regex(
      /^[0-9A-Za-z][0-9A-Za-z-]{0,39}$/,
      'must be up to 40 letters, digits or hyphens, such as lost-property',
    ),
    v.toLowerCase(),
  ),
});

const bodySchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty(),
  v.maxLength(ARTICLE_LIMITS.bodyLength),
  v.check(
    (text) => !/[^\P{Cc}\t\r\n]/u.test(text),
    'must not hold control characters',
  ),
);

export const draftSchema = v.pipe(
  v.strictObject({
    kind: kindSchema,
    title: translatedSchema(lineSchema(ARTICLE_LIMITS.titleLength)),
    bodyMd: translatedSchema(bodySchema),
    first: v.optional(v.boolean(), false),
  }),
  v.check(
    ({ title, bodyMd }) =>
      LANGUAGES.every((language) => !title[language] === !bodyMd[language]),
    'must have title and bodyMd in the same languages',
  ),
);

export const storedArticlesSchema = v.array(
  v.object({
    ...articleSchema.entries,
    kind: v.picklist(ARTICLE_KINDS),
    position: v.number(),
    isPublished: v.boolean(),
  }),
);
