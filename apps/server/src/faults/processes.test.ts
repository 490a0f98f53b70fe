import { dateAt, DAY } from '@jodi/railway/time';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { Agent, request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { withDatabase } from '../core/database/with-database';
import { createOperatorClient } from '../core/ops/operator-client';
import { aDatabase, aReport } from '../test/builders';
import { aDatabaseProxy } from '../test/database-proxy';

const run = (args, options?) =>
  promisify(execFile)(process.execPath, args, options);

// These tests run the release itself, away from the checkout and its packages.
const release = await mkdtemp(join(tmpdir(), 'jodi-release-'));
const build = join(import.meta.dirname, '../../build.ts');
await run(['--import=tsx', build, release]);
await writeFile(
  join(release, '.env'),
  'PUBLIC_HOST=127.0.0.1\nPORT=0\nOPERATOR_PORT=0\n',
);
afterAll(() => rm(release, { recursive: true }));

async function createKey(DATABASE_URL) {
  const { stdout } = await run(['ops.js', 'key', 'create', 'control-room'], {
    cwd: release,
    env: { DATABASE_URL },
  });
  expect(stdout).toMatch(/^\w{32}\n$/);
  return stdout.trim();
}

async function aProcess(DATABASE_URL) {
  const child = spawn(process.execPath, ['main.js'], {
    cwd: release,
    env: { DATABASE_URL },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  child.stdout.on('data', (text) => (output += text));
  child.stderr.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));

  await Promise.race([once(child.stdout, 'data'), ended]);
  expect(output).toMatch(/^Jodi Rail serves/);
  const [publicUrl, operatorUrl] = output.match(/http\S+/g);
  return { child, ended, publicUrl, operatorUrl };
}

/** A report of its own for each number, and in the past at any hour. */
function pastReport(number) {
  const date = dateAt(Date.now() - DAY);
  const { at, ...call } = aReport(`47188 departed LPI ${date} 17:55`);
  return { ...call, at: new Date(Date.parse(at) + number) };
}

test('processes that start together on an empty database agree', async () => {
  const databaseUrl = await aDatabase();
  const processes = await Promise.all(
    [1, 2, 3].map(() => aProcess(databaseUrl)),
  );

  await run(['ops.js', 'cancel', '47188', '--date', 'tomorrow'], {
    cwd: release,
    env: {
      OPERATOR_URL: processes[0].operatorUrl,
      OPERATOR_KEY: await createKey(databaseUrl),
    },
  });
  const [first, ...others] = processes.map(({ publicUrl }) => async () => {
    const response = await fetch(`${publicUrl}/live/commuter`);
    return { etag: response.headers.get('etag'), rows: await response.json() };
  });
  const answer = await first();
  expect(answer.rows).toMatchObject([{ state: 'cancelled' }]);
  for (const other of others) {
    await expect.poll(other, { timeout: 30_000 }).toEqual(answer);
  }
});

test('every acknowledged report outlives a killed server', async () => {
  const databaseUrl = await aDatabase();
  const { child, operatorUrl } = await aProcess(databaseUrl);
  const call = createOperatorClient(operatorUrl, await createKey(databaseUrl));

  const acknowledged = [];
  let sent = 0;
  async function stream() {
    for (;;) {
      const report = pastReport(sent++);
      await call('POST', '/reports', [report]);
      if (acknowledged.push({ at: report.at }) === 100) child.kill('SIGKILL');
    }
  }
  await Promise.allSettled(Array.from({ length: 8 }, stream));

  expect(acknowledged.length).toBeGreaterThanOrEqual(100);
  expect(
    await withDatabase(databaseUrl, (db) =>
      db.selectFrom('reports').select('at').execute(),
    ),
  ).toEqual(expect.arrayContaining(acknowledged));
});

test('SIGTERM answers the request in hand, then ends', async () => {
  const databaseUrl = await aDatabase();
  const { child, ended, publicUrl, operatorUrl } = await aProcess(databaseUrl);
  const inHand = request(`${operatorUrl}/reports`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${await createKey(databaseUrl)}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(inHand, 'continue');

  child.kill('SIGTERM');
  const isListening = () => fetch(publicUrl).then(Boolean, () => false);
  await expect.poll(isListening, { timeout: 30_000 }).toBe(false);

  inHand.end(JSON.stringify([pastReport(0)]));
  const [response] = await once(inHand, 'response');
  expect(response.resume().statusCode).toBe(204);
  expect((await ended).code).toBe(0);
});

test('SIGTERM ends a server whose database has gone silent', async () => {
  const proxy = await aDatabaseProxy(await aDatabase());
  const { child, ended } = await aProcess(proxy.url);
  proxy.become('silent');
  child.kill('SIGTERM');
  expect((await ended).code).toBe(0);
});

test("the log holds no rider's address, agent or query", async () => {
  const { child, ended, publicUrl, operatorUrl } = await aProcess(
    await aDatabase(),
  );
  const paths = [
    '/live/commuter?routeId=FM-LPI',
    '/live/commuter?routeId=mine',
    '/nowhere?from=HTCY',
    '/%zz',
  ];
  for (const path of paths) await fetch(publicUrl + path);

  child.kill('SIGTERM');
  expect((await ended).output).toBe(
    `Jodi Rail serves riders at ${publicUrl} and operators at ${operatorUrl}\n`,
  );
});

test('a server that cannot start says why in one line', async () => {
  const DATABASE_URL = await aDatabase();
  const { port } = new URL((await aProcess(DATABASE_URL)).operatorUrl);

  for (const [env, line] of [
    [{}, /^DATABASE_URL must be set to PostgreSQL's address.*\n$/],
    [{ DATABASE_URL, PORT: 'http' }, /^PORT must be a port number.*\n$/],
    [{ DATABASE_URL, OPERATOR_PORT: port }, /^Port \d+ is taken.*\n$/],
    [
      { DATABASE_URL: DATABASE_URL.replace('jodi_test', 'jodi_none') },
      /^Cannot connect to PostgreSQL: database .* does not exist.*\n$/,
    ],
  ]) {
    await expect(run(['main.js'], { cwd: release, env })).rejects.toMatchObject(
      { code: 1, stderr: expect.stringMatching(line) },
    );
  }
});
