import { memo, type ReactNode } from 'react';
import { View, type CellRendererProps } from 'react-native';
import { SectionHeading } from '@/core/components/section-heading';
import { useLocale } from '@/core/i18n/locale';
import { StationOption, type StationOptionProps } from './station-option';

export interface StationItem extends StationOptionProps {
  isFirstInGroup: boolean;
}

function Cell({ item, onLayout }: CellRendererProps<StationItem>): ReactNode {
  const { t } = useLocale();
  const { station, isChosen, onChoose, isFirstInGroup } = item;
  const group = station.isCore ? 'twinCities' : 'outerLines';
  return (
    <View onLayout={onLayout}>
      {isFirstInGroup && <SectionHeading title={t(`stations.${group}`)} />}
      <StationOption
        station={station}
        isChosen={isChosen}
        onChoose={onChoose}
      />
    </View>
  );
}

/**
 * Replaces the dropdown's own row, which has no role and no heading. Without
 * `memo`, the list would render every row again with each batch that it adds.
 */
export const StationCell = memo(Cell, (a, b) => a.item === b.item);
