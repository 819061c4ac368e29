import type { Bill } from '@jorakhata/domain/documents/bill';
import { isBill, isLinked, isReturn } from '@jorakhata/domain/documents/document';
import type { GoodsReturn } from '@jorakhata/domain/documents/goods-return';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { Books } from '@/database/books';
import { correctionsOf } from '@/database/history';
import { act } from '../action';
import type { Khata } from '../khata';

export async function findBill(books: Books, id: string): Promise<Bill | undefined> {
  const found = await books.read.get('document', id);
  return found && isBill(found) ? found : undefined;
}

export async function returnsOf(books: Books, billId: string): Promise<GoodsReturn[]> {
  return (await correctionsOf(books, billId)).filter(isReturn);
}

/** A return holds its bill's prices and the positions of its lines, so the bill must stay as it is. */
export async function requireEditable(books: Books, billId: string): Promise<Bill> {
  const bill = await findBill(books, billId);
  if (!bill) throw new Refusal('notFound', 'No such bill');
  const returns = await returnsOf(books, billId);
  if (returns.length > 0) throw new Refusal('alreadyCorrected', 'The bill has returns');
  return { ...bill, deleted: false };
}

/** Voids a bill or a return. A bill's returns go with it, or they would refund what was never sold. */
export function voidWithReturns(khata: Khata, id: string): Promise<void> {
  return act(khata, async (action) => {
    const voided = await action.draft.get('document', id);
    if (!voided) throw new Refusal('notFound', 'No such document');
    const returns = await returnsOf(khata.books, id);
    if (returns.some(isLinked)) throw new Refusal('alreadyCorrected', 'A return of it is shared');
    for (const each of [...returns, voided]) await action.saveDocument({ ...each, deleted: true });
  });
}
