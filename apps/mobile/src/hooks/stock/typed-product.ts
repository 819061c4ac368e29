import { MAX_QUANTITY } from '@jorakhata/domain/money/quantity';
import type { TypedProduct } from '@jorakhata/domain/stock/forms';
import { costOf, type StockLevel } from '@jorakhata/domain/stock/level';
import type { Product } from '@jorakhata/domain/stock/product';
import { DEFAULT_UNIT } from '@jorakhata/domain/stock/units';
import type { Format } from '@/language/format';

export function asTyped(
  format: Format,
  product: Partial<Product>,
  level: StockLevel,
): TypedProduct {
  // Purchases can add up to more than may be typed, which must not stop other edits.
  const showsStock = level.isTracked && Math.abs(level.stockQty) <= MAX_QUANTITY;
  return {
    name: product.name ?? '',
    salePricePaisa: format.moneyAsTyped(product.salePricePaisa),
    unitCostPaisa: format.moneyAsTyped(costOf(level)),
    unit: product.unit ?? DEFAULT_UNIT,
    qty: showsStock ? format.quantity(level.stockQty) : '',
    lowStockAt: product.lowStockAt === undefined ? '' : format.quantity(product.lowStockAt),
    barcodes: product.barcodes?.length ? product.barcodes : [''],
    packs: product.packs ?? [],
    category: product.category ?? '',
    photoId: product.photoId ?? '',
    wholesalePricePaisa: format.moneyAsTyped(product.wholesalePricePaisa),
    published: product.published ?? false,
  };
}
