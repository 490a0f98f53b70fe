import { readFile, stat } from 'node:fs/promises';
import { ARTICLE_LIMITS } from '../domain/article';
import { parsePage, type MarkdownPage } from '../domain/markdown-page';

// Far more than any article takes, so that a wrong file is not even read.
const MOST_BYTES = 10 * ARTICLE_LIMITS.bodyLength;

/**
 * Reads an article from a Markdown file.
 *
 * @throws with the file's name and what to change in it.
 */
export async function readPage(path: string): Promise<MarkdownPage> {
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
  return page;
}
