import { romanize } from './romanize';
import { wordsOf } from './words';

const SPELLINGS: readonly (readonly [RegExp, string])[] = [
  [/ation/g, 'eshan'],
  [/tion/g, 'shan'],
  [/igh/g, 'ai'],
  [/d?ge$/, 'j'],
  [/c(?=[eiy])/g, 's'],
  [/c(?!c?h)|q/g, 'k'],
  [/x/g, 'ks'],
  [/z/g, 'j'],
  [/ph/g, 'f'],
  [/([bcdgjkst])h+/g, '$1'],
  [/[ao]w(?![aeiou])|ou/g, 'au'],
  [/w/g, 'v'],
  [/(ee|[iy])+/g, 'i'],
  [/oo/g, 'u'],
  [/([a-z])\1/g, '$1'],
];

// A terminal board is indexed again after each poll, with the same words.
const soundCache = new Map<string, string>();

function computeSound(word: string): string {
  return SPELLINGS.reduce(
    (sound, [pattern, replacement]) => sound.replace(pattern, replacement),
    romanize(word),
  );
}

/** One spelling for all the ways of writing a word: pally, palli, పల్లి. */
export function soundOf(word: string): string {
  const sound = soundCache.get(word) ?? computeSound(word);
  soundCache.set(word, sound);
  return sound;
}

/** The sound of each word in a text. */
export function soundsIn(text: string): string[] {
  return wordsOf(text).map(soundOf);
}

/** A sound without its vowels, on which the three scripts agree least. */
export function consonantsOf(sound: string): string {
  return sound.replace(/[aeiouh]/g, '');
}
