import { build } from 'esbuild';
import { BUNDLING } from './bundling';

await build({
  ...BUNDLING,
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/ops.ts'],
  outdir: process.argv[2] ?? 'dist',
});
