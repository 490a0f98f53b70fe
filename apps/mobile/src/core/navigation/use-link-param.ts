import { useLocalSearchParams } from 'expo-router';

/** One parameter of the screen's link. Of a repeated one, the first. */
export function useLinkParam(name: string): string | undefined {
  const value = useLocalSearchParams()[name];
  return Array.isArray(value) ? value[0] : value;
}

/** A parameter that holds a code, however the link spells it. */
export function useLinkCode(name: string): string | undefined {
  return useLinkParam(name)?.trim().toUpperCase();
}
