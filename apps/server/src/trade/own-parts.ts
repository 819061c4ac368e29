import type { Bill } from '@jorakhata/domain/documents/bill';
import { isBill, isReturn } from '@jorakhata/domain/documents/document';
import type { Entry } from '@jorakhata/domain/documents/entry';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { type Mergeable, withOwnGoods, withOwnLines } from '@jorakhata/domain/trade/merge';
import type { Terms } from '@jorakhata/domain/trade/terms';
import type { BooksTransaction } from '../books/books-transaction';
import { saveDealing } from '../books/dealings';
import { checkCorrection, correctedIn } from './corrections';
import { shelve } from './shelving';

/** Two records of one event in one side's books: the one that stays, and its own closing twin. */
interface Twins<Kept = Mergeable, Own = Mergeable> {
  kept: Kept;
  own: Own;
  ownTerms: Terms;
}

/** Moves what is private to the twin's owner, its goods or its photo, onto the survivor. */
export async function keepOwnParts(
  transaction: BooksTransaction,
  ownerId: string,
  twins: Twins,
): Promise<Mergeable> {
  if (twins.kept.reversedById) {
    throw new Refusal('alreadyCorrected', 'The accepted record was reversed');
  }
  const merged = await withOwnParts(transaction, ownerId, twins);
  await saveDealing(transaction, ownerId, merged);
  return merged;
}

async function withOwnParts(
  transaction: BooksTransaction,
  ownerId: string,
  { kept, own, ownTerms }: Twins,
): Promise<Mergeable> {
  if (own.kind === 'entry' && kept.kind === 'entry') {
    return { ...kept, photoId: kept.photoId ?? own.photoId };
  }
  if (isBill(own) && !isReturn(kept))
    return asOwnBill(transaction, ownerId, { kept, own, ownTerms });
  if (!isReturn(own) || isBill(kept)) return kept;

  const merged = withOwnGoods(kept, own);
  if (merged !== kept) await checkCorrection(transaction.queries, ownerId, merged);
  return merged;
}

async function asOwnBill(
  transaction: BooksTransaction,
  ownerId: string,
  { kept, own, ownTerms }: Twins<Bill | Entry, Bill>,
): Promise<Bill | Entry> {
  const { corrections } = await correctedIn(transaction.queries, ownerId, kept.id);
  // Returns point at lines by position, so a bill that has any keeps the lines it has.
  if (corrections.some((each) => isReturn(each) && !each.deleted)) return kept;

  const bill = isBill(kept) && kept.hasOwnLines ? kept : withOwnLines(kept, own);
  // An order's lines get their place on the shelf at accept, which this one never reaches.
  return ownTerms.kind === 'order'
    ? shelve(transaction, ownerId, bill, ownTerms, 'remembered')
    : bill;
}
