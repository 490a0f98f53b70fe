import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { radius, space, TOUCH_SIZE } from '../theme/tokens';
import { themedStyles } from '../theme/use-colors';
import { Icon } from './icon';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';

/** Something that the rider can do about a message. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface Props extends TappableProps {
  label: string;
  icon?: LucideIcon;
  /** A screen has one `filled` button at most: its main action. */
  look?: 'filled' | 'tinted' | 'plain';
}

export function Button({
  label,
  icon,
  look = 'tinted',
  style,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  const isFilled = look === 'filled';
  const enabledColor = isFilled ? 'onAccent' : 'accent';
  const color = props.disabled ? 'muted' : enabledColor;
  return (
    <Tappable
      {...props}
      style={[
        styles.button,
        styles[look],
        props.disabled && styles.disabled,
        style,
      ]}
    >
      {icon && <Icon icon={icon} color={color} size={18} />}
      <Text bold centered size={isFilled ? 'body' : 'detail'} color={color}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    minHeight: TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  filled: { minHeight: 48, backgroundColor: colors.accent },
  tinted: { backgroundColor: colors.brandTint },
  plain: {},
  disabled: { backgroundColor: colors.card },
}));
