import { isInEffect } from '@jorakhata/domain/documents/base';
import { isPartyDocument } from '@jorakhata/domain/documents/document';
import type { Entry } from '@jorakhata/domain/documents/entry';
import { entryPaidAs, NOTHING_PAID, paymentIn } from '@jorakhata/domain/documents/payment';
import { balanceChangeOf, postedChangeOf } from '@jorakhata/domain/effects/ledger-entry';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import { noteAbout } from '@jorakhata/domain/trade/duplicate-notes';
import { isPayment } from '@jorakhata/domain/trade/earlier-entries';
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
import { findWithCorrections } from './corrections';
import { noteSuspects } from './duplicate-suspects';
import type { Pairing } from './link.store';
import { recordsNear } from './nearby-records';
import { findProposal } from './proposal.store';
import { propose } from './proposing';
import { hasLaterFigure, shiftAdjustment } from './starting-balances';
import { fromOtherEnd, type WrittenRecord } from './written-pair';

type EarlierRecord = Pick<WrittenRecord, 'pairing' | 'document'> & SplitRecord;

interface Replacement {
  survivorId: string;
  rest?: MergeableDocument;
  /** What the agreed balance does lose. */
  givenUpPaisa?: Paisa;
}

/** Takes the doubled part off a record from before the link, and off the partner's copy of it. */
export async function withdrawEarlier(
  transaction: BooksTransaction,
  record: EarlierRecord,
  other: MergeableDocument,
): Promise<void> {
  const { queries } = transaction;
  const { pairing, document, doubled, rest } = record;
  const mayCountTwice = await postsOnTopOfStart(queries, record, other);
  const payment = mayCountTwice && (await unseenPayment(queries, record));
  if (payment) {
    await withdrawEarlier(transaction, { pairing, document, doubled: document }, other);
    await propose(transaction, pairing, payment);
    return;
  }

  // The survivor posts the doubled part, so a starting balance that held it gives it up.
  const countsTwice = mayCountTwice && !(await isLeftOut(queries, record));
  const givenUpPaisa = countsTwice ? balanceChangeOf(doubled) : 0;
  const [survivorId, partners] = [other.id, fromOtherEnd(pairing)];
  await replaceEarlier(transaction, pairing, document, { survivorId, rest, givenUpPaisa });
  await shiftAdjustment(transaction, partners, { byPaisa: givenUpPaisa, when: document });

  const copy = await findEarlier(queries, pairing.partner, document.id);
  if (!copy) return;
  const left = leftOfCopy(copy, rest, other);
  await replaceEarlier(transaction, partners, copy, { survivorId, rest: left });
}

/** A user's record from before the link. A copy that they took in has its original's id. */
export async function findEarlier(
  queries: Queries,
  { userId, contactId }: UserContact,
  id: string,
): Promise<MergeableDocument | undefined> {
  const found = await findPartyDocument(queries, userId, id);
  return isMergeable(found) && isFromBeforeLink(found) && found.contactId === contactId
    ? found
    : undefined;
}

/** Leaves only `rest` of a record. Its owner's adjustment keeps an agreed balance as it is. */
export async function replaceEarlier(
  transaction: BooksTransaction,
  pairing: Pairing,
  document: MergeableDocument,
  { survivorId, rest, givenUpPaisa = 0 }: Replacement,
): Promise<void> {
  const { link, me, partner } = pairing;
  await savePartyDocument(transaction, me.userId, {
    ...document,
    deleted: true,
    mergedIntoId: survivorId,
  });
  if (rest) {
    await savePartyDocument(transaction, me.userId, { ...rest, postedPaisa: undefined });
    await noteSuspects(transaction, [me.userId, partner.userId], rest);
  }
  // The lines that corrected the record stay in the ledger, so only its own line is made up for.
  const byPaisa = postedChangeOf(document) - (rest ? balanceChangeOf(rest) : 0) - givenUpPaisa;
  if (link.isStartAgreed) await shiftAdjustment(transaction, pairing, { byPaisa, when: document });
}

/** Of a record and its copy, one may hold only the goods or only the payment. */
function leftOfCopy(
  copy: MergeableDocument,
  rest: MergeableDocument | undefined,
  other: MergeableDocument,
): MergeableDocument | undefined {
  const ids = rest?.kind === 'entry' && { id: rest.id, paysForId: rest.paysForId };
  if (copy.kind === 'entry') {
    const payment = paymentIn(rest ?? NOTHING_PAID);
    if (payment.paidPaisa === 0) return undefined;
    return entryPaidAs({ ...copy, ...ids, amountPaisa: payment.paidPaisa }, payment);
  }
  const left = splitRecord(copy, other).rest;
  if (left) return { ...left, ...ids };
  return isPayment(other) ? copy : undefined;
}

/**
 * Whether the starting balance may hold what the other record posts as well. It does not if a later
 * link's figure has covered both, or if the other side's earlier record has given way already.
 */
async function postsOnTopOfStart(
  queries: Queries,
  { pairing, document }: EarlierRecord,
  other: MergeableDocument,
): Promise<boolean> {
  if (!pairing.link.isStartAgreed) return false;
  const proposal = await findProposal(queries, other.id);
  const common = noteAbout(proposal, document.id)?.parts ?? [];
  const hasGivenWay = proposal?.duplicates?.some(
    ({ isEarlier, otherId, parts }) =>
      isEarlier && otherId !== document.id && parts.some((part) => common.includes(part)),
  );
  return (
    proposal !== undefined && !hasGivenWay && !(await hasLaterFigure(queries, pairing, proposal))
  );
}

/** A bill paid in full was in no ledger when the books froze, so the partner may lack its payment. */
async function unseenPayment(
  queries: Queries,
  { pairing: { me, partner }, document, rest }: EarlierRecord,
): Promise<Entry | undefined> {
  if (rest?.kind !== 'entry' || balanceChangeOf(document) !== 0) return undefined;
  const countIn = async (side: UserContact): Promise<number> =>
    (await recordsNear(queries, side, rest.date))
      .filter(isFromBeforeLink)
      .filter((each) => paymentIn(each).paidPaisa === rest.amountPaisa).length;
  return (await countIn(partner)) < (await countIn(me)) ? rest : undefined;
}

/** The starting balance counts as holding a record, unless its owner's adjustment cancels exactly that. */
async function isLeftOut(
  queries: Queries,
  { pairing: { me }, document, doubled }: EarlierRecord,
): Promise<boolean> {
  const { corrections } = await findWithCorrections(queries, me.userId, document.id);
  // A mistake that no correction posted is cancelled by the adjustment too.
  const mistakePaisa = sumOf(
    [document, ...corrections.filter(isInEffect)],
    (each) => postedChangeOf(each) - (each.kind === 'correction' ? 0 : balanceChangeOf(each)),
  );
  const heldPaisa = balanceChangeOf(doubled) + mistakePaisa;
  const filter = and(isInLedgerOf(me), eq(documents.source, 'link'), eq(documents.deleted, false));
  return (await stores.document.where(queries, me.userId, filter)).some(
    ({ record }) => isPartyDocument(record) && balanceChangeOf(record) === -heldPaisa,
  );
}
