import {
  localize,
  type Language,
  type Localized,
} from '@jodi/railway/language';
import { createInstance, type TFunction } from 'i18next';
import { createContext, use } from 'react';
import { strings } from './strings';

type Strings = typeof strings;

/** The English text of each key, from which i18next types keys and values. */
type English = {
  [Area in keyof Strings]: {
    [Key in keyof Strings[Area]]: Strings[Area][Key] extends { en: infer Text }
      ? Text
      : never;
  };
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: English };
  }
}

export type Translate = TFunction;

export interface Locale {
  language: Language;
  /** The app's own words. */
  t: Translate;
  /** A name or an article, in this language if it has been translated. */
  local: (text: Localized) => string;
}

export function createLocale(language: Language): Locale {
  const local = (text: Localized): string => localize(text, language);
  const translation = Object.fromEntries(
    Object.entries(strings).flatMap(([area, table]) =>
      Object.entries<Localized>(table).map(([key, text]) => [
        `${area}.${key}`,
        local(text),
      ]),
    ),
  );

  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    keySeparator: false,
    // React draws every value as text.
    interpolation: { escapeValue: false },
  });
  return { language, t: i18n.t, local };
}

export const LocaleContext = createContext<Locale | undefined>(undefined);

export function useLocale(): Locale {
  const locale = use(LocaleContext);
  if (!locale) throw new Error('No locale was provided');
  return locale;
}
