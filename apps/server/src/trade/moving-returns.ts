import { isUndone } from '@jorakhata/domain/documents/base';
import { isBill, isReturn } from '@jorakhata/domain/documents/document';
import { balanceChangeOf } from '@jorakhata/domain/effects/ledger-entry';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { valueLeftToReturn } from '@jorakhata/domain/trade/corrections';
import { withAuthorsTotals } from '@jorakhata/domain/trade/received-correction';
import { repriceReturns, type Rewrite } from '@jorakhata/domain/trade/right-version';
import type { BooksTransaction } from '../books/books-transaction';
import { findPartyDocument, savePartyDocument, type UserContact } from '../books/party-documents';
import type { Queries } from '../database/database';
import { findWithCorrections } from './corrections';
import type { Pairing } from './link.store';
import { requireProposal } from './proposal-moves';
import { repropose } from './proposing';
import { shiftAdjustment } from './starting-balances';
import { fromOtherEnd, type WrittenRecord } from './written-pair';

/** In both books, moves the returns of a bill that was merged away to its survivor, at its prices. */
export async function moveReturns(
  transaction: BooksTransaction,
  { pairing, document }: WrittenRecord,
  survivorId: string,
): Promise<void> {
  if (!isBill(document)) return;
  const { me, partner } = pairing;
  const authors = await movedReturns(transaction.queries, me, document.id, survivorId);
  const partners = await movedReturns(transaction.queries, partner, document.id, survivorId);
  for (const { from } of authors) {
    if (from.linkState !== 'accepted' || partners.some(({ to }) => to.id === from.id)) continue;
    // The partner's copy stays on a bill of their own, but must take the same new total.
    const copy = await findPartyDocument(transaction.queries, partner.userId, from.id);
    if (copy) partners.push({ from: copy, to: copy });
  }
  for (const rewrite of authors) await saveMoved(transaction, pairing, rewrite);
  for (const rewrite of withAuthorsTotals(partners, authors))
    await saveMoved(transaction, fromOtherEnd(pairing), rewrite);
}

async function movedReturns(
  queries: Queries,
  { userId, contactId }: UserContact,
  billId: string,
  survivorId: string,
): Promise<Rewrite[]> {
  const { original, corrections } = await findWithCorrections(queries, userId, billId);
  const returns = corrections
    .filter(isReturn)
    .filter((each) => each.contactId === contactId && !isUndone(each));
  if (returns.length === 0) return [];

  const survivor = await findWithCorrections(queries, userId, survivorId);
  const after = survivor.original;
  // The partner has no copy of a bill from before the link.
  const before = original ?? after;
  const repriced =
    before && after && isBill(before) && isBill(after) && repriceReturns(before, after, returns);
  const returnedPaisa = sumOf(repriced || [], ({ to }) => (isReturn(to) ? to.totalPaisa : 0));
  if (!repriced || returnedPaisa > valueLeftToReturn(survivor))
    throw new Refusal('belowReturns', 'More was returned than the one bill would hold');
  return repriced.map(({ from, to }) => ({ from, to: { ...to, correctsId: survivorId } }));
}

async function saveMoved(
  transaction: BooksTransaction,
  pairing: Pairing,
  { from, to }: Rewrite,
): Promise<void> {
  const { me } = pairing;
  if (from.linkState === 'waiting') {
    const proposal = await requireProposal(transaction.queries, me.userId, from.id);
    const revised = { ...proposal, revision: proposal.revision + 1 };
    await repropose(transaction, pairing, revised, { document: to });
    return;
  }
  const repricedPaisa = balanceChangeOf(to) - balanceChangeOf(from);
  const postedPaisa = to.postedPaisa === undefined ? undefined : to.postedPaisa + repricedPaisa;
  await savePartyDocument(transaction, me.userId, { ...to, postedPaisa });
  if (from.linkState === 'frozen')
    await shiftAdjustment(transaction, fromOtherEnd(pairing), {
      byPaisa: -repricedPaisa,
      when: from,
    });
}
