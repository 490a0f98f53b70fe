import * as v from 'valibot';
import { defineStoredState } from '@/core/storage/stored-state';
import { validRows } from '@/core/valid-rows';
import { MOST_ROUTES, type SavedRoute } from '../domain/saved-route';

const savedRouteSchema = v.object({
  id: v.string(),
  fromId: v.string(),
  toId: v.string(),
  // A route with a valid id and stations is kept, whatever the other fields hold.
  label: v.fallback(v.string(), ''),
  order: v.fallback(v.number(), MOST_ROUTES),
  createdAt: v.fallback(v.string(), ''),
});

export const storedRoutes = defineStoredState<SavedRoute[]>({
  name: 'saved-routes',
  version: 1,
  initial: [],
  schema: v.pipe(
    v.array(v.unknown()),
    v.transform((rows) =>
      validRows(savedRouteSchema, rows).sort((a, b) => a.order - b.order),
    ),
  ),
});
