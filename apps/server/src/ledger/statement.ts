import { isPartyDocument, type PartyDocument } from '@jorakhata/domain/documents/document';
import { mendingIn, type ReceiptDue, receiptDueOf } from '@jorakhata/domain/ledger/receipt';
import type { Standing, Statement, StatementLine } from '@jorakhata/domain/ledger/statement';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import { and, count, desc, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { documents } from '../books/documents.table';
import { isInLedgerOf, type UserContact } from '../books/party-documents';
import { stores } from '../books/stores';
import type { Queries } from '../database/database';
import { ledgerSums } from '../trade/ledger-sums';
import { pairingsOf } from '../trade/link.store';
import { openProposalsOf, proposalSeenBy } from '../trade/proposal.store';

const LINES_PER_PAGE = 50;

/** A page past the end gives the last one, since entries can be deleted between two visits. */
export async function statementOf(
  queries: Queries,
  side: UserContact,
  askedPage: number,
): Promise<Statement> {
  const { date, id, note, receiptNo, totalPaisa, paidPaisa, ledgerPaisa } = documents;
  const inLedger = and(isInLedgerOf(side), isNotNull(ledgerPaisa));
  const [{ lineCount, balancePaisa } = { lineCount: 0, balancePaisa: 0 }] = await queries
    .select({
      lineCount: count(),
      balancePaisa: sql`coalesce(sum(${ledgerPaisa}), 0)`.mapWith(Number),
    })
    .from(documents)
    .where(inLedger);
  const pageCount = Math.max(1, Math.ceil(lineCount / LINES_PER_PAGE));
  const page = Math.min(askedPage, pageCount);

  const fromHereOn = sql`sum(${ledgerPaisa}) over (order by ${date} desc, ${id} desc)`;
  const rightPaisa = sql`coalesce(${totalPaisa}, ${documents.amountPaisa})`;
  const undone = alias(documents, 'undone');
  const isUndone = and(
    eq(documents.kind, 'reversal'),
    eq(undone.ownerId, documents.ownerId),
    eq(undone.id, documents.correctsId),
  );
  const lines = await queries
    .select({
      kind: sql<StatementLine['kind']>`${documents.kind}`,
      source: sql<StatementLine['source']>`${documents.source}`,
      date,
      note,
      receiptNo: sql<string | null>`coalesce(${receiptNo}, ${undone.receiptNo})`,
      totalPaisa: sql`coalesce(${totalPaisa}, ${undone.totalPaisa})`.mapWith(Number),
      paidPaisa: sql`coalesce(${paidPaisa}, ${undone.paidPaisa})`.mapWith(Number),
      correctedPaisa:
        sql`case when ${isNotNull(documents.postedPaisa)} then ${rightPaisa} end`.mapWith(Number),
      changePaisa: sql`${ledgerPaisa}`.mapWith(Number),
      balanceAfterPaisa: sql`${balancePaisa} - ${fromHereOn} + ${ledgerPaisa}`.mapWith(Number),
    })
    .from(documents)
    .leftJoin(undone, isUndone)
    .where(inLedger)
    .orderBy(desc(date), desc(id))
    .limit(LINES_PER_PAGE)
    .offset((page - 1) * LINES_PER_PAGE);
  return { balancePaisa, lines, page, pageCount, ...(await unsettledWith(queries, side)) };
}

export async function dueAt(
  queries: Queries,
  side: UserContact,
  document: PartyDocument,
  corrections: readonly PartyDocument[],
): Promise<ReceiptDue | undefined> {
  const { date, occurredAt, id, correctsId, ledgerPaisa } = documents;
  const isBefore = sql`(${date}, ${occurredAt}, ${id}) < (${document.date}, ${document.occurredAt}, ${document.id})
    and ${correctsId} is distinct from ${document.id}`;
  const [{ previousPaisa, balancePaisa } = { previousPaisa: 0, balancePaisa: 0 }] = await queries
    .select({
      previousPaisa: sql`coalesce(sum(${ledgerPaisa}) filter (where ${isBefore}), 0)`.mapWith(
        Number,
      ),
      balancePaisa: sql`coalesce(sum(${ledgerPaisa}), 0)`.mapWith(Number),
    })
    .from(documents)
    .where(isInLedgerOf(side));
  const now = { balancePaisa, ...(await unsettledWith(queries, side)) };
  const earlier = queries
    .select({ id })
    .from(documents)
    .where(and(isInLedgerOf(side), isBefore));
  const isMending = and(
    inArray(correctsId, earlier),
    isNotNull(ledgerPaisa),
    sql`not (${isBefore})`,
  );
  const since = await stores.document.where(queries, side.userId, isMending);
  const mendedPaisa = sumOf(since.map(({ record }) => record).filter(isPartyDocument), mendingIn);
  return receiptDueOf(document, corrections, previousPaisa + mendedPaisa, now);
}

async function unsettledWith(
  queries: Queries,
  side: UserContact,
): Promise<Omit<Standing, 'balancePaisa'>> {
  const { userId, contactId } = side;
  const link = (await pairingsOf(queries, userId, [contactId])).get(contactId)?.link;
  const open = link ? await openProposalsOf(queries, link.id) : [];
  if (!link || open.length === 0) return { waiting: [], agreedPaisa: 0 };
  const { agreedPaisa } = await ledgerSums(queries, side, link.id);
  const newestFirst = open.sort((a, b) => b.updatedAt - a.updatedAt);
  return { waiting: newestFirst.map((each) => proposalSeenBy(each, userId)), agreedPaisa };
}
