import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/**
 * The padding that keeps a list's end above the keyboard. Android's edge-to-edge
 * window never resizes, and `automaticallyAdjustKeyboardInsets` on iOS misses a
 * keyboard that opened before the list mounted.
 */
export function useKeyboardInset(): number {
  const [height, setHeight] = useState(() =>
    Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0,
  );

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => {
        if (Platform.OS === 'android') setHeight(endCoordinates.height);
      }),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return height;
}
