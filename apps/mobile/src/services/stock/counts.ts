import type { Day } from '@jorakhata/domain/calendar';
import { MAX_ITEMS } from '@jorakhata/domain/documents/base';
import type { CountItem, WriteOff } from '@jorakhata/domain/documents/stock';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import { type Action, runAction } from '../action';
import type { ShopSession } from '../shop-session';

/** Saves the items that set a quantity, a cost or a date, in as few documents as possible. */
export async function saveCounts(action: Action, given: readonly CountItem[]): Promise<void> {
  const { clock } = action.shop;
  const all = given.filter(
    (item) => (item.qty ?? item.unitCostPaisa ?? item.expiresOn) !== undefined,
  );
  for (let start = 0; start < all.length; start += MAX_ITEMS) {
    const items = all.slice(start, start + MAX_ITEMS);
    await action.saveDocument({ kind: 'count', id: clock.newId(), date: clock.today(), items });
  }
}

export function countProduct(
  shop: ShopSession,
  productId: string,
  qty: Quantity,
  expiresOn?: Day,
): Promise<void> {
  return runAction(shop, (action) => saveCounts(action, [{ productId, qty, expiresOn }]));
}

/** Takes unsold goods out of stock, as a loss at their cost. */
export function writeOff(
  shop: ShopSession,
  productId: string,
  qty: Quantity,
  reason: WriteOff['reason'],
): Promise<void> {
  return writeOffSeveral(shop, [{ productId, qty }], reason);
}

export function writeOffSeveral(
  shop: ShopSession,
  items: WriteOff['items'],
  reason: WriteOff['reason'],
): Promise<void> {
  const { clock } = shop;
  return runAction(shop, (action) =>
    action.saveDocument({
      kind: 'writeOff',
      id: clock.newId(),
      date: clock.today(),
      reason,
      items,
    }),
  );
}
