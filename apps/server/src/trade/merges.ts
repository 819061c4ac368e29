import { isBill } from '@jorakhata/domain/documents/document';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { Match, Merge } from '@jorakhata/domain/trade/answers';
import { isOpen } from '@jorakhata/domain/trade/lifecycle';
import { type Mergeable, paymentGap } from '@jorakhata/domain/trade/merge';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { looksLikeTwin } from '@jorakhata/domain/trade/twins';
import { Injectable } from '@nestjs/common';
import type { BooksTransaction } from '../books/books-transaction';
import { BooksWriter } from '../books/books-writer';
import { requireDealing, saveDealing } from '../books/dealings';
import { Database, type Queries } from '../database/database';
import { type Pairing, requirePairing } from './link.store';
import { propose } from './offers';
import { keepOwnParts } from './own-parts';
import { post } from './posting';
import { closeProposal, type StoredProposal, viewOf } from './proposal.store';
import { partiesTo, requireProposal, stale, takeTurn } from './turns';

@Injectable()
export class Merges {
  constructor(
    private readonly database: Database,
    private readonly writer: BooksWriter,
  ) {}

  /** Posts one event that was recorded twice, once: the survivor is accepted and the twin closes. */
  async merge(userId: string, twinId: string, answer: Merge): Promise<Proposal> {
    const parties = await partiesTo(this.database.queries, userId, twinId);
    return this.writer.write(parties, async (transaction) => {
      const twin = await requireProposal(transaction.queries, userId, twinId);
      const survivor = await requireProposal(transaction.queries, userId, answer.survivorId);
      // Either side may have said "same" already, each naming its own record as the twin.
      if (wasMerged(twin, survivor)) return viewOf(survivor, userId);
      if (wasMerged(survivor, twin)) return viewOf(twin, userId);

      if (twin.revision !== answer.revision) throw stale(twin, userId);
      if (survivor.revision !== answer.survivorRevision) throw stale(survivor, userId);
      const isPair = looksLikeTwin(viewOf(twin, userId), viewOf(survivor, userId));
      if (!isPair || twin.linkId !== survivor.linkId) {
        throw new Refusal('notSameEvent', 'The two differ in direction, total or date');
      }

      // A record that was accepted while this answer was on its way is the one that survives.
      const [closing, kept] = twin.status === 'accepted' ? [survivor, twin] : [twin, survivor];
      if (!isOpen(closing)) throw stale(closing, userId);
      return viewOf(await absorb(transaction, userId, closing, kept, answer.matches), userId);
    });
  }
}

function wasMerged(twin: StoredProposal, survivor: StoredProposal): boolean {
  return twin.history.at(-1)?.action === 'merge' && survivor.status === 'accepted';
}

async function absorb(
  transaction: BooksTransaction,
  userId: string,
  twin: StoredProposal,
  survivor: StoredProposal,
  matches: Match[],
): Promise<StoredProposal> {
  const pairing = await requirePairing(transaction.queries, twin.authorId ?? userId, twin.linkId);
  const ownerId = pairing.me.userId;
  const written = await mergeable(transaction.queries, ownerId, twin.id);
  const isOrder = written.linkState === 'ordered';
  // An order has no event time of its own: its goods came with the delivery.
  const own = isOrder ? { ...written, occurredAt: survivor.terms.occurredAt } : written;

  let accepted = survivor;
  if (survivor.status !== 'accepted') {
    takeTurn(survivor, userId, 'accept', survivor.revision);
    const ownTwin = isBill(own) ? own : undefined;
    accepted = await post(transaction, survivor, { matches, date: own.date, ownTwin });
  }
  const kept = await keepOwnParts(transaction, ownerId, {
    kept: await mergeable(transaction.queries, ownerId, survivor.id),
    own,
    ownTerms: twin.terms,
  });

  await saveDealing(transaction, ownerId, { ...written, deleted: true });
  await closeProposal(transaction, twin, 'merge', userId);
  if (!isOrder) await proposePaymentGap(transaction, pairing, own, kept);
  return accepted;
}

async function proposePaymentGap(
  transaction: BooksTransaction,
  pairing: Pairing,
  own: Mergeable,
  kept: Mergeable,
): Promise<void> {
  const gap = paymentGap(own, kept);
  if (!gap) return;
  await propose(transaction, pairing, {
    ...gap,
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

async function mergeable(queries: Queries, ownerId: string, id: string): Promise<Mergeable> {
  const dealing = await requireDealing(queries, ownerId, id);
  if (dealing.kind === 'reversal') throw new Refusal('notSameEvent', 'A reversal is never merged');
  return dealing;
}
