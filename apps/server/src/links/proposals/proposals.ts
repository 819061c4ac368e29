import { asPrivate, type Dealing, itemsOf } from '@jorakhata/domain/documents/document';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { Acceptance, Answer, ChangeRequest, Revision } from '@jorakhata/domain/trade/answers';
import { termsAskedFor } from '@jorakhata/domain/trade/edits';
import type { Move } from '@jorakhata/domain/trade/lifecycle';
import { canStandAlone } from '@jorakhata/domain/trade/offer';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { termsSchema, termsTotal } from '@jorakhata/domain/trade/terms';
import { Injectable } from '@nestjs/common';
import { clampEventTime } from '../../books/clamp';
import { findDealing, saveDealing } from '../../books/dealings';
import { requireContact, requireProducts } from '../../books/references';
import { Scribe } from '../../books/scribe';
import { stores } from '../../books/stores';
import type { Writing } from '../../books/writing';
import { Database, type Queries } from '../../database/database';
import { invalid } from '../../http/invalid';
import { type Pairing, pairingsOf, requirePairing } from '../link.store';
import { propose, repropose } from './offers';
import { post } from './posting';
import { findProposal, roleIn, saveProposal, type StoredProposal, viewOf } from './proposal.store';
import { isRepeatedRequest, isRepeatedRevision, standsAs } from './repeats';
import { partiesTo, requireProposal, stale, takeTurn } from './turns';

type Step = (writing: Writing, proposal: StoredProposal) => Promise<StoredProposal>;

@Injectable()
export class Proposals {
  constructor(
    private readonly database: Database,
    private readonly scribe: Scribe,
  ) {}

  /** Gives no proposal when the link has ended meanwhile and the document was kept as a private one. */
  async send(userId: string, document: Dealing): Promise<Proposal | undefined> {
    const { id, contactId } = document;
    if (!contactId) throw new Refusal('missingContact', 'A proposal needs a contact');

    const pairingIn = async (queries: Queries): Promise<Pairing | undefined> =>
      (await pairingsOf(queries, userId, [contactId])).get(contactId);
    // This only saves beginning again with the partner's lock. The link may yet change.
    const expected = await pairingIn(this.database.queries);
    return this.scribe.write([userId, expected?.partner.userId ?? userId], async (writing) => {
      const pairing = await pairingIn(writing.queries);
      writing.include([pairing?.partner.userId]);

      if (await stores.document.find(writing.queries, userId, id)) {
        const first = await findProposal(writing.queries, id);
        if (first && first.authorId !== userId) throw new Refusal('inUse', 'The id is taken');
        return first && viewOf(first, userId);
      }
      if (pairing) return viewOf(await propose(writing, pairing, document), userId);
      await keepPrivately(writing, userId, contactId, document);
      return undefined;
    });
  }

  accept(userId: string, id: string, acceptance: Acceptance): Promise<Proposal> {
    return this.move(userId, id, 'accept', acceptance, (writing, proposal) =>
      post(writing, proposal, acceptance),
    );
  }

  /** Rejecting and cancelling both take away what the document did while it waited. */
  close(
    userId: string,
    id: string,
    action: 'reject' | 'cancel',
    answer: Answer,
  ): Promise<Proposal> {
    return this.move(userId, id, action, answer, async (writing, proposal) => {
      const authorId = proposal.authorId ?? userId;
      const document = await findDealing(writing.queries, authorId, id);
      if (document) await saveDealing(writing, authorId, { ...document, deleted: true });
      return saveProposal(writing, proposal, {}, [
        { action, by: roleIn(proposal, userId), note: answer.note },
      ]);
    });
  }

  requestChange(userId: string, id: string, request: ChangeRequest): Promise<Proposal> {
    return this.withProposal(userId, id, async (writing, proposal) => {
      if (isRepeatedRequest(userId, proposal, request)) return proposal;
      const next = takeTurn(proposal, userId, 'requestChange', request.revision);
      if (next === 'repeat') throw stale(proposal, userId);

      const { data: terms, error } = termsSchema
        .optional()
        .safeParse(termsAskedFor(proposal.terms, request));
      if (error) throw invalid(error.issues);
      if (terms && termsTotal(terms) === 0) {
        throw new Refusal('invalid', 'Nothing would be left of it: reject it instead');
      }
      return saveProposal(writing, proposal, next, [
        { action: 'requestChange', by: 'receiver', note: request.note, terms },
      ]);
    });
  }

  revise(userId: string, id: string, revision: Revision): Promise<Proposal> {
    return this.withProposal(userId, id, async (writing, proposal) => {
      if (await isRepeatedRevision(writing, userId, proposal, revision)) return proposal;
      const next = takeTurn(proposal, userId, 'revise', revision.revision);
      if (next === 'repeat') return proposal;
      const { base } = revision;
      if (base && !(await standsAs(writing, userId, proposal, base))) throw stale(proposal, userId);
      const pairing = await requirePairing(writing.queries, userId, proposal.linkId);
      return repropose(writing, pairing, { ...proposal, ...next }, revision);
    });
  }

  /** Hands `step` the proposal as the move leaves it. A repeated move returns the first result. */
  private move(
    userId: string,
    id: string,
    move: Move,
    answer: Answer,
    step: Step,
  ): Promise<Proposal> {
    return this.withProposal(userId, id, async (writing, proposal) => {
      const next = takeTurn(proposal, userId, move, answer.revision);
      if (next !== 'repeat') return step(writing, { ...proposal, ...next });
      // An unlink also closes a proposal, but keeps its document, which a cancel would have voided.
      if (proposal.history.at(-1)?.action === 'unlink' && proposal.kind !== 'order') {
        throw stale(proposal, userId);
      }
      return proposal;
    });
  }

  private async withProposal(userId: string, id: string, step: Step): Promise<Proposal> {
    const parties = await partiesTo(this.database.queries, userId, id);
    return this.scribe.write(parties, async (writing) => {
      const proposal = await requireProposal(writing.queries, userId, id);
      return viewOf(await step(writing, proposal), userId);
    });
  }
}

/** For a phone that had not heard of an unlink: what happened at its counter still happened. */
async function keepPrivately(
  writing: Writing,
  userId: string,
  contactId: string,
  document: Dealing,
): Promise<void> {
  await requireContact(writing.queries, userId, contactId);
  if (!canStandAlone(document)) throw new Refusal('notLinked', 'The contact is not linked');
  await requireProducts(writing.queries, userId, itemsOf(document));
  await saveDealing(writing, userId, asPrivate(clampEventTime(document, writing.now)));
}
