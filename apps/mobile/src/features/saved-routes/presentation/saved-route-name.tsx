import type { ReactNode } from 'react';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { PairName } from '@/features/stations';
import { isServed, type SavedRoute } from '../domain/saved-route';

interface Props {
  route: SavedRoute;
}

/** The rider's label over the stations, and a warning if one of them is gone. */
export function SavedRouteName({ route }: Props): ReactNode {
  const { t } = useLocale();
  return (
    <>
      {route.label !== '' && (
        <Text size="detail" color="muted">
          {route.label}
        </Text>
      )}
      <PairName {...route} />
      {!isServed(route) && (
        <Text size="detail" color="danger">
          {t('saved.stationGone')}
        </Text>
      )}
    </>
  );
}
