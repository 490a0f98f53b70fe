import type { Language } from '@jodi/railway/language';
import { StyleSheet, type TextStyle } from 'react-native';
import { fonts } from './fonts';
import { typeScale } from './tokens';

export type TextSize = keyof typeof typeScale;

// Vowel signs and conjuncts reach well above and below a Latin line.
const INDIC_LINE_HEIGHT = 1.55;

/** The language whose script a text needs. */
export function scriptOf(text: string): Language {
  if (/[\u0C00-\u0C7F]/.test(text)) return 'te';
  return /[\u0900-\u097F]/.test(text) ? 'hi' : 'en';
}

/** The font for text that `Text` cannot draw: inputs, Markdown and SVG. */
export function textStyle(
  script: Language,
  size: TextSize,
  isBold = false,
): { fontFamily: string; fontSize: number; lineHeight: number } {
  const [fontSize, latinLineHeight] = typeScale[size];
  const lineHeight =
    script === 'en'
      ? latinLineHeight
      : Math.round(fontSize * INDIC_LINE_HEIGHT);
  return {
    fontFamily: fonts.family(script, isBold),
    fontSize: fontSize * fonts.magnification,
    lineHeight: lineHeight * fonts.magnification,
  };
}

const textStylesByKey = new Map<string, TextStyle>();

/** `textStyle` with `color`. The web would compile an inline one at each render. */
export function getCachedTextStyle(
  script: Language,
  size: TextSize,
  isBold: boolean,
  color: string,
): TextStyle {
  const key = `${script} ${size} ${isBold} ${color}`;
  const cached = textStylesByKey.get(key);
  if (cached) return cached;

  const { text } = StyleSheet.create({
    text: { ...textStyle(script, size, isBold), color },
  });
  textStylesByKey.set(key, text);
  return text;
}
