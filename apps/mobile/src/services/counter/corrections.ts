import type { Bill } from '@jorakhata/domain/documents/bill';
import { type BookDocument, isBill, isReturn } from '@jorakhata/domain/documents/document';
import type { GoodsReturn } from '@jorakhata/domain/documents/goods-return';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { Books } from '@/database/books';
import { correctionsOf } from '@/database/history';
import type { Transaction } from '@/database/transaction';
import type { Versioned } from '../sync/queue-edits';

export async function findBill(books: Books, id: string): Promise<Versioned<Bill> | undefined> {
  const found = await books.read.get('document', id);
  return found && isBill(found) ? found : undefined;
}

export async function returnsOf(books: Books, billId: string): Promise<GoodsReturn[]> {
  return (await correctionsOf(books, billId)).filter(isReturn);
}

/** An agreed return is put right by reversing it and writing it again. This finds the first writing. */
export async function reversedReturnLike(
  transaction: Transaction,
  { kind, correctsId, date }: Pick<BookDocument, 'kind' | 'date'> & { correctsId?: string },
): Promise<GoodsReturn | undefined> {
  if (!correctsId) return undefined;
  const rows = await transaction.committed.range('corrections', { prefix: `${correctsId}/` });
  const followers = await transaction.getMany(
    'document',
    rows.map(([id]) => id),
  );
  return followers
    .flatMap((each) => (each && isReturn(each) ? each : []))
    .findLast(
      (each) => each.reversedById !== undefined && each.kind === kind && each.date === date,
    );
}

/** Refuses a bill that has returns, because they refer to its prices and line positions. */
export async function requireEditable(books: Books, billId: string): Promise<Bill> {
  const bill = await findBill(books, billId);
  if (!bill) throw new Refusal('notFound', 'No such bill');
  const returns = await returnsOf(books, billId);
  if (returns.length > 0) throw new Refusal('alreadyCorrected', 'The bill has returns');
  return { ...bill, deleted: false };
}
