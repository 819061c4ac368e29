import type { Day } from '@jorakhata/domain/calendar';
import { isOrder } from '@jorakhata/domain/documents/document';
import type { Order } from '@jorakhata/domain/documents/order';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { Rescheduling } from '@jorakhata/domain/trade/answers';
import { buyersOrder, suppliersOrder } from '@jorakhata/domain/trade/deliveries/promise';
import type { BooksTransaction } from '../books/books-transaction';
import { requirePartyDocument } from '../books/party-documents';
import { stores } from '../books/stores';
import type { Queries } from '../database/database';
import { pairingOf, requireLink } from './link.store';
import { staleRefusal } from './proposal-moves';
import {
  type NewProposalEvent,
  proposalSeenBy,
  proposalSideOf,
  saveProposal,
  type StoredProposal,
} from './proposal.store';

/** Puts an order into both books for a later day. No balance, cash or stock moves. */
export async function promiseOrder(
  transaction: BooksTransaction,
  proposal: StoredProposal,
  event: NewProposalEvent & { dueOn: Day },
): Promise<StoredProposal> {
  const { id, authorId, receiverId, terms } = proposal;
  const { queries, now: updatedAt } = transaction;
  if (!authorId || !receiverId)
    throw new Refusal('notLinked', 'The partner has no account any more');
  const asked = await requirePartyDocument(queries, authorId, id);
  if (terms.kind !== 'order' || asked.kind !== 'purchase')
    throw new Refusal('invalid', 'Only an order can be promised');
  // A phone sends its order again after the server is restored from a backup.
  const held = await stores.document.find(queries, receiverId, id);
  if (held && !(isOrder(held) && held.promisedInLinkId === proposal.linkId))
    throw new Refusal('inUse', 'Your books hold another record with this id');

  const ofBuyer = { ...proposalSeenBy(proposal, authorId), terms, updatedAt };
  const ofSupplier = { ...proposalSeenBy(proposal, receiverId), terms, updatedAt };
  await stores.document.save(transaction, authorId, [buyersOrder(ofBuyer, event.dueOn, asked)]);
  await stores.document.save(transaction, receiverId, [
    { ...suppliersOrder(ofSupplier, event.dueOn), note: held?.note ?? terms.note },
  ]);
  return saveProposal(transaction, proposal, { status: 'promised' }, [event]);
}

export async function rescheduleOrder(
  transaction: BooksTransaction,
  userId: string,
  proposal: StoredProposal,
  { from, dueOn }: Rescheduling,
): Promise<StoredProposal> {
  if (proposal.receiverId !== userId) throw new Refusal('forbidden', 'The supplier names the day');
  const own = await findOrder(transaction.queries, userId, proposal);
  if (own?.dueOn === dueOn) return proposal;
  if (own?.dueOn !== from || own.isClosed) throw staleRefusal(proposal, userId);
  return changeBothOrders(transaction, userId, proposal, { dueOn });
}

export async function closeOrder(
  transaction: BooksTransaction,
  userId: string,
  proposal: StoredProposal,
): Promise<StoredProposal> {
  const own = await findOrder(transaction.queries, userId, proposal);
  if (!own) throw staleRefusal(proposal, userId);
  if (own.isClosed) return proposal;
  return changeBothOrders(transaction, userId, proposal, { isClosed: true });
}

/** Once the link has ended, each side's order is private, and only the user's own changes. */
async function changeBothOrders(
  transaction: BooksTransaction,
  userId: string,
  proposal: StoredProposal,
  change: Partial<Pick<Order, 'dueOn' | 'isClosed'>>,
): Promise<StoredProposal> {
  const { queries, now: updatedAt } = transaction;
  const pairing = pairingOf(await requireLink(queries, userId, proposal.linkId), userId);
  for (const ownerId of pairing ? [userId, pairing.partner.userId] : [userId]) {
    const order = await findOrder(queries, ownerId, proposal);
    if (order)
      await stores.document.save(transaction, ownerId, [{ ...order, ...change, updatedAt }]);
  }
  if (!pairing) return proposal;
  const { dueOn } = change;
  return saveProposal(transaction, proposal, {}, [
    { action: dueOn ? 'promise' : 'close', by: proposalSideOf(proposal, userId), dueOn },
  ]);
}

async function findOrder(
  queries: Queries,
  ownerId: string,
  { id, status }: StoredProposal,
): Promise<Order | undefined> {
  const document = status === 'promised' && (await stores.document.find(queries, ownerId, id));
  return document && isOrder(document) ? document : undefined;
}
