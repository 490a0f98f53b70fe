import { dateAt } from '@jodi/railway/time';
import type { Article } from '@jodi/railway/wire';
import { Suspense, useMemo, type ReactNode } from 'react';
import { Column } from '@/core/components/layout';
import { Note } from '@/core/components/note';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { formatDate } from '@/core/i18n/time-phrases';
import { scriptOf } from '@/core/theme/text-style';
import { useColors } from '@/core/theme/use-colors';
import { Markdown } from './markdown';
import { markdownRules } from './markdown-rules';
import { markdownStyles } from './markdown-styles';

interface Props {
  article: Article;
}

/** An article in the rider's language, or in English if it has no translation. */
export function ArticleBody({ article }: Props): ReactNode {
  const { t, local } = useLocale();
  const colors = useColors();
  const markdown = local(article.bodyMd);
  const script = scriptOf(markdown);
  const styles = useMemo(
    () => markdownStyles(script, colors),
    [script, colors],
  );
  const date = formatDate(t, dateAt(Date.parse(article.updatedAt)));

  return (
    <Column role="article" gap="m">
      <Text bold role="heading" aria-level={2} size="headline">
        {local(article.title)}
      </Text>
      <Suspense>
        <Markdown mergeStyle={false} style={styles} rules={markdownRules}>
          {markdown}
        </Markdown>
        <Note text={t('articles.revised', { date })} />
      </Suspense>
    </Column>
  );
}
