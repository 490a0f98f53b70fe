import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/core/components/icon-button';
import { useLocale } from '@/core/i18n/locale';
import { PageTitle } from '@/core/navigation/page-title';
import { radius, space } from '@/core/theme/tokens';
import { themedStyles } from '@/core/theme/use-colors';
import { TrainsBanner, useTrains } from '@/features/trains';
import { zoomed } from '../../domain/camera';
import { Details } from '../details/details';
import { Sheet } from '../details/sheet';
import type { MapHandle } from '../map-view';
import { RouteList } from '../route-list/route-list';
import { Floating } from './floating';
import { LiveMap } from './live-map';
import { MapFoot } from './map-foot';
import { StationSearch } from './station-search';
import { PANEL_WIDTH, useArrangement } from './use-arrangement';
import { useSelection } from './use-selection';
import { useViewChoice } from './use-view-choice';

export function MapScreen(): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const trains = useTrains();
  const selection = useSelection(trains);
  const { view, excuse, toggleList, onTilesFail } = useViewChoice();
  const arrangement = useArrangement(selection.hasDetails);
  const { isWide, hasSheet, sheetHeight, padding, onLayout } = arrangement;
  const map = useRef<MapHandle>(null);

  const isList = view === 'list';
  const details = <Details selection={selection} trains={trains} />;
  const viewSwitch = (
    <IconButton
      icon={isList ? MapIcon : List}
      label={t(isList ? 'map.showMap' : 'map.showList')}
      onPress={toggleList}
    />
  );
  const zoom = (factor: number): void =>
    map.current?.glide((camera) => zoomed(camera, factor));

  return (
    <View
      role="main"
      aria-label={t('screens.map')}
      style={[styles.screen, isList && styles.plain, isWide && styles.across]}
      onLayout={onLayout}
    >
      <PageTitle title={t('screens.map')} />
      <View style={[styles.head, padding.top, isWide && styles.side]}>
        <StationSearch
          tool={viewSwitch}
          isLoading={trains.feed.isFetching}
          onChoose={selection.choose}
        />
        <TrainsBanner trains={trains} />
        {isWide && selection.hasDetails && (
          <Floating style={styles.panel}>{details}</Floating>
        )}
      </View>
      {isList ? (
        <RouteList trains={trains} selection={selection} excuse={excuse} />
      ) : (
        <>
          <LiveMap
            handle={map}
            hasStreets={view === 'streets'}
            selection={selection}
            arrangement={arrangement}
            onTilesFail={onTilesFail}
          />
          <MapFoot
            selection={selection}
            arrangement={arrangement}
            onZoom={zoom}
          />
        </>
      )}
      {hasSheet && (
        <Sheet height={sheetHeight} onClose={selection.closeDetails}>
          {details}
        </Sheet>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.land },
  plain: { backgroundColor: colors.background },
  across: { flexDirection: 'row' },
  head: { zIndex: 1, gap: space.s, pointerEvents: 'box-none' },
  side: { width: PANEL_WIDTH, paddingBottom: space.xxl },
  panel: { flexShrink: 1, paddingTop: space.l, borderRadius: radius.card },
}));
