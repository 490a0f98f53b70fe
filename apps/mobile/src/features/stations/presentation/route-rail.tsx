import { network } from '@jodi/railway/bundled/network';
import { interchanges } from '@jodi/railway/journeys';
import type { Route, StationId } from '@jodi/railway/network';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '@/core/theme/tokens';
import { themedStyles, useColors } from '@/core/theme/use-colors';
import { routeColor } from './route-color';

export const CHANGE_OVER_IDS = interchanges(network);

interface Props {
  route: Route;
  /** The station on this piece of the line. */
  stationId?: StationId;
  /** What stands on it between stations. */
  children?: ReactNode;
}

/** One row's piece of the line that runs down a list of a route's stations. */
export function RouteRail({
  route: { id, stationIds },
  stationId,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const color = useColors()[routeColor(id)];
  const rail = { backgroundColor: color };
  return (
    <View style={styles.track}>
      <View style={[styles.rail, stationId !== stationIds[0] && rail]} />
      {stationId ? (
        <View
          style={[
            styles.stop,
            CHANGE_OVER_IDS.has(stationId) && styles.changeOver,
            { borderColor: color },
          ]}
        />
      ) : (
        children
      )}
      <View style={[styles.rail, stationId !== stationIds.at(-1) && rail]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 44, alignSelf: 'stretch', alignItems: 'center' },
  rail: { flex: 1, width: 4 },
  stop: {
    width: 12,
    height: 12,
    borderWidth: 3,
    borderRadius: radius.round,
    backgroundColor: colors.background,
  },
  changeOver: { width: 20, height: 20, borderWidth: 4 },
}));
