import { type Day, shiftDay } from '@jorakhata/domain/calendar';
import { measuresOf, productLine, withQty } from '@jorakhata/domain/counter/line';
import type { Bill, BillItem } from '@jorakhata/domain/documents/bill';
import { isOrder } from '@jorakhata/domain/documents/document';
import type { Order } from '@jorakhata/domain/documents/order';
import { changeOf } from '@jorakhata/domain/sync/records';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { linesLeft } from '@jorakhata/domain/trade/deliveries/left';
import {
  type Delivery,
  delivers,
  type OrderProgress,
  progressOf,
} from '@jorakhata/domain/trade/deliveries/progress';
import { suppliersOrder } from '@jorakhata/domain/trade/deliveries/promise';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import type { TradeLine } from '@jorakhata/domain/trade/terms';
import type { Books } from '@/database/books';
import { deliveriesOf } from '@/database/indexes/orders';
import type { BooksState } from '@/database/state';
import { Transaction } from '@/database/transaction';
import { type Action, runAction } from '../../action';
import { saveDocument } from '../../documents';
import type { ShopSession } from '../../shop-session';
import type { ReorderLine } from '../../stock/reorder';
import type { Versioned } from '../../sync/queue-edits';
import { queueAnswer, shownAfter } from '../answers';

export interface OrderWithDeliveries extends OrderProgress {
  order: Versioned<Order>;
  deliveries: Delivery[];
  /** Whether the server has its promise, which a restore from a backup may have lost. */
  isPromised: boolean;
  /** For the buyer of a promised order: the supplier's goods, by item key. */
  partnerGoods: ReadonlyMap<string | undefined, TradeLine>;
}

export async function readOrder(
  { read }: Pick<Books, 'read'>,
  id: string,
): Promise<OrderWithDeliveries | null> {
  const order = await read.get('document', id);
  if (!order || !isOrder(order) || order.deleted) return null;
  const named = await deliveriesOf(new Transaction(read), id);
  const deliveries = named.filter(({ bill }) => delivers(bill, order));
  const { terms, status } = (await read.get('proposal', id)) ?? {};
  const lines = order.kind === 'purchaseOrder' && terms?.kind === 'order' ? terms.items : [];
  const partnerGoods = new Map(lines.map((line) => [line.itemKey, line]));
  return {
    ...progressOf(order, deliveries),
    order,
    deliveries,
    isPromised: status === 'promised',
    partnerGoods,
  };
}

/** What was left of a bill's order once that bill had gone, unless the order has been closed. */
export async function linesLeftAfterBill(
  books: Books,
  { orderId, occurredAt }: Bill,
): Promise<BillItem[]> {
  const file = orderId && (await readOrder(books, orderId));
  if (!file || file.order.isClosed) return [];
  const untilThen = file.deliveries.filter(({ bill }) => bill.occurredAt <= occurredAt);
  return linesLeft(progressOf(file.order, untilThen), books.state.getState().product);
}

/** Whether a linked partner holds the order too, so that it changes only through the server. */
export function isShared(
  { link }: Pick<BooksState, 'link'>,
  { order, isPromised }: OrderWithDeliveries,
): boolean {
  return isPromised && link.get(order.promisedInLinkId ?? '')?.status === 'active';
}

type OrderContent = Pick<Order, 'kind' | 'contactId' | 'dueOn' | 'items' | 'note'>;

/** Writes down a private order, and gives its id. */
export async function addOrder(shop: ShopSession, content: OrderContent): Promise<string> {
  const id = shop.clock.newId();
  await saveDocument(shop, { ...content, id, date: shop.clock.today() });
  return id;
}

/** An order for tomorrow, at what the goods last cost. */
export function orderFromReorder(
  shop: ShopSession,
  contactId: string,
  lines: readonly ReorderLine[],
): Promise<string> {
  const items = lines.map((line) => {
    const measure = measuresOf(line.product).find(({ name }) => name === line.unit);
    return withQty(productLine('purchase', line, measure), line.qty);
  });
  const dueOn = shiftDay(shop.clock.today(), 1);
  return addOrder(shop, { kind: 'purchaseOrder', contactId, dueOn, items });
}

/** Takes a linked buyer's order for a later day. */
export function promiseOrder(shop: ShopSession, proposal: Proposal, dueOn: Day): Promise<void> {
  const { id, revision, terms } = proposal;
  return runAction(shop, (action) => {
    if (terms.kind !== 'order') throw new Refusal('invalid', 'Only an order can be promised');
    return queueAnswer(action, 'promise', id, { revision, dueOn }, [
      changeOf('document', suppliersOrder({ ...proposal, terms }, dueOn)),
      shownAfter(action, proposal, 'promised', { action: 'promise', dueOn }),
    ]);
  });
}

export function rescheduleOrder(shop: ShopSession, id: string, dueOn: Day): Promise<void> {
  return runAction(shop, async (action) => {
    const file = await requireOrder(action, id);
    const moved = { ...file.order, dueOn };
    if (!isShared(action.state, file)) return action.saveDocument(moved);
    const body = { from: file.order.dueOn, dueOn };
    return queueAnswer(action, 'reschedule', id, body, [changeOf('document', moved)]);
  });
}

/** Gives up what is left of an order. Its deliveries stand. */
export function closeOrder(shop: ShopSession, id: string): Promise<void> {
  return runAction(shop, async (action) => {
    const file = await requireOrder(action, id);
    const closed = { ...file.order, isClosed: true };
    if (!isShared(action.state, file)) return action.saveDocument(closed);
    return queueAnswer(action, 'close', id, undefined, [changeOf('document', closed)]);
  });
}

async function requireOrder({ transaction }: Action, id: string): Promise<OrderWithDeliveries> {
  const file = await readOrder({ read: transaction.committed }, id);
  if (!file) throw new Refusal('notFound', 'No such order');
  return file;
}
