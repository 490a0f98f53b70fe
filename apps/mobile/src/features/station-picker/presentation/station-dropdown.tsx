import { network } from '@jodi/railway/bundled/network';
import type { StationId } from '@jodi/railway/network';
import SearchX from 'lucide-react-native/icons/search-x';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import type { IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/core/components/button';
import { EmptyState } from '@/core/components/empty-state';
import { Row } from '@/core/components/layout';
import { FixedBody, useScrollProps } from '@/core/components/scroll-body';
import { SearchField } from '@/core/components/search-field';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { COLUMN_WIDTH, radius, space } from '@/core/theme/tokens';
import { themedStyles, useColors } from '@/core/theme/use-colors';
import { findStations } from '../domain/find-stations';
import { Dropdown } from './dropdown';
import { StationOption, type Option } from './station-option';

interface Props {
  label: string;
  value: StationId | undefined;
  onChange: (id: StationId) => void;
  onClose: () => void;
}

// The library ignores `mode="modal"` on what it detects as a tablet, which
// includes low-density phones, so the sheet is positioned explicitly.
function useSheetFrame(): ViewStyle {
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const width = Math.min(window.width, COLUMN_WIDTH);

  return {
    position: 'absolute',
    top: insets.top + space.xl,
    bottom: 0,
    left: (window.width - width) / 2,
    width,
  };
}

/** The open list of stations. The library only filters, so ranking is ours. */
export function StationDropdown({
  label,
  value,
  onChange,
  onClose,
}: Props): ReactNode {
  const { t, local } = useLocale();
  const styles = useStyles();
  const sheetFrame = useSheetFrame();
  const [query, setQuery] = useState('');
  const dropdown = useRef<IDropdownRef>(null);

  useEffect(() => {
    dropdown.current?.open();
    void findStations.prepare();
  }, []);

  const chooseStation = useCallback(
    (id: StationId | undefined): void => {
      if (!id) return;
      onClose();
      onChange(id);
    },
    [onChange, onClose],
  );

  const isBrowsing = query.trim() === '';
  const stations = isBrowsing ? network.stations : findStations(query);
  const options = stations.map(({ id, names, isCore }, index): Option => ({
    id,
    name: local(names),
    heading:
      isBrowsing && isCore !== stations[index - 1]?.isCore
        ? t(isCore ? 'stations.twinCities' : 'stations.outerLines')
        : undefined,
    isChosen: id === value,
    onChoose: chooseStation,
  }));

  const header = (
    <FixedBody>
      <Row wrap spread>
        <Text bold role="heading" aria-level={2} size="title">
          {label}
        </Text>
        <Button look="plain" label={t('common.cancel')} onPress={onClose} />
      </Row>
      <SearchField
        autoFocus
        label={t('stations.search')}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={({ nativeEvent }) =>
          chooseStation(findStations(nativeEvent.text)[0]?.id)
        }
      />
    </FixedBody>
  );

  return (
    <View style={styles.anchor}>
      <Dropdown
        ref={dropdown}
        search
        mode="auto"
        dropdownPosition="bottom"
        autoScroll={false}
        data={options}
        labelField="name"
        valueField="id"
        placeholder=""
        backgroundColor={useColors().scrim}
        containerStyle={[styles.sheet, sheetFrame]}
        renderRightIcon={() => null}
        renderInputSearch={() => header}
        flatListProps={{
          ...useScrollProps(),
          role: 'group',
          initialNumToRender: 12,
          accessibilityLabel: label,
          maxToRenderPerBatch: 4,
          CellRendererComponent: StationOption,
          ListEmptyComponent: (
            <EmptyState icon={SearchX} message={t('stations.noMatch')} />
          ),
        }}
        onChange={(option: Option) => chooseStation(option.id)}
        onBlur={onClose}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  anchor: StyleSheet.absoluteFill,
  sheet: {
    maxHeight: '100%',
    paddingTop: space.m,
    borderWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.raised,
  },
}));
