import { awaitsPartner, isInEffect } from '../documents/base';
import type { Bill, BillItem } from '../documents/bill';
import {
  type GoodsReturn,
  type LinePortion,
  portionOf,
  returnablePortions,
  type ReturnItem,
} from '../documents/goods-return';
import type { Paisa } from '../money/amount';
import { scale, sumOf } from '../money/arithmetic';
import type { Quantity } from '../money/quantity';
import type { Product } from '../stock/product';
import { Refusal } from '../sync/refusal';
import { isAsBilled } from '../trade/corrections';
import { refundOf } from './refund';

/** A line of a bill of which something can still go back. */
export interface ReturnableLine {
  itemIndex: number;
  item: BillItem;
  /** The base unit, which `left` is in. */
  unit: string;
  left: LinePortion;
}

export function returnableLines(
  bill: Bill,
  returns: readonly GoodsReturn[],
  products: ReadonlyMap<string, Product>,
): ReturnableLine[] {
  if (!isInEffect(bill)) return [];
  const taken = returns.map((each) => atPresentPrices(each, bill));
  return returnablePortions(bill, taken).flatMap((left, itemIndex) => {
    const item = bill.items[itemIndex];
    if (!item || left.qty <= 0) return [];
    return { itemIndex, item, unit: products.get(item.productId ?? '')?.unit ?? item.unit, left };
  });
}

/** A return that has waited since before its bill was corrected still has the old prices. */
function atPresentPrices(goodsReturn: GoodsReturn, bill: Bill): GoodsReturn {
  if (!bill.correctedById || !awaitsPartner(goodsReturn) || isAsBilled(goodsReturn, bill))
    return goodsReturn;
  const wholeLines = returnablePortions(bill, []);
  const items = goodsReturn.items.flatMap((item) => {
    const whole = wholeLines[item.itemIndex];
    return whole?.qty ? { ...item, ...portionOf(whole, item.qty) } : [];
  });
  return { ...goodsReturn, items };
}

export function returnOfQty(
  { itemIndex, item, unit, left }: ReturnableLine,
  qty: Quantity,
  reason: ReturnItem['reason'] = 'returned',
): ReturnItem {
  const { productId, name } = item;
  return { itemIndex, productId, name, unit, reason, ...portionOf(left, qty) };
}

/** Returns part of an amount-only line. Its quantity reaches zero only when its money does. */
export function returnOfAmount(
  line: ReturnableLine,
  totalPaisa: Paisa,
  reason?: ReturnItem['reason'],
): ReturnItem {
  const { left } = line;
  if (totalPaisa === left.totalPaisa) return returnOfQty(line, left.qty, reason);
  const share = Math.min(scale(left.qty, totalPaisa, left.totalPaisa), left.qty - 1);
  return { ...returnOfQty(line, Math.max(share, 1), reason), totalPaisa };
}

export type ReturnContent = Omit<
  GoodsReturn,
  'id' | 'date' | 'updatedAt' | 'occurredAt' | 'deleted'
>;

/** On credit, the refund comes off the balance and no money moves. */
export function returnContentOf(
  bill: Bill,
  lines: readonly ReturnableLine[],
  { items, mode, offDuesPaisa }: Pick<GoodsReturn, 'items' | 'mode'> & { offDuesPaisa?: Paisa },
): ReturnContent {
  const leftOf = new Map(lines.map(({ itemIndex, left }) => [itemIndex, left]));
  for (const { itemIndex, qty, totalPaisa } of items) {
    const left = leftOf.get(itemIndex);
    if (!left || qty > left.qty || totalPaisa > left.totalPaisa) {
      throw new Refusal('overReturned', 'More than is left of the line');
    }
  }
  const totalPaisa = sumOf(items, (item) => item.totalPaisa);
  return {
    kind: `${bill.kind}Return`,
    correctsId: bill.id,
    contactId: bill.contactId,
    deliveredAt: bill.occurredAt,
    items: [...items].sort((a, b) => a.itemIndex - b.itemIndex),
    totalPaisa,
    ...refundOf(totalPaisa, mode, offDuesPaisa),
  };
}
