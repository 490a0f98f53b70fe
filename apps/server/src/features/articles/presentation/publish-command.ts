import type { Localized } from '@jodi/railway/language';
import { Option, type Command } from 'commander';
import type { Ops } from '../../../core';
import { readPage } from '../data/page-file';
import { articlePath, fetchArticle } from './remote-articles';

interface PublishOptions {
  hi?: string;
  te?: string;
  kind?: string;
  first?: boolean;
  translations?: 'keep' | 'drop';
}

async function publish(
  ops: Ops,
  id: string,
  file: string,
  options: PublishOptions,
): Promise<void> {
  const english = await readPage(file, 'en');
  const title: Localized = { en: english.title };
  const bodyMd: Localized = { en: english.body };
  const old = await fetchArticle(ops, id);

  for (const language of ['hi', 'te'] as const) {
    const path = options[language];
    if (path) {
      const page = await readPage(path, language);
      title[language] = page.title;
      bodyMd[language] = page.body;
    } else if (options.translations === 'keep') {
      title[language] = old?.title[language];
      bodyMd[language] = old?.bodyMd[language];
    } else if (old?.title[language] && !options.translations) {
      // Kept, it may contradict the new English. Dropped, it is lost.
      throw new Error(
        `${old.id} has a translation in ${language}. Give it with --${language} FILE, or add --translations keep or --translations drop.`,
      );
    }
  }

  const { kind = old?.kind ?? 'info', first } = options;
  await ops.call('PUT', articlePath(id), { kind, title, bodyMd, first });
  ops.print(`Published "${title.en}".`);
}

export function addPublishCommand(parent: Command, ops: Ops): void {
  parent
    .command('publish')
    .description('add an article from Markdown files, or replace one')
    .argument('<id>', 'such as lost-property')
    .argument('<file>', 'the English text, starting with # Title')
    .option('--hi <file>', 'the Hindi text')
    .option('--te <file>', 'the Telugu text')
    .option('--kind <kind>', 'info, the default, or ticket-machines')
    .option('--first', 'put it at the top of its list')
    .addOption(
      new Option(
        '--translations <choice>',
        'what to do with old translations that are not given again',
      ).choices(['keep', 'drop']),
    )
    .action((id: string, file: string, options: PublishOptions) =>
      publish(ops, id, file, options),
    );
}
