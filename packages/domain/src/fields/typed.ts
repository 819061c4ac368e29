import { z } from 'zod';
import { MAX_PAISA, parseAmount } from '../money/amount';
import { sumOf } from '../money/arithmetic';
import { MAX_QUANTITY, parseQuantity } from '../money/quantity';
import { hasBadCheckDigit } from '../stock/barcode/code';
import { toLatinDigits } from '../text/language';
import { parsePhone } from '../text/phone';
import { type FieldProblem, problem } from './problem';
import { note } from './stored';

/** A schema from text as a person typed it to the value that is stored. */
type Typed<Value> = z.ZodType<Value, string>;

const MAX_TYPED_LENGTH = 64;

const filled = z
  .string()
  .trim()
  .min(1, problem('required'))
  .max(MAX_TYPED_LENGTH, problem('tooLong'));

/** Whether a hardware scanner typed this: a barcode short enough to pass for a number. */
function isBarcode(text: string): boolean {
  const digits = toLatinDigits(text);
  return /^0\d{6,}$/.test(digits) || (/^\d{8}$/.test(digits) && !hasBadCheckDigit(digits));
}

function typedNumber(parse: (text: string) => number | FieldProblem, max: number): Typed<number> {
  return filled.transform((text, context) => {
    const parsed = parse(text);
    const value = Number(parsed) <= max && isBarcode(text) ? 'likeBarcode' : parsed;
    // Clamp a huge value to just past the limit, so that the range check reports it as too large.
    if (typeof value === 'number') return Math.max(-max - 1, Math.min(value, max + 1));
    context.addIssue(value);
    return z.NEVER;
  });
}

/** An amount, or a sum such as "20+35+12". A plus at the end adds nothing. */
function parseSum(text: string): number | FieldProblem {
  const terms = text.replace(/\+$/, '').split('+');
  if (terms.length > 1 && terms.some((term) => isBarcode(term.trim()))) return 'likeBarcode';
  const amounts = terms.map(parseAmount);
  const fault = amounts.find((amount) => typeof amount === 'string' || amount < 0);
  return fault ?? sumOf(amounts, Number);
}

export function typedAmount(range: z.ZodNumber): Typed<number> {
  return typedNumber(parseSum, MAX_PAISA).pipe(range);
}

/** Takes no sums, for a file's cells, where "10+1" may be an offer. */
export function singleAmount(range: z.ZodNumber): Typed<number> {
  return typedNumber(parseAmount, MAX_PAISA).pipe(range);
}

export function typedQuantity(range: z.ZodNumber): Typed<number> {
  return typedNumber(parseQuantity, MAX_QUANTITY).pipe(range);
}

export function typedText(stored: z.ZodString): Typed<string> {
  return z.string().trim().normalize('NFC').pipe(stored);
}

export const typedPhone: Typed<string> = filled.transform((text, context) => {
  const phone = parsePhone(text);
  if (phone) return phone;
  context.addIssue(problem('badPhone').error);
  return z.NEVER;
});

/** Lets a field be left empty, which stores nothing. */
export function orBlank<Value>(field: Typed<Value>): Typed<Value | undefined> {
  return z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(field.optional());
}

export const typedNote = orBlank(typedText(note));

/** For a step that asks for nothing but a note. */
export const noteFormSchema = z.object({ note: typedNote });
