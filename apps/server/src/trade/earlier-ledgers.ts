import { isOffset } from '@jorakhata/domain/documents/base';
import { termsOf } from '@jorakhata/domain/trade/disclosure';
import { areDaysNear } from '@jorakhata/domain/trade/duplicates';
import type { OwnEarlierEntry } from '@jorakhata/domain/trade/earlier-entries';
import { mistakenVersion } from '@jorakhata/domain/trade/received-correction';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { documents } from '../books/documents.table';
import { isInLedgerOf, requirePartyDocument, type UserContact } from '../books/party-documents';
import type { Queries } from '../database/database';
import { findToCorrect } from './corrections';
import { linksOf, type Pairing } from './link.store';
import { type LinkRow, links } from './links.table';
import { proposals } from './proposals.table';

type Columns = Pick<
  typeof documents.$inferSelect,
  | 'id'
  | 'kind'
  | 'date'
  | 'occurredAt'
  | 'linkId'
  | 'mode'
  | 'source'
  | 'correctsId'
  | 'reversedById'
>;

interface EarlierRow extends Columns {
  changePaisa: number;
  totalPaisa: number;
  wasSent: boolean;
  isSinceLinked?: boolean;
  isInBothBooks: boolean;
}

/** A contact's documents that this link has not covered, those of an earlier link among them. */
export function isEarlier(side: UserContact, linkId: string): SQL | undefined {
  return and(
    isInLedgerOf(side),
    eq(documents.deleted, false),
    sql`${documents.linkId} is distinct from ${linkId}`,
  );
}

/** The caller's and the partner's entries from before the link. The partner's that can be taken in are marked. */
export async function earlierLedgers(
  queries: Queries,
  pairing: Pairing,
): Promise<[own: OwnEarlierEntry[], partners: OwnEarlierEntry[]]> {
  const { link, me, partner } = pairing;
  const ended = await linksOf(queries, me.userId, eq(links.status, 'ended'));
  const firstUnlinkedAt = Math.min(
    ...ended
      .filter(({ inviterId, inviteeId }) => [inviterId, inviteeId].includes(partner.userId))
      .map(({ updatedAt }) => updatedAt),
  );
  const own = await earlierRows(queries, link, me, partner);
  const partners = await earlierRows(queries, link, partner, me);
  const placed = (row: EarlierRow): EarlierRow => ({
    ...row,
    isSinceLinked: row.wasSent || row.occurredAt >= firstUnlinkedAt,
  });
  const marked: OwnEarlierEntry[] = [];
  for (const row of partners.map(placed)) {
    const { id, kind, totalPaisa, wasSent } = row;
    const isMissed =
      canBeTakenIn(row, link, own) &&
      (kind !== 'correction' || (await holdsMistake(queries, pairing, id)));
    marked.push(isMissed ? { ...row, missed: { id, totalPaisa, wasSent } } : row);
  }
  return [own.map(placed), marked];
}

/** Whether a correction of the partner's has anything to put right in the caller's books. */
async function holdsMistake(
  queries: Queries,
  { me, partner }: Pairing,
  id: string,
): Promise<boolean> {
  const terms = termsOf(await requirePartyDocument(queries, partner.userId, id), new Map());
  if (terms.kind !== 'correction') return false;
  return (
    mistakenVersion(terms, await findToCorrect(queries, me, terms), me.contactId) !== undefined
  );
}

function canBeTakenIn(row: EarlierRow, link: LinkRow, own: readonly EarlierRow[]): boolean {
  if (row.isInBothBooks || row.reversedById || row.kind === 'reversal') return false;
  if (row.kind === 'correction') return true;
  // Once a figure is agreed, an entry with no money has nothing left to add.
  if (row.kind === 'entry')
    return (
      (row.mode !== 'none' && !isOffset(row)) || (!link.isStartAgreed && row.source !== 'link')
    );
  // A bill paid in full is in no ledger, so it is a partner's business only since they were linked,
  // or if their own book shows it as owing.
  const showsItOwing = ({ changePaisa, totalPaisa, date }: EarlierRow): boolean =>
    changePaisa !== 0 && totalPaisa === row.totalPaisa && areDaysNear(date, row.date);
  return row.changePaisa !== 0 || row.isSinceLinked === true || own.some(showsItOwing);
}

function earlierRows(
  queries: Queries,
  link: LinkRow,
  side: UserContact,
  other: UserContact,
): Promise<EarlierRow[]> {
  const { id, kind, date, occurredAt, mode, source, correctsId, reversedById } = documents;
  const copy = alias(documents, 'copy');
  return queries
    .select({
      ...{ id, kind, date, occurredAt, mode, source, correctsId, reversedById },
      // Agreeing a figure put every earlier entry under this link.
      linkId: link.isStartAgreed ? sql<null>`null` : documents.linkId,
      changePaisa: sql`coalesce(${documents.ledgerPaisa}, 0)`.mapWith(Number),
      totalPaisa: sql`coalesce(${documents.totalPaisa}, ${documents.amountPaisa})`.mapWith(Number),
      wasSent: sql<boolean>`${proposals.id} is not null`,
      isInBothBooks: sql<boolean>`${copy.id} is not null`,
    })
    .from(documents)
    .leftJoin(
      proposals,
      and(
        eq(proposals.id, id),
        eq(proposals.authorId, side.userId),
        eq(proposals.receiverId, other.userId),
      ),
    )
    .leftJoin(copy, and(eq(copy.ownerId, other.userId), eq(copy.id, id), eq(copy.deleted, false)))
    .where(
      link.isStartAgreed
        ? and(isInLedgerOf(side), eq(documents.deleted, false), eq(documents.linkState, 'frozen'))
        : isEarlier(side, link.id),
    );
}
