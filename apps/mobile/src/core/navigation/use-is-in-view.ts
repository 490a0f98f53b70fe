import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

// An "inactive" app can still be seen, as under the iOS app switcher.
const isOnScreen = (): boolean => AppState.currentState !== 'background';

/** Whether this screen is the open one, in an app that is in front. */
export function useIsInView(): boolean {
  const isFocused = useIsFocused();
  return useSyncExternalStore(watchAppState, isOnScreen) && isFocused;
}
