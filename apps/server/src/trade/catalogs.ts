import { buyerOf } from '@jorakhata/domain/counter/pricing';
import {
  type CatalogItem,
  catalogOf,
  type CatalogQuery,
  type CatalogReply,
} from '@jorakhata/domain/trade/catalog';
import { editionOf, inIdOrder, isChanged } from '@jorakhata/domain/trade/catalog-edition';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { hash } from 'node:crypto';
import type { UserContact } from '../books/party-documents';
import { products } from '../books/records.table';
import { stores } from '../books/stores';
import { isAnyOf } from '../database/columns';
import { Database, type Queries } from '../database/database';
import { ServerEnvironment } from '../environment';
import { requirePairing } from './link.store';

@Injectable()
export class Catalogs {
  constructor(
    private readonly database: Database,
    private readonly environment: ServerEnvironment,
  ) {}

  ofPartner(userId: string, linkId: string, cached: CatalogQuery): Promise<CatalogReply> {
    return this.database.snapshot(async (queries) => {
      const { partner } = await requirePairing(queries, userId, linkId);
      const items = inIdOrder(await publishedItems(queries, partner));
      const edition = editionOf(items, (text) => hash('sha256', text, 'base64url'));
      return {
        edition,
        fetchedAt: this.environment.now(),
        items:
          edition === cached.edition
            ? undefined
            : items.filter((item) => isChanged(item, edition, cached.edition)),
      };
    });
  }
}

/** A supplier's catalogue for one contact, or just these products of it. Empty while not published. */
export async function publishedItems(
  queries: Queries,
  { userId: supplierId, contactId }: UserContact,
  productIds?: readonly string[],
): Promise<CatalogItem[]> {
  const profile = await stores.profile.find(queries, supplierId, supplierId);
  if (!profile?.catalogPublished) return [];
  const wanted = and(eq(products.published, true), productIds && isAnyOf(products.id, productIds));
  const stored = await stores.product.where(queries, supplierId, wanted);
  const contact = await stores.contact.find(queries, supplierId, contactId);
  return catalogOf(
    stored.map(({ record }) => record),
    buyerOf(contact, { isLinked: true }),
  );
}
