import { selectionAsync } from 'expo-haptics';

/** A small tick under the thumb. A device that has no motor stays still. */
export function tick(): void {
  selectionAsync().catch(() => undefined);
}
