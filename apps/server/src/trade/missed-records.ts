import { isUndone, MAX_ITEMS } from '@jorakhata/domain/documents/base';
import {
  isPartyDocument,
  isReturn,
  type PartyDocument,
} from '@jorakhata/domain/documents/document';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { withNote } from '@jorakhata/domain/trade/duplicate-notes';
import { areDaysNear } from '@jorakhata/domain/trade/duplicates';
import { isPayment, unpairedEntries } from '@jorakhata/domain/trade/earlier-entries';
import {
  isAsSeen,
  looksAlike,
  type MissedRecord,
  missedTermsOf,
  signedAmountsOf,
  type TakeIn,
} from '@jorakhata/domain/trade/missed-record';
import { Injectable } from '@nestjs/common';
import { and, inArray, or, sql } from 'drizzle-orm';
import { BooksWriter } from '../books/books-writer';
import { documents } from '../books/documents.table';
import {
  findPartyDocument,
  isInLedgerOf,
  requirePartyDocument,
  type UserContact,
} from '../books/party-documents';
import { stores } from '../books/stores';
import { Database, type Queries } from '../database/database';
import { noteSuspects } from './duplicate-suspects';
import { earlierLedgers } from './earlier-ledgers';
import { ledgerSums } from './ledger-sums';
import { type Pairing, requirePairing } from './link.store';
import { postMissedParts } from './missed-parts';
import type { FoundRecord } from './missed-posting';
import { findProposal } from './proposal.store';
import { agreeStartIfBalanced, shiftAdjustment } from './starting-balances';

/** Records from before a link that only the partner has, and that a user adds to their own books. */
@Injectable()
export class MissedRecords {
  constructor(
    private readonly database: Database,
    private readonly writer: BooksWriter,
  ) {}

  read(userId: string, linkId: string, id: string): Promise<MissedRecord> {
    return this.database.snapshot(async (queries) => {
      const pairing = await requirePairing(queries, userId, linkId);
      return (await requireMissed(queries, pairing, id)).record;
    });
  }

  takeIn(userId: string, linkId: string, id: string, seen: TakeIn): Promise<void> {
    return this.writer.write([userId], async (transaction) => {
      const { queries } = transaction;
      const pairing = await requirePairing(queries, userId, linkId);
      transaction.requireLocks([pairing.partner.userId]);
      // The copy has the partner's id, so a repeat or a second phone finds it.
      const held = await findPartyDocument(queries, userId, id);
      if (held && !held.deleted) return;

      const found = await requireMissed(queries, pairing, id);
      if (!isAsSeen(found.record, seen))
        throw new Refusal('stale', 'It has changed since it was shown');

      const before = await ledgerSums(queries, pairing.me, linkId);
      await postMissedParts(transaction, pairing, withAnswers(found), seen);
      // Lookalikes go by its own amounts, and not by a bill's goods or a correction's right version.
      const added = await findPartyDocument(queries, userId, id);
      if (added?.linkState === 'accepted' || added?.kind === 'correction')
        await noteSuspects(transaction, [userId, pairing.partner.userId], added);
      if (!pairing.link.isStartAgreed) return agreeStartIfBalanced(transaction, pairing);
      const after = await ledgerSums(queries, pairing.me, linkId);
      await shiftAdjustment(transaction, pairing, {
        byPaisa: before.agreedPaisa - after.agreedPaisa,
        when: found.partners,
      });
    });
  }
}

/** Notes that the lookalikes which stay are separate, so that nobody is asked about them again. */
function withAnswers(found: FoundRecord): FoundRecord {
  let { sent } = found;
  for (const otherId of found.record.lookalikeIds)
    sent &&= withNote(sent, { otherId, state: 'separate', parts: [] });
  return { ...found, sent };
}

async function requireMissed(queries: Queries, pairing: Pairing, id: string): Promise<FoundRecord> {
  const { me, partner } = pairing;
  const { mine, theirs, equalPayments } = unpairedEntries(
    ...(await earlierLedgers(queries, pairing)),
  );
  const missed = [...theirs, ...equalPayments].find((entry) => entry.id === id)?.missed;
  if (!missed) throw new Refusal('notFound', 'No such record is missing from your books');

  const { wasSent } = missed;
  const partners = await requirePartyDocument(queries, partner.userId, id);
  const sent = wasSent ? await findProposal(queries, id) : undefined;
  const bill =
    isReturn(partners) && partners.correctsId
      ? await findPartyDocument(queries, partner.userId, partners.correctsId)
      : undefined;
  // The two books may hold different returns, so quantities cross as shares of the whole bill.
  const partnersBill = { original: wasSent ? bill : undefined, corrections: [] };
  const language = (await stores.profile.find(queries, me.userId, me.userId))?.language ?? 'bn';
  const terms = missedTermsOf(partners, partnersBill, sent?.terms, language);
  const unpairedIds = new Set(mine.map((entry) => entry.id));
  const lookalikeIds = (await lookalikesOf(queries, me, partners, unpairedIds)).slice(0, MAX_ITEMS);
  return { record: { id, terms, wasSent, lookalikeIds }, partners, partnersBill, sent };
}

/** Own records of a like amount: on any day if the partner lacks them, and otherwise on a near one. */
async function lookalikesOf(
  queries: Queries,
  me: UserContact,
  partners: PartyDocument,
  unpairedIds: ReadonlySet<string | undefined>,
): Promise<string[]> {
  const { amountPaisa, totalPaisa, paidPaisa } = documents;
  const amounts = signedAmountsOf(partners).map(({ changePaisa }) => Math.abs(changePaisa));
  const hasAmount = or(
    ...[amountPaisa, totalPaisa, paidPaisa].map((column) => inArray(column, amounts)),
    inArray(sql`abs(${totalPaisa} - ${paidPaisa})`, amounts),
  );
  const found = await stores.document.where(queries, me.userId, and(isInLedgerOf(me), hasAmount));
  const mayBeSame = (own: PartyDocument): boolean =>
    unpairedIds.has(own.id) ||
    own.linkState === 'waiting' ||
    ((own.linkState !== undefined || isPayment(own)) && areDaysNear(own.date, partners.date));
  return found
    .map(({ record }) => record)
    .filter(isPartyDocument)
    .filter((own) => !isUndone(own) && !(own.kind === 'entry' && own.source === 'link'))
    .filter((own) => (own.kind === 'correction') === (partners.kind === 'correction'))
    .filter((own) => mayBeSame(own) && looksAlike(own, partners))
    .map(({ id }) => id);
}
