import { shiftDay } from '@jorakhata/domain/calendar';
import { withQty } from '@jorakhata/domain/counter/line';
import type { BillItem } from '@jorakhata/domain/documents/bill';
import { paymentFrom } from '@jorakhata/domain/documents/payment';
import { linesLeft } from '@jorakhata/domain/trade/deliveries/left';
import { mirrorItem } from '@jorakhata/domain/trade/mirror';
import {
  type CountedGoods,
  prepareDelivery,
  receiveDelivery,
  sendDeliveries,
} from '@/services/trade/deliveries/delivering';
import {
  addOrder,
  closeOrder,
  promiseOrder,
  readOrder,
  rescheduleOrder,
} from '@/services/trade/deliveries/orders';
import { lineOf } from '../../acting/counter';
import { type Actions, anyIn, NothingToDo, openProposal, saveAsFormDoes, type Turn } from './turn';

const someDay = ({ shop, dice }: Turn): string => shiftDay(shop.clock.today(), dice.int(0, 2));
const openOrderId = (turn: Turn): string => anyIn(turn, turn.state.openOrders).order.id;

/** Each line in whole or in part, and sometimes a payment. */
function counted({ dice }: Turn, expected: readonly BillItem[]): CountedGoods {
  return {
    items: expected.map((item) => withQty(item, Math.min(item.qty, dice.int(1, 4) * 1000))),
    payment: paymentFrom(dice.pick([0, 0, 50_000]), 0),
  };
}

function promise(turn: Turn): Promise<void> {
  const proposal = openProposal(turn, 'receiver');
  if (proposal.terms.kind !== 'order') throw new NothingToDo();
  return promiseOrder(turn.shop, proposal, someDay(turn));
}

function writeOrder(turn: Turn): Promise<void> {
  const { shop, state, dice, saves } = turn;
  const line = { qty: dice.int(1, 9) * 1000, pricePaisa: dice.int(1000, 90_000) };
  const order = {
    kind: dice.pick(['saleOrder', 'purchaseOrder']),
    contactId: anyIn(turn, state.contact).id,
    items: [lineOf(shop, anyIn(turn, state.product), line)],
    dueOn: someDay(turn),
  };
  return saves.record((note) => addOrder(shop, { ...order, note }));
}

async function deliverPart(turn: Turn): Promise<void> {
  const { shop, state, saves } = turn;
  const file = await readOrder(shop.books, openOrderId(turn));
  if (!file) throw new NothingToDo();
  const bill = await prepareDelivery(shop, file, counted(turn, linesLeft(file, state.product)));
  await saves.record((note) => saveAsFormDoes(turn, { ...bill, note }));
}

/** Every phone sends all that it shows as left, before any of them has synced. */
async function sendFromEachPhone(turn: Turn): Promise<void> {
  const { order } = anyIn(turn, turn.state.openOrders, (open) => open.order.kind === 'saleOrder');
  for (const { shop, isUsable } of turn.trader.phones) {
    if (isUsable && !shop.clock.read().isDateUnknown) await sendDeliveries(shop, [order.id]);
  }
}

function countAtTheDoor(turn: Turn): Promise<void> {
  const delivery = openProposal(turn, 'receiver');
  const { terms } = delivery;
  if (terms.kind !== 'sale' || !terms.orderId) throw new NothingToDo();
  const sent = terms.items.map((line) => mirrorItem(line, undefined));
  return receiveDelivery(turn.shop, delivery, counted(turn, sent));
}

export const delivering: Actions = {
  promise: [240, promise],
  writeOrder: [3, writeOrder],
  deliverPart: [30, deliverPart],
  sendFromEachPhone: [12, sendFromEachPhone],
  countAtTheDoor: [160, countAtTheDoor],
  reschedule: [4, (turn) => rescheduleOrder(turn.shop, openOrderId(turn), someDay(turn))],
  closeOrder: [6, (turn) => closeOrder(turn.shop, openOrderId(turn))],
};
