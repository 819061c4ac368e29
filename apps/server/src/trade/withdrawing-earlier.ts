import { isPartyDocument } from '@jorakhata/domain/documents/document';
import type { Entry } from '@jorakhata/domain/documents/entry';
import { paymentIn } from '@jorakhata/domain/documents/payment';
import { balanceChangeOf, postedChangeOf } from '@jorakhata/domain/effects/ledger-entry';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { noteAbout } from '@jorakhata/domain/trade/duplicate-notes';
import {
  isFromBeforeLink,
  isMergeable,
  type MergeableDocument,
  splitRecord,
  type SplitRecord,
} from '@jorakhata/domain/trade/record-parts';
import { and, eq } from 'drizzle-orm';
import type { BooksTransaction } from '../books/books-transaction';
import { documents } from '../books/documents.table';
import {
  findPartyDocument,
  isInLedgerOf,
  savePartyDocument,
  type UserContact,
} from '../books/party-documents';
import { stores } from '../books/stores';
import type { Queries } from '../database/database';
import { noteSuspects } from './duplicate-suspects';
import type { Pairing } from './link.store';
import { recordsNear } from './nearby-records';
import { findProposal } from './proposal.store';
import { propose } from './proposing';
import { shiftAdjustment } from './starting-balances';
import { fromOtherEnd, type WrittenRecord } from './written-pair';

type EarlierRecord = Pick<WrittenRecord, 'pairing' | 'document'> & SplitRecord;

/** Takes the doubled part off a record from before the link, and off the partner's copy of it. */
export async function withdrawEarlier(
  transaction: BooksTransaction,
  record: EarlierRecord,
  other: MergeableDocument,
): Promise<void> {
  const copy = await takenInCopy(transaction.queries, record, other);
  const { link } = record.pairing;
  const mayBeTwice = await postsOnTopOfStart(transaction.queries, record, other);
  const payment = !copy && mayBeTwice && (await unseenPayment(transaction.queries, record));
  if (payment) {
    const { pairing, document } = record;
    await withdrawEarlier(transaction, { pairing, document, doubled: document }, other);
    await propose(transaction, pairing, payment);
    return;
  }

  const copies = copy ? [record, copy] : [record];
  for (const { pairing, document, rest } of copies) {
    const { userId } = pairing.me;
    const withdrawn = { ...document, deleted: true, mergedIntoId: other.id };
    await savePartyDocument(transaction, userId, withdrawn);
    if (rest) await saveRest(transaction, pairing, { ...rest, postedPaisa: undefined });
  }
  if (!copy) await movePaymentTakenIn(transaction, record);
  if (!link.isStartAgreed) return;

  // The survivor posts the doubled part, so an agreed figure that held it must give it up.
  const isLeftOut = !mayBeTwice || (await areLeftOut(transaction.queries, copies));
  for (const { pairing, document, doubled } of copies) {
    const shift = { byPaisa: balanceChangeOf(doubled), when: document };
    if (isLeftOut) await shiftAdjustment(transaction, pairing, shift);
    else if (!copy) await shiftAdjustment(transaction, fromOtherEnd(pairing), shift);
    // The lines that corrected the record stay in the ledger, though its own has gone.
    const correctedPaisa = balanceChangeOf(document) - postedChangeOf(document);
    await shiftAdjustment(transaction, pairing, { byPaisa: -correctedPaisa, when: document });
  }
}

/** What is left of a record may be the double of yet another. */
async function saveRest(
  transaction: BooksTransaction,
  { me, partner }: Pairing,
  rest: MergeableDocument,
): Promise<void> {
  await savePartyDocument(transaction, me.userId, rest);
  await noteSuspects(transaction, [me.userId, partner.userId], rest);
}

/**
 * Whether the starting balance may hold what the other record posts as well. It does not if that was
 * accepted under an earlier link, or if the other side's earlier record has given way to it already.
 */
async function postsOnTopOfStart(
  queries: Queries,
  { pairing, document }: EarlierRecord,
  other: MergeableDocument,
): Promise<boolean> {
  const proposal = await findProposal(queries, other.id);
  const common = noteAbout(proposal, document.id)?.parts ?? [];
  const hasGivenWay = proposal?.duplicates?.some(
    ({ isEarlier, otherId, parts }) =>
      isEarlier && otherId !== document.id && parts.some((part) => common.includes(part)),
  );
  return proposal?.linkId === pairing.link.id && !hasGivenWay;
}

/** A bill paid in full was in no ledger when the books froze, so the partner may lack its payment. */
async function unseenPayment(
  queries: Queries,
  { pairing: { link, me, partner }, document, rest }: EarlierRecord,
): Promise<Entry | undefined> {
  if (!link.isStartAgreed || rest?.kind !== 'entry' || balanceChangeOf(document) !== 0)
    return undefined;
  const countIn = async (side: UserContact): Promise<number> =>
    (await recordsNear(queries, side, rest.date))
      .filter(isFromBeforeLink)
      .filter((each) => paymentIn(each).paidPaisa === rest.amountPaisa).length;
  return (await countIn(partner)) < (await countIn(me)) ? rest : undefined;
}

/** What the partner added of the record as one that they had missed, if it holds the doubled part. */
async function takenInCopy(
  queries: Queries,
  { pairing, document, doubled, rest }: EarlierRecord,
  other: MergeableDocument,
): Promise<EarlierRecord | undefined> {
  const { userId, contactId } = pairing.partner;
  const copy = await findPartyDocument(queries, userId, document.id);
  if (!isMergeable(copy) || !isFromBeforeLink(copy) || copy.contactId !== contactId)
    return undefined;
  const split = splitRecord(copy, other);
  if (balanceChangeOf(split.doubled) + balanceChangeOf(doubled) !== 0) return undefined;
  if (split.rest?.kind === 'entry' && rest?.kind === 'entry')
    split.rest = { ...split.rest, id: rest.id, paysForId: rest.paysForId };
  return { pairing: fromOtherEnd(pairing), document: copy, ...split };
}

/** A partner who took in only a bill's payment holds it under the bill's id, and now under the payment's. */
async function movePaymentTakenIn(
  transaction: BooksTransaction,
  { pairing, document, rest }: EarlierRecord,
): Promise<void> {
  if (rest?.kind !== 'entry') return;
  const { userId, contactId } = pairing.partner;
  const copy = await findPartyDocument(transaction.queries, userId, document.id);
  if (!isMergeable(copy) || copy.kind !== 'entry' || copy.contactId !== contactId) return;
  if (copy.correctedById !== undefined || balanceChangeOf(copy) + balanceChangeOf(rest) !== 0)
    return;
  await savePartyDocument(transaction, userId, { ...copy, deleted: true });
  await saveRest(transaction, fromOtherEnd(pairing), {
    ...copy,
    id: rest.id,
    paysForId: rest.paysForId,
  });
}

/**
 * Whether the agreed starting balance left these copies out. It counts as including them, unless
 * each owner's adjustment cancels exactly that amount.
 */
async function areLeftOut(queries: Queries, copies: readonly EarlierRecord[]): Promise<boolean> {
  for (const { pairing, doubled } of copies)
    if (!(await hasAdjustmentOf(queries, pairing.me, -balanceChangeOf(doubled)))) return false;
  return true;
}

async function hasAdjustmentOf(
  queries: Queries,
  owner: UserContact,
  changePaisa: Paisa,
): Promise<boolean> {
  const filter = and(
    isInLedgerOf(owner),
    eq(documents.source, 'link'),
    eq(documents.deleted, false),
  );
  return (await stores.document.where(queries, owner.userId, filter)).some(
    ({ record }) => isPartyDocument(record) && balanceChangeOf(record) === changePaisa,
  );
}
