import { asPrivate, canBePrivate, type PartyDocument } from '@jorakhata/domain/documents/document';
import { correctionProblem } from '@jorakhata/domain/trade/corrections';
import { Injectable } from '@nestjs/common';
import type { BooksTransaction } from '../books/books-transaction';
import { BooksWriter } from '../books/books-writer';
import { findPartyDocument } from '../books/party-documents';
import { stores } from '../books/stores';
import { fixLetterheads } from '../ledger/statement-link.store';
import { findWithCorrections } from './corrections';
import { type Pairing, pairingOf, requireLink, saveLinks } from './link.store';
import { closeProposal, openProposalsOf } from './proposal.store';
import { correctOwnBook } from './right-versions';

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
  transaction.requireLocks([partner.userId]);
  for (const proposal of await openProposalsOf(transaction.queries, link.id)) {
    const authorId = proposal.authorId === me.userId ? me.userId : partner.userId;
    const document = await findPartyDocument(transaction.queries, authorId, proposal.id);
    const isOutdated =
      document?.kind === 'correction' &&
      correctionProblem(
        document,
        await findWithCorrections(transaction.queries, authorId, document.correctsId),
      );
    await closeProposal(transaction, proposal, isOutdated ? 'outdate' : 'unlink', me.userId);

    if (!document) continue;
    if (document.kind === 'correction' && !isOutdated) {
      await correctOwnBook(transaction, authorId, document);
      continue;
    }
    const kept = keptOf(transaction, { ...document, updatedAt: transaction.now });
    await stores.document.save(transaction, authorId, kept);
  }
  for (const side of [me, partner]) await fixLetterheads(transaction, side);
  await saveLinks(transaction, [{ ...link, status: 'ended', updatedAt: transaction.now }]);
}

/** A reversal needs both sides. That of an entry which is in another ledger by now gives way to an opposite entry. */
function keptOf(transaction: BooksTransaction, waiting: PartyDocument): PartyDocument[] {
  if (canBePrivate(waiting)) return [asPrivate(waiting)];
  const dropped = { ...waiting, deleted: true };
  if (waiting.kind !== 'reversal' || !waiting.mode) return [dropped];
  const offset = {
    id: transaction.newId(),
    kind: 'entry',
    source: 'moved',
    mode: waiting.mode,
  } as const;
  return [dropped, asPrivate({ ...waiting, ...offset })];
}
