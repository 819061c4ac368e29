import { isInEffect } from '@jorakhata/domain/documents/base';
import type { Entry, Reversal } from '@jorakhata/domain/documents/entry';
import { balanceChangeOf } from '@jorakhata/domain/effects/ledger-entry';
import { directedAmount } from '@jorakhata/domain/ledger/direction';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { withOwnPayment } from '@jorakhata/domain/trade/merge';
import { mirrorReversal } from '@jorakhata/domain/trade/mirror-correction';
import {
  amountOf,
  isMergeable,
  type MergeableDocument,
  type SplitRecord,
  splitRecord,
} from '@jorakhata/domain/trade/record-parts';
import type { ReversalTerms } from '@jorakhata/domain/trade/terms';
import type { BooksTransaction } from '../books/books-transaction';
import { findPartyDocument, savePartyDocument, type UserContact } from '../books/party-documents';
import type { Queries } from '../database/database';
import { findWithCorrections } from './corrections';
import { closeOutdatedCorrections } from './outdated-corrections';
import { postProposal } from './posting';
import {
  closeProposal,
  newProposal,
  openProposalsOf,
  proposalSideOf,
  saveProposal,
  type StoredProposal,
} from './proposal.store';
import { propose, repropose } from './proposing';
import { withdrawEarlier } from './withdrawing-earlier';
import type { WrittenRecord } from './written-pair';

type Withdrawal = WrittenRecord & SplitRecord & { userId: string };

interface Merging {
  userId: string;
  survivorId: string;
  other: MergeableDocument;
}

/** Takes out of the books what a record has in common with `other`. Its other part stays as it was. */
export async function withdrawDoubled(
  transaction: BooksTransaction,
  record: WrittenRecord,
  { userId, survivorId, other }: Merging,
): Promise<void> {
  const { document, proposal } = record;
  const withdrawal = { ...record, ...splitRecord(document, other), userId };
  if (withdrawal.rest?.kind === 'entry')
    withdrawal.rest = { ...withdrawal.rest, id: transaction.newId(), paysForId: survivorId };

  await closeOutdated(transaction, withdrawal);
  if (!proposal) await withdrawEarlier(transaction, withdrawal, other);
  else if (proposal.status === 'accepted')
    await withdrawAccepted(transaction, withdrawal, proposal);
  else await withdrawWaiting(transaction, withdrawal, proposal);
}

/** Closes what counted on the record: its corrections, and a starting balance that may include it. */
async function closeOutdated(
  transaction: BooksTransaction,
  { pairing, document, proposal, userId }: Withdrawal,
): Promise<void> {
  const linkId = pairing.link.id;
  await closeOutdatedCorrections(transaction, userId, { linkId }, [document.id]);
  if (proposal) return;
  for (const open of await openProposalsOf(transaction.queries, linkId))
    if (open.kind === 'startingBalance')
      await closeProposal(transaction, open, 'supersede', userId);
}

async function withdrawWaiting(
  transaction: BooksTransaction,
  { pairing, document, rest, userId }: Withdrawal,
  proposal: StoredProposal,
): Promise<void> {
  if (rest?.id === document.id) {
    const revised = { ...proposal, revision: proposal.revision + 1 };
    await repropose(transaction, pairing, revised, { document: rest });
    return;
  }
  await savePartyDocument(transaction, pairing.me.userId, { ...document, deleted: true });
  await closeProposal(transaction, proposal, 'merge', userId);
  if (rest) await propose(transaction, pairing, rest);
}

/** An accepted record stays in both ledgers, where a reversal cancels it. */
async function withdrawAccepted(
  transaction: BooksTransaction,
  { pairing, document, rest, userId }: Withdrawal,
  proposal: StoredProposal,
): Promise<void> {
  const { link, me, partner } = pairing;
  const copy = await requireReversibleCopy(transaction.queries, partner, document);
  const terms: ReversalTerms = {
    ...directedAmount(0 - balanceChangeOf(document)),
    kind: 'reversal',
    correctsId: document.id,
    goodsPaisa: document.kind === 'entry' ? undefined : amountOf(document),
    date: document.date,
    occurredAt: transaction.now,
  };
  const placed = { id: transaction.newId(), linkId: link.id, updatedAt: transaction.now };
  const received = mirrorReversal(terms, { ...placed, contactId: partner.contactId });
  const { direction } = terms;
  const written: Reversal = { ...received, direction, contactId: me.contactId, recordedBy: 'me' };

  await savePartyDocument(transaction, me.userId, { ...document, reversedById: placed.id });
  await savePartyDocument(transaction, me.userId, written);
  await savePartyDocument(transaction, partner.userId, { ...copy, reversedById: placed.id });
  await savePartyDocument(transaction, partner.userId, received);
  const merged = [{ action: 'merge', by: proposalSideOf(proposal, userId) }] as const;
  for (const each of [proposal, newProposal(pairing, placed.id, terms)])
    await saveProposal(transaction, each, { status: 'accepted' }, merged);

  if (rest?.kind === 'entry') await keepPayment(transaction, { pairing, proposal }, rest, copy);
}

async function requireReversibleCopy(
  queries: Queries,
  { userId, contactId }: UserContact,
  document: MergeableDocument,
): Promise<MergeableDocument> {
  const { original: copy, corrections } = await findWithCorrections(queries, userId, document.id);
  const hasDifference = corrections.some((each) => each.kind === 'entry' && isInEffect(each));
  if (isMergeable(copy) && copy.contactId === contactId && !hasDifference)
    if (balanceChangeOf(copy) + balanceChangeOf(document) === 0) return copy;
  throw new Refusal('alreadyCorrected', 'The record cannot be reversed as it stands');
}

/** Both had accepted the payment on a reversed bill, so it is posted without asking again. */
async function keepPayment(
  transaction: BooksTransaction,
  { pairing, proposal }: Pick<WrittenRecord, 'pairing'> & { proposal: StoredProposal },
  payment: Entry,
  partnersBill: MergeableDocument,
): Promise<void> {
  const { userId } = pairing.partner;
  const duplicates = proposal.duplicates?.filter(({ parts }) => !parts.includes('goods')) ?? null;
  const sent = await propose(transaction, pairing, payment);
  await postProposal(transaction, { ...sent, duplicates }, { matches: [] });
  const posted = await findPartyDocument(transaction.queries, userId, payment.id);
  if (isMergeable(posted))
    await savePartyDocument(transaction, userId, withOwnPayment(posted, partnersBill));
}
