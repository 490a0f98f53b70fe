import { LANGUAGES } from '@jodi/railway/language';
import type { ReactNode } from 'react';
import { SegmentedControl } from '@/core/components/segmented-control';
import { useLocale } from '@/core/i18n/locale';
import { sentence } from '@/core/i18n/phrases';
import { useChangePreferences, usePreferences } from './use-preferences';

// Each in its own script, for a rider who cannot read the one on screen.
const NAMES = { en: 'English', hi: 'हिन्दी', te: 'తెలుగు' };
const INITIALS = { en: 'EN', hi: 'हि', te: 'తె' };

interface Props {
  isSpelledOut?: boolean;
}

export function LanguageToggle({ isSpelledOut }: Props): ReactNode {
  const { t } = useLocale();
  const change = useChangePreferences();
  return (
    <SegmentedControl
      isCompact={!isSpelledOut}
      label={t('common.language')}
      segments={LANGUAGES.map((value) => ({
        value,
        label: (isSpelledOut ? NAMES : INITIALS)[value],
        spokenLabel: sentence(!isSpelledOut && INITIALS[value], NAMES[value]),
      }))}
      value={usePreferences().language}
      onChange={(language) => change({ language })}
    />
  );
}
