import { type Dealing, isDealing } from '@jorakhata/domain/documents/document';
import { directed } from '@jorakhata/domain/ledger/direction';
import type { OwnEarlierEntry } from '@jorakhata/domain/matching/earlier-entries';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { eventOf } from '@jorakhata/domain/trade/disclosure';
import type { StartingBalanceTerms } from '@jorakhata/domain/trade/terms';
import { and, eq, ne, type SQL, sql } from 'drizzle-orm';
import { isInLedgerOf, saveDealing, type Side } from '../../books/dealings';
import { documents } from '../../books/documents.table';
import { stores } from '../../books/stores';
import type { Writing } from '../../books/writing';
import type { Queries } from '../../database/database';
import { type Pairing, requirePairing, saveLinks } from '../link.store';
import { closeProposal, openProposalsOf, type StoredProposal } from '../proposals/proposal.store';
import { ledgerSums } from './ledger-sums';

/** Gives each side the adjustment that brings its earlier entries to the figure, and freezes them. */
export async function postStartingBalance(
  writing: Writing,
  authorId: string,
  { id, linkId }: StoredProposal,
  terms: StartingBalanceTerms,
): Promise<void> {
  const pairing = await requirePairing(writing.queries, authorId, linkId);
  if (await stores.document.find(writing.queries, authorId, id))
    throw new Refusal('inUse', 'The id is taken');
  const sides = [
    { side: pairing.me, agreedPaisa: terms.balancePaisa, recordedBy: 'me' },
    { side: pairing.partner, agreedPaisa: -terms.balancePaisa, recordedBy: 'partner' },
  ] as const;

  for (const { side, agreedPaisa, recordedBy } of sides) {
    const gapPaisa = agreedPaisa - (await earlierBalance(writing.queries, side, linkId));
    if (gapPaisa === 0) continue;
    await saveDealing(writing, side.userId, {
      ...eventOf(terms),
      ...directed(gapPaisa),
      kind: 'entry',
      id,
      contactId: side.contactId,
      mode: 'none',
      source: 'link',
      deleted: false,
      updatedAt: writing.now,
      linkId,
      linkState: 'accepted',
      recordedBy,
    });
  }
  await freeze(writing, pairing, id);
}

/** Two books that already cancel out need no figure. */
export async function agreeIfCancelling(writing: Writing, pairing: Pairing): Promise<void> {
  const { link, me, partner } = pairing;
  if (link.isStartAgreed) return;
  const mine = await earlierBalance(writing.queries, me, link.id);
  if (mine + (await earlierBalance(writing.queries, partner, link.id)) === 0)
    await freeze(writing, pairing);
}

async function freeze(writing: Writing, pairing: Pairing, agreedId?: string): Promise<void> {
  const { link, me, partner } = pairing;
  for (const side of [me, partner]) {
    const earlier = await stores.document.where(
      writing.queries,
      side.userId,
      isEarlier(side, link.id),
    );
    const frozen = earlier
      .map(({ record }) => record)
      .filter(isDealing)
      .map((dealing): Dealing => ({
        ...dealing,
        linkId: link.id,
        linkState: dealing.linkState ?? 'frozen',
      }));
    await stores.document.save(writing, side.userId, frozen);
  }
  await supersede(writing, pairing, (rival) => rival.id !== agreedId);
  await saveLinks(writing, [{ ...link, isStartAgreed: true, updatedAt: writing.now }]);
}

export async function supersede(
  writing: Writing,
  { link, me }: Pairing,
  isOutdated: (figure: StoredProposal) => boolean,
): Promise<void> {
  for (const open of await openProposalsOf(writing.queries, link.id)) {
    if (open.kind === 'startingBalance' && isOutdated(open)) {
      await closeProposal(writing, open, 'supersede', me.userId);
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
