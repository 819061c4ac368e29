import type { Quantity } from '@jorakhata/domain/money/quantity';
import { inPacks } from '@jorakhata/domain/stock/packs';
import type { Pack, Product } from '@jorakhata/domain/stock/product';
import type { TFunction } from 'i18next';
import type { Format } from '@/language/format';

/** "3 sacks + 20 kg", or nothing when the quantity fills no pack. */
export function packedText(format: Format, product: Product, qty: Quantity): string | undefined {
  const packed = inPacks(product, qty);
  if (!packed) return undefined;
  const packs = format.quantity(packed.packQty, packed.pack.name);
  return packed.looseQty ? `${packs} + ${format.quantity(packed.looseQty, product.unit)}` : packs;
}

/** "1 sack = 50 kg" */
export function packText(
  t: TFunction,
  format: Format,
  { name, factor }: Pick<Pack, 'name' | 'factor'>,
  unit: string,
): string {
  return t('stock.pack.of', { pack: format.unit(name), holds: format.quantity(factor, unit) });
}

/** "+50 kg" or "−2 kg" */
export function signedQuantityText(format: Format, qty: Quantity, unit: string): string {
  return (qty > 0 ? '+' : '') + format.quantity(qty, unit);
}

/** "2 kg short" or "2 kg extra" */
export function differenceText(t: TFunction, format: Format, qty: Quantity, unit: string): string {
  return t(qty < 0 ? 'stock.count.short' : 'stock.count.over', {
    qty: format.quantity(Math.abs(qty), unit),
  });
}
