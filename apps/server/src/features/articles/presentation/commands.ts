import { LANGUAGES } from '@jodi/railway/language';
import { dateAt } from '@jodi/railway/time';
import type { Command } from 'commander';
import { formatTable, type Ops } from '../../../core';
import { formatPage } from '../domain/markdown-page';
import { addPublishCommand } from './publish-command';
import { articlePath, fetchArticle, fetchArticles } from './remote-articles';

const HEADINGS = ['Id', 'Kind', 'Languages', 'Updated', 'State', 'Title'];

const EXAMPLES = `
Examples:
  ops article list
  ops article publish lost-property lost.md --te lost.te.md --first
  ops article show luggage > luggage.md
  ops article show luggage hi > luggage.hi.md
  ops article publish luggage luggage.md --translations keep
  ops article withdraw lost-property`;

export function addArticleCommands(program: Command, ops: Ops): void {
  const parent = program
    .command('article')
    .description('publish, list and withdraw articles for passengers')
    .addHelpText('afterAll', EXAMPLES);

  parent
    .command('list')
    .description('list the articles, in the order that riders see')
    .action(async () => {
      const rows = (await fetchArticles(ops)).map((article) => [
        article.id,
        article.kind,
        LANGUAGES.filter((language) => article.title[language]).join(' '),
        dateAt(Date.parse(article.updatedAt)),
        article.isPublished ? 'published' : 'withdrawn',
        article.title.en,
      ]);
      ops.print(formatTable(HEADINGS, rows));
    });

  parent
    .command('show')
    .description('print an article as Markdown, ready to edit')
    .argument('<id>', "the article's id")
    .argument('[language]', 'en, hi or te', 'en')
    .action(async (id: string, typed: string) => {
      const article = await fetchArticle(ops, id);
      if (!article) throw new Error(`No article is called ${id}`);

      const language = LANGUAGES.find((code) => code === typed.toLowerCase());
      const title = language && article.title[language];
      const body = language && article.bodyMd[language];
      if (!title || !body) throw new Error(`${id} has no text in ${typed}`);
      ops.print(formatPage({ title, body }));
    });

  addPublishCommand(parent, ops);

  parent
    .command('withdraw')
    .description('hide an article from riders, keeping its text')
    .argument('<id>', "the article's id")
    .action(async (id: string) => {
      await ops.call('DELETE', articlePath(id));
      ops.print(`Withdrew ${id}.`);
    });
}
