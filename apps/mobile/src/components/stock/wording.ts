import { type Day, daysBetween } from '@jorakhata/domain/calendar';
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

/** In packs where it fills one, and otherwise in the product's own unit. */
export function stockText(format: Format, product: Product, qty: Quantity): string {
  return packedText(format, product, qty) ?? format.quantity(qty, product.unit);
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

/** "Expired yesterday", "Last day" or "2 days left" */
export function expiryText(t: TFunction, format: Format, expiresOn: Day, today: Day): string {
  const count = daysBetween(today, expiresOn);
  if (count > 0) return t('stock.expiry.daysLeft', { count });
  if (count === 0) return t('stock.expiry.lastDay');
  if (count === -1) return t('stock.expiry.expiredYesterday');
  return t('stock.expiry.expiredOn', { day: format.day(expiresOn, today) });
}

/** "Good until 20 Jan 2027", or nothing for undated goods. */
export function goodUntilText(
  t: TFunction,
  format: Format,
  { expiresOn }: { expiresOn?: Day },
): string | undefined {
  return expiresOn && t('stock.expiry.until', { day: format.date(expiresOn, 'd MMM y') });
}
