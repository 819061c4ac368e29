import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { StartingBalance } from '@jorakhata/domain/trade/answers';
import { compareEarlier, type Comparison } from '@jorakhata/domain/trade/earlier-entries';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { Injectable } from '@nestjs/common';
import { BooksWriter } from '../books/books-writer';
import { Database } from '../database/database';
import { earlierEntries, supersede } from './agreed-start';
import { requirePairing } from './link.store';
import { findProposal, newProposal, saveProposal, viewOf } from './proposal.store';

@Injectable()
export class StartingBalances {
  constructor(
    private readonly database: Database,
    private readonly writer: BooksWriter,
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
    return this.writer.write([userId], async (transaction) => {
      const first = await findProposal(transaction.queries, id);
      if (first?.authorId === userId) return viewOf(first, userId);

      const pairing = await requirePairing(transaction.queries, userId, linkId);
      transaction.include([pairing.partner.userId]);
      if (pairing.link.isStartAgreed)
        throw new Refusal('alreadyAgreed', 'The starting balance is agreed');
      if (first) throw new Refusal('inUse', 'The id is taken');

      await supersede(transaction, pairing, (earlier) => earlier.authorId === userId);
      const proposal = newProposal(pairing, id, {
        kind: 'startingBalance',
        occurredAt: transaction.now,
        ...figure,
      });
      return viewOf(
        await saveProposal(transaction, proposal, {}, [{ action: 'send', by: 'author' }]),
        userId,
      );
    });
  }
}
