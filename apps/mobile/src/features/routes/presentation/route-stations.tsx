import { network } from '@jodi/railway/bundled/network';
import { interchanges } from '@jodi/railway/journeys';
import type { Route } from '@jodi/railway/network';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { sentence } from '@/core/i18n/phrases';
import { radius, space } from '@/core/theme/tokens';
import { themedStyles, useColors } from '@/core/theme/use-colors';
import { routeColor, stationName } from '@/features/stations';

const CHANGE_OVER_IDS = interchanges(network);

interface Props {
  route: Route;
}

/** A route's stations down a line in its colour, with the km to each. */
export function RouteStations({
  route: { id: routeId, stationIds, kmFromStart },
}: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles();
  const color = useColors()[routeColor(routeId)];
  const rail = { backgroundColor: color };

  return stationIds.map((id, index) => {
    const name = stationName(locale, id);
    const km = t('fares.km', { km: (kmFromStart[index] ?? 0).toFixed(1) });
    const isChangeOver = CHANGE_OVER_IDS.has(id);
    return (
      <Row
        key={id}
        gap="m"
        accessible
        role="group"
        aria-label={sentence(name, km, isChangeOver && t('routes.changeOver'))}
      >
        <View style={styles.track}>
          <View style={[styles.rail, index > 0 && rail]} />
          <View
            style={[
              styles.stop,
              isChangeOver && styles.changeOver,
              { borderColor: color },
            ]}
          />
          <View style={[styles.rail, index < stationIds.length - 1 && rail]} />
        </View>
        <Row grow wrap spread style={styles.words}>
          <Column style={styles.name}>
            <Text bold={isChangeOver}>{name}</Text>
            {isChangeOver && (
              <Text size="caption" color="muted">
                {t('routes.changeOver')}
              </Text>
            )}
          </Column>
          <Text size="detail" color="muted">
            {km}
          </Text>
        </Row>
      </Row>
    );
  });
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
  words: { paddingVertical: space.s },
  name: { flexShrink: 1 },
}));
