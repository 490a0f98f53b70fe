import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';

export const WEB_APP = fileURLToPath(
  new URL('../../apps/mobile/.cache/web', import.meta.url),
);

export const API_PATH = '/api';

const hostFor = (folder: string) => sirv(folder, { single: true, gzip: true });

export type Site = Awaited<ReturnType<typeof startSite>>;

/**
 * The exported app on a free port, with a backend beside it. That answers with
 * `rows` by path, unless a test replaces `answer` or calls `forwardTo`.
 */
export async function startSite() {
  let serveApp = hostFor(WEB_APP);
  const server = createServer((request, response) => {
    if (!request.url?.startsWith(API_PATH)) return serveApp(request, response);
    const path = request.url.slice(API_PATH.length);
    site.requests.push(path);
    // This machine's clock must not correct the one that the test has set.
    response.sendDate = false;
    site.answer(path, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const site = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    rows: {} as Record<string, unknown[]>,
    requests: [] as string[],

    answer(path: string, response: ServerResponse): unknown {
      return response.end(JSON.stringify(site.rows[path] ?? []));
    },

    /** Sends the browser on to a real server, across origins. */
    forwardTo(publicUrl: string) {
      site.answer = (path, response) =>
        response.writeHead(307, { Location: publicUrl + path }).end();
    },

    /** Serves another export in place of this one. */
    publish(folder: string) {
      serveApp = hostFor(folder);
    },

    close() {
      server.close();
      server.closeAllConnections();
    },
  };
  return site;
}
