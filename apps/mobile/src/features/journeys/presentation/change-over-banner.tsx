import { network } from '@jodi/railway/bundled/network';
import { changeOverStations } from '@jodi/railway/journeys';
import type { StationPair } from '@jodi/railway/network';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useMemo, type ReactNode } from 'react';
import { Banner } from '@/core/components/banner';
import { useLocale } from '@/core/i18n/locale';
import { stationName } from '@/features/stations';

interface Props {
  pair: StationPair;
}

/** Names the change-over station, if no train runs From → To. */
export function ChangeOverBanner({ pair }: Props): ReactNode {
  const locale = useLocale();
  const ids = useMemo(() => changeOverStations(network, pair), [pair]);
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
