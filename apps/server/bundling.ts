import type { BuildOptions } from 'esbuild';

/** Each file holds all that it needs, so it runs wherever it is copied. */
export const BUNDLING: BuildOptions = {
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // Node keeps the source in memory. Names stay, for stack traces.
  minifyWhitespace: true,
  lineLimit: 200,
  // The CommonJS libraries in the bundle ask for Node's modules this way.
  banner: {
    js: "import { createRequire } from 'node:module';\nconst require = createRequire(import.meta.url);",
  },
};
