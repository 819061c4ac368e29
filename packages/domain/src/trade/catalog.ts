import { z } from 'zod';
import { id, instant, label, name, paisa, positiveQuantity } from '../fields/stored';
import { ONE } from '../money/quantity';
import type { Product } from '../stock/product';
import { itemKeyOf } from './item-key';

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

export const catalogSchema = z.object({ items: z.array(catalogItemSchema), fetchedAt: instant });

export type CatalogOffer = z.infer<typeof catalogOfferSchema>;
export type CatalogItem = z.infer<typeof catalogItemSchema>;
export type Catalog = z.infer<typeof catalogSchema>;

/** All that buyers see of a supplier's products, at the wholesale price where there is one. */
export function catalogOf(products: readonly Product[]): CatalogItem[] {
  return products
    .filter((product) => product.published && !product.archived)
    .map((product) => {
      const single = {
        ...product,
        name: product.unit,
        factor: ONE,
        pricePaisa: product.salePricePaisa,
      };
      return {
        productId: product.id,
        name: product.name,
        category: product.category,
        baseUnit: product.unit,
        offers: [single, ...product.packs].map((pack) => ({
          itemKey: itemKeyOf(product.id, pack.name),
          unit: pack.name,
          factor: pack.factor,
          pricePaisa: pack.wholesalePricePaisa ?? pack.pricePaisa,
          barcodes: pack.barcodes,
        })),
      };
    });
}
