import { type Dealing, isDealing } from '@jorakhata/domain/documents/document';
import { directed } from '@jorakhata/domain/ledger/direction';
import {
  compareEarlier,
  type Comparison,
  type OwnEarlierEntry,
} from '@jorakhata/domain/matching/earlier-entries';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { StartingBalance } from '@jorakhata/domain/trade/answers';
import { eventOf } from '@jorakhata/domain/trade/disclosure';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import type { StartingBalanceTerms } from '@jorakhata/domain/trade/terms';
import { Injectable } from '@nestjs/common';
import { and, eq, ne, type SQL, sql } from 'drizzle-orm';
import { documents } from '../../books/documents.table';
import { Scribe } from '../../books/scribe';
import { stores } from '../../books/stores';
import type { Writing } from '../../books/writing';
import { Database, type Queries } from '../../database/database';
import { type Pairing, requirePairing, saveLinks, type Side } from '../link.store';
import { saveDealing } from '../proposals/dealings';
import {
  closeProposal,
  findProposal,
  newProposal,
  openProposalsOf,
  saveProposal,
  type StoredProposal,
  viewOf,
} from '../proposals/proposal.store';
import { isInLedgerOf, ledgerSums } from './ledger-sums';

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

async function supersede(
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

function earlierEntries(queries: Queries, side: Side, linkId: string): Promise<OwnEarlierEntry[]> {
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
