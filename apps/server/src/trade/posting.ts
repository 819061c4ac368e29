import type { Bill } from '@jorakhata/domain/documents/bill';
import { isBill, type PartyDocument } from '@jorakhata/domain/documents/document';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { Acceptance } from '@jorakhata/domain/trade/answers';
import { withOwnLines } from '@jorakhata/domain/trade/merge';
import {
  mirrorBill,
  mirrorEntry,
  withOwnNumber,
  withSellersDates,
} from '@jorakhata/domain/trade/mirror';
import { isBillTerms, type StartingBalanceTerms, type Terms } from '@jorakhata/domain/trade/terms';
import type { BooksTransaction } from '../books/books-transaction';
import { requirePartyDocument, savePartyDocument } from '../books/party-documents';
import { stores } from '../books/stores';
import type { Queries } from '../database/database';
import { inOneStatement } from '../database/one-statement';
import { checkCorrection, type MirrorContext, mirrorCorrection } from './corrections';
import { noteSuspects } from './duplicate-suspects';
import { matchBillLines } from './line-matching';
import { type NewProposalEvent, saveProposal, type StoredProposal } from './proposal.store';
import { correctBothBooks } from './right-versions';
import { postStartingBalance } from './starting-balances';
import { requireMatchedProducts } from './traded-products';

interface Posting extends Omit<Acceptance, 'revision'> {
  /** The receiver's own record of the same delivery, if they had made one. */
  ownDuplicate?: Bill;
  /** What settled it, where that was not the receiver's own tap. */
  event?: NewProposalEvent;
}

/** Writes an accepted proposal into both books. It runs inside one transaction, under both locks. */
export async function postProposal(
  transaction: BooksTransaction,
  proposal: StoredProposal,
  posting: Posting,
): Promise<StoredProposal> {
  const { id, authorId, receiverId } = proposal;
  if (!authorId || !receiverId)
    throw new Refusal('notLinked', 'The partner has no account any more');

  const { queries } = transaction;
  const terms = asOfAcceptance(proposal.terms, transaction, posting);
  const event = posting.event ?? { action: 'accept', by: 'receiver', note: posting.note };
  const accept = (): Promise<StoredProposal> =>
    saveProposal(transaction, proposal, { status: 'accepted', terms }, [event]);
  if (terms.kind === 'startingBalance') {
    await requireFreeId(queries, receiverId, id);
    await postStartingBalance(transaction, authorId, proposal, terms);
    return accept();
  }

  const receiver = { userId: receiverId, contactId: proposal.receiverContactId };
  const placement = {
    id,
    contactId: receiver.contactId,
    linkId: proposal.linkId,
    updatedAt: transaction.now,
  };
  const [, waiting] = await inOneStatement(queries, () => [
    requireFreeId(queries, receiverId, id),
    requirePartyDocument(queries, authorId, id),
    isBillTerms(terms) && requireMatchedProducts(transaction, receiverId, posting.matches),
  ]);
  const authors: PartyDocument = {
    ...withSellersDates(waiting, posting.matches),
    date: terms.date,
    occurredAt: terms.occurredAt,
    linkState: 'accepted',
  };
  const sides = { authorId, authors, receiver, placement };
  const receivers = withOwnNumber(
    await mirror(transaction, sides, terms, posting),
    posting.receiptNo,
  );

  const written = await matched(transaction, authorId, authors, terms);
  const received = await matched(transaction, receiverId, receivers, terms);
  const [, , accepted] = await inOneStatement(queries, () => [
    savePartyDocument(transaction, authorId, written),
    savePartyDocument(transaction, receiverId, received, 'add'),
    accept(),
    transaction.saveVersions(),
    noteSuspects(transaction, [receiverId, authorId], received),
  ]);
  // Only then can the author's book hold something new that the receiver had a hand in.
  if (proposal.revision > 1 || terms.kind === 'correction')
    await noteSuspects(transaction, [authorId, receiverId], written);
  return accepted;
}

async function requireFreeId(queries: Queries, ownerId: string, id: string): Promise<void> {
  const free = await stores.document.missing(queries, ownerId, [id]);
  if (!free.has(id)) throw new Refusal('inUse', 'Your books hold another record with this id');
}

async function matched(
  transaction: BooksTransaction,
  ownerId: string,
  document: PartyDocument,
  terms: Terms,
): Promise<PartyDocument> {
  const prefer = terms.kind === 'order' ? 'remembered' : 'given';
  return isBill(document) && isBillTerms(terms)
    ? matchBillLines(transaction, ownerId, document, terms, prefer)
    : document;
}

/** Dates an order at its acceptance. Other kinds record something that has already happened. */
function asOfAcceptance(terms: Terms, { now }: BooksTransaction, { date }: Posting): Terms {
  return terms.kind === 'order' ? { ...terms, occurredAt: now, date: date ?? terms.date } : terms;
}

async function mirror(
  transaction: BooksTransaction,
  sides: MirrorContext,
  terms: Exclude<Terms, StartingBalanceTerms>,
  { matches, ownDuplicate, orderId }: Posting,
): Promise<PartyDocument> {
  if (terms.kind === 'entry') {
    await checkCorrection(transaction.queries, sides.authorId, sides.authors);
    return mirrorEntry(terms, sides.placement);
  }
  if (terms.kind === 'correction') return correctBothBooks(transaction, sides, terms, matches);
  if (!isBillTerms(terms)) return mirrorCorrection(transaction, sides, terms, matches);

  const bill = mirrorBill(
    { ...terms, orderId: orderId ?? terms.orderId },
    matches,
    sides.placement,
  );
  return ownDuplicate ? withOwnLines(bill, ownDuplicate) : bill;
}
