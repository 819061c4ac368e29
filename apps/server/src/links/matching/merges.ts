import type { Bill } from '@jorakhata/domain/documents/bill';
import { isBill } from '@jorakhata/domain/documents/document';
import type { Entry } from '@jorakhata/domain/documents/entry';
import { looksLikeTwin, paymentGap, withOwnLines } from '@jorakhata/domain/matching/twins';
import { timeOrderedId } from '@jorakhata/domain/sync/ids';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { Merge } from '@jorakhata/domain/trade/answers';
import { isOpen } from '@jorakhata/domain/trade/lifecycle';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { Scribe } from '../../books/scribe';
import type { Writing } from '../../books/writing';
import { Database, type Queries } from '../../database/database';
import { type Pairing, requirePairing } from '../link.store';
import { requireDealing, saveDealing } from '../proposals/dealings';
import { propose } from '../proposals/offers';
import { post } from '../proposals/posting';
import { closeProposal, type StoredProposal, viewOf } from '../proposals/proposal.store';
import { partiesTo, requireProposal, stale, takeTurn } from '../proposals/turns';
import { correctedIn } from './corrections';

@Injectable()
export class Merges {
  constructor(
    private readonly database: Database,
    private readonly scribe: Scribe,
  ) {}

  /** Posts one event that was recorded twice, once: the survivor is accepted and the twin closes. */
  async merge(userId: string, twinId: string, answer: Merge): Promise<Proposal> {
    const parties = await partiesTo(this.database.queries, userId, twinId);
    return this.scribe.write(parties, async (writing) => {
      const twin = await requireProposal(writing.queries, userId, twinId);
      const survivor = await requireProposal(writing.queries, userId, answer.survivorId);
      // Either side may have said "same" already, each naming its own record as the twin.
      if (wasMerged(twin, survivor)) return viewOf(survivor, userId);
      if (wasMerged(survivor, twin)) return viewOf(twin, userId);

      if (!isOpen(twin) || twin.revision !== answer.revision) throw stale(twin, userId);
      if (survivor.revision !== answer.survivorRevision) throw stale(survivor, userId);
      const isPair = twin.id !== survivor.id && twin.linkId === survivor.linkId;
      if (!isPair || !looksLikeTwin(viewOf(twin, userId), viewOf(survivor, userId))) {
        throw new Refusal('notSameEvent', 'The two differ in direction, total or date');
      }
      return viewOf(await absorb(writing, userId, twin, survivor), userId);
    });
  }
}

function wasMerged(twin: StoredProposal, survivor: StoredProposal): boolean {
  return twin.history.at(-1)?.action === 'merge' && survivor.status === 'accepted';
}

async function absorb(
  writing: Writing,
  userId: string,
  twin: StoredProposal,
  survivor: StoredProposal,
): Promise<StoredProposal> {
  const pairing = await requirePairing(writing.queries, twin.authorId ?? userId, twin.linkId);
  const ownerId = pairing.me.userId;
  const own = await paymentOrDelivery(writing.queries, ownerId, twin.id);
  const ownTwin = isBill(own) ? own : undefined;

  let accepted = survivor;
  if (survivor.status === 'accepted') {
    await keepOwnLines(writing, ownerId, survivor.id, ownTwin);
  } else {
    takeTurn(survivor, userId, 'accept', survivor.revision);
    if (ownerId !== userId) throw new Refusal('forbidden', 'Accept one of the two first');
    // An order has no event time of its own: its goods came with the delivery.
    const delivered =
      ownTwin?.linkState === 'ordered'
        ? { ...ownTwin, occurredAt: survivor.terms.occurredAt }
        : ownTwin;
    accepted = await post(writing, survivor, { matches: [], date: own.date, ownTwin: delivered });
  }

  await saveDealing(writing, ownerId, { ...own, deleted: true });
  await closeProposal(writing, twin, 'merge', userId);
  if (own.linkState !== 'ordered') await proposePaymentGap(writing, pairing, own, survivor.id);
  return accepted;
}

async function keepOwnLines(
  writing: Writing,
  ownerId: string,
  survivorId: string,
  ownTwin?: Bill,
): Promise<void> {
  const kept = await paymentOrDelivery(writing.queries, ownerId, survivorId);
  if (kept.reversedById) throw new Refusal('alreadyCorrected', 'The accepted record was reversed');
  const { corrections } = await correctedIn(writing.queries, ownerId, survivorId);
  // Returns point at lines by position, so a bill that has any keeps the lines it has.
  if (
    ownTwin?.linkState === 'waiting' &&
    isBill(kept) &&
    corrections.every(({ deleted }) => deleted)
  ) {
    await saveDealing(writing, ownerId, withOwnLines(kept, ownTwin));
  }
}

async function proposePaymentGap(
  writing: Writing,
  pairing: Pairing,
  own: Bill | Entry,
  survivorId: string,
): Promise<void> {
  const gap = paymentGap(
    own,
    await paymentOrDelivery(writing.queries, pairing.me.userId, survivorId),
  );
  if (!gap) return;
  await propose(writing, pairing, {
    ...gap,
    kind: 'entry',
    id: timeOrderedId(writing.now, randomUUID()),
    contactId: pairing.me.contactId,
    date: own.date,
    occurredAt: own.occurredAt,
    source: 'manual',
    deleted: false,
    updatedAt: writing.now,
  });
}

async function paymentOrDelivery(
  queries: Queries,
  ownerId: string,
  id: string,
): Promise<Bill | Entry> {
  const dealing = await requireDealing(queries, ownerId, id);
  if (dealing.kind === 'entry' || isBill(dealing)) return dealing;
  throw new Refusal('notSameEvent', 'Only payments and deliveries are merged');
}
