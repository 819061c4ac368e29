import { z } from 'zod';
import { label } from '../../fields/stored';
import { toLatinDigits } from '../../text/language';
import { expandUpcE, hasGtinLength, isGtin } from './gtin';

/** Some readers name the kind of barcode first, as in `]E0` or `]d2`. */
const SYMBOLOGY_MARK = /^\][A-Za-z]\d/;
const PRODUCT_NUMBER = /^\d{8,14}$/;

/** A code as it is saved and shown, from what a camera, a hardware scanner or a person gave. */
export function cleanCode(text: string): string {
  if (PRODUCT_NUMBER.test(text)) return text;
  const plain = toLatinDigits(text).trim().replace(SYMBOLOGY_MARK, '');
  const code = productNumberIn(plain) ?? plain.replace(/[\p{Cc}\p{Cf}]/gu, '').trim();
  // Packs print their digits in groups, and people type them that way.
  return /^[\d\s]+$/.test(code) ? code.replace(/\s/g, '') : code;
}

export const typedBarcode: z.ZodType<string, string> = z.string().transform(cleanCode).pipe(label);

/** One form for a number's UPC-E, UPC-A, EAN-13 and GTIN-14 spellings. For comparing, never showing. */
export function codeKey(code: string): string {
  const clean = cleanCode(code);
  return PRODUCT_NUMBER.test(clean) ? inFull(clean).padStart(14, '0') : clean.toUpperCase();
}

/** Eight digits can be right as both EAN-8 and UPC-E. Makers' UPC-Es start with 0, and their EAN-8s never. */
function inFull(digits: string): string {
  if (digits.length !== 8 || (isGtin(digits) && !digits.startsWith('0'))) return digits;
  return expandUpcE(digits) ?? digits;
}

/** Whether a code has a product number's length but a wrong check digit, usually from a typo. */
export function hasBadCheckDigit(code: string): boolean {
  const clean = cleanCode(code);
  return hasGtinLength(clean) && !isGtin(inFull(clean));
}

/** The code in what a camera read, or nothing if no product could have it. */
export function scannedCode({ type, data }: { type: string; data: string }): string | undefined {
  return typedBarcode.safeParse(type === 'upc_e' ? (expandUpcE(data) ?? data) : data).data;
}

/** Ends a field of no fixed length, such as a batch. Some readers also put one first. */
const GROUP_SEPARATOR = '\x1d';

/** Field 01 is the product number. Dates (11 to 17) and a variant (20) may run straight into it. */
const IN_FIELDS = /^(?:1[1-7]\d{6}|20\d\d)*01(\d{14})(?:\d\d.|$)/;

/** The same field as it is written for people, and in a GS1 web address. */
const SPELLED_OUT = /(?:\(01\)|\/01\/)(\d{14})(?!\d)/;

/** The product number inside a GS1 code, which also carries a batch, an expiry day or a serial. */
function productNumberIn(text: string): string | undefined {
  return text
    .split(GROUP_SEPARATOR)
    .map((part) => (IN_FIELDS.exec(part) ?? SPELLED_OUT.exec(part))?.[1] ?? '')
    .find(isGtin)
    ?.replace(/^(0{6}|0)/, '');
}
