import { type Language, toDigitsOf } from '../text/language';
import { type DecimalProblem, formatMagnitude, parseDecimal } from './decimal';

/** The ways that money changes hands. */
export const MONEY_MODES = ['cash', 'mobile'] as const;
export type MoneyMode = (typeof MONEY_MODES)[number];

/** A whole number of hundredths of a taka. */
export type Paisa = number;

/** ৳99,999,999. It limits each amount, line and total, but not balances. */
export const MAX_PAISA: Paisa = 9_999_999_900;

const CRORE: Paisa = 1_000_000_000;
const CURRENCY = /৳|টাকা|taka|tk\.?|bdt|\/[-=]/giu;

export function parseAmount(text: string): Paisa | DecimalProblem {
  return parseDecimal(text.replace(CURRENCY, ''), 2);
}

export function formatAmount(amountPaisa: Paisa, language: Language): string {
  const sign = amountPaisa < 0 ? '−' : '';
  return `${sign}৳${toDigitsOf(language, formatMagnitude(amountPaisa, 2))}`;
}

/** As a person would type it: 125 or 125.50. Crores keep their .00, or could pass for a barcode. */
export function amountAsTyped(amountPaisa: Paisa, language: Language): string {
  const size = formatMagnitude(amountPaisa, 2).replace(amountPaisa < CRORE ? /,|\.00$/g : /,/g, '');
  return toDigitsOf(language, amountPaisa < 0 ? `-${size}` : size);
}
