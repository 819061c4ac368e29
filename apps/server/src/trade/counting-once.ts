import type { Bill } from '@jorakhata/domain/documents/bill';
import { isBill, isOrder, isReturn } from '@jorakhata/domain/documents/document';
import { expiryDatesOf } from '@jorakhata/domain/documents/expiry';
import { sharedNoteOf } from '@jorakhata/domain/documents/note';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { Acceptance, LineMatch } from '@jorakhata/domain/trade/answers';
import { withNote } from '@jorakhata/domain/trade/duplicate-notes';
import { targetIn } from '@jorakhata/domain/trade/mapping';
import { withOwnGoods, withOwnLines, withOwnPayment } from '@jorakhata/domain/trade/merge';
import { mirrorItem, withOwnNumber } from '@jorakhata/domain/trade/mirror';
import {
  isMergeable,
  type MergeableDocument,
  type RecordPart,
  splitRecord,
} from '@jorakhata/domain/trade/record-parts';
import type { Terms } from '@jorakhata/domain/trade/terms';
import type { BooksTransaction } from '../books/books-transaction';
import { findPartyDocument, savePartyDocument } from '../books/party-documents';
import { stores } from '../books/stores';
import type { Queries } from '../database/database';
import { checkCorrection, findWithCorrections } from './corrections';
import { noteSuspects } from './duplicate-suspects';
import { matchBillLines } from './line-matching';
import { moveReturns } from './moving-returns';
import { postProposal } from './posting';
import { saveProposal, type StoredProposal } from './proposal.store';
import { propose } from './proposing';
import { agreeStartIfBalanced } from './starting-balances';
import { withdrawDoubled } from './withdrawing';
import type { WrittenRecord } from './written-pair';

interface Merge {
  /** The user whose answer of "same" completes the merge. */
  userId: string;
  kept: WrittenRecord;
  dropped: WrittenRecord;
  parts: RecordPart[];
  /** What the kept record's receiver accepts it with. */
  acceptance: Pick<Acceptance, 'matches' | 'receiptNo'>;
}

/** Leaves one accepted record of what both partners wrote, and returns its proposal. */
export async function countOnce(
  transaction: BooksTransaction,
  { userId, kept, dropped, parts, acceptance }: Merge,
): Promise<StoredProposal> {
  const survivorId = kept.proposal?.id ?? transaction.newId();
  const isEarlier = !kept.proposal || !dropped.proposal;
  const noted = (proposal: StoredProposal, { document }: WrittenRecord): StoredProposal =>
    withNote(proposal, { otherId: document.id, state: 'merged', parts, isEarlier });

  const withdrawn = { ...dropped, proposal: dropped.proposal && noted(dropped.proposal, kept) };
  await withdrawDoubled(transaction, withdrawn, {
    userId,
    survivorId,
    other: kept.document,
  });

  let proposal = kept.proposal;
  if (!proposal) {
    await withdrawDoubled(transaction, kept, { userId, survivorId, other: dropped.document });
    const shared = { ...splitRecord(kept.document, dropped.document).doubled, id: survivorId };
    proposal = await propose(transaction, kept.pairing, shared, { withNote: false });
  }

  // An order has no event time of its own: its goods came with the delivery.
  const { occurredAt } = (dropped.document.linkState === 'ordered' ? kept : dropped).document;
  const own = { ...dropped.document, occurredAt };
  const ownDuplicate = isBill(own) ? own : undefined;
  const matches = withDatesSold(acceptance.matches, ownDuplicate);
  const posting = { ...acceptance, matches, date: own.date, ownDuplicate };
  const accepted =
    proposal.status === 'accepted'
      ? await saveProposal(transaction, noted(proposal, dropped), {}, [])
      : await postProposal(transaction, noted(proposal, dropped), posting);
  await keepOwnParts(transaction, { ...dropped, document: own }, survivorId);
  await keepOrder(transaction, kept, dropped, survivorId);
  await keepOrder(transaction, dropped, kept, survivorId);

  for (const record of parts.includes('goods') ? [dropped, kept] : [])
    if (record.document.id !== survivorId) await moveReturns(transaction, record, survivorId);
  if (isEarlier) {
    await askOtherSide(transaction, dropped.proposal ? dropped : kept, survivorId);
    await agreeStartIfBalanced(transaction, kept.pairing);
  }
  return accepted;
}

/** One side had written the event before the link, so the other may have too. */
async function askOtherSide(
  transaction: BooksTransaction,
  { pairing: { me, partner } }: WrittenRecord,
  survivorId: string,
): Promise<void> {
  const survivor = await findPartyDocument(transaction.queries, me.userId, survivorId);
  await noteSuspects(transaction, [me.userId, partner.userId], survivor);
}

/** A supplier's own sale knows the dates of the goods that left, which the buyer's purchase then takes. */
function withDatesSold(matches: LineMatch[], own: Bill | undefined): LineMatch[] {
  if (own?.kind !== 'sale') return matches;
  const sold = new Map(own.items.map((item) => [item.productId, item]));
  return matches.map((match) => ({ ...match, ...expiryDatesOf(sold.get(match.productId)) }));
}

/** Gives the dropped record's author their own way of paying, lines and reasons on the survivor. */
async function keepOwnParts(
  transaction: BooksTransaction,
  dropped: WrittenRecord,
  survivorId: string,
): Promise<void> {
  const { document: own, proposal, pairing } = dropped;
  const { userId, contactId } = pairing.me;
  const copy = await findPartyDocument(transaction.queries, userId, survivorId);
  if (!isMergeable(copy) || copy.contactId !== contactId)
    throw new Refusal('notSameEvent', 'The two are not in one ledger');

  let merged: MergeableDocument = {
    ...withOwnPayment(copy, own),
    reference: copy.reference ?? own.reference,
    // A sent note can still be read in the Inbox. A private one would be lost, so it is carried over.
    note:
      (proposal && sharedNoteOf(own) !== undefined) || !isWhollyIn(copy, own)
        ? copy.note
        : (own.note ?? copy.note),
  };
  if (merged.kind === 'entry' && own.kind === 'entry') merged.photoId ??= own.photoId;
  if (isBill(merged) && isBill(own))
    merged = withOwnNumber(await asOwnBill(transaction, merged, own, dropped), own.receiptNo);
  if (isReturn(merged) && isReturn(own)) {
    merged = withOwnGoods(merged, own);
    await checkCorrection(transaction.queries, userId, merged);
  }
  await savePartyDocument(transaction, userId, merged);
}

/** In one side's books, the survivor delivers the order that their record named, or else the other's. */
async function keepOrder(
  transaction: BooksTransaction,
  own: WrittenRecord,
  other: WrittenRecord,
  survivorId: string,
): Promise<void> {
  const { userId } = own.pairing.me;
  const orderId = [own.document, other.document]
    .filter(isBill)
    .find((bill) => bill.orderId)?.orderId;
  const survivor = orderId && (await findPartyDocument(transaction.queries, userId, survivorId));
  if (!survivor || !isBill(survivor) || survivor.orderId === orderId) return;
  const delivery = await withGoodsSent(
    transaction,
    userId,
    { ...survivor, orderId },
    other.proposal?.terms,
  );
  await savePartyDocument(transaction, userId, delivery);
}

/** A purchase that was only an amount takes the lines of the supplier's delivery, and so fills the order. */
async function withGoodsSent(
  transaction: BooksTransaction,
  userId: string,
  bill: Bill,
  sent: Terms | undefined,
): Promise<Bill> {
  const { queries } = transaction;
  if (sent?.kind !== 'sale' || !sent.orderId || sent.totalPaisa !== bill.totalPaisa) return bill;
  if (bill.items.some((item) => item.productId) || (await hasReturns(queries, userId, bill)))
    return bill;

  const order = await stores.document.find(queries, userId, sent.orderId);
  const ordered = order && isOrder(order) ? order.items : [];
  const targets = new Map(ordered.map((item) => [item.partnerItem, targetIn(item)]));
  const items = sent.items.map((line) => ({
    ...mirrorItem(line, undefined),
    ...targets.get(line.itemKey),
  }));
  const { discountPaisa } = sent;
  return matchBillLines(
    transaction,
    userId,
    { ...bill, items, discountPaisa, hasOwnLines: true },
    sent,
    'remembered',
  );
}

/** Returns point at lines by position, so a bill that has any keeps the lines it has. */
async function hasReturns(queries: Queries, userId: string, { id }: Bill): Promise<boolean> {
  const { corrections } = await findWithCorrections(queries, userId, id);
  return corrections.some((each) => isReturn(each) && !each.deleted);
}

/** A bill that only gave up its payment lives on beside the survivor. */
function isWhollyIn(survivor: MergeableDocument, own: MergeableDocument): boolean {
  return own.kind === 'entry' || survivor.kind !== 'entry';
}

async function asOwnBill(
  transaction: BooksTransaction,
  survivor: Bill,
  own: Bill,
  { pairing: { me }, proposal }: WrittenRecord,
): Promise<Bill> {
  if (await hasReturns(transaction.queries, me.userId, survivor)) return survivor;

  const bill = survivor.hasOwnLines ? survivor : withOwnLines(survivor, own);
  // An order's lines are matched to products on acceptance, which a merged order never reaches.
  return proposal?.terms.kind === 'order'
    ? matchBillLines(transaction, me.userId, bill, proposal.terms, 'remembered')
    : bill;
}
