import { asPrivate } from '@jorakhata/domain/documents/document';
import { canStandAlone } from '@jorakhata/domain/trade/offer';
import { Injectable } from '@nestjs/common';
import { findDealing } from '../books/dealings';
import { Scribe } from '../books/scribe';
import { stores } from '../books/stores';
import type { Writing } from '../books/writing';
import { type Pairing, pairingOf, requireLink, saveLinks } from './link.store';
import { closeProposal, openProposalsOf } from './proposals/proposal.store';

@Injectable()
export class Unlinking {
  constructor(private readonly scribe: Scribe) {}

  unlink(userId: string, linkId: string): Promise<void> {
    return this.scribe.write([userId], async (writing) => {
      const pairing = pairingOf(await requireLink(writing.queries, userId, linkId), userId);
      if (pairing) await endLink(writing, pairing);
    });
  }
}

/** What was accepted stays in both books. What was waiting becomes its author's own record. */
export async function endLink(writing: Writing, { link, me, partner }: Pairing): Promise<void> {
  writing.include([partner.userId]);
  for (const proposal of await openProposalsOf(writing.queries, link.id)) {
    const authorId = proposal.authorId === me.userId ? me.userId : partner.userId;
    await closeProposal(writing, proposal, 'unlink', me.userId);

    const document = await findDealing(writing.queries, authorId, proposal.id);
    if (!document) continue;
    const kept = canStandAlone(document) ? asPrivate(document) : { ...document, deleted: true };
    await stores.document.save(writing, authorId, [{ ...kept, updatedAt: writing.now }]);
  }
  await saveLinks(writing, [{ ...link, status: 'ended', updatedAt: writing.now }]);
}
