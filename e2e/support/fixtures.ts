import { startTestServer, type TestServer } from '@jodi/server/test';
import { test as base, expect } from '@playwright/test';
import { aRider, type Rider } from './rider';
import { API_PATH, startSite, type Site } from './site';

export { expect };

interface Fixtures {
  site: Site;
  /** The real backend on PostgreSQL, which the app then talks to. */
  server: TestServer;
  rider: Rider;
}

/** Every test also fails on a console error or a request to another host. */
export const test = base.extend<Fixtures>({
  async site({}, provide) {
    const site = await startSite();
    await provide(site);
    site.close();
  },

  async server({ site }, provide) {
    const server = await startTestServer();
    site.forwardTo(server.publicUrl);
    await provide(server);
    await server.close();
  },

  async rider({ context, page, site }, provide) {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(String(error.stack)));
    page.on('console', (message) => {
      // Chromium itself logs each request that a test has made to fail.
      const isFailedPoll = message.location().url.includes(`${API_PATH}/`);
      if (message.type() === 'error' && !isFailedPoll)
        faults.push(message.text());
    });
    await context.route(
      ({ hostname }) => hostname !== '127.0.0.1',
      (route) => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );

    await provide(aRider(page, site.url));
    expect(faults).toEqual([]);
  },
});
