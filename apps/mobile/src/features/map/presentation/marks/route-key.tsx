import type { Route } from '@jodi/railway/network';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import type { TextSize } from '@/core/theme/text-style';
import { radius, space } from '@/core/theme/tokens';
import { useColors } from '@/core/theme/use-colors';
import { routeColor } from '@/features/stations';

interface Props {
  routes: readonly Route[];
  size: TextSize;
}

/** Routes by name, each beside a piece of its line. */
export function RouteKey({ routes, size }: Props): ReactNode {
  const { t, local } = useLocale();
  const colors = useColors();
  return (
    <Row
      wrap
      gap="m"
      role="list"
      aria-label={t('screens.routes')}
      style={styles.key}
    >
      {routes.map(({ id, names }) => (
        <Row key={id} gap="xs" role="listitem">
          <View
            style={[styles.swatch, { backgroundColor: colors[routeColor(id)] }]}
          />
          <Text size={size}>{local(names)}</Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  key: { rowGap: 2, paddingHorizontal: 2 },
  swatch: { width: space.m, height: space.xs, borderRadius: radius.round },
});
