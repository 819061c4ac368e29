import { oncePerObject } from '@jorakhata/domain/collections';
import { type BookDocument, isBill, isPartyDocument } from '@jorakhata/domain/documents/document';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import { compareText } from '@jorakhata/domain/text/order';
import { type OpenOrders, promisedStock } from '@jorakhata/domain/trade/deliveries/left';
import { termsOf } from '@jorakhata/domain/trade/disclosure';
import { termsAcceptedAhead } from '@jorakhata/domain/trade/edit-requests';
import {
  type Inventory,
  type ReservedStock,
  reserveStock,
} from '@jorakhata/domain/trade/inspection';
import { isOpen } from '@jorakhata/domain/trade/lifecycle';
import { orderTermsOf } from '@jorakhata/domain/trade/order-pricing';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import type { Terms } from '@jorakhata/domain/trade/terms';
import type { Books } from '@/database/books';
import { documentsById } from '@/database/history';
import type { BooksState } from '@/database/state';
import type { LocalRecord } from '@/database/tables';

export type PendingProposals = Pick<BooksState, 'openProposals' | 'requests'>;

export const queuedIds = oncePerObject(
  (requests: PendingProposals['requests']) =>
    new Set([...requests.values()].map(({ subjectId }) => subjectId)),
);

/** Every record that waits for an answer or for a connection. */
export function pendingIds({ openProposals, requests }: PendingProposals): Set<string> {
  return new Set([...openProposals.keys(), ...queuedIds(requests)]);
}

/** A proposal of one's own as the server will hold it, once it has been sent. */
export function expectedProposal(
  { id, linkId, contactId, updatedAt }: Pick<Proposal, 'id' | 'linkId' | 'contactId' | 'updatedAt'>,
  terms: Terms,
): Proposal {
  const sent = { role: 'author', status: 'sent', revision: 1 } as const;
  return { id, linkId, contactId, updatedAt, ...sent, terms, history: [] };
}

/** Every open proposal on either side, newest first, including those not sent yet. */
export async function allWaiting(books: Books): Promise<Proposal[]> {
  const { openProposals, requests } = books.state.getState();
  const queued = await documentsById(books, [...queuedIds(requests)]);
  const keptIds = queued.flatMap(({ id, deleted }) => (deleted ? [] : id));
  const waiting = new Map<string, Proposal>(openProposals);
  for (const shown of await proposalsAsShown(books, keptIds)) waiting.set(shown.id, shown);
  return [...waiting.values()].filter(isOpen).sort((a, b) => compareText(b.id, a.id));
}

/** Proposals with what this phone has sent or revised and the server has not confirmed yet. */
export async function proposalsAsShown(books: Books, ids: readonly string[]): Promise<Proposal[]> {
  const [stored, documents] = await Promise.all([
    books.read.getMany('proposal', ids),
    books.read.getMany('document', ids),
  ]);
  const shown = await Promise.all(
    stored.map((proposal, index) => withUnsent(books, proposal, documents[index])),
  );
  return shown.filter((proposal) => proposal !== undefined);
}

async function withUnsent(
  books: Books,
  stored: Proposal | undefined,
  own?: LocalRecord<BookDocument>,
): Promise<Proposal | undefined> {
  if (!own?.unsent || !isPartyDocument(own) || (stored && !isOpen(stored))) return stored;
  const { id, linkId, contactId, updatedAt, linkState } = own;
  if (!linkId || !contactId) return stored;

  // A reversal holds only the unpaid part of its bill, and is shown with the total.
  const original =
    own.kind === 'reversal' ? await books.read.get('document', own.correctsId) : undefined;
  const terms =
    linkState === 'ordered' && isBill(own)
      ? orderTermsOf(own)
      : termsOf(own, new Map(), [], { original, corrections: [] });
  const sent = expectedProposal({ id, linkId, contactId, updatedAt }, terms);
  return stored ? { ...sent, revision: stored.revision, history: stored.history } : sent;
}

/** The stock that queued acceptances will take. It moves only once the server has them. */
export function stockReservedInQueue(
  inventory: Inventory,
  { openProposals, requests }: PendingProposals,
): ReservedStock {
  const reserved = new Map<string, Quantity>();
  for (const { action, subjectId } of requests.values()) {
    const proposal = openProposals.get(subjectId);
    if (proposal && action === 'accept') reserveStock(reserved, inventory, proposal);
  }
  return reserved;
}

/**
 * The stock that is not free: held by queued acceptances, promised to orders, or accepted in
 * advance in the user's edit requests.
 */
export function stockSpokenFor(
  inventory: Inventory,
  pending: PendingProposals,
  openOrders: OpenOrders,
): ReservedStock {
  const reserved = new Map(stockReservedInQueue(inventory, pending));
  for (const [productId, qty] of promisedStock(openOrders))
    reserved.set(productId, (reserved.get(productId) ?? 0) + qty);
  for (const proposal of pending.openProposals.values()) {
    const terms = proposal.role === 'receiver' && termsAcceptedAhead(proposal);
    if (terms) reserveStock(reserved, inventory, { ...proposal, terms });
  }
  return reserved;
}
