import { compareEarlier, type Comparison } from '@jorakhata/domain/matching/earlier-entries';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { StartingBalance } from '@jorakhata/domain/trade/answers';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { Injectable } from '@nestjs/common';
import { Scribe } from '../../books/scribe';
import { Database } from '../../database/database';
import { requirePairing } from '../link.store';
import { findProposal, newProposal, saveProposal, viewOf } from '../proposals/proposal.store';
import { earlierEntries, supersede } from './agreed-start';

@Injectable()
export class StartingBalances {
  constructor(
    private readonly database: Database,
    private readonly scribe: Scribe,
  ) {}

  compare(userId: string, linkId: string): Promise<Comparison> {
    return this.database.snapshot(async (queries) => {
      const { me, partner } = await requirePairing(queries, userId, linkId);
      return compareEarlier(
        await earlierEntries(queries, me, linkId),
        await earlierEntries(queries, partner, linkId),
      );
    });
  }

  propose(userId: string, linkId: string, { id, ...figure }: StartingBalance): Promise<Proposal> {
    return this.scribe.write([userId], async (writing) => {
      const first = await findProposal(writing.queries, id);
      if (first?.authorId === userId) return viewOf(first, userId);

      const pairing = await requirePairing(writing.queries, userId, linkId);
      writing.include([pairing.partner.userId]);
      if (pairing.link.isStartAgreed)
        throw new Refusal('alreadyAgreed', 'The starting balance is agreed');
      if (first) throw new Refusal('inUse', 'The id is taken');

      await supersede(writing, pairing, (earlier) => earlier.authorId === userId);
      const proposal = newProposal(pairing, id, {
        kind: 'startingBalance',
        occurredAt: writing.now,
        ...figure,
      });
      return viewOf(
        await saveProposal(writing, proposal, {}, [{ action: 'send', by: 'author' }]),
        userId,
      );
    });
  }
}
