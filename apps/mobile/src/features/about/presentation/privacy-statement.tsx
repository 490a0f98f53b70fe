import MapIcon from 'lucide-react-native/icons/map';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/core/components/card';
import { Icon } from '@/core/components/icon';
import { Column, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';

const POINTS = [
  ['nothingCollected', ShieldCheck],
  ['device', Smartphone],
  ['server', Server],
  ['mapTiles', MapIcon],
] as const;

export function PrivacyStatement(): ReactNode {
  const { t } = useLocale();
  return (
    <Card look="brand">
      <Column gap="l">
        {POINTS.map(([point, icon]) => (
          <Row key={point} gap="m" style={styles.point}>
            <Icon icon={icon} color="accent" />
            <Text size="detail">{t(`privacy.${point}`)}</Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  point: { alignItems: 'flex-start' },
});
