import type { Station } from '@jodi/railway/network';
import { useState, type ReactNode } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Row } from '@/core/components/layout';
import { ListRow } from '@/core/components/list-row';
import { Note } from '@/core/components/note';
import { ProgressStrip } from '@/core/components/progress-strip';
import { SearchField } from '@/core/components/search-field';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { sentence } from '@/core/i18n/phrases';
import { MenuButton } from '@/core/navigation/menu-button';
import { radius, space } from '@/core/theme/tokens';
import { useIsCramped } from '@/core/theme/use-is-cramped';
import { usePreparedMatcher } from '@/core/use-prepared-matcher';
import { findStations } from '@/features/station-picker';
import type { Choice } from '../../domain/scene';
import { Floating } from './floating';

interface Props {
  /** Shown at the field's end while nothing is typed. */
  tool: ReactNode;
  isLoading: boolean;
  onChoose: (choice: Choice) => void;
}

const MOST_MATCHES = 5;
const ABOVE_KEYBOARD = 0.35;

export function StationSearch({ tool, isLoading, onChoose }: Props): ReactNode {
  const { t, local } = useLocale();
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const hasQuery = query.trim() !== '';
  const preparedFinder = usePreparedMatcher(
    hasQuery ? findStations : undefined,
  );
  const matches = preparedFinder?.(query).slice(0, MOST_MATCHES);

  function choose(station: Station | undefined): void {
    if (!station) return;
    Keyboard.dismiss();
    setQuery('');
    onChoose({ stationId: station.id });
  }

  return (
    <Floating>
      <SearchField
        label={t('map.findStation')}
        placeholder={t(useIsCramped() ? 'map.find' : 'map.findStation')}
        value={query}
        leading={<MenuButton />}
        {...(query === '' && { trailing: tool })}
        onFocus={() => void findStations.prepare()}
        onChangeText={setQuery}
        onSubmitEditing={({ nativeEvent }) =>
          choose(findStations(nativeEvent.text)[0])
        }
      />
      <View style={styles.edge}>{isLoading && <ProgressStrip />}</View>
      {hasQuery && matches && (
        <ScrollView
          style={{ maxHeight: height * ABOVE_KEYBOARD }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.matches}
        >
          {matches.map((station) => (
            <ListRow
              key={station.id}
              sentence={sentence(local(station.names), station.code)}
              hasDivider={station !== matches.at(-1)}
              onPress={() => choose(station)}
            >
              <Row spread>
                <Text>{local(station.names)}</Text>
                <Text size="caption" color="muted">
                  {station.code}
                </Text>
              </Row>
            </ListRow>
          ))}
          {matches.length === 0 && <Note text={t('stations.noMatch')} />}
        </ScrollView>
      )}
    </Floating>
  );
}

const styles = StyleSheet.create({
  edge: { marginHorizontal: radius.control },
  matches: { paddingHorizontal: space.l, paddingVertical: space.xs },
});
