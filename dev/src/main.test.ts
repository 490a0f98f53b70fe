import { createOperatorClient } from '@jodi/server';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';

function runDev(env, ...options) {
  const dev = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/src/main.ts', '--no-app', ...options],
    { env: { ...process.env, PORT: '0', OPERATOR_PORT: '0', ...env } },
  );
  onTestFinished(() => void dev.kill());
  return dev;
}

/** A listener that hangs up on whoever calls. */
async function aListener() {
  const listener = createServer((socket) => socket.destroy()).listen(0);
  onTestFinished(() => void listener.close());
  await once(listener, 'listening');
  return { listener, port: listener.address().port };
}

const outcomeOf = async (dev) => {
  const [errors, [code]] = await Promise.all([
    text(dev.stderr),
    once(dev, 'exit'),
  ]);
  return { errors, code };
};

test('a newcomer gets live trains, disruptions and a key, until Ctrl-C', async () => {
  const { listener, port } = await aListener();
  listener.close();
  const dev = runDev({ PORT: port }, '--at', '2027-01-13 18:00');
  const outcome = outcomeOf(dev);
  const [welcome] = await once(dev.stdout, 'data');

  const response = await fetch(`http://127.0.0.1:${port}/live/commuter`);
  expect(await response.json()).toEqual(
    expect.arrayContaining(
      [
        {
          trainNo: '47188',
          expectedAt: expect.objectContaining({ HTCY: expect.any(String) }),
        },
        { trainNo: '47227', state: 'not-started', delayMin: 20 },
        { trainNo: '47190', state: 'cancelled' },
        {
          trainNo: '47217',
          cancelledStationIds: expect.arrayContaining(['SC']),
        },
      ].map((row) => expect.objectContaining(row)),
    ),
  );
  const [, url, key] = /OPERATOR_URL=(\S+) OPERATOR_KEY=(\S+)/.exec(welcome);
  expect(
    await createOperatorClient(url, key)('GET', '/disruptions'),
  ).toHaveLength(3);

  dev.kill('SIGINT');
  expect(await outcome).toEqual({ errors: '', code: 0 });
});

test('a port that is taken gets one line with the fix', async () => {
  const { port } = await aListener();

  expect(await outcomeOf(runDev({ OPERATOR_PORT: port }))).toEqual({
    errors: `Port ${port} is taken. Stop what is using it, or put OPERATOR_PORT=${port + 10} in .env.\n`,
    code: 1,
  });
});

test('a PostgreSQL that does not answer gets one line with the fix', async () => {
  const { port } = await aListener();
  const dev = runDev({ DATABASE_URL: `postgres://127.0.0.1:${port}/postgres` });

  expect(await outcomeOf(dev)).toEqual({
    errors: expect.stringMatching(
      /^PostgreSQL is not answering at .+ DATABASE_URL\.\n$/,
    ),
    code: 1,
  });
});
