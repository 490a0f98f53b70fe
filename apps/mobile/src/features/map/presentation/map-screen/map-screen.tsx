import { DAY } from '@jodi/railway/time';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/core/components/icon-button';
import { useLocale } from '@/core/i18n/locale';
import { PageTitle } from '@/core/navigation/page-title';
import { space } from '@/core/theme/tokens';
import { themedStyles } from '@/core/theme/use-colors';
import { TrainsBanner, useTrains } from '@/features/trains';
import { zoomed } from '../../domain/camera';
import { Details } from '../details/details';
import { Sheet } from '../details/sheet';
import type { MapHandle } from '../map-view';
import { RouteList } from '../route-list/route-list';
import { Floating } from './floating';
import { LiveMap } from './live-map';
import { MapTools } from './map-tools';
import { ReachLegend } from './reach-legend';
import { StationSearch } from './station-search';
import { PANEL_WIDTH, useArrangement } from './use-arrangement';
import { useSelection } from './use-selection';
import { useViewChoice } from './use-view-choice';

// Some outer stations see no train from Friday night until Monday.
const LOOK_AHEAD = 3 * DAY;

export function MapScreen(): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const trains = useTrains();
  const { now } = trains;
  const runs = trains.runsDuring({ start: now, end: now + LOOK_AHEAD });
  const selection = useSelection(runs, now);
  const { stationId, reach } = selection.highlight;
  const viewChoice = useViewChoice();
  const isList = viewChoice.view === 'list';
  const {
    size,
    onLayout,
    isWide,
    sheetHeight,
    hasRoomForLegend,
    covered,
    padding,
  } = useArrangement(selection.hasDetails);
  const map = useRef<MapHandle>(null);

  const details = selection.hasDetails && (
    <Details selection={selection} trains={trains} runs={runs} />
  );
  const viewSwitch = (
    <IconButton
      icon={isList ? MapIcon : List}
      label={t(isList ? 'map.showMap' : 'map.showList')}
      onPress={viewChoice.toggleList}
    />
  );

  return (
    <View
      role="main"
      aria-label={t('screens.map')}
      style={[styles.screen, isList && styles.plain, isWide && styles.across]}
      onLayout={onLayout}
    >
      <PageTitle title={t('screens.map')} />
      <View style={[styles.controls, padding.top, isWide && styles.side]}>
        <StationSearch tool={viewSwitch} onChoose={selection.choose} />
        <TrainsBanner trains={trains} />
        {details &&
          (isWide ? (
            <Floating style={styles.panel}>{details}</Floating>
          ) : (
            <Sheet height={sheetHeight} onClose={selection.closeDetails}>
              {details}
            </Sheet>
          ))}
      </View>
      {isList ? (
        <RouteList
          trains={trains}
          runs={runs}
          selection={selection}
          excuse={viewChoice.excuse}
        />
      ) : (
        <>
          <LiveMap
            handle={map}
            runs={runs}
            selection={selection}
            viewChoice={viewChoice}
            size={size}
            covered={covered}
          />
          <View style={[styles.controls, styles.corner, padding.bottom]}>
            {(isWide || !details) && (
              <MapTools
                onZoom={(factor) =>
                  map.current?.glide((camera) => zoomed(camera, factor))
                }
              />
            )}
            {stationId && reach && hasRoomForLegend && (
              <ReachLegend stationId={stationId} selection={selection} />
            )}
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.land },
  plain: { backgroundColor: colors.background },
  across: { flexDirection: 'row' },
  controls: { zIndex: 1, gap: space.s, pointerEvents: 'box-none' },
  side: { width: PANEL_WIDTH, paddingBottom: space.xxl },
  panel: { flexShrink: 1, paddingTop: space.l },
  corner: {
    ...StyleSheet.absoluteFill,
    zIndex: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
  },
}));
