import { toDigitsOf } from '../text/digits';
import type { Language } from '../text/language';
import { type DecimalProblem, formatMagnitude, parseDecimal } from './decimal';

/** A whole number of hundredths of a taka. */
export type Paisa = number;

/** ৳99,999,999. It binds each amount, line and total, and not balances. */
export const MAX_PAISA: Paisa = 9_999_999_900;

const CURRENCY = /৳|টাকা|taka|tk\.?|bdt|\/[-=]/giu;

export function parseAmount(text: string): Paisa | DecimalProblem {
  return parseDecimal(text.replace(CURRENCY, ''), 2);
}

export function formatAmount(amountPaisa: Paisa, language: Language): string {
  const sign = amountPaisa < 0 ? '−' : '';
  return `${sign}৳${toDigitsOf(language, formatMagnitude(amountPaisa, 2))}`;
}

/** An amount as a person would type it into a field: 125 or 125.50. */
export function amountAsTyped(amountPaisa: Paisa, language: Language): string {
  const size = formatMagnitude(amountPaisa, 2).replace(/,|\.00$/g, '');
  return toDigitsOf(language, amountPaisa < 0 ? `-${size}` : size);
}
