export const LANGUAGES = ['en', 'hi', 'te'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Text in English, with whichever translations exist. */
export interface Localized {
  en: string;
  hi?: string | null;
  te?: string | null;
}

/** The text in a language, or in English where it has no translation. */
export function localize(text: Localized, language: Language): string {
  const translation = text[language];
  return translation?.trim() ? translation : text.en;
}
