import { codeKey } from './code';
import { checkDigitOf } from './gtin';

const NUMBERS = 10 ** 11;

/**
 * An EAN-13 in 200–299, the range kept for a shop's own use. Each phone counts on from a point that
 * its random id gives, so two offline phones that make 1,000 codes each meet once in 50 million.
 */
export function inStoreCode(deviceId: string, serial: number): string {
  const start = parseInt(deviceId.slice(-12), 16);
  const digits = String(2 * NUMBERS + ((start + serial) % NUMBERS));
  return digits + checkDigitOf(digits);
}

/** Such a number means something else in every other shop, so it never matches a partner's goods. */
export function isInStoreCode(code: string): boolean {
  return /^(02\d{12}|00[24]\d{11}|0{6}[02]\d{7})$/.test(codeKey(code));
}
