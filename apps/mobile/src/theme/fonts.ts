import createIconSet from '@expo/vector-icons/createIconSet';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_600SemiBold } from '@expo-google-fonts/noto-sans-bengali/600SemiBold';
import glyphs from './icons.json';
import iconFont from './icons.ttf';

/** Only those in use, from Ionic's MIT-licensed set. `npm run icons -- NAME` adds one. */
export const Ionicons = createIconSet(glyphs, 'ionicons', iconFont);

export const FONT_FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  NotoSansBengali_400Regular,
  NotoSansBengali_600SemiBold,
  ...Ionicons.font,
};

export type Script = 'latin' | 'bangla';

/** Inter has neither Bangla letters nor ৳. Noto Sans Bengali has those, and Latin letters too. */
export function fontFamily(script: Script, isBold = false): string {
  return `${script === 'latin' ? 'Inter' : 'NotoSansBengali'}_${isBold ? '600SemiBold' : '400Regular'}`;
}

/** Any Bangla character but the taka sign. */
export function hasBangla(text: string): boolean {
  return /[\u0980-\u09f2]/.test(text);
}
