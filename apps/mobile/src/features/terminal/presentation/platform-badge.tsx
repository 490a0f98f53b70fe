import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/core/components/text';
import { radius, space } from '@/core/theme/tokens';
import { useColors } from '@/core/theme/use-colors';

const LOOKS = {
  assigned: { ground: 'text', ink: 'background' },
  changed: { ground: 'highlight', ink: 'onHighlight' },
  grey: { ground: 'card', ink: 'muted' },
} as const;

interface Props {
  platform: string | null;
  isChanged: boolean;
  isGrey: boolean;
}

/** A platform's number, as on the sign above it. */
export function PlatformBadge({
  platform,
  isChanged,
  isGrey,
}: Props): ReactNode {
  const colors = useColors();
  const look = isChanged ? 'changed' : 'assigned';
  const { ground, ink } = LOOKS[platform && !isGrey ? look : 'grey'];
  return (
    <View style={[styles.badge, { backgroundColor: colors[ground] }]}>
      <Text bold size="title" color={ink}>
        {platform ?? '–'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 52,
    minHeight: 52,
    paddingHorizontal: space.s,
    borderRadius: radius.block,
  },
});
