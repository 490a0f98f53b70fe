import type { Language } from '@jodi/railway/language';

/** One area's words, each beside its translations. */
export type StringTable = Record<string, Record<Language, string>>;
