import { groupBy } from '@jorakhata/domain/collections';
import { isUndone } from '@jorakhata/domain/documents/base';
import { type Bill, type BillItem, billTotal } from '@jorakhata/domain/documents/bill';
import { DELIVERY_KINDS, type Order } from '@jorakhata/domain/documents/order';
import { NOTHING_PAID, type Payment } from '@jorakhata/domain/documents/payment';
import { creditDoubts, type Doubt } from '@jorakhata/domain/doubts';
import { waitingCredit } from '@jorakhata/domain/trade/credit-check';
import { linesLeft, valueLeft } from '@jorakhata/domain/trade/deliveries/left';
import type { OrderProgress } from '@jorakhata/domain/trade/deliveries/progress';
import { termsAskedFor } from '@jorakhata/domain/trade/edits';
import { editableLines, editsIn } from '@jorakhata/domain/trade/forms';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import type { Books } from '@/database/books';
import { balanceOf } from '@/database/selectors';
import { type DocumentInput, runAction } from '../../action';
import { UNNUMBERED } from '../../counter/receipt-numbers';
import type { ShopSession } from '../../shop-session';
import { acceptProposal } from '../answers';
import { requestChange } from '../edit-requests';
import { unarchiveProducts } from '../mappings';
import { ownItemsFor } from '../own-items';
import { allWaiting } from '../waiting';
import { type OrderWithDeliveries, readOrder } from './orders';

/** Goods as someone counted them: the lines that were expected, at 0 if missing, then any others. */
export interface CountedGoods {
  items: readonly BillItem[];
  payment: Payment;
}

/** A new bill for some of an order's goods, on credit. */
export function billFor(
  { clock }: ShopSession,
  { id: orderId, kind, contactId }: Pick<Order, 'id' | 'kind' | 'contactId'>,
  items: BillItem[],
): DocumentInput<Bill> {
  return {
    kind: DELIVERY_KINDS[kind],
    id: clock.newId(),
    orderId,
    contactId,
    date: clock.today(),
    receiptNo: UNNUMBERED,
    items,
    discountPaisa: 0,
    totalPaisa: billTotal({ items, discountPaisa: 0 }),
    ...NOTHING_PAID,
  };
}

/** The bill for a delivery, ready to save. A partner's goods first become the user's own products. */
export function prepareDelivery(
  shop: ShopSession,
  { order, partnerGoods }: OrderWithDeliveries,
  { items, payment }: CountedGoods,
): Promise<DocumentInput<Bill>> {
  const counted = items.filter(({ qty }) => qty > 0);
  const theirs = counted.flatMap(({ partnerItem, qty, unitPricePaisa, totalPaisa }) => {
    const goods = partnerGoods.get(partnerItem);
    return goods ? { ...goods, qty, unitPricePaisa, totalPaisa } : [];
  });
  const others = counted.filter(({ partnerItem }) => !partnerGoods.has(partnerItem));
  return runAction(shop, async (action) => {
    const matched = await ownItemsFor(action, order.contactId, theirs, { makesProducts: true });
    const bill = billFor(shop, order, [...matched, ...others]);
    if (bill.kind === 'purchase') await unarchiveProducts(action, bill.items);
    return { ...bill, ...payment };
  });
}

/** Whether a delivery has come in from another phone since the order was read. */
export async function hasDeliverySince(books: Books, read: OrderWithDeliveries): Promise<boolean> {
  const seenIds = new Set(read.deliveries.map(({ bill }) => bill.id));
  const { deliveries = [] } = (await readOrder(books, read.order.id)) ?? {};
  return deliveries.some(({ bill }) => !seenIds.has(bill.id) && !isUndone(bill));
}

/** The buyers whom these orders together would take past their credit limits. */
export async function doubtsAboutSending(
  books: Books,
  orders: readonly OrderProgress[],
): Promise<Doubt[]> {
  const waiting = await allWaiting(books);
  const state = books.state.getState();
  return [...groupBy(orders, ({ order }) => order.contactId)].flatMap(([contactId, theirs]) => {
    const contact = state.contact.get(contactId);
    if (!contact) return [];
    return creditDoubts(contact, {
      duePaisa: balanceOf(state, contactId),
      waitingPaisa: waitingCredit(state, waiting, contactId),
      addedPaisa: valueLeft(theirs),
    });
  });
}

/** Sells all that is left of each order, on credit, and gives the bills' ids. No bill is for ৳0. */
export function sendDeliveries(shop: ShopSession, orderIds: readonly string[]): Promise<string[]> {
  return runAction(shop, async (action) => {
    const { openOrders, product } = action.state;
    const bills = [...new Set(orderIds)].flatMap((id) => {
      const open = openOrders.get(id);
      return open?.order.kind === 'saleOrder' && valueLeft([open]) > 0
        ? billFor(shop, open.order, linesLeft(open, product))
        : [];
    });
    for (const bill of bills) await action.saveDocument(bill);
    return bills.map(({ id }) => id);
  });
}

/** Answers a partner's delivery. Anything but what they sent goes back for them to agree to. */
export function receiveDelivery(
  shop: ShopSession,
  delivery: Proposal,
  { items, payment }: CountedGoods,
): Promise<void> {
  const sentCount = editableLines(delivery.terms).length;
  const edits = {
    ...editsIn(delivery.terms, { lines: items.slice(0, sentCount), payment }),
    added: items.slice(sentCount).filter(({ qty }) => qty > 0),
  };
  return termsAskedFor(delivery.terms, edits)
    ? requestChange(shop, delivery, edits)
    : acceptProposal(shop, delivery);
}

/** The deliveries that have left their supplier, and are not agreed yet. */
export async function deliveriesOnTheWay(books: Books, kind: Order['kind']): Promise<Proposal[]> {
  const side = kind === 'saleOrder' ? 'author' : 'receiver';
  return (await allWaiting(books)).filter(
    ({ role, terms }) => role === side && terms.kind === 'sale' && terms.orderId !== undefined,
  );
}
