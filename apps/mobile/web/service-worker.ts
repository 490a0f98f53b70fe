/// <reference lib="webworker" />
import { clientsClaim } from 'workbox-core';
import {
  createHandlerBoundToURL,
  precacheAndRoute,
  type PrecacheEntry,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;
declare const RELEASE_FILES: PrecacheEntry[];

// Only the release's own files are kept, so live answers are always fetched.
precacheAndRoute(RELEASE_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html')));
clientsClaim();

/** Taking over deletes the old release's files, which another tab may need. */
async function takeOverIfAlone(): Promise<void> {
  const tabs = await self.clients.matchAll({ includeUncontrolled: true });
  if (tabs.length === 1) await self.skipWaiting();
}

self.addEventListener('message', (event) => event.waitUntil(takeOverIfAlone()));
