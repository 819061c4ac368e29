import { isPartyDocument, itemsOf, type PartyDocument } from '@jorakhata/domain/documents/document';
import type { GoodsReturn } from '@jorakhata/domain/documents/goods-return';
import { Refusal, type RefusalCode } from '@jorakhata/domain/sync/refusal';
import { receiverProblem, sharedBill } from '@jorakhata/domain/trade/acceptance-problem';
import type { LineMatch } from '@jorakhata/domain/trade/answers';
import {
  type CorrectedDocument,
  correctedId,
  correctionProblem,
  isInStartingBalance,
  NO_ORIGINAL,
} from '@jorakhata/domain/trade/corrections';
import type { ReceiverPlacement } from '@jorakhata/domain/trade/mirror';
import {
  mirrorReturn,
  mirrorReturnWithoutBill,
  mirrorReversal,
} from '@jorakhata/domain/trade/mirror-correction';
import type {
  CorrectionTerms,
  ReturnTerms,
  ReversalTerms,
  Terms,
} from '@jorakhata/domain/trade/terms';
import { findTwin } from '@jorakhata/domain/trade/twins';
import { eq, or } from 'drizzle-orm';
import type { BooksTransaction } from '../books/books-transaction';
import { documents } from '../books/documents.table';
import {
  requirePartyDocument,
  savePartyDocument,
  type UserContact,
} from '../books/party-documents';
import { requireProducts } from '../books/references';
import { stores } from '../books/stores';
import type { Queries } from '../database/database';
import { recordsNear } from './nearby-records';
import { closeOutdatedCorrections } from './outdated-corrections';
import { findProposal } from './proposal.store';
import { freeMergedPayments } from './reopened-merges';
import { requireMatchedProducts } from './traded-products';

/** The author's document as it is being accepted, and where the receiver's will go. */
export interface MirrorContext {
  authorId: string;
  authors: PartyDocument;
  receiver: UserContact;
  placement: ReceiverPlacement;
}

export async function findWithCorrections(
  queries: Queries,
  ownerId: string,
  originalId: string,
): Promise<CorrectedDocument> {
  const family = or(eq(documents.id, originalId), eq(documents.correctsId, originalId));
  const found = (await stores.document.where(queries, ownerId, family)).map(({ record }) => record);
  return {
    original: found.find(({ id }) => id === originalId),
    corrections: found.filter(({ id }) => id !== originalId).filter(isPartyDocument),
  };
}

/** Refuses a counter-entry that its owner's books do not allow. Any other document passes. */
export async function checkCorrection(
  queries: Queries,
  ownerId: string,
  document: PartyDocument,
): Promise<CorrectedDocument> {
  const originalId = correctedId(document);
  if (originalId === undefined) return NO_ORIGINAL;
  const { original, corrections } = await findWithCorrections(queries, ownerId, originalId);
  const corrected = { original, corrections: corrections.filter(({ id }) => id !== document.id) };
  refuseFor(correctionProblem(document, corrected));
  const countedIds = document.kind === 'correction' ? document.countedIds : undefined;
  for (const id of new Set(countedIds)) {
    const counted = await requirePartyDocument(queries, ownerId, id);
    if (!isInStartingBalance(counted, await findProposal(queries, id))) refuseFor('invalid');
  }
  return corrected;
}

/** The receiver's side of a return or a reversal. A reversal also marks both originals. */
export async function mirrorCorrection(
  transaction: BooksTransaction,
  sides: MirrorContext,
  terms: ReturnTerms | ReversalTerms,
  matches: readonly LineMatch[],
): Promise<PartyDocument> {
  const { queries } = transaction;
  const { authorId, authors, receiver, placement } = sides;
  const { correctsId = '' } = terms;
  if (terms.kind !== 'reversal' && !correctsId) {
    const products = await requireMatchedProducts(transaction, receiver.userId, matches);
    return mirrorReturnWithoutBill(terms, { matches, products }, placement);
  }

  const author = await checkCorrection(queries, authorId, authors);
  const receivers = await findWithCorrections(queries, receiver.userId, correctsId);
  refuseFor(receiverProblem(terms, receiver.contactId, receivers));

  if (terms.kind === 'reversal') {
    for (const ownerId of [authorId, receiver.userId]) {
      const original = await requirePartyDocument(queries, ownerId, terms.correctsId);
      await savePartyDocument(transaction, ownerId, { ...original, reversedById: placement.id });
    }
    await freeMergedPayments(transaction, authorId, terms.correctsId);
    await closeOutdatedCorrections(transaction, receiver.userId, placement, [correctsId]);
    return mirrorReversal(terms, placement);
  }

  return receiveReturn(queries, receiver.userId, terms, { author, receivers, placement });
}

/** The receiver's side of a return, on their copy of its bill or else on that bill's twin. */
export async function receiveReturn(
  queries: Queries,
  userId: string,
  terms: ReturnTerms,
  {
    author,
    receivers,
    placement,
  }: Record<'author' | 'receivers', CorrectedDocument> & { placement: ReceiverPlacement },
): Promise<GoodsReturn> {
  const { contactId } = placement;
  const found = sharedBill(receivers, contactId)
    ? receivers
    : await twinOf(queries, { userId, contactId }, terms);
  const lines = found?.original ? itemsOf(found.original) : [];
  const receiverProducts = await requireProducts(queries, userId, lines);
  return mirrorReturn(
    terms,
    { author, receiver: found ?? NO_ORIGINAL, receiverProducts },
    placement,
  );
}

/** The receiver's record that a correction would change: the one that it names, or that one's twin. */
export async function findToCorrect(
  queries: Queries,
  receiver: UserContact,
  terms: CorrectionTerms,
): Promise<CorrectedDocument> {
  const twin = await twinOf(queries, receiver, terms);
  return twin ?? findWithCorrections(queries, receiver.userId, terms.correctsId);
}

function twinOf(
  queries: Queries,
  receiver: UserContact,
  terms: Terms,
): Promise<CorrectedDocument | undefined> {
  return findTwin(terms, receiver.contactId, {
    recordsNear: (date) => recordsNear(queries, receiver, date),
    withCorrections: (id) => findWithCorrections(queries, receiver.userId, id),
  });
}

function refuseFor(problem: RefusalCode | undefined): void {
  if (problem) throw new Refusal(problem, 'The original does not allow this correction');
}
