import type { Route } from '@jodi/railway/network';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { sentence } from '@/core/i18n/phrases';
import { space } from '@/core/theme/tokens';
import { CHANGE_OVER_IDS, RouteRail, stationName } from '@/features/stations';

interface Props {
  route: Route;
}

/** A route's stations down a line in its colour, with the km to each. */
export function RouteStations({ route }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { stationIds, kmFromStart } = route;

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
        <RouteRail route={route} stationId={id} />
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

const styles = StyleSheet.create({
  words: { paddingVertical: space.s },
  name: { flexShrink: 1 },
});
