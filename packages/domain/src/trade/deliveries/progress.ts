import { groupBy } from '../../collections';
import { isUndone } from '../../documents/base';
import { baseQtyOf, type Bill, type BillItem } from '../../documents/bill';
import type { GoodsReturn } from '../../documents/goods-return';
import { DELIVERY_KINDS, type Order } from '../../documents/order';
import { sumOf } from '../../money/arithmetic';
import { ONE, type Quantity } from '../../money/quantity';
import { parseItemKey, targetIn } from '../mapping';

type DeliveredGoods = Pick<
  Bill,
  'kind' | 'contactId' | 'orderId' | 'items' | 'deleted' | 'reversedById'
>;

/** A bill that names an order, with the returns of that bill. */
export interface Delivery<Delivered = Bill> {
  bill: Delivered;
  returns: readonly GoodsReturn[];
}

export interface OrderProgress {
  order: Order;
  /** For each of the order's lines, the base units that are still to come. */
  leftQtys: Quantity[];
}

export function delivers(bill: DeliveredGoods, order: Order): boolean {
  const isWithContact = bill.contactId === order.contactId;
  return bill.orderId === order.id && bill.kind === DELIVERY_KINDS[order.kind] && isWithContact;
}

export function isOutstanding({ order, leftQtys }: OrderProgress): boolean {
  return !order.deleted && !order.isClosed && leftQtys.some((qty) => qty > 0);
}

/**
 * What an order's deliveries have left of it. Lines are paired by their goods, so this holds however
 * a bill is rewritten. Free goods and those reported short do not count as delivered.
 */
export function progressOf(
  order: Order,
  deliveries: readonly Delivery<DeliveredGoods>[],
): OrderProgress {
  const lines = asDelivered(order.items, deliveries).map((item) => ({ item, leftShare: 1 }));
  const linesFilledBy = lineFinder(lines);

  for (const { bill, returns } of deliveries) {
    if (isUndone(bill) || !delivers(bill, order)) continue;
    const reports = returns.filter((each) => !isUndone(each)).flatMap(({ items }) => items);
    const short = groupBy(reports, ({ reason, itemIndex }) => reason === 'short' && itemIndex);
    const isBuyersOwn =
      order.kind === 'purchaseOrder' &&
      order.promisedInLinkId !== undefined &&
      !bill.items.some(({ partnerItem }) => partnerItem);

    for (const [index, item] of bill.items.entries()) {
      const arrivedQty = baseQtyOf(item) - sumOf(short.get(index) ?? [], ({ qty }) => qty);
      let unplacedShare = Math.min(1, arrivedQty / (paidQtyOf(item) || 1));
      const fillings = linesFilledBy(item) ?? (isBuyersOwn ? filledByPrice(lines, item) : []);
      for (const { line, fills } of fillings) {
        const filled = Math.min(line.leftShare, unplacedShare * fills);
        line.leftShare -= filled;
        unplacedShare -= filled / fills;
      }
    }
  }
  const leftQtys = order.items.map((item, index) =>
    Math.round((lines[index]?.leftShare ?? 0) * paidQtyOf(item)),
  );
  return { order, leftQtys };
}

/** A partner's goods may be matched to a product only when the first of them arrive. */
function asDelivered(
  items: readonly BillItem[],
  deliveries: readonly Delivery<DeliveredGoods>[],
): BillItem[] {
  const delivered = deliveries.flatMap(({ bill }) => bill.items).filter(byPartnersGoods);
  const targets = new Map(delivered.map((item) => [item.partnerItem, targetIn(item)]));
  return items.map((item) =>
    item.partnerItem ? { ...item, ...targets.get(item.partnerItem) } : item,
  );
}

interface OrderLine {
  item: BillItem;
  leftShare: number;
}

/** An ordered line, and what share of it a delivered line would fill. */
interface Filling {
  line: OrderLine;
  fills: number;
}

/**
 * One way to compare lines: a key for a line's goods, and their amount in a unit that the key
 * fixes.
 */
type Reckoning = (item: BillItem) => { goods: string; amount: number } | undefined;

const byPartnersGoods: Reckoning = ({ partnerItem = '', unit, qty }) => {
  const { productId, factor, factorPer = ONE } = parseItemKey(partnerItem);
  // A line whose unit was changed keeps the key of the old one.
  if (!factor || !partnerItem.endsWith(`/${unit}`)) return undefined;
  return { goods: productId, amount: (qty * factor) / factorPer };
};

const byOwnProduct: Reckoning = (item) =>
  item.productId ? { goods: item.productId, amount: paidQtyOf(item) } : undefined;

const byName: Reckoning = ({ name, unit, qty }) => ({ goods: `${name}/${unit}`, amount: qty });

function paidQtyOf(item: BillItem): Quantity {
  return baseQtyOf({ ...item, freeQty: 0 });
}

/** Finds the ordered lines that hold a delivered line's goods, the one in its own unit first. */
function lineFinder(lines: readonly OrderLine[]): (item: BillItem) => Filling[] | undefined {
  const indexes = [byPartnersGoods, byOwnProduct, byName].map((reckon) => ({
    reckon,
    byGoods: groupBy(lines, ({ item }) => reckon(item)?.goods),
  }));
  return (item) => {
    const rank = ({ line }: Filling): number => Number(line.item.unit !== item.unit);
    for (const { reckon, byGoods } of indexes) {
      const { goods, amount } = reckon(item) ?? {};
      const found = amount && byGoods.get(goods);
      if (!found) continue;
      return found
        .map((line) => ({ line, fills: amount / (reckon(line.item)?.amount || 1) }))
        .sort((a, b) => rank(a) - rank(b));
    }
    return undefined;
  };
}

/** A buyer's own line may name a product that was never matched. Its total still tells the goods. */
function filledByPrice(lines: readonly OrderLine[], { totalPaisa }: BillItem): Filling[] {
  const [line, rival] = lines.filter(
    ({ item }) => totalPaisa <= item.totalPaisa && totalPaisa % item.unitPricePaisa === 0,
  );
  return line && !rival && totalPaisa > 0
    ? [{ line, fills: totalPaisa / line.item.totalPaisa }]
    : [];
}
