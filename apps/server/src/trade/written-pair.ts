import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { LineMatch } from '@jorakhata/domain/trade/answers';
import { termsOf } from '@jorakhata/domain/trade/disclosure';
import { jointRecordId, noteAbout } from '@jorakhata/domain/trade/duplicate-notes';
import type { PairSide, RecordPair } from '@jorakhata/domain/trade/duplicates';
import { isStanding } from '@jorakhata/domain/trade/lifecycle';
import { asReceived } from '@jorakhata/domain/trade/merge';
import { isMergeable, type MergeableDocument } from '@jorakhata/domain/trade/record-parts';
import type { BooksTransaction } from '../books/books-transaction';
import { findPartyDocument } from '../books/party-documents';
import type { Queries } from '../database/database';
import { type Pairing, pairingsOf } from './link.store';
import { staleRefusal } from './proposal-moves';
import { proposalSeenBy, type StoredProposal } from './proposal.store';

/** A record in its author's books. In its pairing, `me` is the author. */
export interface WrittenRecord {
  pairing: Pairing;
  document: MergeableDocument;
  /** A record from before the link has none. */
  proposal?: StoredProposal;
}

export interface WrittenPair extends Record<PairSide, WrittenRecord> {
  /** One side sent both, and the one in which the other had a hand counts as the other's. */
  isAuthors: boolean;
}

interface NamedRecord {
  id: string;
  proposal?: StoredProposal;
}

export function fromOtherEnd({ link, me, partner }: Pairing): Pairing {
  return { link, me: partner, partner: me };
}

/** Reads a proposal of the user's and the other side's record that is said to be the same. */
export async function requireWrittenPair(
  transaction: BooksTransaction,
  userId: string,
  first: StoredProposal,
  other: NamedRecord,
): Promise<WrittenPair> {
  const { queries } = transaction;
  const { contactId, role } = proposalSeenBy(first, userId);
  const mine = (await pairingsOf(queries, userId, [contactId])).get(contactId);
  if (!mine) throw new Refusal('notLinked', 'The link is not active');
  transaction.requireLocks([mine.partner.userId]);

  const jointId = jointRecordId([first.id, first], [other.id, other.proposal]);

  async function read(pairing: Pairing, { id, proposal }: NamedRecord): Promise<WrittenRecord> {
    const document = await findPartyDocument(queries, pairing.me.userId, id);
    if (!isMergeable(document)) throw staleRefusal(proposal ?? first, userId);
    const isPartners = document.recordedBy === 'partner' && id !== jointId;
    if (document.contactId !== pairing.me.contactId || isPartners)
      throw new Refusal('notSameEvent', 'Each partner must have written one of the two');
    return { pairing, document, proposal: proposal && isStanding(proposal) ? proposal : undefined };
  }

  const named = { id: first.id, proposal: first };
  const ownRole = first.id === jointId ? 'receiver' : 'author';
  const [own, theirs] = role === ownRole ? [named, other] : [other, named];
  const isShown =
    (theirs.proposal !== undefined && isStanding(theirs.proposal)) ||
    noteAbout(own.proposal, theirs.id)?.state === 'claimed';
  if (!isShown) throw staleRefusal(theirs.proposal ?? first, userId);
  return {
    own: await read(mine, own),
    theirs: await read(fromOtherEnd(mine), theirs),
    isAuthors: jointId !== undefined,
  };
}

/** Both records as the user's own books hold them, or would. */
export async function pairAsSeen(
  queries: Queries,
  { own, theirs: { document, proposal } }: WrittenPair,
  matches: readonly LineMatch[],
): Promise<RecordPair> {
  const { id, linkState } = document;
  const { userId, contactId } = own.pairing.me;
  if (linkState === 'accepted') {
    const copy = await findPartyDocument(queries, userId, id);
    if (isMergeable(copy) && copy.contactId === contactId)
      return { own: own.document, theirs: copy };
  } else {
    const terms = proposal?.terms ?? termsOf(document, new Map());
    const theirs = asReceived(terms, matches, { id, linkState });
    if (theirs) return { own: own.document, theirs };
  }
  throw new Refusal('notSameEvent', 'The two are not in one ledger');
}
