import { type Language, toDigitsOf } from '../text/language';
import { type DecimalProblem, formatMagnitude, parseDecimal } from './decimal';

/** A whole number of thousandths of a unit: 2.5 kg is 2500. Pack factors are quantities too. */
export type Quantity = number;

export const ONE: Quantity = 1000;

/** Six digits before the point, so that a barcode scanned into a quantity field is refused. */
export const MAX_QUANTITY: Quantity = 999_999_999;

export function parseQuantity(text: string): Quantity | DecimalProblem {
  return parseDecimal(text, 3);
}

export function formatQuantity(qty: Quantity, language: Language): string {
  const size = formatMagnitude(qty, 3).replace(/\.?0{1,3}$/, '');
  return toDigitsOf(language, qty < 0 ? `−${size}` : size);
}

/** How many things there are, grouped as amounts are: 1,20,000. */
export function formatCount(count: number, language: Language): string {
  return formatQuantity(count * ONE, language);
}
