import { type Day, shiftDay } from '@jorakhata/domain/calendar';
import { paidByMode, paymentIn } from '@jorakhata/domain/documents/payment';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { DUPLICATE_WINDOW_DAYS } from '@jorakhata/domain/trade/duplicates';
import {
  amountOf,
  isMergeable,
  type MergeableDocument,
} from '@jorakhata/domain/trade/record-parts';
import { and, between, eq, isNotNull, ne, or, type SQL, sql } from 'drizzle-orm';
import { documents } from '../books/documents.table';
import type { UserContact } from '../books/party-documents';
import { stores } from '../books/stores';
import type { Queries } from '../database/database';
import type { Param } from '../database/prepared';

const REFERENCE_REACH_DAYS = 31;

interface Span {
  contactId: string | undefined;
  first: Day;
  last: Day;
}

interface Likeness extends Span {
  kind: string;
  recordedBy: string | null;
  amounts: Paisa[];
  hasReference: boolean;
}

function spanAround(contactId: Span['contactId'], day: Day, days: number): Span {
  return { contactId, first: shiftDay(day, -days), last: shiftDay(day, days) };
}

function isInSpan(param: Param<Span>): SQL | undefined {
  const { contactId, date } = documents;
  return and(eq(contactId, param('contactId')), between(date, param('first'), param('last')));
}

const inSpan = stores.document.matching<Span>(isInSpan);

const alikeInSpan = stores.document.matching((param: Param<Likeness>) => {
  const { kind, recordedBy, reference, amountPaisa } = documents;
  const { totalPaisa: total, paidPaisa: paid, mobilePaisa: mobile } = documents;
  const amounts = sql`array[${amountPaisa}, ${total}, ${total} - ${paid}, ${paid}, ${paid} - ${mobile}, ${mobile}]`;
  return and(
    isInSpan(param),
    sql`(${recordedBy}, ${kind}) is distinct from (${param('recordedBy')}, ${param('kind')})`,
    or(
      sql`${amounts} && ${param('amounts')}`,
      and(eq(kind, param('kind')), ne(kind, 'entry')),
      and(isNotNull(reference), param('hasReference')),
    ),
  );
});

/** A ledger's entries, bills and returns within three days of a day. */
export async function recordsNear(
  queries: Queries,
  { userId, contactId }: UserContact,
  day: Day,
): Promise<MergeableDocument[]> {
  const near = await inSpan(queries, userId, spanAround(contactId, day, DUPLICATE_WINDOW_DAYS));
  return near.map(({ record }) => record).filter(isMergeable);
}

/**
 * The few records in a ledger that are worth comparing with this one: they are near it, and share
 * an amount, or may share its goods or its reference. Its own author's of the same kind are not.
 */
export async function recordsToCompare(
  queries: Queries,
  userId: string,
  document: MergeableDocument,
): Promise<MergeableDocument[]> {
  const { contactId, date, kind, recordedBy = null, reference } = document;
  const { cash, mobile } = paidByMode(paymentIn(document));
  const [total, paid] = [amountOf(document), cash + mobile];
  const alike = await alikeInSpan(queries, userId, {
    ...spanAround(contactId, date, reference ? REFERENCE_REACH_DAYS : DUPLICATE_WINDOW_DAYS),
    kind,
    recordedBy,
    amounts: [total, total - paid, paid, cash, mobile].filter((amount) => amount !== 0),
    hasReference: Boolean(reference),
  });
  return alike.map(({ record }) => record).filter(isMergeable);
}
