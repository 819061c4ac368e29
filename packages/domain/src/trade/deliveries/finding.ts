import type { Bill } from '../../documents/bill';
import { DELIVERY_KINDS } from '../../documents/order';
import { compareText } from '../../text/order';
import type { LineMatch } from '../answers';
import type { ProductsAndMappings } from '../matches';
import type { Proposal } from '../proposal';
import { matchedLinesLeft, type OpenOrders } from './left';
import type { OrderProgress } from './progress';

type Goods = Pick<Bill, 'kind' | 'contactId' | 'date'> & {
  items: readonly { productId?: string }[];
};

type Books = ProductsAndMappings & { openOrders: OpenOrders };

/** Open orders, the one that is due first at the top. */
export function inDueOrder(open: OpenOrders): OrderProgress[] {
  return [...open.values()].sort(
    ({ order: a }, { order: b }) => compareText(a.dueOn, b.dueOn) || compareText(a.id, b.id),
  );
}

/** The contact's open orders that wait for some of a bill's goods. */
export function ordersAwaiting(books: Books, bill: Goods): OrderProgress[] {
  return inDueOrder(books.openOrders).filter((progress) => {
    const { kind, contactId, date } = progress.order;
    if (contactId !== bill.contactId || DELIVERY_KINDS[kind] !== bill.kind) return false;
    const left = new Set(matchedLinesLeft(progress, books).map(({ productId }) => productId));
    return date <= bill.date && bill.items.some(({ productId = '' }) => left.has(productId));
  });
}

/** The order that a partner's bill names, or else a private one of its goods, which they cannot name. */
export function orderDeliveredBy(
  books: Books,
  { terms, contactId }: Proposal,
  matches: readonly LineMatch[],
): OrderProgress | undefined {
  if (terms.kind !== 'sale' && terms.kind !== 'purchase') return undefined;
  const kind = terms.kind === 'sale' ? 'purchase' : 'sale';
  return (
    books.openOrders.get(terms.orderId ?? '') ??
    ordersAwaiting(books, { kind, contactId, date: terms.date, items: matches }).find(
      ({ order }) => order.promisedInLinkId === undefined,
    )
  );
}
