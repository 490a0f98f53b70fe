import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Left to itself, NetInfo pings a Google server to see if the internet works.
NetInfo.configure({ reachabilityShouldRun: () => false });

// NetInfo misses changes that happen while the app is in the background.
AppState.addEventListener('change', (state) => {
  if (state === 'active') void NetInfo.refresh();
});

export function watchConnection(
  listener: (isOnline: boolean) => void,
): () => void {
  return NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false),
  );
}
