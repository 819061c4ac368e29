import type { Day } from '@jorakhata/domain/calendar';
import { MAX_ITEMS } from '@jorakhata/domain/documents/base';
import type { CountItem, WriteOff } from '@jorakhata/domain/documents/stock';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { type Action, type DocumentInput, runAction } from '../action';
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

/** Changes the date of part of a product's stock, and counts nothing. */
export function changeExpiryDate(
  shop: ShopSession,
  change: Required<Pick<CountItem, 'productId' | 'replacesDate' | 'expiresOn'>>,
): Promise<void> {
  return runAction(shop, (action) => saveCounts(action, [change]));
}

export interface CountLine {
  documentId: string;
  productId: string;
}

/** Puts right a figure that was mistyped in a saved count. */
export async function correctCount(
  action: Action,
  { documentId, productId }: CountLine,
  right: Pick<CountItem, 'qty' | 'unitCostPaisa'>,
): Promise<void> {
  const count = await action.transaction.get('document', documentId);
  if (count?.kind !== 'count') throw new Refusal('notFound', 'No such count');
  const items = count.items.map((item) =>
    item.productId === productId ? { ...item, ...right } : item,
  );
  await action.saveDocument({ ...count, items });
}

export function correctCountedQty(
  shop: ShopSession,
  line: CountLine,
  qty: Quantity,
): Promise<void> {
  return runAction(shop, (action) => correctCount(action, line, { qty }));
}

type When = Pick<DocumentInput, 'date' | 'timedAt'>;

/** Takes unsold goods out of stock, as a loss at their cost. */
export function writeOff(
  shop: ShopSession,
  productId: string,
  qty: Quantity,
  reason: WriteOff['reason'],
  when?: When,
): Promise<void> {
  return writeOffSeveral(shop, [{ productId, qty }], reason, when);
}

export function writeOffSeveral(
  shop: ShopSession,
  items: WriteOff['items'],
  reason: WriteOff['reason'],
  { date, timedAt }: When = { date: shop.clock.today() },
): Promise<void> {
  return runAction(shop, (action) =>
    action.saveDocument({ kind: 'writeOff', id: shop.clock.newId(), date, timedAt, reason, items }),
  );
}
