import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT = join(import.meta.dirname, '../../apps/mobile/.cache/release');
const PLATFORMS = ['android', 'ios', 'web'];
const NOT_FOR_RELEASE = /^\/?(dev|e2e|bench)\/|\/test\/|\.test\./;

// Two weights of three scripts.
const EXPECTED_FONT_COUNT = 6;

interface ExportMetadata {
  fileMetadata: Record<'android' | 'ios', { assets: { ext: string }[] }>;
}

/** The project's own files in a platform's bundles, by their source maps. */
function sourcesOf(platform: string): string[] {
  const folder = join(OUTPUT, '_expo/static/js', platform);
  return readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .map((name) => readFileSync(join(folder, name), 'utf8'))
    .flatMap((text) => (JSON.parse(text) as { sources: string[] }).sources)
    .filter((source) => !source.includes('node_modules'));
}

// Hermes's compiler has no build for Linux on Arm.
const bytecode =
  process.platform === 'linux' && process.arch === 'arm64'
    ? '--no-bytecode'
    : '';

execSync(
  `npm exec -w @jodi/mobile -- expo export --platform all --source-maps ${bytecode} --output-dir "${OUTPUT}"`,
  {
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.org' },
  },
);

const { fileMetadata } = JSON.parse(
  readFileSync(join(OUTPUT, 'metadata.json'), 'utf8'),
) as ExportMetadata;

for (const [platform, { assets }] of Object.entries(fileMetadata)) {
  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;
  if (fontCount !== EXPECTED_FONT_COUNT) {
    throw new Error(
      `The ${platform} release has ${fontCount} fonts, expected ${EXPECTED_FONT_COUNT}`,
    );
  }
}

for (const platform of PLATFORMS) {
  const sources = sourcesOf(platform);
  const strays = sources.filter((source) => NOT_FOR_RELEASE.test(source));
  if (!sources.includes('/apps/mobile/src/services.ts')) {
    throw new Error(`The ${platform} source maps do not list the app's files`);
  }
  if (strays.length > 0) {
    throw new Error(`The ${platform} release holds ${strays.join(', ')}`);
  }
  console.log(
    `${platform}: ${sources.length} of the project's files, none from dev/`,
  );
}
