import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from '@/core/theme/use-reduced-motion';

export function ScreenStack(): ReactNode {
  const animation = useReducedMotion() ? 'none' : 'default';

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation,
        // iOS 26 enables it by default, where it competes with map pans and row swipes.
        fullScreenGestureEnabled: false,
      }}
    />
  );
}
