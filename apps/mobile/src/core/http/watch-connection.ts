import NetInfo from '@react-native-community/netinfo';

// Left to itself, NetInfo pings a Google server to see if the internet works.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchConnection(
  listener: (isOnline: boolean) => void,
): () => void {
  return NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false),
  );
}
