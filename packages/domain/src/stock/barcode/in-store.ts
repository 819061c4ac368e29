import { codeKey } from './code';
import { checkDigitOf } from './gtin';
import { isScalePattern } from './scale-label';

const NUMBERS = 10 ** 11;
const PER_DEVICE = 10 ** 6;

/**
 * An EAN-13 in 200–299, the range kept for a shop's own use. Each sign-in has its own million
 * numbers, so offline phones never give the same one. A shop's numbers start at a point taken from
 * its random id, so that a supplier's label does not scan as one of the shop's own goods.
 */
export function inStoreCode(issuer: { userId: string; seat: number }, serial: number): string {
  const start = parseInt(issuer.userId.slice(-12), 16) + issuer.seat * PER_DEVICE;
  const digits = String(2 * NUMBERS + ((start + (serial % PER_DEVICE)) % NUMBERS));
  return digits + checkDigitOf(digits);
}

/** An in-store code means something else in another shop, so it never matches a partner's goods. */
export function isInStoreCode(code: string): boolean {
  return /^(02\d{12}|00[24]\d{11}|0{6}[02]\d{7})$/.test(codeKey(code)) || isScalePattern(code);
}
