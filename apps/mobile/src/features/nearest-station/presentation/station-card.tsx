import { isWellServed, type NearbyStation } from '@jodi/railway/localities';
import { router } from 'expo-router';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { RoundIcon } from '@/core/components/icon';
import { Row } from '@/core/components/layout';
import { ListRow } from '@/core/components/list-row';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { sentence } from '@/core/i18n/phrases';
import { space } from '@/core/theme/tokens';

export function StationCard(nearby: NearbyStation): ReactNode {
  const { t, local } = useLocale();
  const { id, names } = nearby.station;
  const isThin = !isWellServed(nearby);
  const name = local(names);
  const km = t('fares.km', { km: nearby.km.toFixed(1) });
  const trains = t(
    isThin ? 'nearest.fewTrainsPerDay' : 'nearest.trainsPerDay',
    {
      number: nearby.trainsPerDay,
    },
  );
  const links = [
    { label: t('map.setAsFrom'), look: 'tinted', href: `/live?from=${id}` },
    {
      label: t('nearest.showOnMap'),
      look: 'plain',
      href: `/map?station=${id}`,
    },
  ] as const;

  return (
    <Card look="outlined" style={styles.card}>
      <ListRow
        sentence={sentence(name, km, trains)}
        leading={<RoundIcon icon={TrainFront} />}
        trailing={
          <Text bold size="title">
            {km}
          </Text>
        }
        hasDivider={false}
      >
        <Text bold>{name}</Text>
        <Text size="detail" color={isThin ? 'late' : 'muted'}>
          {trains}
        </Text>
      </ListRow>
      <Row wrap style={styles.links}>
        {links.map(({ label, look, href }) => (
          <Button
            key={href}
            label={label}
            look={look}
            aria-label={sentence(label, name)}
            style={styles.link}
            onPress={() => router.push(href)}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: space.m, paddingHorizontal: space.m },
  links: { rowGap: space.xs },
  link: { flexGrow: 1, paddingHorizontal: space.s },
});
