import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

const FONT = '@expo-google-fonts/noto-sans-bengali/400Regular/NotoSansBengali_400Regular.ttf';

/** Shared and printed pages count on a phone's own Bangla font, which a test machine may lack. */
export function lendBanglaFont(page: Page) {
  return page.addInitScript(
    (base64) => {
      const bytes = Uint8Array.from(atob(base64), (char) => char.charCodeAt(0));
      document.fonts.add(new FontFace('Noto Sans Bengali', bytes));
    },
    readFileSync(new URL(import.meta.resolve(FONT)), 'base64'),
  );
}
