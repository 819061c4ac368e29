import { MAX_BARCODES, type Product } from '@jorakhata/domain/stock/product';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { type Action, runAction } from '../../action';
import type { ShopSession } from '../../shop-session';
import type { ProductMatch } from './product-codes';

/** Adds a code to a product or one of its packs, and gives them back as they then are. */
export async function addCode(
  action: Action,
  target: ProductMatch,
  code: string,
): Promise<ProductMatch> {
  const { product, pack } = await current(action, target);
  const barcodes = [...new Set([...(pack ?? product).barcodes, code])];
  if (barcodes.length > MAX_BARCODES) throw new Refusal('limitReached', 'Too many barcodes');

  const change: Partial<Product> = pack
    ? { packs: product.packs.map((each) => (each === pack ? { ...pack, barcodes } : each)) }
    : { barcodes };
  await action.save('product', { ...product, ...change });
  return current(action, target);
}

export function assignCode(
  shop: ShopSession,
  target: ProductMatch,
  code: string,
): Promise<ProductMatch> {
  return runAction(shop, (action) => addCode(action, target, code));
}

/** Puts an archived product, whose code was just scanned, back on sale. */
export function bringBack(shop: ShopSession, target: ProductMatch): Promise<ProductMatch> {
  return runAction(shop, async (action) => {
    const { product } = await current(action, target);
    await action.save('product', { ...product, archived: false });
    return current(action, target);
  });
}

/** Another phone may have changed the product since it was picked. */
async function current(action: Action, picked: ProductMatch): Promise<ProductMatch> {
  const product = await action.transaction.get('product', picked.product.id);
  const pack = product?.packs.find(({ name }) => name === picked.pack?.name);
  if (!product || (picked.pack && !pack)) throw new Refusal('notFound', 'No such product or pack');
  return { product, pack };
}
