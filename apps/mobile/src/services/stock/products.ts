import { type SalePrice, withSalePrices } from '@jorakhata/domain/counter/cost-change';
import type { CountItem } from '@jorakhata/domain/documents/stock';
import { hasMoved } from '@jorakhata/domain/stock/level';
import { packsAtPrice } from '@jorakhata/domain/stock/packs';
import type { Product } from '@jorakhata/domain/stock/product';
import { DEFAULT_UNIT } from '@jorakhata/domain/stock/units';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { levelOf } from '@/database/selectors';
import { type Action, runAction } from '../action';
import type { ShopSession } from '../shop-session';
import { saveCounts } from './counts';

type Details = Partial<Omit<Product, 'id' | 'updatedAt'>>;

/** The stock and the cost to set. What is left out stays as the moves make it. */
type Counted = Pick<CountItem, 'qty' | 'unitCostPaisa'>;

export function addProduct(
  shop: ShopSession,
  details: Details & Pick<Product, 'name' | 'salePricePaisa'>,
  counted: Counted = {},
): Promise<Product> {
  return runAction(shop, async (action) => {
    const product: Product = {
      unit: DEFAULT_UNIT,
      barcodes: [],
      packs: [],
      published: false,
      archived: false,
      ...details,
      id: shop.clock.newId(),
      updatedAt: shop.clock.now(),
    };
    await action.save('product', product);
    await saveCounts(action, [{ productId: product.id, ...counted }]);
    return product;
  });
}

/** The record is written only if it differs, so a count alone never contests another phone's edit. */
export function changeProduct(
  shop: ShopSession,
  productId: string,
  change: Details,
  counted: Counted = {},
): Promise<void> {
  return runAction(shop, async (action) => {
    if (Object.keys(change).length > 0) await saveChange(action, productId, change);
    await saveCounts(action, [{ productId, ...counted }]);
  });
}

export function changeSalePrices(
  shop: ShopSession,
  productId: string,
  prices: readonly SalePrice[],
): Promise<void> {
  return runAction(shop, (action) =>
    action.save('product', withSalePrices(heldProduct(action, productId), prices)),
  );
}

function saveChange(action: Action, productId: string, change: Details): Promise<void> {
  const held = heldProduct(action, productId);
  const product = { ...held, packs: packsAtPrice(held, change.salePricePaisa), ...change };
  if (product.unit !== held.unit && hasMoved(levelOf(action.state, productId))) {
    throw new Refusal('inUse', 'The unit is fixed once stock has moved');
  }
  return action.save('product', product);
}

function heldProduct({ state }: Action, productId: string): Product {
  const held = state.product.get(productId);
  if (!held) throw new Refusal('missingProduct', 'No such product');
  return held;
}
