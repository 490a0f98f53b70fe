import type { ReactNode } from 'react';
import { Screen } from '@/core/components/screen';
import { FixedBody, ScrollBody } from '@/core/components/scroll-body';
import { SearchField } from '@/core/components/search-field';
import { useLocale } from '@/core/i18n/locale';
import { Result } from './result';
import { useLocalitySearch } from './use-locality-search';

export function NearestStationScreen(): ReactNode {
  const { t } = useLocale();
  const { text, result, isWaiting, type, finish } = useLocalitySearch();

  return (
    <Screen title={t('screens.nearest')} isLoading={isWaiting}>
      <FixedBody>
        <SearchField
          label={t('nearest.search')}
          value={text}
          onChangeText={type}
          onSubmitEditing={({ nativeEvent }) => finish(nativeEvent.text)}
        />
      </FixedBody>
      {/* Each place starts scrolled to the top. */}
      <ScrollBody key={result.state === 'found' ? result.locality.name : ''}>
        <Result result={result} onChoose={finish} />
      </ScrollBody>
    </Screen>
  );
}
