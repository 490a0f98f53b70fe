import type { StationId } from '@jodi/railway/network';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type CellRendererProps } from 'react-native';
import { shallow } from 'zustand/shallow';
import { SectionHeading } from '@/core/components/section-heading';
import { Tappable } from '@/core/components/tappable';
import { Text } from '@/core/components/text';
import { sentence } from '@/core/i18n/phrases';
import { space } from '@/core/theme/tokens';

export interface Option {
  id: StationId;
  name: string;
  /** Of the group that this station begins. */
  heading?: string;
  isChosen: boolean;
  onChoose: (id: StationId) => void;
}

function OptionRow({ item, onLayout }: CellRendererProps<Option>): ReactNode {
  const { id, name, heading, isChosen, onChoose } = item;
  return (
    <View onLayout={onLayout}>
      {heading && <SectionHeading title={heading} />}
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
    </View>
  );
}

/**
 * Stands in for the dropdown's own row, which has no role and no heading. The
 * list would otherwise draw every row again with each batch that it adds.
 */
export const StationOption = memo(OptionRow, (a, b) => shallow(a.item, b.item));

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
