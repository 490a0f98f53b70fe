import type { StationId } from '@jodi/railway/network';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '@/core/components/empty-state';
import { FixedBody, useScrollProps } from '@/core/components/scroll-body';
import { SearchField } from '@/core/components/search-field';
import { useLocale } from '@/core/i18n/locale';
import { findStations } from '../domain/find-stations';
import { StationOption } from './station-option';

interface Props {
  heading: ReactNode;
  chosenId: StationId | undefined;
  onChoose: (id: StationId) => void;
  /** Called with each edit, with whether the box holds a query. */
  onSearchingChange: (isSearching: boolean) => void;
}

const isQuery = (text: string): boolean => text.trim() !== '';

/** The search box, and its matches in order of rank. */
export function StationSearch({
  heading,
  chosenId,
  onChoose,
  onSearchingChange,
}: Props): ReactNode {
  const { t } = useLocale();
  const scrollProps = useScrollProps();
  const [text, setText] = useState('');
  const matches = findStations(text);

  useEffect(() => void findStations.prepare(), []);

  function changeText(newText: string): void {
    setText(newText);
    onSearchingChange(isQuery(newText));
  }

  function chooseBestMatch(query: string): void {
    const [bestMatch] = findStations(query);
    if (bestMatch) onChoose(bestMatch.id);
  }

  return (
    <>
      <FixedBody>
        {heading}
        <SearchField
          autoFocus
          label={t('stations.search')}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={({ nativeEvent }) =>
            chooseBestMatch(nativeEvent.text)
          }
        />
      </FixedBody>
      {isQuery(text) && (
        <ScrollView
          {...scrollProps}
          role="group"
          accessibilityLabel={t('stations.search')}
        >
          {matches.map((station) => (
            <StationOption
              key={station.id}
              station={station}
              isChosen={station.id === chosenId}
              onChoose={onChoose}
            />
          ))}
          {matches.length === 0 && (
            <EmptyState icon={SearchX} message={t('stations.noMatch')} />
          )}
        </ScrollView>
      )}
    </>
  );
}
