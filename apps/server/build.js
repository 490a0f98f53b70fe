import { build } from 'esbuild';

// Each file holds all that it needs, so it runs wherever it is copied.
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/ops.ts'],
  outdir: process.argv[2] ?? 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // The CommonJS libraries in the bundle ask for Node's modules this way.
  banner: {
    js: "import { createRequire } from 'node:module';\nconst require = createRequire(import.meta.url);",
  },
});
