import latinRegular from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import latinBold from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import extendedRegular from '@fontsource/inter/files/inter-latin-ext-400-normal.woff2';
import extendedBold from '@fontsource/inter/files/inter-latin-ext-600-normal.woff2';
import hindiRegular from '@fontsource/noto-sans-devanagari/files/noto-sans-devanagari-devanagari-400-normal.woff2';
import hindiBold from '@fontsource/noto-sans-devanagari/files/noto-sans-devanagari-devanagari-600-normal.woff2';
import teluguRegular from '@fontsource/noto-sans-telugu/files/noto-sans-telugu-telugu-400-normal.woff2';
import teluguBold from '@fontsource/noto-sans-telugu/files/noto-sans-telugu-telugu-600-normal.woff2';
import { Asset } from 'expo-asset';
import { withTimeout } from '../http/with-timeout';
import type { Typefaces } from './typefaces';

const JOINERS = 'U+200C-200D,U+25CC';
const DEFAULT_FONT_SIZE = 16;

// Every language writes its figures in Latin.
const SAMPLES = { en: '0', hi: '0क', te: '0క' };

const SUBSETS = [
  ['U+0100-02FF,U+20A0-20C0', extendedRegular, extendedBold],
  [`U+0900-097F,${JOINERS}`, hindiRegular, hindiBold],
  [`U+0C00-0C7F,${JOINERS}`, teluguRegular, teluguBold],
  ['U+0000-00FF,U+2010-206F', latinRegular, latinBold],
] as const;

function declare(family: string, file: number, unicodeRange: string): void {
  const source = `url("${Asset.fromModule(file).uri}")`;
  document.fonts.add(
    new FontFace(family, source, { unicodeRange, display: 'swap' }),
  );
}

/** A browser joins the scripts into one family and fetches those in use. */
export const fonts: Typefaces = {
  load(language) {
    for (const [unicodeRange, regular, bold] of SUBSETS) {
      declare('JodiRegular', regular, unicodeRange);
      declare('JodiBold', bold, unicodeRange);
    }
    const loads = ['JodiRegular', 'JodiBold'].map((family) =>
      document.fonts.load(`1em ${family}`, SAMPLES[language]),
    );
    return withTimeout(() => Promise.all(loads));
  },
  family: (_script, isBold) =>
    `${isBold ? 'JodiBold' : 'JodiRegular'}, sans-serif`,
  magnification:
    parseFloat(getComputedStyle(document.documentElement).fontSize) /
    DEFAULT_FONT_SIZE,
};
