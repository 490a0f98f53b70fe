import { useDrawerStatus } from 'expo-router/drawer';
import type { PropsWithChildren, ReactNode } from 'react';
import { Column } from '@/core/components/layout';

export interface DrawerPanelProps extends PropsWithChildren {
  onClose: () => void;
}

/** A closed drawer is only off screen, where screen readers would still go. */
export function DrawerPanel({
  onClose,
  children,
}: DrawerPanelProps): ReactNode {
  return (
    <Column
      grow
      aria-hidden={useDrawerStatus() === 'closed'}
      onAccessibilityEscape={onClose}
    >
      {children}
    </Column>
  );
}
