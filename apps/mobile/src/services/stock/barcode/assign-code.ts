import { inStoreCode } from '@jorakhata/domain/stock/barcode/in-store';
import { MAX_BARCODES, type Product } from '@jorakhata/domain/stock/product';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { type Action, runAction } from '../../action';
import { lastSerial, setLastSerial } from '../../serials';
import type { ShopSession } from '../../shop-session';
import { isCodeTaken, type ProductMatch } from './product-codes';

/** Adds a code to a product or one of its packs, and returns the updated match. */
export async function addCode(
  action: Action,
  target: ProductMatch,
  code: string,
): Promise<ProductMatch> {
  const { product, pack } = await reloadMatch(action, target);
  const barcodes = [...new Set([...(pack ?? product).barcodes, code])];
  if (barcodes.length > MAX_BARCODES) throw new Refusal('limitReached', 'Too many barcodes');

  const change: Partial<Product> = pack
    ? { packs: product.packs.map((each) => (each === pack ? { ...pack, barcodes } : each)) }
    : { barcodes };
  await action.save('product', { ...product, ...change });
  return reloadMatch(action, target);
}

export function assignCode(
  shop: ShopSession,
  target: ProductMatch,
  code: string,
): Promise<ProductMatch> {
  return runAction(shop, (action) => addCode(action, target, code));
}

/** Puts an archived product, whose code was just scanned, back on sale. */
export function unarchiveProduct(shop: ShopSession, target: ProductMatch): Promise<ProductMatch> {
  return runAction(shop, async (action) => {
    const { product } = await reloadMatch(action, target);
    await action.save('product', { ...product, archived: false });
    return reloadMatch(action, target);
  });
}

/** Reads the product again, since another phone may have changed it after it was picked. */
async function reloadMatch(action: Action, picked: ProductMatch): Promise<ProductMatch> {
  const product = await action.transaction.get('product', picked.product.id);
  const pack = product?.packs.find(({ name }) => name === picked.pack?.name);
  if (!product || (picked.pack && !pack)) throw new Refusal('notFound', 'No such product or pack');
  return { product, pack };
}

export async function takeInStoreCode(action: Action): Promise<string> {
  const { shop, transaction } = action;
  const last = await lastSerial(shop, transaction, 'inStoreSerial');
  // Restored books lack the codes given since their backup, so they go on from somewhere else.
  const serial = last.isConfirmed
    ? last.serial + 1
    : shop.device.randomBytes(3).reduce((sum, byte) => sum * 256 + byte, 0);
  setLastSerial(shop, transaction, 'inStoreSerial', { serial, isConfirmed: true });
  const code = inStoreCode(shop, serial);
  return isCodeTaken(action.state.product, code) ? takeInStoreCode(action) : code;
}

/** A code for goods that have none. This phone never issues it again, even if it goes unused. */
export function newInStoreCode(shop: ShopSession): Promise<string> {
  return runAction(shop, takeInStoreCode);
}
