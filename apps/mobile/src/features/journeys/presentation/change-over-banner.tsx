import { network } from '@jodi/railway/bundled/network';
import {
  changeOverStations,
  changesOf,
  type Journey,
} from '@jodi/railway/journeys';
import type { StationPair } from '@jodi/railway/network';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useMemo, type ReactNode } from 'react';
import { Banner } from '@/core/components/banner';
import { useLocale } from '@/core/i18n/locale';
import { stationName } from '@/features/stations';

interface Props {
  pair: StationPair;
  /** The journey listed below the banner. Its stations are the ones named. */
  firstJourney: Journey | undefined;
}

/** Names the change-over station, if no train runs From → To. */
export function ChangeOverBanner({ pair, firstJourney }: Props): ReactNode {
  const locale = useLocale();
  const shortestPathIds = useMemo(
    () => changeOverStations(network, pair),
    [pair],
  );
  if (shortestPathIds.length === 0) return null;

  const ids = firstJourney
    ? changesOf(firstJourney).map(({ stationId }) => stationId)
    : shortestPathIds;
  const stations = ids.map((id) => stationName(locale, id)).join(', ');
  return (
    ids.length > 0 && (
      <Banner
        icon={Shuffle}
        message={locale.t('journeys.changeOver', { stations })}
      />
    )
  );
}
