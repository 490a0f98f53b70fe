import { network } from '@jodi/railway/bundled/network';
import { LANGUAGES } from '@jodi/railway/language';
import { iso } from '@jodi/railway/test';
import type { Article } from '@jodi/railway/wire';
import { describe, expect, test } from 'vitest';
import { aServer, aSharedServer } from '../../test/builders';

const server = await aSharedServer();

const published = async (kind = 'info') =>
  (await server.rows(`/articles?kind=${kind}`)) as Article[];
const ids = async () => (await published()).map(({ id }) => id);

const publish = (id: string, overrides: object = {}) =>
  server.operator('PUT', `/articles/${id}`, {
    kind: 'info',
    title: { en: 'Lost property' },
    bodyMd: { en: 'Ask the <b>station manager</b>.' },
    ...overrides,
  });

describe('a new database', async () => {
  const info = await published();
  const machines = await published('Ticket-Machines');

  test('has the first articles', () => {
    expect([...machines, ...info].map(({ id }) => id).join(' ')).toBe(
      'ticket-machines helplines passes luggage refunds fines safety access',
    );
  });

  test.each([...machines, ...info])(
    'gives the same figures in each language of $id',
    ({ bodyMd }) => {
      const figures = (text?: string | null) => text?.match(/\d+/g)?.sort();

      expect(figures(bodyMd.hi)).toEqual(figures(bodyMd.en));
      expect(figures(bodyMd.te)).toEqual(figures(bodyMd.en));
    },
  );

  test.each(LANGUAGES)('lists the stations with machines in %s', (language) => {
    const stations = network.stations.filter((each) => each.hasTicketMachine);

    expect(stations).toHaveLength(6);
    for (const { names } of stations) {
      expect(machines[0]?.bodyMd[language]).toContain(`- ${names[language]}\n`);
    }
  });
});

test('an article reaches riders as it was written, at the end of the list', async () => {
  await publish('Lost-Property');

  expect((await published()).at(-1)).toEqual({
    id: 'lost-property',
    title: { en: 'Lost property' },
    bodyMd: { en: 'Ask the <b>station manager</b>.' },
    updatedAt: iso('18:00'),
  });
});

test('an edit keeps its place, unless it is put first', async () => {
  const before = await ids();

  await publish('fines');
  expect(await ids()).toEqual(before);
  await publish('fines', { first: true });
  expect((await ids())[0]).toBe('fines');
});

test('a restart undoes neither an edit nor a withdrawal', async () => {
  await publish('luggage', { title: { en: 'Bags' } });
  await server.operator('DELETE', '/articles/refunds');

  const again = await aServer({ databaseUrl: server.databaseUrl });
  const rows = await again.rows('/articles?kind=info');

  expect(rows.find(({ id }) => id === 'luggage')?.title).toEqual({
    en: 'Bags',
  });
  expect(rows.map(({ id }) => id)).not.toContain('refunds');
});

test.each([
  ['a b', {}, 'id must be up to 40 letters'],
  ['a', { kind: 'news' }, 'kind must be ticket-machines or info'],
  ['a', { title: { te: 'సామాను' } }, 'title.en is missing'],
  ['a', { title: { en: 'A', ur: 'A' } }, 'title.ur is not a known field'],
  ['a', { title: { en: 'A', te: 'అ' } }, 'in the same languages'],
  ['a', { bodyMd: { en: ' \n' } }, 'bodyMd.en must not be empty'],
  ['a', { bodyMd: { en: 'A\0' } }, 'must not hold control characters'],
  ['a', { bodyMd: { en: 'x'.repeat(10_001) } }, 'at most 10000 characters'],
])('a bad article is refused: %#', async (id, overrides, words) => {
  const before = await published();

  expect(await publish(id, overrides)).toEqual({
    status: 400,
    body: { message: expect.stringContaining(words) },
  });
  expect(await published()).toEqual(before);
});

test('riders must name a kind', async () => {
  await expect(published('news')).rejects.toThrow('kind must be');
});

test('a list holds 25 articles, which can still be edited', async () => {
  const kind = 'ticket-machines';
  for (let count = 2; count <= 25; count++) {
    await publish(`note-${count}`, { kind });
  }

  expect((await publish('note-26', { kind })).status).toBe(409);
  expect((await publish('note-25', { kind })).status).toBe(204);
});

test('a withdrawn article is kept for a year', async () => {
  const listed = async () => (await server.operator('GET', '/articles')).body;
  const safety = expect.objectContaining({ id: 'safety' });
  await server.operator('DELETE', '/articles/safety');

  await server.setTime('2028-01-13 18:00');
  expect(await listed()).toContainEqual(safety);
  await server.setTime('2028-01-13 18:01');
  expect(await listed()).not.toContainEqual(safety);
  expect(await ids()).toContain('access');
});
