import { router, type Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { IconButton } from '../components/icon-button';
import { useLocale } from '../i18n/locale';

interface Props {
  /** Where to go from a screen that a link opened, with nothing behind it. */
  parent: Href;
}

export function BackButton({ parent }: Props): ReactNode {
  const { t } = useLocale();
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('common.back')}
      onPress={() =>
        router.canGoBack() ? router.back() : router.replace(parent)
      }
    />
  );
}
