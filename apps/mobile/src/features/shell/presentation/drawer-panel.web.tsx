import { useDrawerStatus } from 'expo-router/drawer';
import { Activity, useEffect, useRef, type ReactNode } from 'react';
import type { DrawerPanelProps } from './drawer-panel';

/** Has the keyboard while it is open, and is out of Tab's way when closed. */
export function DrawerPanel({
  onClose,
  children,
}: DrawerPanelProps): ReactNode {
  const isOpen = useDrawerStatus() === 'open';
  const panel = useRef<HTMLDivElement>(null);

  useEffect(() => {
    if (!isOpen) return;
    const opener = document.activeElement;
    const screens = document.querySelectorAll('main');
    screens.forEach((screen) => (screen.inert = true));
    panel.current?.querySelector('button')?.focus({ preventScroll: true });

    return () => {
      screens.forEach((screen) => (screen.inert = false));
      if (opener instanceof HTMLElement) opener.focus();
    };
  }, [isOpen]);

  return (
    <Activity mode={isOpen ? 'visible' : 'hidden'}>
      <div
        ref={panel}
        style={{ display: 'flex', height: '100%' }}
        onKeyDown={({ key }) => key === 'Escape' && onClose()}
      >
        {children}
      </div>
    </Activity>
  );
}
