import { network } from '@jodi/railway/bundled/network';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/core/theme/tokens';
import { RouteKey } from '../marks/route-key';
import { Floating } from './floating';
import { MapTools } from './map-tools';
import { ReachLegend } from './reach-legend';
import type { Arrangement } from './use-arrangement';
import type { Selection } from './use-selection';

interface Props {
  selection: Selection;
  arrangement: Arrangement;
  onZoom: (factor: number) => void;
}

/** The tools, and the key to the colours that the map has just now. */
export function MapFoot({
  selection,
  arrangement: { hasSheet, isTight, padding },
  onZoom,
}: Props): ReactNode {
  const { reach } = selection.highlight;
  if (hasSheet && isTight) return null;

  return (
    <View style={[styles.foot, padding.bottom]}>
      {!hasSheet && (
        <View style={styles.corners}>
          <MapTools onZoom={onZoom} />
          {!isTight && !reach && !selection.hasDetails && (
            <Floating style={styles.routes}>
              <RouteKey routes={network.routes} size="mapLabel" />
            </Floating>
          )}
        </View>
      )}
      <ReachLegend selection={selection} />
    </View>
  );
}

const styles = StyleSheet.create({
  foot: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: space.s,
    pointerEvents: 'box-none',
  },
  corners: {
    flexDirection: 'row-reverse',
    alignItems: 'flex-end',
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  routes: { flexShrink: 1, maxWidth: 256, padding: space.s },
});
