import * as v from 'valibot';
import { defineStoredState } from '@/core/storage/stored-state';
import type { Draft } from '../domain/draft';

export const lastPair = defineStoredState<Draft>({
  name: 'last-pair',
  version: 1,
  initial: {},
  schema: v.object({ fromId: v.string(), toId: v.string() }),
});
