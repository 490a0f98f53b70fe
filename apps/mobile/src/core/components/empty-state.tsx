import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { Button, type Action } from './button';
import { RoundIcon } from './icon';
import { Column } from './layout';
import { Text } from './text';

interface Props {
  icon: LucideIcon;
  message: string;
  action?: Action;
}

/** Stands where a result would, and says what to do next. */
export function EmptyState({ icon, message, action }: Props): ReactNode {
  return (
    <Column gap="m" style={styles.state}>
      <RoundIcon icon={icon} color="slate" size={56} />
      <Text centered size="detail" color="muted" aria-live="polite">
        {message}
      </Text>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', padding: space.xl },
});
