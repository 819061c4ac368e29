import type { z } from 'zod';
import { problemIn } from '../../fields/problem';
import {
  label,
  name,
  paisa,
  positiveQuantity,
  quantity,
  signedQuantity,
} from '../../fields/stored';
import { singleAmount, typedQuantity, typedText } from '../../fields/typed';
import { toLatinDigits } from '../../text/language';
import { matchKey } from '../../text/search';
import { typedBarcode } from '../barcode/code';
import { typedShelfLife } from '../forms';
import type { CellProblem } from './problems';

/** Reads a filled cell by the same rules as the product form. */
export type CellReader<Value> = (text: string) => { value: Value } | { cause: CellProblem };

/** A wrong encoding leaves U+FFFD, and Excel's plain "CSV" saves Bangla as question marks. */
const GARBLED = /\ufffd|(^|\s)\?{2,}/;
/** How a spreadsheet shows, and then saves, a long number: 8.9411E+12. */
const ROUNDED = /^\d([.,]\d+e\+?|e\+)\d+$/i;
const YES = ['yes', 'y', 'true', '1', 'হ্যাঁ', 'হ্যা'];
const NO = ['no', 'n', 'false', '0', 'না'];

function schemaReader<Value>(schema: z.ZodType<Value, string>): CellReader<Value> {
  return (text) => {
    const { data, error } = schema.safeParse(text);
    return error ? { cause: problemIn(error.issues[0]?.message) } : { value: data };
  };
}

function textReader(stored: z.ZodString): CellReader<string> {
  const read = schemaReader(typedText(stored));
  return (text) =>
    GARBLED.test(text) ? { cause: 'garbled' } : read(text.replace(/[\t\n\r\u00a0]+/g, ' '));
}

/** Four decimals or more come from a formula, so they are rounded. Fewer were typed, and must fit. */
function numberReader(schema: z.ZodType<number, string>, places: number): CellReader<number> {
  const read = schemaReader(schema);
  return (text) => {
    const plain = text.replace(/^\+|(?<=\d)\s(?=\d{3}\b)/g, '');
    return read(/^-?\d+\.\d{4,}$/.test(plain) ? Number(plain).toFixed(places) : plain);
  };
}

function codeReader(read: CellReader<string>): CellReader<string> {
  return (text) => {
    // Exporters write '123 or ="123" to keep a code as text, and some write a number as 123.0.
    const plain = text.replace(/^'|^="(.*)"$|^(\d{6,})\.0+$/, '$1$2');
    return ROUNDED.test(toLatinDigits(plain)) ? { cause: 'roundedCode' } : read(plain);
  };
}

export const readName = textReader(name);
export const readLabel = textReader(label);
export const readAmount = numberReader(singleAmount(paisa), 2);
export const readStock = numberReader(typedQuantity(signedQuantity), 3);
export const readThreshold = numberReader(typedQuantity(quantity), 3);
export const readPackSize = numberReader(typedQuantity(positiveQuantity), 3);
export const readSku = codeReader(readLabel);
export const readBarcode = codeReader(schemaReader(typedBarcode));

export const readShelfLife: CellReader<number> = (text) =>
  schemaReader(typedShelfLife)(text.replace(/ ?(days?|দিন)$/i, ''));

export const readYesOrNo: CellReader<boolean> = (text) => {
  const word = matchKey(text);
  return YES.includes(word) || NO.includes(word)
    ? { value: YES.includes(word) }
    : { cause: 'notYesOrNo' };
};

/** Commas and spaces also group one code's digits, so they separate only codes of full length. */
export function splitBarcodes(text: string): string[] {
  return text.split(/[|\n]/).flatMap((part) => {
    const pieces = part.split(/[\s,;]+/).filter(Boolean);
    if (pieces.every((piece) => piece.length > 6)) return pieces;
    if (/^\d{1,3}(,\d{2,3})+$/.test(part.trim())) return pieces.join('');
    return /^[\d\s,;]+$/.test(part)
      ? part.split(/[,;]/).filter((each) => each.trim())
      : part.trim();
  });
}

/** What people and exporters put in a cell to say that it is empty. */
export function isBlankCell(text: string): boolean {
  return /^([-–—]*|n\/?a|null|none|nil|নেই|নাই)$/i.test(text);
}
