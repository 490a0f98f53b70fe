import { LANGUAGES } from '@jodi/railway/language';
import { TERMINAL_CODES } from '@jodi/railway/network';
import * as v from 'valibot';
import { defineStoredState } from '@/core/storage/stored-state';
import type { Preferences } from '../domain/preferences';

/** Only what the rider has chosen. One bad value spoils no other. */
export const storedPreferences = defineStoredState<Partial<Preferences>>({
  name: 'settings',
  version: 1,
  initial: {},
  schema: v.object({
    language: v.fallback(v.optional(v.picklist(LANGUAGES)), undefined),
    defaultTerminal: v.fallback(
      v.optional(v.picklist(TERMINAL_CODES)),
      undefined,
    ),
  }),
});
