import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tint, type ColorName } from '../theme/tokens';
import { useColors } from '../theme/use-colors';

export interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  fill?: ColorName;
  size?: number;
}

/** A picture beside words, which screen readers pass over. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  fill,
  size = 22,
}: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={fill ? colors[fill] : 'none'}
      />
    </View>
  );
});

/** An icon on a disc tinted with its colour. `size` is the disc's. */
export function RoundIcon({
  icon,
  color = 'accent',
  size = 44,
}: IconProps): ReactNode {
  const backgroundColor = tint(useColors()[color]);
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon icon={icon} color={color} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
