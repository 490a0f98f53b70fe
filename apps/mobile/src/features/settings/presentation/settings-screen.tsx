import { TERMINAL_CODES } from '@jodi/railway/network';
import type { ReactNode } from 'react';
import { Screen } from '@/core/components/screen';
import { ScrollBody } from '@/core/components/scroll-body';
import { Section } from '@/core/components/section';
import { SegmentedControl } from '@/core/components/segmented-control';
import { useLocale } from '@/core/i18n/locale';
import {
  LanguageToggle,
  useChangePreferences,
  usePreferences,
} from '@/features/preferences';
import { SavedRouteEditor } from '@/features/saved-routes';
import { stationName } from '@/features/stations';

export function SettingsScreen(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { defaultTerminal } = usePreferences();
  const change = useChangePreferences();

  return (
    <Screen title={t('screens.settings')}>
      <ScrollBody>
        <Section title={t('common.language')}>
          <LanguageToggle isSpelledOut />
        </Section>
        <Section title={t('settings.defaultTerminal')}>
          <SegmentedControl
            label={t('settings.defaultTerminal')}
            segments={TERMINAL_CODES.map((value) => ({
              value,
              label: stationName(locale, value),
            }))}
            value={defaultTerminal}
            onChange={(code) => change({ defaultTerminal: code })}
          />
        </Section>
        <Section title={t('saved.title')}>
          <SavedRouteEditor />
        </Section>
      </ScrollBody>
    </Screen>
  );
}
