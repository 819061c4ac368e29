import { isPartyDocument, type PartyDocument } from '@jorakhata/domain/documents/document';
import { directed } from '@jorakhata/domain/ledger/direction';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { eventOf } from '@jorakhata/domain/trade/disclosure';
import type { OwnEarlierEntry } from '@jorakhata/domain/trade/earlier-entries';
import type { StartingBalanceTerms } from '@jorakhata/domain/trade/terms';
import { and, eq, ne, type SQL, sql } from 'drizzle-orm';
import type { BooksTransaction } from '../books/books-transaction';
import { isInLedgerOf, saveDealing, type Side } from '../books/dealings';
import { documents } from '../books/documents.table';
import { stores } from '../books/stores';
import type { Queries } from '../database/database';
import { ledgerSums } from './ledger-sums';
import { type Pairing, requirePairing, saveLinks } from './link.store';
import { closeProposal, openProposalsOf, type StoredProposal } from './proposal.store';

/** Gives each side the adjustment that brings its earlier entries to the figure, and freezes them. */
export async function postStartingBalance(
  transaction: BooksTransaction,
  authorId: string,
  { id, linkId }: StoredProposal,
  terms: StartingBalanceTerms,
): Promise<void> {
  const pairing = await requirePairing(transaction.queries, authorId, linkId);
  if (await stores.document.find(transaction.queries, authorId, id))
    throw new Refusal('inUse', 'The id is taken');
  const sides = [
    { side: pairing.me, agreedPaisa: terms.balancePaisa, recordedBy: 'me' },
    { side: pairing.partner, agreedPaisa: -terms.balancePaisa, recordedBy: 'partner' },
  ] as const;

  for (const { side, agreedPaisa, recordedBy } of sides) {
    const gapPaisa = agreedPaisa - (await earlierBalance(transaction.queries, side, linkId));
    if (gapPaisa === 0) continue;
    await saveDealing(transaction, side.userId, {
      ...eventOf(terms),
      ...directed(gapPaisa),
      kind: 'entry',
      id,
      contactId: side.contactId,
      mode: 'none',
      source: 'link',
      deleted: false,
      updatedAt: transaction.now,
      linkId,
      linkState: 'accepted',
      recordedBy,
    });
  }
  await freeze(transaction, pairing, id);
}

/** Two books that already cancel out need no figure. */
export async function agreeIfCancelling(
  transaction: BooksTransaction,
  pairing: Pairing,
): Promise<void> {
  const { link, me, partner } = pairing;
  if (link.isStartAgreed) return;
  const mine = await earlierBalance(transaction.queries, me, link.id);
  if (mine + (await earlierBalance(transaction.queries, partner, link.id)) === 0)
    await freeze(transaction, pairing);
}

async function freeze(
  transaction: BooksTransaction,
  pairing: Pairing,
  agreedId?: string,
): Promise<void> {
  const { link, me, partner } = pairing;
  for (const side of [me, partner]) {
    const earlier = await stores.document.where(
      transaction.queries,
      side.userId,
      isEarlier(side, link.id),
    );
    const frozen = earlier
      .map(({ record }) => record)
      .filter(isPartyDocument)
      .map((dealing): PartyDocument => ({
        ...dealing,
        linkId: link.id,
        linkState: dealing.linkState ?? 'frozen',
      }));
    await stores.document.save(transaction, side.userId, frozen);
  }
  await supersede(transaction, pairing, (rival) => rival.id !== agreedId);
  await saveLinks(transaction, [{ ...link, isStartAgreed: true, updatedAt: transaction.now }]);
}

export async function supersede(
  transaction: BooksTransaction,
  { link, me }: Pairing,
  isOutdated: (figure: StoredProposal) => boolean,
): Promise<void> {
  for (const open of await openProposalsOf(transaction.queries, link.id)) {
    if (open.kind === 'startingBalance' && isOutdated(open)) {
      await closeProposal(transaction, open, 'supersede', me.userId);
    }
  }
}

/** A contact's documents that this link has not covered, those of an earlier link among them. */
function isEarlier(side: Side, linkId: string): SQL | undefined {
  return and(
    isInLedgerOf(side),
    eq(documents.deleted, false),
    sql`${documents.linkId} is distinct from ${linkId}`,
  );
}

export function earlierEntries(
  queries: Queries,
  side: Side,
  linkId: string,
): Promise<OwnEarlierEntry[]> {
  const changePaisa = sql`${documents.ledgerPaisa}`.mapWith(Number);
  return queries
    .select({ date: documents.date, linkId: documents.linkId, changePaisa })
    .from(documents)
    .where(and(isEarlier(side, linkId), ne(documents.ledgerPaisa, 0)));
}

async function earlierBalance(queries: Queries, side: Side, linkId: string): Promise<number> {
  const { balancePaisa, agreedPaisa } = await ledgerSums(queries, side, linkId);
  return balancePaisa - agreedPaisa;
}
