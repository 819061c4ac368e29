import { formatCount } from '@jorakhata/domain/money/quantity';
import { type Language, toDigitsOf } from '@jorakhata/domain/text/language';
import { createInstance, type TFunction } from 'i18next';
import { bn } from './bn';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, bn: { translation: bn } },
  lng: 'en',
  fallbackLng: false,
  nsSeparator: false,
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function languageOf(code: string | undefined): Language {
  return code === 'bn' ? 'bn' : 'en';
}

/** `{{row, digits}}` writes a number in the language's own digits. */
i18n.services.formatter?.add('digits', (value, language) =>
  toDigitsOf(languageOf(language), String(value)),
);

/** `{{count, grouped}}` adds the commas too. */
i18n.services.formatter?.add('grouped', (value, language) =>
  formatCount(Number(value), languageOf(language)),
);

/** For text that is made outside a screen, such as a notification. */
export function translatorFor(language: Language): TFunction {
  return i18n.getFixedT(language);
}
