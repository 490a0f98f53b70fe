import { operatorRoute, publicRoute } from '../../../core';
import { boardAt, movementsView } from '../data/boards';
import {
  addSpecial,
  recordUpdates,
  removeSpecial,
} from '../data/visit-changes';
import { movementsOf } from '../domain/movements';
import {
  boardQuerySchema,
  movementsSchema,
  specialSchema,
  updatesSchema,
  visitNameSchema,
} from './schemas';

export const boardRoute = publicRoute({
  path: '/live/terminal',
  query: boardQuerySchema,
  views: [movementsView],
  isLive: true,
  maxAgeSeconds: 5,
  answer: ({ code }, context) => boardAt(code, context),
});

export const terminalRoutes = [
  operatorRoute({
    method: 'GET',
    path: '/terminal/board',
    summary: "A terminal's board, as riders get it",
    role: 'read-only',
    query: boardQuerySchema,
    response: movementsSchema,
    handle: ({ query }, context) => boardAt(query.code, context),
  }),
  operatorRoute({
    method: 'POST',
    path: '/terminal/updates',
    summary: 'Set or undo the times, platforms and cancellations of expresses',
    role: 'full',
    body: updatesSchema,
    response: movementsSchema,
    handle: async ({ body }, context) =>
      (await recordUpdates(context, body)).flatMap(movementsOf),
  }),
  operatorRoute({
    method: 'POST',
    path: '/terminal/specials',
    summary: "Add a special train to a terminal's board",
    role: 'full',
    body: specialSchema,
    response: movementsSchema,
    handle: async ({ body }, context) =>
      movementsOf(await addSpecial(context, body)),
  }),
  operatorRoute({
    method: 'DELETE',
    path: '/terminal/specials',
    summary: 'Remove a special train that was added by mistake',
    role: 'full',
    query: visitNameSchema,
    handle: ({ query }, context) => removeSpecial(context, query),
  }),
];
