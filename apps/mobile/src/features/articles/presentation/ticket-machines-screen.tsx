import type { ReactNode } from 'react';
import { Screen } from '@/core/components/screen';
import { ScrollBody } from '@/core/components/scroll-body';
import { useFeed } from '@/core/feed/use-feed';
import { useLocale } from '@/core/i18n/locale';
import { ticketMachinesFeed } from '../data/article-feeds';
import { ArticleBody } from './article-body/article-body';
import { ArticlesState } from './articles-state';

export function TicketMachinesScreen(): ReactNode {
  const { t } = useLocale();
  const feed = useFeed(ticketMachinesFeed);
  return (
    <Screen title={t('screens.ticketMachines')} isLoading={feed.isFetching}>
      <ScrollBody onRefresh={feed.refresh}>
        <ArticlesState feed={feed} />
        {feed.snapshot?.rows.map((article) => (
          <ArticleBody key={article.id} article={article} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
