import { asPrivate } from '@jorakhata/domain/documents/document';
import { canStandAlone } from '@jorakhata/domain/trade/offer';
import { Injectable } from '@nestjs/common';
import type { BooksTransaction } from '../books/books-transaction';
import { BooksWriter } from '../books/books-writer';
import { findDealing } from '../books/dealings';
import { stores } from '../books/stores';
import { type Pairing, pairingOf, requireLink, saveLinks } from './link.store';
import { closeProposal, openProposalsOf } from './proposal.store';

@Injectable()
export class Unlinking {
  constructor(private readonly writer: BooksWriter) {}

  unlink(userId: string, linkId: string): Promise<void> {
    return this.writer.write([userId], async (transaction) => {
      const pairing = pairingOf(await requireLink(transaction.queries, userId, linkId), userId);
      if (pairing) await endLink(transaction, pairing);
    });
  }
}

/** Ends a link. Accepted documents stay in both books, and waiting ones become private. */
export async function endLink(
  transaction: BooksTransaction,
  { link, me, partner }: Pairing,
): Promise<void> {
  transaction.include([partner.userId]);
  for (const proposal of await openProposalsOf(transaction.queries, link.id)) {
    const authorId = proposal.authorId === me.userId ? me.userId : partner.userId;
    await closeProposal(transaction, proposal, 'unlink', me.userId);

    const document = await findDealing(transaction.queries, authorId, proposal.id);
    if (!document) continue;
    const kept = canStandAlone(document) ? asPrivate(document) : { ...document, deleted: true };
    await stores.document.save(transaction, authorId, [{ ...kept, updatedAt: transaction.now }]);
  }
  await saveLinks(transaction, [{ ...link, status: 'ended', updatedAt: transaction.now }]);
}
