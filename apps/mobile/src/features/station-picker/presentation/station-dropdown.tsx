import { network } from '@jodi/railway/bundled/network';
import type { StationId } from '@jodi/railway/network';
import {
  useCallback,
  useEffect,
  useMemo,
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
import { Row } from '@/core/components/layout';
import { useScrollProps } from '@/core/components/scroll-body';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { COLUMN_WIDTH, radius, space } from '@/core/theme/tokens';
import { themedStyles, useColors } from '@/core/theme/use-colors';
import { Dropdown } from './dropdown';
import { StationCell, type StationItem } from './station-cell';
import { StationSearch } from './station-search';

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

/**
 * The open list of stations. The library cannot rank, and renders changed
 * `data` in one blocking task, so `StationSearch` lists the matches itself.
 */
export function StationDropdown({
  label,
  value,
  onChange,
  onClose,
}: Props): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const sheetFrame = useSheetFrame();
  const [isSearching, setIsSearching] = useState(false);
  const dropdown = useRef<IDropdownRef>(null);

  useEffect(() => dropdown.current?.open(), []);

  const chooseStation = useCallback(
    (id: StationId): void => {
      onClose();
      onChange(id);
    },
    [onChange, onClose],
  );

  const items = useMemo(
    () =>
      network.stations.map((station, index, stations): StationItem => ({
        station,
        isFirstInGroup: station.isCore !== stations[index - 1]?.isCore,
        isChosen: station.id === value,
        onChoose: chooseStation,
      })),
    [chooseStation, value],
  );

  const search = (
    <StationSearch
      heading={
        <Row wrap spread>
          <Text bold role="heading" aria-level={2} size="title">
            {label}
          </Text>
          <Button look="plain" label={t('common.cancel')} onPress={onClose} />
        </Row>
      }
      chosenId={value}
      onChoose={chooseStation}
      onSearchingChange={setIsSearching}
    />
  );

  return (
    <View style={styles.anchor}>
      <Dropdown
        ref={dropdown}
        search
        mode="auto"
        dropdownPosition="bottom"
        autoScroll={false}
        data={items}
        labelField="station.id"
        valueField="station.id"
        placeholder=""
        backgroundColor={useColors().scrim}
        containerStyle={[styles.sheet, sheetFrame]}
        renderRightIcon={() => null}
        renderInputSearch={() => search}
        flatListProps={{
          ...useScrollProps(),
          role: 'group',
          accessibilityLabel: label,
          style: isSearching && styles.hidden,
          initialNumToRender: 12,
          maxToRenderPerBatch: 4,
          CellRendererComponent: StationCell,
        }}
        onChange={({ station }: StationItem) => chooseStation(station.id)}
        onBlur={onClose}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  anchor: StyleSheet.absoluteFill,
  hidden: { display: 'none' },
  sheet: {
    maxHeight: '100%',
    paddingTop: space.m,
    borderWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.raised,
  },
}));
