import { isGtin } from './gtin';

/** Ends a field of no fixed length, such as a batch. Some readers also put one first. */
const GROUP_SEPARATOR = '\x1d';

/** Field 01 is the product number. Dates (11 to 17) and a variant (20) may run straight into it. */
const IN_FIELDS = /^(?:1[1-7]\d{6}|20\d\d)*01(\d{14})(?:\d\d.|$)/;

/** The same field as it is written for people, and in a GS1 web address. */
const SPELLED_OUT = /(?:\(01\)|\/01\/)(\d{14})(?!\d)/;

/** The product number inside a GS1 code, which also carries a batch, an expiry day or a serial. */
export function productNumberIn(text: string): string | undefined {
  return text
    .split(GROUP_SEPARATOR)
    .map((part) => (IN_FIELDS.exec(part) ?? SPELLED_OUT.exec(part))?.[1] ?? '')
    .find(isGtin)
    ?.replace(/^(0{6}|0)/, '');
}
