import type { Language } from '@jodi/railway/language';
import { readFile, stat } from 'node:fs/promises';
import { ARTICLE_LIMITS } from '../domain/article';
import { parsePage, type MarkdownPage } from '../domain/markdown-page';

// Far more than any article takes, so that a wrong file is not even read.
const MOST_BYTES = 10 * ARTICLE_LIMITS.bodyLength;

const SCRIPTS: Record<Language, { languageName: string; pattern: RegExp }> = {
  en: { languageName: 'English', pattern: /\p{Script=Latin}/u },
  hi: { languageName: 'Hindi', pattern: /\p{Script=Devanagari}/u },
  te: { languageName: 'Telugu', pattern: /\p{Script=Telugu}/u },
};

/**
 * Reads an article from a Markdown file.
 *
 * @throws with the file's name and what to change in it.
 */
export async function readPage(
  path: string,
  language: Language,
): Promise<MarkdownPage> {
  const fault = (cause: string): Error => new Error(`${path} ${cause}`);
  const tooLong = `is over ${ARTICLE_LIMITS.bodyLength} characters long`;

  const file = await stat(path).catch(() => undefined);
  if (!file || file.isDirectory()) throw fault('is not a file');
  if (file.size > MOST_BYTES) throw fault(tooLong);

  const text = new TextDecoder().decode(await readFile(path));
  if (/[\0\uFFFD]/.test(text)) throw fault('must be saved as UTF-8 text');

  const page = parsePage(text);
  if (!page) throw fault('must start with its title, as in: # Luggage');
  if (!page.body) throw fault('has no text under its title');
  if (page.body.length > ARTICLE_LIMITS.bodyLength) throw fault(tooLong);

  // Catches swapped files, and an ANSI save that turned every letter into `?`.
  const { languageName, pattern } = SCRIPTS[language];
  if (!pattern.test(page.body)) {
    throw fault(
      `has no ${languageName} text. Check that it is the right file, saved as UTF-8.`,
    );
  }
  return page;
}
