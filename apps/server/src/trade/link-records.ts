import { itemsOf } from '@jorakhata/domain/documents/document';
import type { PullReply } from '@jorakhata/domain/sync/protocol';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { and, eq, gt } from 'drizzle-orm';
import { isInLedgerOf } from '../books/dealings';
import { documents } from '../books/documents.table';
import { isWithin } from '../books/feed';
import { headOf } from '../books/head';
import { asChanges } from '../books/owned-store';
import { mappings } from '../books/records.table';
import { stores } from '../books/stores';
import type { Queries } from '../database/database';
import { linkFeed } from './link.feed';
import { requireLink } from './link.store';
import { proposalFeed } from './proposal.store';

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
  // An accept can make products and mappings, which a phone that missed it lacks too.
  const items = stored.flatMap(({ record }) => itemsOf(record));
  const productIds = items.flatMap(({ productId }) => productId ?? []);
  const products = await stores.product.byIds(queries, userId, productIds);
  const mapped = await stores.mapping.where(queries, userId, eq(mappings.contactId, contactId));
  const proposals = await proposalFeed(queries, userId, span);
  const links = await linkFeed(queries, userId, span);
  const changes = [
    ...asChanges('product', products),
    ...asChanges('mapping', mapped),
    ...asChanges('document', stored),
    ...proposals.filter(({ record }) => record.linkId === link.id),
    ...links.filter(({ record }) => record.id === link.id),
  ];
  return { changes, cursor: span.until, head };
}
