import type { Article } from '@jodi/railway/wire';
import { router } from 'expo-router';
import Accessibility from 'lucide-react-native/icons/accessibility';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Headset from 'lucide-react-native/icons/headset';
import IdCard from 'lucide-react-native/icons/id-card';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Luggage from 'lucide-react-native/icons/luggage';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Icon, RoundIcon } from '@/core/components/icon';
import { ListRow } from '@/core/components/list-row';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { sentence } from '@/core/i18n/phrases';
import { summaryOf } from '../../domain/article-text';

interface Props {
  article: Article;
}

const ICONS = new Map([
  ['access', Accessibility],
  ['fines', Scale],
  ['helplines', Headset],
  ['luggage', Luggage],
  ['passes', IdCard],
  ['refunds', IndianRupee],
  ['safety', ShieldCheck],
]);

export function ArticleRow({
  article: { id, title, bodyMd },
}: Props): ReactNode {
  const { local } = useLocale();
  const summary = summaryOf(local(bodyMd));
  return (
    <ListRow
      sentence={sentence(local(title), summary)}
      leading={<RoundIcon icon={ICONS.get(id) ?? BookOpen} color="blue" />}
      trailing={<Icon icon={ChevronRight} color="muted" />}
      onPress={() => router.push({ pathname: '/info/[id]', params: { id } })}
    >
      <Text bold>{local(title)}</Text>
      {summary !== '' && (
        <Text size="detail" color="muted" numberOfLines={3}>
          {summary}
        </Text>
      )}
    </ListRow>
  );
}
