export const LANGUAGES = ['bn', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

const BANGLA_ZERO = 0x09e6;

/** Some number pads type ০-৯, which neither `Number` nor `\d` reads. */
export function toLatinDigits(text: string): string {
  return text.replace(/[০-৯]/g, (digit) => String(digit.charCodeAt(0) - BANGLA_ZERO));
}

export function toDigitsOf(language: Language, text: string): string {
  if (language === 'en') return text;
  return text.replace(/\d/g, (digit) => String.fromCharCode(BANGLA_ZERO + Number(digit)));
}
