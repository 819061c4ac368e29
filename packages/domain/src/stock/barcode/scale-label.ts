import type { Paisa } from '../../money/amount';
import { codeKey } from './code';
import { isGtin } from './gtin';

/**
 * A product keeps a weighing scale's labels among its barcodes, as a pattern such as
 * "2100123WW.WWW": the digits that name the item, X for one to skip, then a weight in kg or, with
 * P, a price in taka. The check digit is left off.
 */
const PATTERN = /^(2\d{4,})(X?)(W+\.WWW|P+(?:\.PP)?)$/;

/** What a label says besides its item. */
export type LabelReading = { grams: number } | { totalPaisa: Paisa };

export function isScalePattern(barcode: string): boolean {
  return PATTERN.test(barcode);
}

/** Without the check digit. Undefined unless a scale could have printed the code. */
function digitsOf(code: string): string | undefined {
  const key = codeKey(code);
  return isGtin(key) ? /^00?(2\d+)\d$/.exec(key)?.[1] : undefined;
}

export function mayBeScaleLabel(code: string): boolean {
  return digitsOf(code) !== undefined;
}

/** Undefined if the code is not of this pattern, or gives a weight for goods that are counted. */
export function readScaleLabel(
  pattern: string,
  code: string,
  unit: string,
): LabelReading | undefined {
  const [, item, skipped = '', figure = ''] = PATTERN.exec(pattern) ?? [];
  const digits = digitsOf(code);
  if (!item || !digits?.startsWith(item) || !isAsLong(pattern, digits)) return undefined;

  const value = Number(digits.slice(item.length + skipped.length));
  if (value === 0) return undefined;
  if (figure.startsWith('P')) return { totalPaisa: figure.includes('.') ? value : value * 100 };
  return unit === 'kg' || unit === 'gram' ? { grams: value } : undefined;
}

function isAsLong(pattern: string, digits: string): boolean {
  return pattern.replace('.', '').length === digits.length;
}

/** The pattern for another item's label, if one of the known patterns has its prefix and length. */
export function patternLike(known: readonly string[], code: string): string | undefined {
  const digits = digitsOf(code) ?? '';
  return known
    .find((pattern) => pattern.startsWith(digits.slice(0, 2)) && isAsLong(pattern, digits))
    ?.replace(/^\d+/, (item) => digits.slice(0, item.length));
}

/** What is printed in words on one label. */
export interface SampleLabel {
  itemNumber: number;
  grams?: number;
  totalPaisa?: Paisa;
}

const ITEM_ENDS = [5, 6, 7, 8];
const SHORTEST_FIGURE = 4;

/** The patterns that explain a sample. With more than one, another label must settle it. */
export function patternsFitting(
  code: string,
  { itemNumber, grams, totalPaisa }: SampleLabel,
): string[] {
  const digits = digitsOf(code) ?? '';

  function endingsAfter(item: string, skipped: string): string[] {
    const figure = digits.slice(item.length + skipped.length);
    if (figure.length < SHORTEST_FIGURE) return [];
    const [value, { length }] = [Number(figure), figure];
    return [
      value === grams && `${'W'.repeat(length - 3)}.WWW`,
      value === totalPaisa && `${'P'.repeat(length - 2)}.PP`,
      value * 100 === totalPaisa && 'P'.repeat(length),
    ].flatMap((ending) => (ending ? item + skipped + ending : []));
  }

  return ITEM_ENDS.map((end) => digits.slice(0, end))
    .filter((item) => [1, 2].some((prefix) => Number(item.slice(prefix)) === itemNumber))
    .flatMap((item) => {
      const plain = endingsAfter(item, '');
      // Some scales put a check digit of the figure's own before it.
      return plain.length > 0 ? plain : endingsAfter(item, 'X');
    });
}
