import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { aSharedServer } from '../../test/builders';

const server = await aSharedServer();
const folder = await mkdtemp(join(tmpdir(), 'articles-'));
afterAll(() => rm(folder, { recursive: true }));

const PAGE = '# Lost property\n\nAsk at the counter.\n\nIt costs ₹10.';

const article = (...words: string[]) => server.ops('article', ...words);

async function saved(content: string | Buffer, name = 'page.md') {
  await writeFile(join(folder, name), content);
  return join(folder, name);
}

test('an operator publishes, lists, withdraws and restores an article', async () => {
  const english = await saved(PAGE);
  const telugu = await saved('# పోయిన వస్తువులు\n\nఅడగండి.', 'te.md');

  expect(await article('publish', 'Lost', english, '--te', telugu)).toBe(
    'Published "Lost property".',
  );
  expect(await article('list')).toMatch(
    /^lost +info +en te +2027-01-13 +published +Lost property$/m,
  );

  await article('withdraw', 'LOST');
  expect(await article('list')).toMatch(/^lost .* withdrawn/m);
  await expect(article('withdraw', 'lost')).rejects.toThrow(
    'No published article is called lost',
  );

  await article('publish', 'lost', english, '--translations', 'keep');
  expect(await article('list')).toMatch(/^lost +info +en te .* published/m);
});

test('an edit neither loses nor outdates a translation unasked', async () => {
  const id = 'ticket-machines';
  const file = await saved(`${await article('show', id)}\n\nMore soon.`);

  await expect(article('publish', id, file)).rejects.toThrow(
    'has a translation in hi. Give it with --hi FILE',
  );

  await article('publish', id, file, '--translations', 'drop');
  await expect(article('show', id, 'TE')).rejects.toThrow('has no text in TE');
  expect(await server.rows(`/articles?kind=${id}`)).toMatchObject([
    { bodyMd: { en: expect.stringMatching(/^Ticket machines.*soon\.$/s) } },
  ]);
});

test.each([
  ['by Notepad', `\uFEFF${PAGE.replaceAll('\n', '\r\n')}\r\n`],
  ['with empty lines around it', `\n \n${PAGE}\n\n`],
  ['with front matter', `---\ntags: rail\n---\n${PAGE}`],
  ['with no space after the hash', PAGE.replace('# ', '#')],
  ['with a no-break space', PAGE.replace('# ', '#\u00A0')],
  ['with closing hashes', PAGE.replace('property', 'property # ')],
  ['with an underlined title', PAGE.slice(2).replace('\n', '\n=====\n')],
])('a file saved %s reads like a clean one', async (_how, content) => {
  await article('publish', 'saved', await saved(content));

  expect(await article('show', 'saved')).toBe(PAGE);
});

test.each([
  ['must be saved as UTF-8 text', Buffer.from(PAGE, 'utf16le')],
  ['must be saved as UTF-8 text', Buffer.from('# Café\n\nOpen.', 'latin1')],
  ['must start with its title', 'Ask at the counter.'],
  ['has no text under its title', '# Lost property\n'],
  ['is over 10000 characters long', PAGE + 'x'.repeat(10_000)],
])('a file that %s is refused by name', async (fault, content) => {
  await expect(article('publish', 'bad', await saved(content))).rejects.toThrow(
    `page.md ${fault}`,
  );
});

test.each([
  ['in another language', '# సామాను\n\nఅడగండి.'],
  ['saved as ANSI', '# ?????\n\n35 ???? ?? ??????.'],
])('a translation %s is refused', async (_fault, content) => {
  const english = await saved(PAGE);
  const hindi = await saved(content, 'hi.md');

  await expect(
    article('publish', 'bad', english, '--hi', hindi),
  ).rejects.toThrow('hi.md has no Hindi text');
});

test('a missing file is named', async () => {
  await expect(article('publish', 'bad', 'nowhere.md')).rejects.toThrow(
    'nowhere.md is not a file',
  );
});
