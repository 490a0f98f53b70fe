import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { createLocale, LocaleContext } from '@/core/i18n/locale';
import { usePreferences } from './use-preferences';

/** Draws nothing until the rider's language is known, so no other can flash. */
export function PreferredLocale({ children }: PropsWithChildren): ReactNode {
  const { language, hasLoaded } = usePreferences();
  const locale = useMemo(() => createLocale(language), [language]);
  return hasLoaded && <LocaleContext value={locale}>{children}</LocaleContext>;
}
