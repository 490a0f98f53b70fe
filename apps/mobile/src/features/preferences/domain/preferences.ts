import { LANGUAGES, type Language } from '@jodi/railway/language';
import type { TerminalCode } from '@jodi/railway/network';

export interface Preferences {
  language: Language;
  defaultTerminal: TerminalCode;
}

/** Until the rider chooses a language, the app follows the phone's. */
export function withDefaults(
  chosen: Partial<Preferences>,
  deviceLanguage: string | null,
): Preferences {
  return {
    language:
      chosen.language ??
      LANGUAGES.find((language) => language === deviceLanguage) ??
      'en',
    defaultTerminal: chosen.defaultTerminal ?? 'SC',
  };
}
