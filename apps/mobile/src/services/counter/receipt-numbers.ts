import { receiptNumber } from '@jorakhata/domain/counter/checkout';
import { type BookDocument, isBill } from '@jorakhata/domain/documents/document';
import type { Action, DocumentInput } from '../action';
import { nextSerial } from '../serials';

/** A new bill's receipt number until it is saved. */
export const UNNUMBERED = '';

/** Numbers a bill in the action that saves it, so that a save that fails uses up no number. */
export async function withReceiptNo(
  action: Action,
  input: DocumentInput,
  saved: BookDocument | undefined,
): Promise<DocumentInput> {
  if (!('receiptNo' in input) || input.receiptNo !== UNNUMBERED) return input;
  if (saved && isBill(saved)) return { ...input, receiptNo: saved.receiptNo };
  const serial = await nextSerial(action, 'receiptSerial');
  return { ...input, receiptNo: receiptNumber(action.shop.seat, serial) };
}
