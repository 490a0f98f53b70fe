import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Whose street map this build can show. Google's crashes without a key. */
export function streetMapProvider(): 'Apple' | 'Google' | undefined {
  if (Platform.OS === 'ios') return 'Apple';
  const hasKey = Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return Platform.OS === 'android' && hasKey ? 'Google' : undefined;
}
