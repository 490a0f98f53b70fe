import type { ReactNode } from 'react';
import { Screen } from '@/core/components/screen';
import { ScrollBody } from '@/core/components/scroll-body';
import { Section } from '@/core/components/section';
import { useFeed } from '@/core/feed/use-feed';
import { useLocale } from '@/core/i18n/locale';
import { infoFeed } from '../../data/article-feeds';
import { ArticlesState } from '../articles-state';
import { ArticleRow } from './article-row';
import { Helplines } from './helplines';

export function InfoScreen(): ReactNode {
  const { t } = useLocale();
  const feed = useFeed(infoFeed);
  return (
    <Screen title={t('screens.info')} isLoading={feed.isFetching}>
      <ScrollBody onRefresh={feed.refresh}>
        <Section title={t('articles.helplines')}>
          <Helplines />
        </Section>
        <Section title={t('articles.topics')}>
          <ArticlesState feed={feed} />
          {feed.snapshot?.rows.map((article) => (
            <ArticleRow key={article.id} article={article} />
          ))}
        </Section>
      </ScrollBody>
    </Screen>
  );
}
