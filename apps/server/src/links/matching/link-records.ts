import type { BookDocument } from '@jorakhata/domain/documents/document';
import type { PullReply } from '@jorakhata/domain/sync/protocol';
import type { VersionedChange } from '@jorakhata/domain/sync/records';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { and, eq, gt } from 'drizzle-orm';
import { documents } from '../../books/documents.table';
import { isWithin } from '../../books/feed';
import { headOf } from '../../books/head';
import { mappings } from '../../books/records.table';
import { stores } from '../../books/stores';
import type { Queries } from '../../database/database';
import { linkFeed } from '../link.feed';
import { requireLink, type Side } from '../link.store';
import { proposalFeed } from '../proposals/proposal.store';
import { isInLedgerOf } from './ledger-sums';

const PAGE_DOCUMENTS = 500;

/** A pull of only what one link involves, so that a repair need not fetch all of a user's books. */
export async function linkRecords(
  queries: Queries,
  userId: string,
  linkId: string,
  since: number,
): Promise<Omit<PullReply, 'serverTime'>> {
  const link = await requireLink(queries, userId, linkId);
  const contactId = link.inviterId === userId ? link.inviterContactId : link.inviteeContactId;
  if (!contactId) throw new Refusal('notLinked', 'The invitation was never accepted');

  const me = { userId, contactId };
  const head = await headOf(queries, userId);
  const [last] = await queries
    .select({ version: documents.version })
    .from(documents)
    .where(and(isInLedgerOf(me), gt(documents.version, since)))
    .orderBy(documents.version)
    .offset(PAGE_DOCUMENTS - 1)
    .limit(1);
  const span = { since, until: last?.version ?? head };

  const inPage = and(isInLedgerOf(me), isWithin(documents.version, span));
  const stored = await stores.document.where(queries, userId, inPage);
  const proposals = await proposalFeed(queries, userId, span);
  const links = await linkFeed(queries, userId, span);
  const changes = [
    ...(await shelvesOf(
      queries,
      me,
      stored.map(({ record }) => record),
    )),
    ...stored.map(({ record, version }) => ({ type: 'document' as const, record, version })),
    ...proposals.filter(({ record }) => record.linkId === link.id),
    ...links.filter(({ record }) => record.id === link.id),
  ];
  return { changes, cursor: span.until, head };
}

/** An accept can make products and mappings, which a phone that missed it lacks too. */
async function shelvesOf(
  queries: Queries,
  { userId, contactId }: Side,
  page: readonly BookDocument[],
): Promise<VersionedChange[]> {
  const lines = page.flatMap<{ productId?: string }>((each) => ('items' in each ? each.items : []));
  const productIds = lines.flatMap(({ productId }) => productId ?? []);
  const products = await stores.product.byIds(queries, userId, productIds);
  const mapped = await stores.mapping.where(queries, userId, eq(mappings.contactId, contactId));
  return [
    ...products.map(({ record, version }) => ({ type: 'product' as const, record, version })),
    ...mapped.map(({ record, version }) => ({ type: 'mapping' as const, record, version })),
  ];
}
