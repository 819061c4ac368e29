import type { Bill } from '@jorakhata/domain/documents/bill';
import { isBill, isReturn } from '@jorakhata/domain/documents/document';
import type { Entry } from '@jorakhata/domain/documents/entry';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { LineMatch, MergeRequest } from '@jorakhata/domain/trade/answers';
import { looksLikeDuplicate } from '@jorakhata/domain/trade/duplicates';
import { isOpen } from '@jorakhata/domain/trade/lifecycle';
import {
  type MergeableDocument,
  paymentDifference,
  withOwnGoods,
  withOwnLines,
} from '@jorakhata/domain/trade/merge';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import type { Terms } from '@jorakhata/domain/trade/terms';
import { Injectable } from '@nestjs/common';
import type { BooksTransaction } from '../books/books-transaction';
import { BooksWriter } from '../books/books-writer';
import { requirePartyDocument, savePartyDocument } from '../books/party-documents';
import { Database, type Queries } from '../database/database';
import { checkCorrection, findWithCorrections } from './corrections';
import { matchBillLines } from './line-matching';
import { type Pairing, requirePairing } from './link.store';
import { postProposal } from './posting';
import { requireProposal, staleRefusal, stateAfterMove, usersOfProposal } from './proposal-moves';
import { closeProposal, proposalSeenBy, type StoredProposal } from './proposal.store';
import { propose } from './proposing';

@Injectable()
export class Merges {
  constructor(
    private readonly database: Database,
    private readonly writer: BooksWriter,
  ) {}

  /** Merges two records of one event: the survivor is accepted, and the duplicate is closed. */
  async merge(userId: string, duplicateId: string, answer: MergeRequest): Promise<Proposal> {
    const parties = await usersOfProposal(this.database.queries, userId, duplicateId);
    return this.writer.write(parties, async (transaction) => {
      const duplicate = await requireProposal(transaction.queries, userId, duplicateId);
      const survivor = await requireProposal(transaction.queries, userId, answer.survivorId);
      // Either side may have said "same" already, each naming its own record as the duplicate.
      if (wasMerged(duplicate, survivor)) return proposalSeenBy(survivor, userId);
      if (wasMerged(survivor, duplicate)) return proposalSeenBy(duplicate, userId);

      if (duplicate.revision !== answer.revision) throw staleRefusal(duplicate, userId);
      if (survivor.revision !== answer.survivorRevision) throw staleRefusal(survivor, userId);
      const isPair = looksLikeDuplicate(
        proposalSeenBy(duplicate, userId),
        proposalSeenBy(survivor, userId),
      );
      if (!isPair || duplicate.linkId !== survivor.linkId) {
        throw new Refusal('notSameEvent', 'The two differ in direction, total or date');
      }

      // A record that was accepted while this answer was on its way is the one that survives.
      const [closing, kept] =
        duplicate.status === 'accepted' ? [survivor, duplicate] : [duplicate, survivor];
      if (!isOpen(closing)) throw staleRefusal(closing, userId);
      return proposalSeenBy(
        await mergeInto(transaction, userId, closing, kept, answer.matches),
        userId,
      );
    });
  }
}

function wasMerged(duplicate: StoredProposal, survivor: StoredProposal): boolean {
  return duplicate.history.at(-1)?.action === 'merge' && survivor.status === 'accepted';
}

async function mergeInto(
  transaction: BooksTransaction,
  userId: string,
  duplicate: StoredProposal,
  survivor: StoredProposal,
  matches: LineMatch[],
): Promise<StoredProposal> {
  const { queries } = transaction;
  const pairing = await requirePairing(queries, duplicate.authorId ?? userId, duplicate.linkId);
  const ownerId = pairing.me.userId;
  const written = await requireMergeable(queries, ownerId, duplicate.id);
  const isOrder = written.linkState === 'ordered';
  // An order has no event time of its own: its goods came with the delivery.
  const own = isOrder ? { ...written, occurredAt: survivor.terms.occurredAt } : written;

  let accepted = survivor;
  if (survivor.status !== 'accepted') {
    stateAfterMove(survivor, userId, 'accept', survivor.revision);
    const ownDuplicate = isBill(own) ? own : undefined;
    accepted = await postProposal(transaction, survivor, { matches, date: own.date, ownDuplicate });
  }
  const kept = await keepOwnParts(transaction, ownerId, {
    kept: await requireMergeable(queries, ownerId, survivor.id),
    own,
    ownTerms: duplicate.terms,
  });

  await savePartyDocument(transaction, ownerId, { ...written, deleted: true });
  await closeProposal(transaction, duplicate, 'merge', userId);
  if (!isOrder) await proposePaymentDifference(transaction, pairing, own, kept);
  return accepted;
}

async function proposePaymentDifference(
  transaction: BooksTransaction,
  pairing: Pairing,
  own: MergeableDocument,
  kept: MergeableDocument,
): Promise<void> {
  const difference = paymentDifference(own, kept);
  if (!difference) return;
  await propose(transaction, pairing, {
    ...difference,
    kind: 'entry',
    id: transaction.newId(),
    contactId: pairing.me.contactId,
    date: own.date,
    occurredAt: own.occurredAt,
    source: 'manual',
    deleted: false,
    updatedAt: transaction.now,
  });
}

async function requireMergeable(
  queries: Queries,
  ownerId: string,
  id: string,
): Promise<MergeableDocument> {
  const document = await requirePartyDocument(queries, ownerId, id);
  if (document.kind === 'reversal' || document.kind === 'correction') {
    throw new Refusal('notSameEvent', `A ${document.kind} is never merged`);
  }
  return document;
}

/** Two records of one event in one side's books: the survivor, and that side's own duplicate. */
interface Duplicates<Kept = MergeableDocument, Own = MergeableDocument> {
  kept: Kept;
  own: Own;
  ownTerms: Terms;
}

/** Moves the duplicate's private parts, its lines or its photo, onto the survivor. */
async function keepOwnParts(
  transaction: BooksTransaction,
  ownerId: string,
  duplicates: Duplicates,
): Promise<MergeableDocument> {
  if (duplicates.kept.reversedById) {
    throw new Refusal('alreadyCorrected', 'The accepted record was reversed');
  }
  const merged = await withOwnParts(transaction, ownerId, duplicates);
  await savePartyDocument(transaction, ownerId, merged);
  return merged;
}

async function withOwnParts(
  transaction: BooksTransaction,
  ownerId: string,
  { kept, own, ownTerms }: Duplicates,
): Promise<MergeableDocument> {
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
  { kept, own, ownTerms }: Duplicates<Bill | Entry, Bill>,
): Promise<Bill | Entry> {
  const { corrections } = await findWithCorrections(transaction.queries, ownerId, kept.id);
  // Returns point at lines by position, so a bill that has any keeps the lines it has.
  if (corrections.some((each) => isReturn(each) && !each.deleted)) return kept;

  const bill = isBill(kept) && kept.hasOwnLines ? kept : withOwnLines(kept, own);
  // An order's lines are matched to products on acceptance, which a merged order never reaches.
  return ownTerms.kind === 'order'
    ? matchBillLines(transaction, ownerId, bill, ownTerms, 'remembered')
    : bill;
}
