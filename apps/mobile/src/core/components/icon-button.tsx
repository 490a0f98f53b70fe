import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, TOUCH_SIZE } from '../theme/tokens';
import { Icon, type IconProps } from './icon';
import { Tappable, type TappableProps } from './tappable';

interface Props extends IconProps, TappableProps {
  label: string;
}

export function IconButton({
  icon,
  color,
  fill,
  size,
  label,
  style,
  ...props
}: Props): ReactNode {
  return (
    <Tappable {...props} aria-label={label} style={[styles.button, style]}>
      <Icon
        icon={icon}
        color={props.disabled ? 'outline' : color}
        fill={fill}
        size={size}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
