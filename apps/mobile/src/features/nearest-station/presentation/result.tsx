import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState } from '@/core/components/empty-state';
import { Note } from '@/core/components/note';
import { useLocale } from '@/core/i18n/locale';
import { MIN_LETTERS, type LookUp } from '../domain/look-up';
import { Places } from './places';
import { StationsNear } from './stations-near';

interface Props {
  result: LookUp;
  onChoose: (name: string) => void;
}

export function Result({ result, onChoose }: Props): ReactNode {
  const { t } = useLocale();
  const hint = <Note text={t('nearest.hint', { number: MIN_LETTERS })} />;

  switch (result.state) {
    case 'blank':
      return (
        <>
          {hint}
          <Places
            title={t('nearest.examples')}
            places={result.examples}
            onChoose={onChoose}
          />
        </>
      );
    case 'too-short':
      return hint;
    case 'not-found':
      return <EmptyState icon={SearchX} message={t('nearest.notFound')} />;
    case 'undecided':
      return (
        <Places
          title={t('nearest.suggestions')}
          places={result.suggestions}
          onChoose={onChoose}
        />
      );
    case 'found':
      return (
        <>
          <StationsNear locality={result.locality} />
          <Places
            title={t('nearest.otherMatches')}
            places={result.others}
            onChoose={onChoose}
          />
        </>
      );
  }
}
