import { asPrivate, canBePrivate, type PartyDocument } from '@jorakhata/domain/documents/document';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { AcceptMany, AcceptManyReply } from '@jorakhata/domain/trade/accept-many';
import type {
  Acceptance,
  ChangeRequest,
  OrderPromise,
  ProposalAnswer,
  ProposalRequest,
  RequestNumber,
  Rescheduling,
  RevisionRequest,
} from '@jorakhata/domain/trade/answers';
import type { ProposalMove } from '@jorakhata/domain/trade/lifecycle';
import { type Proposal } from '@jorakhata/domain/trade/proposal';
import { Injectable } from '@nestjs/common';
import type { BooksTransaction } from '../books/books-transaction';
import { BooksWriter } from '../books/books-writer';
import { clampEventTime } from '../books/clamp-event-time';
import { latestVersion } from '../books/latest-checkpoint';
import { findPartyDocument, savePartyDocument } from '../books/party-documents';
import { requireContact } from '../books/references';
import { stores } from '../books/stores';
import { Database, type Queries } from '../database/database';
import { inOneStatement } from '../database/one-statement';
import { isSameJson } from '../database/same-json';
import { deliveryClashes } from './delivery-clashes';
import { requestEdit, settleIfAsAsked, withdrawEditRequest } from './edit-requests';
import { type Pairing, pairingsOf, requirePairing } from './link.store';
import { postProposal } from './posting';
import { closeOrder, promiseOrder, rescheduleOrder } from './promised-orders';
import { requireProposal, staleRefusal, stateAfterMove } from './proposal-moves';
import {
  findProposal,
  proposalSeenBy,
  proposalSideOf,
  saveProposal,
  type StoredProposal,
} from './proposal.store';
import { propose, repropose } from './proposing';
import { correctOwnBook } from './right-versions';
import { requireSentProducts } from './traded-products';

type Update = (transaction: BooksTransaction, proposal: StoredProposal) => Promise<StoredProposal>;

@Injectable()
export class Proposals {
  constructor(
    private readonly database: Database,
    private readonly writer: BooksWriter,
  ) {}

  /** Gives no proposal when the link has ended meanwhile and the document was kept as a private one. */
  async send(userId: string, { document, units }: ProposalRequest): Promise<Proposal | undefined> {
    const { id, contactId } = document;
    if (!contactId) throw new Refusal('missingContact', 'A proposal needs a contact');

    const pairingIn = async (queries: Queries): Promise<Pairing | undefined> =>
      (await pairingsOf(queries, userId, [contactId])).get(contactId);
    // Guess the partner to lock both users at once. The link is read again under the lock.
    const expected = await pairingIn(this.database.queries);
    return this.writer.write([userId, expected?.partner.userId ?? userId], async (transaction) => {
      const pairing = await pairingIn(transaction.queries);
      transaction.requireLocks([pairing?.partner.userId]);

      if (await stores.document.find(transaction.queries, userId, id)) {
        const first = await findProposal(transaction.queries, id);
        if (first && first.authorId !== userId) throw new Refusal('inUse', 'The id is taken');
        return first && proposalSeenBy(first, userId);
      }
      const clash = (await deliveryClashes(transaction.queries, userId, [document])).get(id);
      if (clash) throw clash;
      if (pairing)
        return proposalSeenBy(await propose(transaction, pairing, document, { units }), userId);
      await keepPrivately(transaction, userId, contactId, { document, units });
      return undefined;
    });
  }

  accept(userId: string, id: string, acceptance: Acceptance): Promise<Proposal> {
    return this.move(userId, id, 'accept', acceptance, (transaction, proposal) =>
      postProposal(transaction, proposal, acceptance),
    );
  }

  /** Each has its own transaction, so one that is refused holds up no other. */
  async acceptMany(userId: string, { acceptances }: AcceptMany): Promise<AcceptManyReply> {
    const results: AcceptManyReply['results'] = [];
    for (const { id, ...acceptance } of acceptances) {
      try {
        await this.accept(userId, id, acceptance);
        results.push({ id });
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        results.push({ id, refusal: { code: error.code, message: error.message } });
      }
    }
    return { results };
  }

  promise(userId: string, id: string, promise: OrderPromise): Promise<Proposal> {
    const { dueOn, note } = promise;
    return this.move(userId, id, 'promise', promise, (transaction, proposal) =>
      promiseOrder(transaction, proposal, { action: 'promise', by: 'receiver', dueOn, note }),
    );
  }

  reschedule(userId: string, id: string, change: Rescheduling): Promise<Proposal> {
    return this.withProposal(userId, id, (transaction, proposal) =>
      rescheduleOrder(transaction, userId, proposal, change),
    );
  }

  closePromised(userId: string, id: string): Promise<Proposal> {
    return this.withProposal(userId, id, (transaction, proposal) =>
      closeOrder(transaction, userId, proposal),
    );
  }

  /** Rejecting and cancelling both take away what the document did while it waited. */
  close(
    userId: string,
    id: string,
    action: 'reject' | 'cancel',
    answer: ProposalAnswer,
  ): Promise<Proposal> {
    return this.move(userId, id, action, answer, async (transaction, proposal) => {
      const authorId = proposal.authorId ?? userId;
      const document = await findPartyDocument(transaction.queries, authorId, id);
      if (document) await savePartyDocument(transaction, authorId, { ...document, deleted: true });
      return saveProposal(transaction, proposal, {}, [
        { action, by: proposalSideOf(proposal, userId), note: answer.note },
      ]);
    });
  }

  requestChange(userId: string, id: string, request: ChangeRequest): Promise<Proposal> {
    return this.withProposal(userId, id, (transaction, proposal) =>
      requestEdit(transaction, userId, proposal, request),
    );
  }

  withdrawRequest(userId: string, id: string, request: RequestNumber): Promise<Proposal> {
    return this.withProposal(userId, id, (transaction, proposal) =>
      withdrawEditRequest(transaction, userId, proposal, request),
    );
  }

  revise(userId: string, id: string, revision: RevisionRequest): Promise<Proposal> {
    return this.withProposal(userId, id, async (transaction, proposal) => {
      if (await isRepeatedRevision(transaction, userId, proposal, revision)) return proposal;
      const next = stateAfterMove(proposal, userId, 'revise', revision.revision);
      if (next === 'repeat') return proposal;
      const { base } = revision;
      if (base && !(await equalsStored(transaction, userId, proposal, base)))
        throw staleRefusal(proposal, userId);
      const pairing = await requirePairing(transaction.queries, userId, proposal.linkId);
      const revised = await repropose(transaction, pairing, { ...proposal, ...next }, revision);
      return settleIfAsAsked(transaction, proposal, revised);
    });
  }

  /** Calls `update` with the proposal after the move. A repeated move returns the first result. */
  private move(
    userId: string,
    id: string,
    move: ProposalMove,
    answer: ProposalAnswer,
    update: Update,
  ): Promise<Proposal> {
    return this.withProposal(userId, id, async (transaction, proposal) => {
      const next = stateAfterMove(proposal, userId, move, answer.revision);
      if (next !== 'repeat') return update(transaction, { ...proposal, ...next });
      // An unlink also closes a proposal, but keeps its document, which a cancel would have voided.
      if (proposal.history.at(-1)?.action === 'unlink' && proposal.kind !== 'order') {
        throw staleRefusal(proposal, userId);
      }
      return proposal;
    });
  }

  private async withProposal(userId: string, id: string, update: Update): Promise<Proposal> {
    const { queries } = this.database;
    const [seen, version] = await inOneStatement(queries, () => [
      requireProposal(queries, userId, id),
      latestVersion(queries, userId),
    ]);
    const parties = [seen.authorId, seen.receiverId].filter((party) => party !== null);
    return this.writer.write(parties, async (transaction) => {
      // Any change to a proposal raises both sides' versions.
      const proposal = transaction.isAt(userId, version)
        ? seen
        : await requireProposal(transaction.queries, userId, id);
      return proposalSeenBy(await update(transaction, proposal), userId);
    });
  }
}

/** Saves a document as private when its phone had missed an unlink, so that it is not lost. */
async function keepPrivately(
  transaction: BooksTransaction,
  userId: string,
  contactId: string,
  { document, units }: ProposalRequest,
): Promise<void> {
  await requireContact(transaction.queries, userId, contactId);
  await requireSentProducts(transaction, userId, { document, units });
  const kept = clampEventTime(document, transaction.now);
  if (kept.kind === 'correction') return correctOwnBook(transaction, userId, kept);
  if (!canBePrivate(kept)) throw new Refusal('notLinked', 'The contact is not linked');
  await savePartyDocument(transaction, userId, asPrivate(kept));
}

/** Detects a retried revision: the proposal is one revision ahead, with the same document. */
async function isRepeatedRevision(
  transaction: BooksTransaction,
  userId: string,
  proposal: StoredProposal,
  { revision, document }: RevisionRequest,
): Promise<boolean> {
  if (proposal.authorId !== userId || proposal.revision !== revision + 1) return false;
  return equalsStored(transaction, userId, proposal, document);
}

/** Whether the author's stored document equals this copy in every field that the author sets. */
async function equalsStored(
  { queries }: BooksTransaction,
  userId: string,
  proposal: StoredProposal,
  document: PartyDocument,
): Promise<boolean> {
  const stored = await findPartyDocument(queries, userId, proposal.id);
  const fields = proposal.kind === 'order' ? buyerFields : authorFields;
  return stored !== undefined && isSameJson(fields(stored), fields(document));
}

/** The fields that an author sets, without those that the server fills in or clamps. */
function authorFields(document: PartyDocument): object {
  const { updatedAt, occurredAt, deleted, ...fields } = asPrivate(document);
  return fields;
}

/** The fields that a buyer sets. Accepting an order changes its date and its lines' products. */
function buyerFields(order: PartyDocument): object {
  const lines = order.kind === 'purchase' ? order.items : [];
  return [
    order.note,
    lines.map(({ partnerItem, qty, totalPaisa }) => [partnerItem, qty, totalPaisa]),
  ];
}
