import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { radius, space, TOUCH_SIZE } from '../theme/tokens';
import { themedStyles } from '../theme/use-colors';
import { Button, type Action } from './button';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface Props {
  icon: LucideIcon;
  message: string;
  isWarning?: boolean;
  action?: Action;
}

/** A line that stays on screen for as long as what it says is true. */
export function Banner({ icon, message, isWarning, action }: Props): ReactNode {
  const styles = useStyles();
  useAnnouncement(message);

  return (
    <Row
      wrap
      role={isWarning ? 'alert' : 'status'}
      style={[styles.banner, isWarning && styles.warning]}
    >
      <Row style={styles.message}>
        <Icon icon={icon} size={18} color={isWarning ? 'late' : 'muted'} />
        <Text size="detail">{message}</Text>
      </Row>
      {action && <Button look="plain" {...action} />}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    justifyContent: 'flex-end',
    borderRadius: radius.block,
    backgroundColor: colors.card,
  },
  warning: { backgroundColor: colors.lateTint },
  message: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
}));
