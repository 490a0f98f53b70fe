import { execFileSync, execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dateAt, formatClock, MINUTE } from '@jodi/railway/time';
import { createOwnDatabase } from '@jodi/server/test';
import { expect, test as base } from './support/fixtures';

const test = base.extend<{ ops: (command: string) => string }>({
  /** The built server and its `ops`, in a folder with nothing else but `.env`. */
  async ops({ site }, provide) {
    const cwd = mkdtempSync(join(tmpdir(), 'jodi-release-'));
    const set = (...lines: string[]) =>
      appendFileSync(join(cwd, '.env'), `${lines.join('\n')}\n`);
    const ops = (command: string) =>
      execFileSync(process.execPath, ['ops.js', ...command.split(' ')], {
        cwd,
        env: {},
        encoding: 'utf8',
      });

    execSync(`npm run build -w @jodi/server -- "${cwd}"`);
    const database = await createOwnDatabase();
    set(
      `DATABASE_URL=${database.url}`,
      'PUBLIC_HOST=127.0.0.1',
      'PORT=0',
      'OPERATOR_PORT=0',
    );
    const server = spawn(process.execPath, ['main.js'], { cwd, env: {} });
    server.stderr.pipe(process.stderr);
    const [greeting] = await once(server.stdout, 'data');
    const [publicUrl, operatorUrl] = String(greeting).match(/http\S+/g)!;
    set(
      `OPERATOR_URL=${operatorUrl}`,
      `OPERATOR_KEY=${ops('key create desk')}`,
    );
    site.forwardTo(publicUrl);

    await provide(ops);

    server.kill();
    await once(server, 'exit');
    await database.drop();
    rmSync(cwd, { recursive: true });
  },
});

test('the built server, away from the checkout, serves a live train to the built web app', async ({
  ops,
  page,
  rider,
  site,
}) => {
  // A release reads the real clock. Only a special can run at any hour.
  const now = Date.now();
  const after = (minutes: number) => formatClock(now + minutes * MINUTE);
  ops(
    `special 07001 lpi=${after(0)} htcy=${after(20)} sc=${after(50)} --date ${dateAt(now)}`,
  );
  ops('report 07001 departed lpi');

  await page.goto(`${site.url}/live?from=HTCY&to=SC`);

  await expect(rider.button(/07001, Left Lingampalli/)).toBeVisible();
});
