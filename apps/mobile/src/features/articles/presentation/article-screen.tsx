import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { EmptyState } from '@/core/components/empty-state';
import { Screen } from '@/core/components/screen';
import { ScrollBody } from '@/core/components/scroll-body';
import { useFeed } from '@/core/feed/use-feed';
import { useLocale } from '@/core/i18n/locale';
import { useLinkParam } from '@/core/navigation/use-link-param';
import { infoFeed } from '../data/article-feeds';
import { ArticleBody } from './article-body/article-body';
import { ArticlesState } from './articles-state';

export function ArticleScreen(): ReactNode {
  const { t } = useLocale();
  const linked = useLinkParam('id')?.toLowerCase();
  const feed = useFeed(infoFeed);
  const { snapshot, trouble, isFetching } = feed;
  const article = snapshot?.rows.find(({ id }) => id === linked);
  // A saved list may simply be older than the article.
  const isGone = !article && snapshot && !trouble && !isFetching;

  return (
    <Screen title={t('screens.info')} parent="/info" isLoading={isFetching}>
      <ScrollBody onRefresh={feed.refresh}>
        {isGone ? (
          <EmptyState
            icon={BookOpen}
            message={t('articles.gone')}
            action={{
              label: t('articles.seeAll'),
              onPress: () => router.dismissTo('/info'),
            }}
          />
        ) : (
          <ArticlesState feed={{ ...feed, snapshot: article && snapshot }} />
        )}
        {article && <ArticleBody article={article} />}
      </ScrollBody>
    </Screen>
  );
}
