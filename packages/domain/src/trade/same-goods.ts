import { isAmountOnly } from '../counter/line';
import { baseQtyOf, type Bill, type BillItem } from '../documents/bill';
import type { Paisa } from '../money/amount';
import type { Quantity } from '../money/quantity';
import { ratioIn } from '../stock/unit-ratio';
import { matchKey } from '../text/search';

/** One kind of goods, with the lines that each of two bills has for it. */
interface GoodsOnBoth {
  name: string;
  own: BillItem[];
  theirs: BillItem[];
  /** By how much the user's lines exceed the partner's. */
  gapQty: Quantity;
  gapPaisa: Paisa;
}

/** Where units cannot be related, lines this near in price are taken to hold the same quantity. */
export const PRICE_TOLERANCE = 0.1;

/** Pairs the lines of two bills in one side's books, by product or else by name. */
export function goodsOnBoth(own: Bill, theirs: Bill): GoodsOnBoth[] {
  const byProduct = new Map(own.items.map((item) => [item.productId, item]));
  const byName = new Map(own.items.map((item) => [matchKey(item.name), item]));
  const goods = new Map<string, GoodsOnBoth>();

  function add(side: 'own' | 'theirs', item: BillItem, like: BillItem, qty: Quantity): void {
    const key = like.productId ?? matchKey(like.name);
    const found = goods.get(key) ?? {
      name: like.name,
      own: [],
      theirs: [],
      gapQty: 0,
      gapPaisa: 0,
    };
    const sign = side === 'own' ? 1 : -1;
    found[side].push(item);
    found.gapQty += sign * qty;
    found.gapPaisa += sign * item.totalPaisa;
    goods.set(key, found);
  }

  for (const item of own.items) add('own', item, item, baseQtyOf(item));
  for (const item of theirs.items) {
    const isMatched = item.productId !== undefined && byProduct.has(item.productId);
    const namesake = isMatched ? undefined : byName.get(matchKey(item.name));
    add('theirs', item, namesake ?? item, namesake ? qtyAs(namesake, item) : baseQtyOf(item));
  }
  return [...goods.values()];
}

/** A line's quantity in the base units of the user's own line of that name. */
function qtyAs(own: BillItem, item: BillItem): Quantity {
  if (item.unit === own.unit) return baseQtyOf({ ...item, ...ratioIn(own) });
  const isNear = Math.abs(item.totalPaisa - own.totalPaisa) <= own.totalPaisa * PRICE_TOLERANCE;
  return baseQtyOf(isNear ? own : item);
}

export function namesGoods({ items }: Bill): boolean {
  return !items.every(isAmountOnly);
}

export function haveSameGoods(own: Bill, theirs: Bill): boolean {
  return namesGoods(own) && goodsOnBoth(own, theirs).every(({ gapQty }) => gapQty === 0);
}
