import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { coalesce } from './coalesce';

test('a burst of changes costs one more reload, which sees them all', async () => {
  let stored = 0;
  const loaded = [];
  const reload = coalesce(async () => void loaded.push(await nextTurn(stored)));

  const waits = [1, 2, 3, 4].map(async (change) => {
    stored = change;
    await reload();
    return loaded.at(-1);
  });
  expect(await Promise.all(waits)).toEqual([1, 4, 4, 4]);
  expect(loaded).toEqual([1, 4]);
});
