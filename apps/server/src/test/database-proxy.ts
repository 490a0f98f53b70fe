import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** A line to PostgreSQL that a test can cut. */
export async function aDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const sockets = new Set<Socket>();
  let state: 'open' | 'refusing' | 'silent' = 'open';

  const proxy = createServer((near) => {
    sockets.add(near.on('error', () => near.destroy()));
    if (state === 'refusing') near.destroy();
    if (state !== 'open') return;

    const far = connect(port, host).on('error', () => near.destroy());
    sockets.add(far);
    near.pipe(far).pipe(near);
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  function become(next: typeof state) {
    state = next;
    for (const socket of sockets) {
      if (state === 'silent') socket.unpipe().pause();
      else socket.destroy();
    }
  }

  onTestFinished(() => {
    become('refusing');
    proxy.close();
  });
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return { url: url.href, become };
}
