import type { Language } from '@jodi/railway/language';

/** What differs between phones and browsers in setting type. */
export interface Typefaces {
  /** Settles once text in a language can be drawn. */
  load: (language: Language) => Promise<unknown>;
  family: (script: Language, isBold: boolean) => string;
  /** The reader's text size, where the platform leaves the app to apply it. */
  magnification: number;
}
