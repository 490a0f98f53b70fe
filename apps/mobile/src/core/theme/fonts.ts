import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansTelugu_400Regular } from '@expo-google-fonts/noto-sans-telugu/400Regular';
import { NotoSansTelugu_600SemiBold } from '@expo-google-fonts/noto-sans-telugu/600SemiBold';
import { loadAsync } from 'expo-font';
import type { Typefaces } from './typefaces';

/** A phone's text takes a single family, so each script has its own. */
export const fonts: Typefaces = {
  load: () =>
    loadAsync({
      'en-regular': Inter_400Regular,
      'en-bold': Inter_600SemiBold,
      'hi-regular': NotoSansDevanagari_400Regular,
      'hi-bold': NotoSansDevanagari_600SemiBold,
      'te-regular': NotoSansTelugu_400Regular,
      'te-bold': NotoSansTelugu_600SemiBold,
    }),
  family: (script, isBold) => `${script}-${isBold ? 'bold' : 'regular'}`,
  magnification: 1,
};
