import type { Bill } from '@jorakhata/domain/documents/bill';
import { isBill, type PartyDocument } from '@jorakhata/domain/documents/document';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { Acceptance } from '@jorakhata/domain/trade/answers';
import { withOwnLines } from '@jorakhata/domain/trade/merge';
import { mirrorBill, mirrorEntry } from '@jorakhata/domain/trade/mirror';
import { isBillTerms, type StartingBalanceTerms, type Terms } from '@jorakhata/domain/trade/terms';
import type { BooksTransaction } from '../books/books-transaction';
import { requirePartyDocument, savePartyDocument } from '../books/party-documents';
import { requireProducts } from '../books/references';
import { stores } from '../books/stores';
import { checkCorrection, type MirrorContext, mirrorCorrection } from './corrections';
import { matchBillLines } from './line-matching';
import { saveProposal, type StoredProposal } from './proposal.store';
import { correctBothBooks } from './right-versions';
import { postStartingBalance } from './starting-balances';

/** An acceptance, with the receiver's own record of the same delivery if they had made one. */
type Posting = Omit<Acceptance, 'revision'> & { ownDuplicate?: Bill };

/** Writes an accepted proposal into both books. It runs inside one transaction, under both locks. */
export async function postProposal(
  transaction: BooksTransaction,
  proposal: StoredProposal,
  posting: Posting,
): Promise<StoredProposal> {
  const { id, authorId, receiverId } = proposal;
  if (!authorId || !receiverId)
    throw new Refusal('notLinked', 'The partner has no account any more');
  if (await stores.document.find(transaction.queries, receiverId, id)) {
    throw new Refusal('inUse', 'Your books hold another record with this id');
  }

  const terms = asOfAcceptance(proposal.terms, transaction, posting);
  if (terms.kind === 'startingBalance') {
    await postStartingBalance(transaction, authorId, proposal, terms);
  } else {
    const receiver = { userId: receiverId, contactId: proposal.receiverContactId };
    const placement = {
      id,
      contactId: receiver.contactId,
      linkId: proposal.linkId,
      updatedAt: transaction.now,
    };
    const waiting = await requirePartyDocument(transaction.queries, authorId, id);
    const authors: PartyDocument = {
      ...waiting,
      date: terms.date,
      occurredAt: terms.occurredAt,
      linkState: 'accepted',
    };
    const sides = { authorId, authors, receiver, placement };
    const receivers = await mirror(transaction, sides, terms, posting);

    for (const [ownerId, document] of [
      [authorId, authors],
      [receiverId, receivers],
    ] as const) {
      const hasGoods = isBill(document) && isBillTerms(terms);
      const prefer = terms.kind === 'order' ? 'remembered' : 'given';
      await savePartyDocument(
        transaction,
        ownerId,
        hasGoods ? await matchBillLines(transaction, ownerId, document, terms, prefer) : document,
      );
    }
  }
  return saveProposal(transaction, proposal, { status: 'accepted', terms }, [
    { action: 'accept', by: 'receiver', note: posting.note },
  ]);
}

/** Dates an order at its acceptance. Other kinds record something that has already happened. */
function asOfAcceptance(terms: Terms, { now }: BooksTransaction, { date }: Posting): Terms {
  return terms.kind === 'order' ? { ...terms, occurredAt: now, date: date ?? terms.date } : terms;
}

async function mirror(
  transaction: BooksTransaction,
  sides: MirrorContext,
  terms: Exclude<Terms, StartingBalanceTerms>,
  { matches, ownDuplicate }: Posting,
): Promise<PartyDocument> {
  if (terms.kind === 'entry') {
    await checkCorrection(transaction.queries, sides.authorId, sides.authors);
    return mirrorEntry(terms, sides.placement);
  }
  if (terms.kind === 'correction') return correctBothBooks(transaction, sides, terms, matches);
  if (!isBillTerms(terms)) return mirrorCorrection(transaction, sides, terms);

  await requireProducts(transaction.queries, sides.receiver.userId, matches);
  const bill = mirrorBill(terms, matches, sides.placement);
  return ownDuplicate ? withOwnLines(bill, ownDuplicate) : bill;
}
