import { oncePerObject } from '../../collections';
import { withQty } from '../../counter/line';
import { baseQtyOf, type BillItem } from '../../documents/bill';
import { DELIVERY_KINDS } from '../../documents/order';
import type { Paisa } from '../../money/amount';
import { scale, sumOf } from '../../money/arithmetic';
import { ONE, type Quantity } from '../../money/quantity';
import type { Product } from '../../stock/product';
import { targetIn } from '../mapping';
import { ownGoodsOf, type ProductsAndMappings } from '../matches';
import { type OrderProgress, progressOf } from './progress';

export type OpenOrders = ReadonlyMap<string, OrderProgress>;
type Products = ReadonlyMap<string, Product>;

/** What is still to come, as the lines of a bill at the order's prices. */
export function linesLeft({ order, leftQtys }: OrderProgress, products: Products): BillItem[] {
  return order.items
    .map((item, index) => partOfLine(item, leftQtys[index] ?? 0, products))
    .filter(({ qty }) => qty > 0);
}

/** The same, with a partner's goods as they are matched now, which may not be as they were ordered. */
export function matchedLinesLeft(progress: OrderProgress, goods: ProductsAndMappings): BillItem[] {
  const own = ownGoodsOf(goods, progress.order.contactId);
  return linesLeft(progress, goods.product).map((line) => {
    const mapping = own.mappings.get(line.partnerItem ?? '');
    return mapping && !mapping.cleared ? { ...line, ...targetIn(mapping) } : line;
  });
}

/** What would still be to come if these goods were delivered. */
export function linesLeftAfter(
  progress: OrderProgress,
  items: BillItem[],
  products: Products,
): BillItem[] {
  const rest = { ...progress.order, items: linesLeft(progress, products) };
  const { id: orderId, contactId, kind } = rest;
  const bill = { kind: DELIVERY_KINDS[kind], orderId, contactId, items, deleted: false };
  return linesLeft(progressOf(rest, [{ bill, returns: [] }]), products);
}

/** Some base units of a line. Eight bottles are no exact part of a carton, so they go as bottles. */
export function partOfLine(item: BillItem, baseQty: Quantity, products: Products): BillItem {
  const wholeQty = baseQtyOf(item) || 1;
  const part = withQty(item, scale(item.qty, baseQty, wholeQty));
  const product = products.get(item.productId ?? '');
  if (!product || baseQtyOf(part) === baseQty) return part;
  return {
    productId: product.id,
    name: item.name,
    unit: product.unit,
    factor: ONE,
    qty: baseQty,
    unitPricePaisa: scale(item.totalPaisa, ONE, wholeQty),
    totalPaisa: scale(item.totalPaisa, baseQty, wholeQty),
  };
}

/** What is still to come of some orders, at their prices. */
export function valueLeft(orders: readonly OrderProgress[]): Paisa {
  const values = orders.flatMap(({ order, leftQtys }) =>
    order.items.map((item, index) =>
      scale(item.totalPaisa, leftQtys[index] ?? 0, baseQtyOf(item) || 1),
    ),
  );
  return sumOf(values, (valuePaisa) => valuePaisa);
}

/** The base units of each product that some orders still wait for. */
export function leftByProduct(orders: readonly OrderProgress[]): Map<string, Quantity> {
  const left = new Map<string, Quantity>();
  for (const { order, leftQtys } of orders) {
    for (const [index, { productId }] of order.items.entries()) {
      const qty = leftQtys[index];
      if (productId && qty) left.set(productId, (left.get(productId) ?? 0) + qty);
    }
  }
  return left;
}

/** The stock that buyers have been promised, by product. */
export const promisedStock = oncePerObject((open: OpenOrders): ReadonlyMap<string, Quantity> =>
  leftByProduct([...open.values()].filter(({ order }) => order.kind === 'saleOrder')),
);
