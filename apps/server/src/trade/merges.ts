import { itemsOf } from '@jorakhata/domain/documents/document';
import { paidByMode, paymentIn } from '@jorakhata/domain/documents/payment';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { MergeRequest } from '@jorakhata/domain/trade/answers';
import { termsOf } from '@jorakhata/domain/trade/disclosure';
import {
  type DuplicateNote,
  noteAbout,
  sideAskedBy,
  withNote,
} from '@jorakhata/domain/trade/duplicate-notes';
import {
  looksLikeDuplicate,
  mergedPartsOf,
  partsToMerge,
} from '@jorakhata/domain/trade/duplicates';
import { isOpen } from '@jorakhata/domain/trade/lifecycle';
import { otherSide, planMerge } from '@jorakhata/domain/trade/merge';
import { type Proposal, wasKeptPrivate } from '@jorakhata/domain/trade/proposal';
import {
  amountOf,
  isFromBeforeLink,
  isMergeable,
  type MergeableDocument,
  splitRecord,
} from '@jorakhata/domain/trade/record-parts';
import { termsTotal } from '@jorakhata/domain/trade/terms';
import { Injectable } from '@nestjs/common';
import { isDeepStrictEqual } from 'node:util';
import type { BooksTransaction } from '../books/books-transaction';
import { BooksWriter } from '../books/books-writer';
import { findPartyDocument } from '../books/party-documents';
import { requireProducts } from '../books/references';
import type { Queries } from '../database/database';
import { countOnce } from './counting-once';
import { requireProposal, staleRefusal } from './proposal-moves';
import {
  findProposal,
  proposalSeenBy,
  proposalSideOf,
  saveProposal,
  type StoredProposal,
} from './proposal.store';
import { pairAsSeen, requireWrittenPair, type WrittenPair } from './written-pair';

/** Takes the answers to "same or separate?". */
@Injectable()
export class Merges {
  constructor(private readonly writer: BooksWriter) {}

  merge(userId: string, duplicateId: string, answer: MergeRequest): Promise<Proposal> {
    return this.writer.write([userId], async (transaction) => {
      const duplicate = await findProposalOf(transaction.queries, userId, duplicateId);
      const survivor = await findProposalOf(transaction.queries, userId, answer.survivorId);
      // A record that an unlink made private still has its closed proposal, which holds no answers.
      const found = [survivor, duplicate].filter((each) => each !== undefined);
      const first = found.find((each) => !wasKeptPrivate(each)) ?? found[0];
      if (!first) throw new Refusal('notFound', 'No such order');
      const other =
        first === survivor
          ? { id: duplicateId, proposal: duplicate }
          : { id: answer.survivorId, proposal: survivor };
      const note = noteAbout(first, other.id);
      if (note?.state === 'merged' || wereMergedInFormat1([duplicate, survivor]))
        return proposalSeenBy(first, userId);
      const isPartners = note && proposalSideOf(first, userId) !== sideAskedBy(note);
      if (isPartners && (await isOutdated(transaction.queries, first, note)))
        return proposalSeenBy(await askAfresh(transaction, first, note), userId);

      const written = await requireWrittenPair(transaction, userId, first, other);
      if (hasChangedSince(written, answer)) throw staleRefusal(first, userId);
      return proposalSeenBy(await takeSame(transaction, written, answer), userId);
    });
  }

  /** Remembers the answer, and turns down the partner's "same" if they had said it. */
  separate(userId: string, id: string, otherId: string): Promise<Proposal> {
    return this.writer.write([userId], async (transaction) => {
      const first = await requireProposal(transaction.queries, userId, id);
      const second = await findProposalOf(transaction.queries, userId, otherId);
      transaction.requireLocks([first.authorId, first.receiverId]);
      if (second) await noteSeparate(transaction, userId, second, id);
      return proposalSeenBy(await noteSeparate(transaction, userId, first, otherId), userId);
    });
  }
}

async function findProposalOf(
  queries: Queries,
  userId: string,
  id: string,
): Promise<StoredProposal | undefined> {
  const proposal = await findProposal(queries, id);
  return proposal?.authorId === userId || proposal?.receiverId === userId ? proposal : undefined;
}

/** A merge of format 1 left no note, so only the two endings show that "same" is a repeat. */
function wereMergedInFormat1(pair: readonly (StoredProposal | undefined)[]): boolean {
  return (
    mergedPartsOf(pair).length === 0 &&
    pair.some((proposal) => proposal?.history.at(-1)?.action === 'merge') &&
    pair.some((proposal) => proposal?.status === 'accepted')
  );
}

/** Whether a claim shows a private record that its owner has since changed or deleted. */
async function isOutdated(
  queries: Queries,
  proposal: StoredProposal,
  note: DuplicateNote,
): Promise<boolean> {
  const side = sideAskedBy(note);
  const ownerId = proposal[`${side}Id`];
  if (!note.terms || !ownerId) return false;
  const document = await findPartyDocument(queries, ownerId, note.otherId);
  if (!isMergeable(document) || document.contactId !== proposal[`${side}ContactId`]) return true;
  return !hasAmount(document, termsTotal(note.terms));
}

/** Of a bill from before the link, the partner may have been shown only a payment. */
function hasAmount(document: MergeableDocument, amountPaisa: Paisa): boolean {
  const { cash, mobile } = paidByMode(paymentIn(document));
  return [amountOf(document), cash + mobile, cash, mobile].includes(amountPaisa);
}

/** Turns a claim back into a question for the one who made it. */
function askAfresh(
  transaction: BooksTransaction,
  proposal: StoredProposal,
  { otherId, parts }: Pick<DuplicateNote, 'otherId' | 'parts'>,
): Promise<StoredProposal> {
  return saveProposal(
    transaction,
    withNote(proposal, { otherId, state: 'suspected', parts }),
    {},
    [],
  );
}

function hasChangedSince({ own, theirs }: WrittenPair, answer: MergeRequest): boolean {
  return [own, theirs].some(({ document, proposal }) => {
    const { revision, amountPaisa = amountOf(document) } =
      document.id === answer.survivorId
        ? { revision: answer.survivorRevision, amountPaisa: answer.amountPaisa }
        : { revision: answer.revision };
    // An answer that names no amount, as in format 1, has only the revision to go by.
    const goesByRevision = proposal && (isOpen(proposal) || answer.amountPaisa === undefined);
    const isRevised = goesByRevision === true && proposal.revision !== revision;
    return isRevised || !hasAmount(document, amountPaisa);
  });
}

/** Counts the two once, or where the partner has yet to agree, asks them. */
async function takeSame(
  transaction: BooksTransaction,
  written: WrittenPair,
  { survivorId, matches, receiptNo }: MergeRequest,
): Promise<StoredProposal> {
  const { own, theirs, isAuthors } = written;
  const pair = await pairAsSeen(transaction.queries, written, matches);
  const parts = partsToMerge(pair, mergedPartsOf([own.proposal, theirs.proposal], isAuthors));
  const partners = noteAbout(own.proposal, pair.theirs.id);
  const isClaimed = partners?.state === 'claimed';
  if (parts.length === 0 || !(isClaimed || looksLikeDuplicate(pair)))
    throw new Refusal('notSameEvent', 'The two differ in direction, amount or date');

  const { kept, needsPartner } = planMerge(pair, survivorId === pair.own.id ? 'own' : 'theirs');
  const { doubled } = splitRecord(pair[kept], pair[otherSide(kept)]);
  const figures = { amountPaisa: amountOf(doubled), paidPaisa: paymentIn(doubled).paidPaisa };
  if (needsPartner && !(isClaimed && isDeepStrictEqual(partners.figures, figures)))
    return claim(transaction, written, { parts, figures });

  return countOnce(transaction, {
    userId: own.pairing.me.userId,
    kept: written[kept],
    dropped: written[otherSide(kept)],
    parts,
    acceptance: kept === 'theirs' ? { matches, receiptNo } : { matches: [] },
  });
}

/** Notes the user's "same" for the partner to answer, in place of the partner's at other figures. */
async function claim(
  transaction: BooksTransaction,
  { own, theirs }: WrittenPair,
  { parts, figures }: Pick<DuplicateNote, 'parts' | 'figures'>,
): Promise<StoredProposal> {
  const { userId } = own.pairing.me;
  if (!theirs.proposal) {
    if (!own.proposal) throw new Refusal('notSameEvent', 'Both are from before the link');
    // The partner's record has no proposal to hold a claim.
    return askAfresh(transaction, own.proposal, { otherId: theirs.document.id, parts });
  }
  if (own.proposal) await noteSeparate(transaction, userId, own.proposal, theirs.document.id);

  const note: DuplicateNote = { otherId: own.document.id, state: 'claimed', parts, figures };
  if (!own.proposal) {
    const shown = { ...splitRecord(own.document, theirs.document).doubled, note: undefined };
    note.terms = termsOf(shown, await requireProducts(transaction.queries, userId, itemsOf(shown)));
  }
  return saveProposal(transaction, withNote(theirs.proposal, note), {}, []);
}

async function noteSeparate(
  transaction: BooksTransaction,
  userId: string,
  proposal: StoredProposal,
  otherId: string,
): Promise<StoredProposal> {
  const earlier = noteAbout(proposal, otherId);
  const isPartners = proposalSideOf(proposal, userId) !== sideAskedBy(earlier);
  const own = isPartners
    ? undefined
    : await findPartyDocument(transaction.queries, userId, otherId);
  const applies = isPartners ? earlier?.state === 'claimed' : own && earlier?.state !== 'merged';
  if (!applies) return proposal;
  const state = isPartners ? 'disputed' : 'separate';
  const isShared = isMergeable(own) && !isFromBeforeLink(own);
  return saveProposal(
    transaction,
    withNote(proposal, { otherId, state, parts: [], isShared }),
    {},
    [],
  );
}
