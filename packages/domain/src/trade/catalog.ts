import { z } from 'zod';
import { measuresOf } from '../counter/line';
import { type Buyer, priceFor } from '../counter/pricing';
import { id, instant, label, name, paisa, positiveQuantity, text } from '../fields/stored';
import type { Paisa } from '../money/amount';
import { scale } from '../money/arithmetic';
import type { Quantity } from '../money/quantity';
import type { Product } from '../stock/product';
import { MAX_EDITION_LENGTH } from './catalog-edition';
import { itemKeyOf } from './mapping';

/** One way to buy a product: by its base unit, or by one of its packs. */
const catalogOfferSchema = z.object({
  itemKey: name,
  unit: label,
  factor: positiveQuantity,
  pricePaisa: paisa,
  barcodes: z.array(label),
});

const catalogItemSchema = z.object({
  productId: id,
  name,
  category: label.optional(),
  baseUnit: label,
  offers: z.array(catalogOfferSchema),
});

export const catalogSchema = z.object({
  items: z.array(catalogItemSchema),
  /** Differs whenever the items do. */
  edition: text(MAX_EDITION_LENGTH),
  fetchedAt: instant,
});

/** A phone sends the edition that it has cached, and gets only the items of the buckets that differ. */
export const catalogQuerySchema = catalogSchema.pick({ edition: true }).partial();
export const catalogReplySchema = catalogSchema.partial({ items: true });

export type CatalogOffer = z.infer<typeof catalogOfferSchema>;
export type CatalogItem = z.infer<typeof catalogItemSchema>;
export type Catalog = z.infer<typeof catalogSchema>;
export type CatalogQuery = z.infer<typeof catalogQuerySchema>;
export type CatalogReply = z.infer<typeof catalogReplySchema>;

/** An offer, with all that a line of an order says of it. */
export interface CatalogListing {
  itemKey: string;
  name: string;
  unit: string;
  baseUnit: string;
  factor: Quantity;
  /** The base unit's barcode. */
  barcode?: string;
  unitPricePaisa: Paisa;
}

/** All that one buyer sees of a supplier's products. */
export function catalogOf(products: readonly Product[], buyer: Buyer): CatalogItem[] {
  return products
    .filter((product) => product.published && !product.archived)
    .map((product) => ({
      productId: product.id,
      name: product.name,
      category: product.category,
      baseUnit: product.unit,
      offers: offersOf(product, buyer),
    }))
    .filter(({ offers }) => offers.length > 0);
}

/** A product's units, at one buyer's prices. Unpriced units are left out. */
export function offersOf(product: Product, buyer: Buyer): CatalogOffer[] {
  return measuresOf(product)
    .filter(
      (pack, index, all) =>
        all.findIndex((each) => each.name === pack.name && each.factor === pack.factor) === index,
    )
    .map((pack) => ({
      itemKey: itemKeyOf(product.id, pack.name, pack.factor),
      unit: pack.name,
      factor: pack.factor,
      pricePaisa: priceFor(buyer, product.id, pack),
      barcodes: pack.barcodes,
    }))
    .filter(({ pricePaisa }) => pricePaisa > 0);
}

/** The supplier's price for a unit that holds `factor` base units. */
export function askingPrice(product: Product, buyer: Buyer, factor: Quantity): Paisa | undefined {
  const offers = offersOf(product, buyer);
  const offer = offers.find((each) => each.factor === factor) ?? offers[0];
  return offer && scale(offer.pricePaisa, factor, offer.factor);
}

function listingOf(item: CatalogItem, offer: CatalogOffer): CatalogListing {
  const { itemKey, unit, factor, pricePaisa } = offer;
  const { baseUnit } = item;
  const barcode = item.offers.find((each) => each.unit === baseUnit)?.barcodes[0];
  return { itemKey, name: item.name, unit, baseUnit, factor, barcode, unitPricePaisa: pricePaisa };
}

export function listingsOf(items: readonly CatalogItem[]): Map<string, CatalogListing> {
  const listings = new Map<string, CatalogListing>();
  for (const item of items) {
    for (const offer of item.offers) listings.set(offer.itemKey, listingOf(item, offer));
  }
  return listings;
}
