import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useLocale } from '../i18n/locale';
import type { PageTitleProps } from './page-title';

export function PageTitle({ title }: PageTitleProps): ReactNode {
  const { t, language } = useLocale();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    const appName = t('common.appName');
    document.title = title === appName ? title : `${title} · ${appName}`;
    document.documentElement.lang = language;
  }, [isFocused, language, t, title]);

  return null;
}
