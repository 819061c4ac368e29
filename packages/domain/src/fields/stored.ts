import { z } from 'zod';
import { MAX_PAISA } from '../money/amount';
import { MAX_QUANTITY } from '../money/quantity';
import { problem } from './problem';

const MAX_NAME_LENGTH = 120;
const MAX_LABEL_LENGTH = 48;
const MAX_NOTE_LENGTH = 500;

/** PostgreSQL cannot store a NUL or half of a surrogate pair. */
const STORABLE = /^[^\0\p{Cs}]*$/u;

export function text(maxLength: number): z.ZodString {
  return z.string().max(maxLength, problem('tooLong')).regex(STORABLE, problem('badCharacter'));
}

export const name = text(MAX_NAME_LENGTH).min(1, problem('required'));
export const label = text(MAX_LABEL_LENGTH).min(1, problem('required'));
export const note = text(MAX_NOTE_LENGTH);

/** Lower case only, as PostgreSQL gives it back, so that one record never has two spellings. */
export const id = z.string().regex(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
export const phone = z.string().regex(/^\+[1-9]\d{6,14}$/, problem('badPhone'));

export const day = z.iso.date().regex(/^(19|2\d)/);
export const instant = z.int().min(0).max(Date.UTC(3000, 0));

export const paisa = z.int().min(0, problem('negative')).max(MAX_PAISA, problem('amountTooLarge'));
export const positivePaisa = paisa.min(1, problem('notPositive'));
export const signedPaisa = z
  .int()
  .min(-MAX_PAISA, problem('amountTooLarge'))
  .max(MAX_PAISA, problem('amountTooLarge'));

export const signedQuantity = z
  .int()
  .min(-MAX_QUANTITY, problem('quantityTooLarge'))
  .max(MAX_QUANTITY, problem('quantityTooLarge'));
export const quantity = signedQuantity.min(0, problem('negative'));
export const positiveQuantity = quantity.min(1, problem('notPositive'));

/** What every synced record carries. */
export const recordBase = z.object({ id, updatedAt: instant });
