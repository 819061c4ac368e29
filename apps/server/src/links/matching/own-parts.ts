import type { Bill } from '@jorakhata/domain/documents/bill';
import { isBill, isReturn } from '@jorakhata/domain/documents/document';
import type { Entry } from '@jorakhata/domain/documents/entry';
import { type Mergeable, withOwnGoods, withOwnLines } from '@jorakhata/domain/matching/merge';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { Terms } from '@jorakhata/domain/trade/terms';
import { saveDealing } from '../../books/dealings';
import type { Writing } from '../../books/writing';
import { shelve } from '../proposals/shelving';
import { checkCorrection, correctedIn } from './corrections';

/** Two records of one event in one side's books: the one that stays, and its own closing twin. */
interface Twins<Kept = Mergeable, Own = Mergeable> {
  kept: Kept;
  own: Own;
  ownTerms: Terms;
}

/** Moves what is private to the twin's owner, its goods or its photo, onto the survivor. */
export async function keepOwnParts(
  writing: Writing,
  ownerId: string,
  twins: Twins,
): Promise<Mergeable> {
  if (twins.kept.reversedById) {
    throw new Refusal('alreadyCorrected', 'The accepted record was reversed');
  }
  const merged = await withOwnParts(writing, ownerId, twins);
  await saveDealing(writing, ownerId, merged);
  return merged;
}

async function withOwnParts(
  writing: Writing,
  ownerId: string,
  { kept, own, ownTerms }: Twins,
): Promise<Mergeable> {
  if (own.kind === 'entry' && kept.kind === 'entry') {
    return { ...kept, photoId: kept.photoId ?? own.photoId };
  }
  if (isBill(own) && !isReturn(kept)) return asOwnBill(writing, ownerId, { kept, own, ownTerms });
  if (!isReturn(own) || isBill(kept)) return kept;

  const merged = withOwnGoods(kept, own);
  if (merged !== kept) await checkCorrection(writing.queries, ownerId, merged);
  return merged;
}

async function asOwnBill(
  writing: Writing,
  ownerId: string,
  { kept, own, ownTerms }: Twins<Bill | Entry, Bill>,
): Promise<Bill | Entry> {
  const { corrections } = await correctedIn(writing.queries, ownerId, kept.id);
  // Returns point at lines by position, so a bill that has any keeps the lines it has.
  if (corrections.some((each) => isReturn(each) && !each.deleted)) return kept;

  const bill = isBill(kept) && kept.hasOwnLines ? kept : withOwnLines(kept, own);
  // An order's lines get their place on the shelf at accept, which this one never reaches.
  return ownTerms.kind === 'order' ? shelve(writing, ownerId, bill, ownTerms, 'remembered') : bill;
}
