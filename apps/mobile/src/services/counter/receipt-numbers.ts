import { receiptNumber } from '@jorakhata/domain/counter/checkout';
import { type BookDocument, isBill } from '@jorakhata/domain/documents/document';
import type { Terms } from '@jorakhata/domain/trade/terms';
import type { Action, DocumentInput } from '../action';
import { lastSerial, setLastSerial } from '../serials';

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
  return { ...input, receiptNo: await nextReceiptNo(action) };
}

/** The number for the sale that accepting these terms makes, if it makes one. */
export async function receiptNoForAccepting(
  action: Action,
  { kind }: Terms,
): Promise<string | undefined> {
  return kind === 'order' || kind === 'purchase' ? await nextReceiptNo(action) : undefined;
}

async function nextReceiptNo({ shop, transaction }: Action): Promise<string> {
  const last = await lastSerial(shop, transaction, 'receiptSerial');
  const serial = last.serial + 1;
  const isConfirmed = last.isConfirmed || shop.sync.status.getState().progress === 1;
  setLastSerial(shop, transaction, 'receiptSerial', { serial, isConfirmed });
  return receiptNumber(shop.seat, serial, isConfirmed ? undefined : shop.device.randomBytes(3));
}
