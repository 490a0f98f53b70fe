import { aLiveTrain, india } from '@jodi/railway/test';
import { formatClock, MINUTE, SECOND } from '@jodi/railway/time';
import { liveCommuterTrainSchema } from '@jodi/railway/wire';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { aDevice } from '@/test/device';
import { correctedClock } from '../clock/corrected-clock';
import { defineFeed } from './feed-store';

const ROW = aLiveTrain('47188', 'CDNR 18:00');
const source = { path: '/trains', rowSchema: liveCommuterTrainSchema };
const liveFeed = defineFeed({ ...source, pollEvery: MINUTE });

beforeEach(() => {
  vi.useFakeTimers({ now: india('18:00') });
});

async function start(device = aDevice(), feed = liveFeed) {
  const services = device.start();
  const store = feed.storeFor(services);
  const clock = correctedClock(services);
  await vi.advanceTimersByTimeAsync(0);
  return {
    device,
    state: store.getState,
    time: () => formatClock(clock.now()),
    async poll(answer: Response) {
      device.fetch = async () => answer;
      await store.getState().refresh();
    },
  };
}

const dated = (time: string, body: unknown = [ROW], headers = {}) =>
  Response.json(body, {
    headers: { Date: new Date(india(time)).toUTCString(), ...headers },
  });

test.each([
  ['HTTP 500', () => new Response('[]', { status: 500 })],
  ["a Wi-Fi's login page", () => new Response('<html>Sign in</html>')],
  ['JSON that is no list', () => Response.json({ ok: true })],
  ['nothing but bad rows', () => Response.json([{ trainNo: 1 }])],
])(
  '%s is a failure, and the last good answer stays, after a restart too',
  async (_, answer) => {
    const app = await start();
    await app.poll(Response.json([ROW]));
    await app.poll(answer());

    expect(app.state()).toMatchObject({
      hasFailed: true,
      snapshot: { rows: [ROW] },
    });
    expect((await start(app.device)).state().snapshot).toEqual({
      rows: [ROW],
      fetchedAt: india('18:00'),
    });
  },
);

test('a bad row is skipped and an unknown field ignored', async () => {
  const app = await start();
  await app.poll(Response.json([null, { ...ROW, coaches: 12 }]));
  expect(app.state().snapshot?.rows).toEqual([ROW]);
});

test('a body that never ends fails at 10 s, and the next poll works', async () => {
  const app = await start();
  void app.poll(new Response(new ReadableStream()));

  await vi.advanceTimersByTimeAsync(10 * SECOND - 1);
  expect(app.state()).toMatchObject({ isFetching: true, hasFailed: false });
  await vi.advanceTimersByTimeAsync(1);
  expect(app.state()).toMatchObject({ isFetching: false, hasFailed: true });

  await app.poll(Response.json([ROW]));
  expect(app.state().hasFailed).toBe(false);
});

describe("the phone's clock", () => {
  test.each(['17:20', '18:40'])(
    "is put right by a server's that says %s, and stays so",
    async (time) => {
      const app = await start();
      await app.poll(dated(time));

      expect(app.state().snapshot?.fetchedAt).toBe(india(time));
      expect((await start(app.device)).time()).toBe(time);
    },
  );

  test('is trusted within a minute', async () => {
    const app = await start();
    await app.poll(dated('17:59:10'));
    expect(app.time()).toBe('18:00');
  });

  test('is not set by a bad answer, nor by one that is not live', async () => {
    const [app, reader] = [
      await start(),
      await start(aDevice(), defineFeed(source)),
    ];
    await app.poll(dated('12:00', 'Sign in'));
    await reader.poll(dated('12:00'));
    expect([app.time(), reader.time()]).toEqual(['18:00', '18:00']);
  });

  test('is not held back by an answer that a cache replays, which ages', async () => {
    const app = await start();
    await app.poll(dated('18:00'));
    vi.advanceTimersByTime(10 * MINUTE);
    await app.poll(dated('18:00'));
    expect([app.time(), app.state().snapshot?.fetchedAt]).toEqual([
      '18:10',
      india('18:00'),
    ]);

    await app.poll(dated('18:02', [ROW], { Age: '480' }));
    expect([app.time(), app.state().snapshot?.fetchedAt]).toEqual([
      '18:10',
      india('18:02'),
    ]);
  });
});

test('a stored clock offset outside the valid range is ignored', async () => {
  const device = aDevice();
  device.store('clock-offset', 9e15);

  expect((await start(device)).time()).toBe('18:00');
});
