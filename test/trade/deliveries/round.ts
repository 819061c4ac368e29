import { shiftDay } from '@jorakhata/domain/calendar';
import { withQty } from '@jorakhata/domain/counter/line';
import type { Order } from '@jorakhata/domain/documents/order';
import { paymentFrom } from '@jorakhata/domain/documents/payment';
import type { Product } from '@jorakhata/domain/stock/product';
import { linesLeft, promisedStock } from '@jorakhata/domain/trade/deliveries/left';
import { prepareDelivery, receiveDelivery } from '@/services/trade/deliveries/delivering';
import { addOrder, promiseOrder, readOrder } from '@/services/trade/deliveries/orders';
import { lineOf } from '../../../dev/acting/counter';
import { due, type Phone, stateOf, syncAll, taka, units } from '../../support/phones';
import { proposalOn } from '../../support/proposals';
import { linkedPair, order } from '../bazar';
import { record } from '../bills';

export const tomorrow = (phone: Phone) => shiftDay(phone.clock.today(), 1);

/** What is left of an order, such as ['1 sack', '2 carton']. Empty once it is done or closed. */
export function leftOf(phone: Phone, orderId: string) {
  const { openOrders, product } = stateOf(phone);
  const open = openOrders.get(orderId);
  return open ? linesLeft(open, product).map(({ qty, unit }) => `${qty / 1000} ${unit}`) : [];
}

/** In base units. */
export const promised = (phone: Phone, { id }: Product) =>
  (promisedStock(stateOf(phone).openOrders).get(id) ?? 0) / 1000;

/** A line in the product's first pack. */
export const packLine = (phone: Phone, product: Product, qty: number, price?: number) =>
  lineOf(phone, product, {
    qty: units(qty),
    pack: product.packs[0],
    pricePaisa: price && taka(price),
  });

export function writeOrder(
  phone: Phone,
  kind: Order['kind'],
  contactId: string,
  lines: [product: Product, qty: number, price?: number][],
) {
  const items = lines.map((line) => packLine(phone, ...line));
  return addOrder(phone, { kind, contactId, items, dueOn: phone.clock.today() });
}

const counted = (lines, qtys: number[], paid: number) => ({
  items: lines.map((line, index) => withQty(line, units(qtys[index]))),
  payment: paymentFrom(taka(paid), 0),
});

/** Writes the bill for these quantities of what is left of an order. Gives its id. */
export async function deliver(phone: Phone, orderId: string, qtys: number[], paid = 0) {
  const file = await readOrder(phone.books, orderId);
  const goods = counted(linesLeft(file, stateOf(phone).product), qtys, paid);
  return record(phone, await prepareDelivery(phone, file, goods));
}

/** Answers a partner's delivery with what was counted at the door. */
export async function receive(phone: Phone, id: string, qtys: number[], paid = 0) {
  const delivery = await proposalOn(phone, id);
  await receiveDelivery(phone, delivery, counted(delivery.terms.items, qtys, paid));
}

/** The shop has ordered 4 sacks of rice at ৳3,400 and 2 cartons of oil at ৳2,040. */
export async function sentOrder(newShop: (name: string) => Promise<Phone>) {
  const pair = await linkedPair(newShop);
  const { shop, supplier, supplierId, shopId, rice, oil } = pair;
  const id = await order(shop, supplierId, [
    [rice, 'sack', 4],
    [oil, 'carton', 2],
  ]);
  const sync = () => syncAll(shop, supplier);
  await sync();
  return {
    ...pair,
    id,
    sync,
    /** The shop's view, then the supplier's. */
    left: () => [leftOf(shop, id), leftOf(supplier, id)],
    debts: () => [0 - due(shop, supplierId), due(supplier, shopId)],
  };
}

export async function promisedOrder(newShop: (name: string) => Promise<Phone>) {
  const pair = await sentOrder(newShop);
  const { supplier, id } = pair;
  await promiseOrder(supplier, await proposalOn(supplier, id), supplier.clock.today());
  await pair.sync();
  return pair;
}

export const onBoth = <Value>(value: Value) => [value, value];
