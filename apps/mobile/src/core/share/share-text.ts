import { Share } from 'react-native';

/** Offers text to other apps, and says how it went out. */
export async function shareText(
  message: string,
): Promise<'sheet' | 'clipboard'> {
  await Share.share({ message });
  return 'sheet';
}
