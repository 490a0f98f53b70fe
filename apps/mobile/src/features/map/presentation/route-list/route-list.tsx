import { network } from '@jodi/railway/bundled/network';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/core/components/banner';
import { Column } from '@/core/components/layout';
import { ScrollBody } from '@/core/components/scroll-body';
import { useLocale } from '@/core/i18n/locale';
import { space } from '@/core/theme/tokens';
import { RouteCard } from '@/features/stations';
import type { Trains } from '@/features/trains';
import { routesAt } from '../../domain/lanes';
import { ReachLegend } from '../map-screen/reach-legend';
import type { Selection } from '../map-screen/use-selection';
import type { ViewChoice } from '../map-screen/use-view-choice';
import { RouteDiagram } from './route-diagram';

interface Props {
  trains: Trains;
  selection: Selection;
  excuse: ViewChoice['excuse'];
}

/** The map as a list: without tiles, and for screen readers and keyboards. */
export function RouteList({ excuse, ...props }: Props): ReactNode {
  const { t } = useLocale();
  const { stationId } = props.selection.highlight;
  const [openRoute] = stationId ? routesAt(stationId) : network.routes;
  return (
    <Column grow style={styles.list}>
      <ScrollBody>
        {excuse && <Banner icon={MapIcon} message={t(`map.${excuse}`)} />}
        <ReachLegend selection={props.selection} />
        {network.routes.map((route) => (
          <RouteCard
            key={route.id}
            route={route}
            startsOpen={route === openRoute}
          >
            <RouteDiagram route={route} {...props} />
          </RouteCard>
        ))}
      </ScrollBody>
    </Column>
  );
}

const styles = StyleSheet.create({ list: { paddingTop: space.m } });
