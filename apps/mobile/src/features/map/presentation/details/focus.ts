import { useEffect, useRef, useState, type RefObject } from 'react';
import { AccessibilityInfo, Platform, type View } from 'react-native';

/** A new page takes away the button that led to it, and the focus with that. */
export function useFocusOnArrival(title: string): RefObject<View | null> {
  const start = useRef<View>(null);
  useEffect(() => {
    if (Platform.OS === 'web') start.current?.focus();
    else AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return start;
}

/** On closing, puts a browser's keyboard back where it was. */
export function useFocusReturn(): void {
  const [opener] = useState(
    () => Platform.OS === 'web' && document.activeElement,
  );
  useEffect(
    () => () => {
      if (opener && opener instanceof HTMLElement) opener.focus();
    },
    [opener],
  );
}
