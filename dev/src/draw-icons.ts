import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { palettes } from '../../apps/mobile/src/core/theme/tokens';
import { launchOptions } from '../../e2e/support/chromium';

const APP = join(import.meta.dirname, '../../apps/mobile');
const MARK = readFileSync(join(APP, 'public/mark.svg'), 'utf8');

interface Look {
  /** The share of the picture's height that the mark takes. */
  scale: number;
  /** The ground that the mark's colours must suit. */
  ground: 'light' | 'dark';
  css?: string;
}

const GREEN = `background: ${palettes.light.accent}`;
const SQUARE: Look = { scale: 0.62, ground: 'dark', css: GREEN };
const TILE: Look = { ...SQUARE, css: `${GREEN}; border-radius: 22.5%` };

// Android crops an adaptive icon, and the splash, to a circle of about 62%.
const PICTURES: Record<string, Look & { size: number }> = {
  'assets/icon.png': { ...SQUARE, size: 1024 },
  'assets/adaptive-icon.png': { scale: 0.42, ground: 'dark', size: 1024 },
  'assets/monochrome-icon.png': {
    scale: 0.42,
    ground: 'light',
    css: 'filter: brightness(0)',
    size: 1024,
  },
  'assets/splash-light.png': { scale: 0.5, ground: 'light', size: 1024 },
  'assets/splash-dark.png': { scale: 0.5, ground: 'dark', size: 1024 },
  'assets/logo.png': { ...TILE, size: 256 },
  'assets/favicon.png': { ...TILE, scale: 0.75, size: 48 },
  'public/icon-192.png': { ...TILE, size: 192 },
  'public/icon-512.png': { ...TILE, size: 512 },
  'public/icon-maskable.png': { ...SQUARE, scale: 0.54, size: 512 },
  'public/apple-touch-icon.png': { ...SQUARE, size: 180 },
};

const browser = await chromium.launch(launchOptions);
for (const [path, { size, scale, ground, css = '' }] of Object.entries(
  PICTURES,
)) {
  const page = await browser.newPage({
    viewport: { width: size, height: size },
    colorScheme: ground,
  });
  await page.setContent(
    `<style>div { position: fixed; inset: 0; ${css} } svg { scale: ${scale} }</style>
    <div>${MARK}</div>`,
  );
  await page.screenshot({ path: join(APP, path), omitBackground: true });
  console.log(path);
}
await browser.close();
