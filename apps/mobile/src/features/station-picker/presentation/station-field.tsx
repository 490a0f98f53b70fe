import type { StationId } from '@jodi/railway/network';
import { startTransition, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/core/components/tappable';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { sentence } from '@/core/i18n/phrases';
import { space } from '@/core/theme/tokens';
import { stationName } from '@/features/stations';
// Loads the library with the screen, where the web would wait for the first tap.
import './dropdown';
import { StationDropdown } from './station-dropdown';
import { isVoiceOverOn, showStationSheet } from './voice-over-sheet';

interface Props {
  label: string;
  value: StationId | undefined;
  onChange: (id: StationId) => void;
}

export function StationField({ label, value, onChange }: Props): ReactNode {
  const locale = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const name = value ? stationName(locale, value) : locale.t('stations.choose');

  async function open(): Promise<void> {
    if (await isVoiceOverOn()) showStationSheet(locale, label, onChange);
    // A transition keeps the screen up while a browser fetches the list's code.
    else startTransition(() => setIsOpen(true));
  }

  return (
    <View>
      <Tappable
        aria-label={sentence(label, name)}
        aria-expanded={isOpen}
        style={styles.field}
        onPress={() => void open()}
      >
        <Text size="detail" color="muted">
          {label}
        </Text>
        <Text bold={value !== undefined} color={value ? 'text' : 'muted'}>
          {name}
        </Text>
      </Tappable>
      {isOpen && (
        <StationDropdown
          label={label}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { paddingVertical: space.s } });
