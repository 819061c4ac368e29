import { type SalePrice, withSalePrices } from '@jorakhata/domain/counter/cost-change';
import type { CountItem } from '@jorakhata/domain/documents/stock';
import { hasMoved } from '@jorakhata/domain/stock/level';
import { packsAtPrice } from '@jorakhata/domain/stock/packs';
import { formerNamesAfter, type Product } from '@jorakhata/domain/stock/product';
import { countsStock } from '@jorakhata/domain/stock/run-summary';
import { DEFAULT_UNIT } from '@jorakhata/domain/stock/units';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { movesOf } from '@/database/history';
import { levelOf } from '@/database/selectors';
import { type Action, runAction } from '../action';
import type { ShopSession } from '../shop-session';
import { correctCount, type CountLine, saveCounts } from './counts';
import { correctTypedCost } from './typed-costs';

type Details = Partial<Omit<Product, 'id' | 'updatedAt'>>;

/** The stock, its cost and its date to set. One that is left out is unchanged. */
type Counted = Pick<CountItem, 'qty' | 'unitCostPaisa' | 'expiresOn'>;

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

/**
 * Saves the product only if `change` has fields, so a count cannot conflict with another phone's
 * edit. A new cost applies from now on, unless `wasCostWrong`: then it replaces the one last typed.
 */
export function changeProduct(
  shop: ShopSession,
  productId: string,
  change: Details,
  { wasCostWrong, ...counted }: Counted & { wasCostWrong?: boolean } = {},
  opened?: Product,
): Promise<void> {
  return runAction(shop, async (action) => {
    if (opened) requireUnitOf(action, opened);
    if (Object.keys(change).length > 0) await saveChange(action, productId, change, opened);
    const item: CountItem = { productId, ...counted };
    if (wasCostWrong && item.unitCostPaisa !== undefined) {
      await correctTypedCost(action, productId, item.unitCostPaisa);
      delete item.unitCostPaisa;
    }
    const slip = opened && item.qty !== undefined && (await freshCountOf(shop, productId));
    if (slip) {
      await correctCount(action, slip, { qty: item.qty });
      delete item.qty;
    }
    await saveCounts(action, [item]);
  });
}

/** Today's count, if nothing has moved since. A figure typed over it mends a slip, and is no loss. */
async function freshCountOf(
  { books, clock }: ShopSession,
  productId: string,
): Promise<CountLine | undefined> {
  const [last] = await movesOf(books, productId, { limit: 1 });
  return last?.date === clock.today() && countsStock(last.change) ? last : undefined;
}

/** Saves changes to several products together. `opened` is the copy that each was typed over. */
export function changeProducts(
  shop: ShopSession,
  edits: readonly { opened: Product; change: Details }[],
): Promise<void> {
  return runAction(shop, async (action) => {
    for (const { opened, change } of edits) {
      requireUnitOf(action, opened);
      await saveChange(action, opened.id, change, opened);
    }
  });
}

export function changeSalePrices(
  shop: ShopSession,
  productId: string,
  prices: readonly SalePrice[],
): Promise<void> {
  return runAction(shop, (action) =>
    action.save('product', withSalePrices(requireProduct(action, productId), prices)),
  );
}

function saveChange(
  action: Action,
  productId: string,
  change: Details,
  opened?: Product,
): Promise<void> {
  const stored = opened ?? requireProduct(action, productId);
  const product = {
    ...stored,
    packs: packsAtPrice(stored, change.salePricePaisa),
    formerNames: formerNamesAfter(stored, change.name),
    ...change,
  };
  if (product.unit !== stored.unit && hasMoved(levelOf(action.state, productId))) {
    throw new Refusal('inUse', 'The unit is fixed once stock has moved');
  }
  return action.save('product', product, { opened });
}

function requireProduct({ state }: Action, productId: string): Product {
  const stored = state.product.get(productId);
  if (!stored) throw new Refusal('missingProduct', 'No such product');
  return stored;
}

function requireUnitOf(action: Action, opened: Product): void {
  if (opened.unit !== requireProduct(action, opened.id).unit)
    throw new Refusal('otherUnit', 'The unit has changed since the form was opened');
}
