// People know what really happened, so they can tell whether a record that they look at is true.

import { type BookDocument, isReturn } from '@jorakhata/domain/documents/document';
import { paidByMode } from '@jorakhata/domain/documents/payment';
import {
  amountOf,
  haveRivalFigures,
  isMergeable,
  type MergeableDocument,
} from '@jorakhata/domain/trade/record-parts';
import type { BillTerms, EntryTerms, ReturnTerms, Terms } from '@jorakhata/domain/trade/terms';
import { isDeepStrictEqual } from 'node:util';
import type { DuplicateQuestion } from '@/services/trade/duplicate-questions';
import type { DuplicateAnswer } from '@/services/trade/duplicates';
import { amountsIn, type SharedEvent } from '../truth/model/dealings';
import { UNIT } from '../truth/model/events';
import { partOf } from '../truth/model/parts';
import { baseQtyOf } from '../truth/model/prices';
import { meaningOf, type Pair, recordsOn, type Sitting } from './pair';

export type Written = MergeableDocument | BillTerms | EntryTerms | ReturnTerms;
type Identified = BookDocument | (Terms & { id: string });

/**
 * What a record should say, from the side of `role`. A bill may leave its payment to another
 * record. Gives nothing for a payment that was never made, which a merge took off a wrong bill.
 */
export async function rightVersionOf(
  sitting: Sitting,
  id: string,
  record: Written,
  role = sitting.role,
): Promise<SharedEvent | undefined> {
  const { dealing, part } = await meaningOf(sitting, id);
  const { paid } = amountsIn(dealing.buyer);
  if (record.kind === 'entry') {
    const isPayment = record.mode !== 'none';
    if (isPayment && sitting.pair.withFalsePayment.has(dealing) && record.amountPaisa !== paid)
      return undefined;
    return partOf(dealing[role], isPayment ? 'money' : part);
  }
  const isOrder =
    record.kind === 'order' || ('linkState' in record && record.linkState === 'ordered');
  const holdsMoney =
    record.paidPaisa > 0
      ? part === 'whole' || record.paidPaisa === paid
      : sitting.pair.withMoneyForgotten.has(dealing) && !(await isPaidApart(sitting, id));
  return partOf(dealing[role], holdsMoney && !isOrder ? 'whole' : 'goods');
}

/** Whether an entry holds the record's payment, as after a merge. The record is then true without it. */
async function isPaidApart(sitting: Sitting, id: string): Promise<boolean> {
  const waiting = [...sitting.phone.state.openProposals.values()].map(({ terms }) => terms);
  return [...waiting, ...(await recordsOn(sitting)).filter(isMergeable)].some(
    (each) => each.kind === 'entry' && each.paysForId === id,
  );
}

export function says(record: Written, right: SharedEvent | undefined): boolean {
  return right !== undefined && isDeepStrictEqual(gistOfRecord(record), gistOfEvent(right));
}

export async function isTrue(sitting: Sitting, record: MergeableDocument): Promise<boolean> {
  return says(record, await rightVersionOf(sitting, record.id, record));
}

// A return's amount is not typed, so people take the app's word for it.
function gistOfRecord(record: Written): unknown[] {
  if (record.kind === 'entry')
    return [record.amountPaisa * (record.direction === 'gave' ? 1 : -1), record.mode];
  if (!('receiptNo' in record))
    return [record.mode, new Set(record.items.map(({ name, qty, reason }) => [name, qty, reason]))];
  const lines = record.items.map(({ name, qty, factor = UNIT, freeQty = 0 }) => [
    name,
    (qty * factor) / UNIT + freeQty,
  ]);
  return [record.totalPaisa, record.paidPaisa, paidByMode(record).mobile, new Set(lines)];
}

function gistOfEvent(event: SharedEvent): unknown[] {
  if (event.kind === 'entry') return [event.amount, event.purse ?? 'none'];
  if (event.kind === 'return') {
    const lines = event.lines.map(({ of, baseQty, reason }) => [of.product, baseQty, reason]);
    return [event.purse ?? 'credit', new Set(lines)];
  }
  const { goods, paid, mobile } = amountsIn(event);
  return [goods, paid, mobile, new Set(event.lines.map((line) => [line.product, baseQtyOf(line)]))];
}

/** A Gave for a dealing's goods is not its payment, though a slip can make the two look alike. */
export async function areTheSame(sitting: Sitting, a: Identified, b: Identified): Promise<boolean> {
  const areOtherParts =
    a.kind === 'entry' && b.kind === 'entry' && (a.mode === 'none') !== (b.mode === 'none');
  return (
    !areOtherParts &&
    (await meaningOf(sitting, a.id)).dealing === (await meaningOf(sitting, b.id)).dealing
  );
}

export function countQuestion({ around: { count } }: Pair, isSame: boolean): void {
  count('questions');
  if (!isSame) count('questions about separate things');
}

export async function trueAnswer(
  sitting: Sitting,
  { own, theirs }: DuplicateQuestion,
): Promise<DuplicateAnswer> {
  const isSame = await areTheSame(sitting, own, theirs);
  countQuestion(sitting.pair, isSame);
  if (!isSame) return 'separate';
  // Two true returns can be a paisa apart, and people know which sum changed hands.
  const { goods } = amountsIn((await meaningOf(sitting, own.id)).dealing.buyer);
  const isMineExact = isReturn(theirs) && amountOf(own) === goods && amountOf(theirs) !== goods;
  const isMineRight =
    (await isTrue(sitting, own)) && (isMineExact || !(await isTrue(sitting, theirs)));
  return isMineRight && haveRivalFigures(own, theirs) ? 'sameAsMine' : 'same';
}
