import type { Route } from '@jodi/railway/network';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import RouteIcon from 'lucide-react-native/icons/route';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Collapsible from 'react-native-collapsible';
import { Card } from '@/core/components/card';
import { Icon, RoundIcon } from '@/core/components/icon';
import { Column, Row } from '@/core/components/layout';
import { Tappable } from '@/core/components/tappable';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { line, sentence } from '@/core/i18n/phrases';
import { space } from '@/core/theme/tokens';
import { useReducedMotion } from '@/core/theme/use-reduced-motion';
import { routeColor } from './route-color';

interface Props {
  route: Route;
  startsOpen?: boolean;
  children: ReactNode;
}

/** A route's name and size, which opens to show more. */
export function RouteCard({
  route,
  startsOpen = false,
  children,
}: Props): ReactNode {
  const { t, local } = useLocale();
  const [isOpen, setIsOpen] = useState(startsOpen);
  // Collapsible measures its content only when `collapsed` changes, so it must
  // mount collapsed.
  const isCollapsed = useDeferredValue(!isOpen, true);
  const name = local(route.names);
  const size = line(
    t('routes.stationCount', { number: route.stationIds.length }),
    t('fares.km', { km: route.kmFromStart.at(-1) ?? 0 }),
  );

  return (
    <Card look="outlined" style={styles.card}>
      <Tappable
        aria-label={sentence(name, size)}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Row gap="m" style={styles.header}>
          <RoundIcon icon={RouteIcon} color={routeColor(route.id)} />
          <Column grow>
            <Text bold>{name}</Text>
            <Text size="detail" color="muted">
              {size}
            </Text>
          </Column>
          <Icon icon={isOpen ? ChevronUp : ChevronDown} size={20} />
        </Row>
      </Tappable>
      <Collapsible
        collapsed={isCollapsed}
        renderChildrenCollapsed={isOpen}
        duration={useReducedMotion() ? 0 : 200}
      >
        <View aria-hidden={!isOpen} style={styles.details}>
          {children}
        </View>
      </Collapsible>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  header: { padding: space.l },
  details: { paddingHorizontal: space.l, paddingBottom: space.l },
});
