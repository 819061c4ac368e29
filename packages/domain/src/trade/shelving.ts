import type { Instant } from '../calendar';
import { MAX_PAISA } from '../money/amount';
import { scale } from '../money/arithmetic';
import { ONE } from '../money/quantity';
import type { Product } from '../stock/product';
import type { TradeLine } from './terms';

/** The product that an unmatched line makes for its buyer, priced at cost until they price it. */
export function productFromLine(line: TradeLine, id: string, updatedAt: Instant): Product {
  const { name, unit, baseUnit = unit, factor = ONE, unitPricePaisa, barcode } = line;
  const isPack = unit !== baseUnit;
  return {
    id,
    updatedAt,
    name,
    unit: baseUnit,
    salePricePaisa: Math.min(scale(unitPricePaisa, ONE, factor), MAX_PAISA),
    barcodes: barcode === undefined ? [] : [barcode],
    packs: isPack ? [{ name: unit, factor, pricePaisa: unitPricePaisa, barcodes: [] }] : [],
    published: false,
    archived: false,
  };
}

/** Whether a product is the one that this line made, and its owner has not named or priced it since. */
export function isAsMade(product: Product, line: TradeLine): boolean {
  const made = productFromLine(line, product.id, product.updatedAt);
  const fields = ['name', 'unit', 'salePricePaisa', 'published', 'archived'] as const;
  return fields.every((field) => product[field] === made[field]);
}
