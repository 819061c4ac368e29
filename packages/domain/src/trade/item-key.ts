/** Names one product in one unit to a partner, who maps it to a product of their own. */
export function itemKeyOf(productId: string, unit: string): string {
  return `${productId}/${unit}`;
}

export function parseItemKey(itemKey: string): { productId: string; unit: string } {
  const [productId = '', ...unit] = itemKey.split('/');
  return { productId, unit: unit.join('/') };
}
