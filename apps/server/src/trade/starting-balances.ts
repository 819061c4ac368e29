import { isPartyDocument, type PartyDocument } from '@jorakhata/domain/documents/document';
import { postedChangeOf } from '@jorakhata/domain/effects/ledger-entry';
import { directedAmount } from '@jorakhata/domain/ledger/direction';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { StartingBalance } from '@jorakhata/domain/trade/answers';
import { commonFieldsOf } from '@jorakhata/domain/trade/disclosure';
import {
  compareLedgers,
  type LedgerComparison,
  mayLackRecords,
} from '@jorakhata/domain/trade/earlier-entries';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import type { StartingBalanceTerms } from '@jorakhata/domain/trade/terms';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, inArray, ne } from 'drizzle-orm';
import type { BooksTransaction } from '../books/books-transaction';
import { BooksWriter } from '../books/books-writer';
import { savePartyDocument, type UserContact } from '../books/party-documents';
import { stores } from '../books/stores';
import { Database, type Queries } from '../database/database';
import { earlierLedgers, isEarlier } from './earlier-ledgers';
import { ledgerSums } from './ledger-sums';
import { type Pairing, requirePairing, saveLinks } from './link.store';
import {
  closeProposal,
  findProposal,
  newProposal,
  openProposalsOf,
  proposalSeenBy,
  saveProposal,
  type StoredProposal,
} from './proposal.store';
import { proposals } from './proposals.table';
import { fromOtherEnd } from './written-pair';

const ADJUSTMENT = { kind: 'entry', mode: 'none', source: 'link', linkState: 'accepted' } as const;
const IS_AGREED_FIGURE = and(
  eq(proposals.status, 'accepted'),
  eq(proposals.kind, 'startingBalance'),
);

@Injectable()
export class StartingBalances {
  constructor(
    private readonly database: Database,
    private readonly writer: BooksWriter,
  ) {}

  compare(userId: string, linkId: string): Promise<LedgerComparison> {
    return this.database.snapshot(async (queries) => {
      const pairing = await requirePairing(queries, userId, linkId);
      return compareLedgers(...(await earlierLedgers(queries, pairing)));
    });
  }

  propose(userId: string, linkId: string, { id, ...figure }: StartingBalance): Promise<Proposal> {
    return this.writer.write([userId], async (transaction) => {
      const first = await findProposal(transaction.queries, id);
      if (first?.authorId === userId) return proposalSeenBy(first, userId);

      const pairing = await requirePairing(transaction.queries, userId, linkId);
      transaction.requireLocks([pairing.partner.userId]);
      if (pairing.link.isStartAgreed)
        throw new Refusal('alreadyAgreed', 'The starting balance is agreed');
      if (first) throw new Refusal('inUse', 'The id is taken');

      await supersede(transaction, pairing, (earlier) => earlier.authorId === userId);
      const proposal = newProposal(pairing, id, {
        kind: 'startingBalance',
        occurredAt: transaction.now,
        ...figure,
      });
      const sent = [{ action: 'send', by: 'author' }] as const;
      return proposalSeenBy(await saveProposal(transaction, proposal, {}, sent), userId);
    });
  }
}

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
    const adjustmentPaisa = agreedPaisa - (await earlierBalance(transaction.queries, side, linkId));
    if (adjustmentPaisa === 0) continue;
    await savePartyDocument(transaction, side.userId, {
      ...commonFieldsOf(terms),
      ...directedAmount(adjustmentPaisa),
      ...ADJUSTMENT,
      id,
      contactId: side.contactId,
      deleted: false,
      updatedAt: transaction.now,
      linkId,
      recordedBy,
    });
  }
  await freeze(transaction, pairing, id);
}

/**
 * Changes the caller's adjustment, so that a record added after the agreement leaves the figure as
 * it was. Books that needed no adjustment get one, dated `when`; one that comes to nothing goes.
 */
export async function shiftAdjustment(
  transaction: BooksTransaction,
  { link, me }: Pairing,
  { byPaisa, when }: { byPaisa: number; when: Pick<PartyDocument, 'date' | 'occurredAt'> },
): Promise<void> {
  if (byPaisa === 0) return;
  const [figure] = await transaction.queries
    .select({ id: proposals.id, receiverId: proposals.receiverId })
    .from(proposals)
    .where(and(eq(proposals.linkId, link.id), IS_AGREED_FIGURE));
  const id = figure?.id ?? link.id;
  const held = await stores.document.find(transaction.queries, me.userId, id);
  if (held && !(held.kind === 'entry' && held.source === 'link' && held.contactId === me.contactId))
    throw new Refusal('inUse', 'The id is taken');

  const adjustmentPaisa = (held && !held.deleted ? postedChangeOf(held) : 0) + byPaisa;
  const { date, occurredAt } = when;
  await savePartyDocument(transaction, me.userId, {
    ...{ id, date, occurredAt, contactId: me.contactId, updatedAt: transaction.now },
    recordedBy: figure?.receiverId === me.userId ? 'partner' : 'me',
    ...held,
    ...ADJUSTMENT,
    ...directedAmount(adjustmentPaisa || byPaisa),
    postedPaisa: undefined,
    linkId: link.id,
    deleted: adjustmentPaisa === 0,
  });
}

/** Whether the two have agreed a figure under a link that came after this proposal's. */
export async function hasLaterFigure(
  queries: Queries,
  { me, partner }: Pairing,
  { linkId, history }: StoredProposal,
): Promise<boolean> {
  const both = [me.userId, partner.userId];
  const isLater = and(
    IS_AGREED_FIGURE,
    inArray(proposals.authorId, both),
    inArray(proposals.receiverId, both),
    ne(proposals.linkId, linkId),
    gt(proposals.updatedAt, history[0]?.at ?? 0),
  );
  return (await queries.$count(proposals, isLater)) > 0;
}

/** Agrees the start with no proposal, if the earlier ledgers cancel out and neither lacks a record. */
export async function agreeStartIfBalanced(
  transaction: BooksTransaction,
  pairing: Pairing,
): Promise<void> {
  const { link, me, partner } = pairing;
  if (link.isStartAgreed) return;
  const mine = await earlierBalance(transaction.queries, me, link.id);
  if (mine + (await earlierBalance(transaction.queries, partner, link.id)) !== 0) return;
  for (const end of [pairing, fromOtherEnd(pairing)])
    if (mayLackRecords(...(await earlierLedgers(transaction.queries, end)))) return;
  await freeze(transaction, pairing);
}

async function freeze(
  transaction: BooksTransaction,
  pairing: Pairing,
  agreedId?: string,
): Promise<void> {
  const { link, me, partner } = pairing;
  for (const side of [me, partner]) {
    const filter = isEarlier(side, link.id);
    const earlier = await stores.document.where(transaction.queries, side.userId, filter);
    const frozen = earlier
      .map(({ record }) => record)
      .filter(isPartyDocument)
      .map((document): PartyDocument => ({
        ...document,
        linkId: link.id,
        linkState: document.linkState ?? 'frozen',
      }));
    await stores.document.save(transaction, side.userId, frozen);
  }
  await supersede(transaction, pairing, (rival) => rival.id !== agreedId);
  await saveLinks(transaction, [{ ...link, isStartAgreed: true, updatedAt: transaction.now }]);
}

async function supersede(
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

async function earlierBalance(
  queries: Queries,
  side: UserContact,
  linkId: string,
): Promise<number> {
  const { balancePaisa, agreedPaisa } = await ledgerSums(queries, side, linkId);
  return balancePaisa - agreedPaisa;
}
