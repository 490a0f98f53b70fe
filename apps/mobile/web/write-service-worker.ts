import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { buildSync } from 'esbuild';
import type { PrecacheEntry } from 'workbox-precaching';

const WORKER = 'service-worker.js';
const HASHED_NAME = /[\da-f]{32}/;

function entryFor(folder: string, path: string): PrecacheEntry {
  const url = `/${relative(folder, path).replaceAll(sep, '/')}`;
  const digest = hash('sha256', readFileSync(path), 'base64');
  return {
    url,
    // Without a revision, the copy that the page has just fetched is reused.
    revision: HASHED_NAME.test(url) ? null : digest,
    // So that a release caught halfway through its upload is never kept.
    integrity: url.endsWith('.js') ? `sha256-${digest}` : undefined,
  };
}

/** Adds to an exported web app the worker that keeps all its files offline. */
export function writeServiceWorker(folder: string): void {
  const entries = readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((file) => file.isFile() && file.name !== WORKER)
    .map((file) => entryFor(folder, join(file.parentPath, file.name)));

  buildSync({
    entryPoints: [join(import.meta.dirname, 'service-worker.ts')],
    outfile: join(folder, WORKER),
    bundle: true,
    minify: true,
    define: { RELEASE_FILES: JSON.stringify(entries) },
  });
}
