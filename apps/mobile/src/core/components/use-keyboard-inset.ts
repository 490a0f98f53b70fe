import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/**
 * The keyboard's height on Android, whose edge-to-edge window does not resize.
 * 0 on iOS, where `automaticallyAdjustKeyboardInsets` adds the inset.
 */
export function useKeyboardInset(): number {
  // A list of search results mounts while the keyboard is already open.
  const [height, setHeight] = useState(() =>
    Platform.OS === 'android' ? (Keyboard.metrics()?.height ?? 0) : 0,
  );

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
        setHeight(endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return height;
}
