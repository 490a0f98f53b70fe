import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsInView } from '../navigation/use-is-in-view';

/**
 * Has VoiceOver or TalkBack read `message` when it appears or changes on the
 * focused screen. Unlike a browser, neither announces `role="alert"`.
 */
export function useAnnouncement(message: string | undefined): void {
  const isInView = useIsInView();

  useEffect(() => {
    if (isInView && message)
      AccessibilityInfo.announceForAccessibility(message);
  }, [isInView, message]);
}
