import type { Station, StationId } from '@jodi/railway/network';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Tappable } from '@/core/components/tappable';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { sentence } from '@/core/i18n/phrases';
import { space } from '@/core/theme/tokens';

export interface StationOptionProps {
  station: Station;
  isChosen: boolean;
  onChoose: (id: StationId) => void;
}

export const StationOption = memo(function StationOption({
  station: { id, names },
  isChosen,
  onChoose,
}: StationOptionProps): ReactNode {
  const name = useLocale().local(names);
  return (
    <Tappable
      aria-label={sentence(name, id)}
      style={styles.option}
      onPress={() => onChoose(id)}
    >
      <Text bold={isChosen} color={isChosen ? 'accent' : 'text'}>
        {name}
      </Text>
      <Text size="caption" color="muted" style={styles.code}>
        {id}
      </Text>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.s,
    paddingHorizontal: 2,
    paddingVertical: space.m,
  },
  code: { flexShrink: 0 },
});
