import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { useLocale } from '../i18n/locale';
import { useNotify } from '../notice/notice';

// On the web `openBrowserAsync` makes a small pop-up, where a tab is wanted.
function open(url: string): Promise<unknown> {
  return Platform.OS === 'web' || /^tel:/i.test(url)
    ? Linking.openURL(url)
    : openBrowserAsync(url);
}

/** Opens a site in the browser or a number in the dialler, or says it cannot. */
export function useOpenLink(): (url: string) => Promise<void> {
  const { t } = useLocale();
  const notify = useNotify();

  return async (url) => {
    const address = url.replace(/^\w+:\/*/, '');
    await open(url).catch(() =>
      notify({ message: t('links.notOpened', { address }) }),
    );
  };
}
