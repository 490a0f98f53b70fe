import { network } from '@jodi/railway/bundled/network';
import {
  localityNames,
  stationsByDistance,
  type Locality,
  type LocalityKind,
} from '@jodi/railway/localities';
import BusFront from 'lucide-react-native/icons/bus-front';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import TrainFront from 'lucide-react-native/icons/train-front';
import TramFront from 'lucide-react-native/icons/tram-front';
import type { ReactNode } from 'react';
import { RoundIcon, type IconProps } from '@/core/components/icon';
import { ListRow } from '@/core/components/list-row';
import { Section } from '@/core/components/section';
import { Text } from '@/core/components/text';
import { useLocale, type Locale } from '@/core/i18n/locale';
import { sentence } from '@/core/i18n/phrases';

interface Props {
  title: string;
  places: Locality[];
  onChoose: (name: string) => void;
}

const ICONS: Record<LocalityKind, IconProps> = {
  area: { icon: MapPin, color: 'magenta' },
  landmark: { icon: Landmark, color: 'indigo' },
  station: { icon: TrainFront, color: 'accent' },
  metro: { icon: TramFront, color: 'blue' },
  stop: { icon: BusFront, color: 'slate' },
};

function whereabouts({ t, local }: Locale, place: Locality): string {
  const [nearest] = stationsByDistance(network, place);
  if (place.kind === 'station' || !nearest) return t('nearest.isStation');
  return t('nearest.kmFrom', {
    km: t('fares.km', { km: nearest.km.toFixed(1) }),
    station: local(nearest.station.names),
  });
}

export function Places({ title, places, onChoose }: Props): ReactNode {
  const locale = useLocale();
  if (places.length === 0) return null;

  return (
    <Section title={title}>
      {places.map((place) => {
        const name = locale.local(localityNames(place));
        const where = whereabouts(locale, place);
        return (
          <ListRow
            key={place.name}
            sentence={sentence(name, where)}
            leading={<RoundIcon {...ICONS[place.kind]} size={36} />}
            onPress={() => onChoose(name)}
          >
            <Text bold>{name}</Text>
            <Text size="detail" color="muted">
              {where}
            </Text>
          </ListRow>
        );
      })}
    </Section>
  );
}
