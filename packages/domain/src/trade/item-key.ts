import type { Quantity } from '../money/quantity';

/**
 * Names one product in one unit to a partner, who maps it to a product of their own. A pack that
 * changes size is another item, so no old mapping, cart line or price can be taken for it.
 */
export function itemKeyOf(productId: string, unit: string, factor: Quantity): string {
  return `${productId}/${factor}/${unit}`;
}

export function parseItemKey(itemKey: string): { productId: string; factor?: Quantity } {
  const [productId = '', factor = ''] = itemKey.split('/');
  return { productId, factor: /^[1-9]\d{0,8}$/.test(factor) ? Number(factor) : undefined };
}
