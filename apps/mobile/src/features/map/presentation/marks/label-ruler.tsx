import type { StationId } from '@jodi/railway/network';
import { memo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LabelSizes } from '../../domain/labels';
import type { Size } from '../../domain/plane';
import type { Reach } from '../../domain/reach';
import { STATIONS } from '../../domain/station-marks';
import { StationLabel } from './station-label';

interface Props {
  reach: Reach | undefined;
  onMeasure: (sizes: LabelSizes) => void;
}

/** Sets every label unseen, as no formula knows how wide Telugu comes out. */
export const LabelRuler = memo(function LabelRuler({
  reach,
  onMeasure,
}: Props): ReactNode {
  const sizes = useRef(new Map<StationId, Size>());
  const frame = useRef(0);

  // They answer one by one, and the map should be laid out only once.
  function note(stationId: StationId, { width, height }: Size): void {
    sizes.current.set(stationId, { width: Math.ceil(width) + 1, height });
    cancelAnimationFrame(frame.current);
    frame.current = requestAnimationFrame(() =>
      onMeasure(new Map(sizes.current)),
    );
  }

  return (
    <View aria-hidden style={styles.ruler}>
      {STATIONS.map((station) => (
        <View
          key={station.stationId}
          onLayout={({ nativeEvent }) =>
            note(station.stationId, nativeEvent.layout)
          }
        >
          <StationLabel
            {...station}
            minutes={reach?.get(station.stationId)?.minutes}
          />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  ruler: {
    position: 'absolute',
    bottom: '100%',
    alignItems: 'flex-start',
    width: 1000,
    opacity: 0,
  },
});
