import { network } from '@jodi/railway/bundled/network';
import {
  localityNames,
  nearestStations,
  type Locality,
} from '@jodi/railway/localities';
import type { ReactNode } from 'react';
import { Column } from '@/core/components/layout';
import { Note } from '@/core/components/note';
import { Section } from '@/core/components/section';
import { useLocale } from '@/core/i18n/locale';
import { StationCard } from './station-card';

export function StationsNear({ locality }: { locality: Locality }): ReactNode {
  const { t, local } = useLocale();
  const { nearest, wellServed } = nearestStations(network, locality);
  const place = local(localityNames(locality));

  return (
    <>
      <Section title={t('nearest.nearestTo', { place })}>
        <Column gap="s">
          {nearest.map((nearby) => (
            <StationCard key={nearby.station.id} {...nearby} />
          ))}
        </Column>
      </Section>
      {wellServed && (
        <Section title={t('nearest.wellServed')}>
          <StationCard {...wellServed} />
        </Section>
      )}
      <Note text={t('nearest.method')} />
    </>
  );
}
