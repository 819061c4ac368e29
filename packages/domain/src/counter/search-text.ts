import { positivePaisa } from '../fields/stored';
import { typedAmount } from '../fields/typed';
import type { Paisa } from '../money/amount';
import { toLatinDigits } from '../text/language';

/** Tells a scanned code from the names and amounts typed into the same search field. */

const CODE = /^(0\d+|\d{5,}|(?=.*\d)(?=.*[a-z-])[^\s\u0980-\u09ff]{6,})$/i;
const amount = typedAmount(positivePaisa);

/** Five bare digits or more are a code, so that an unknown one is never billed as an amount. */
export function looksLikeCode(text: string): boolean {
  const plain = toLatinDigits(text.trim());
  return CODE.test(plain) && (/^\d+$/.test(plain) || !amount.safeParse(plain).success);
}

/** The amount that a text could stand for. No amount is as long as a retail barcode. */
export function amountIn(text: string): Paisa | undefined {
  return /\d{8}/.test(toLatinDigits(text)) ? undefined : amount.safeParse(text).data;
}
