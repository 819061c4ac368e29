import { orderCartLines } from '@jorakhata/domain/trade/cart';
import { listingsOf } from '@jorakhata/domain/trade/catalog';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import assert from 'node:assert/strict';
import type { ShopSession } from '@/services/shop-session';
import { fetchCatalog } from '@/services/trade/catalogs';
import { closeOrder, isShared, promiseOrder, readOrder } from '@/services/trade/deliveries/orders';
import { requestChange, takeRequestedEdits } from '@/services/trade/edit-requests';
import { sendOrder } from '@/services/trade/orders';
import { onGoodSignal, syncOnGoodSignal } from '../troubled-phone';
import { addDays } from '../truth/model/days';
import {
  type Dealing,
  otherRole,
  type PromisedOrder,
  type Role,
  ROLES,
} from '../truth/model/dealings';
import { isTrade, type TradeLine, UNIT } from '../truth/model/events';
import { settle } from './inbox';
import type { Pair } from './pair';

/** An order is dated by its acceptance, so the supplier answers as the goods leave. */
export async function orderOnTheSpot(pair: Pair, dealing: Dealing): Promise<void> {
  assert.ok(isTrade(dealing.buyer));
  pair.meanings.set(await order(pair, dealing.buyer.lines), { dealing, part: 'goods' });
  pair.around.count('orders delivered on the spot');
  await settle(pair, dealing);
}

/** The buyer may ask for a pack more than is promised, and then takes the supplier's edit. */
export async function orderAndPromise(pair: Pair, promised: PromisedOrder): Promise<void> {
  const { dice, count } = pair.around;
  const { lines, day } = promised;
  const dueOn = addDays(day, dice.int(0, 2));
  const extra = dice.percent(35) ? UNIT : 0;
  const id = await order(
    pair,
    lines.map((line) => ({ ...line, qty: line.qty + extra })),
  );
  pair.orderIds.set(promised, id);
  count(extra ? 'orders promised by an edit request' : 'orders promised');

  if (extra) {
    const items = lines.map(({ qty }, itemIndex) => ({ itemIndex, qty }));
    await requestChange(...(await opened(pair, 'supplier', id)), { items, dueOn });
    await takeRequestedEdits(...(await opened(pair, 'buyer', id)));
  } else await promiseOrder(...(await opened(pair, 'supplier', id)), dueOn);
  const [, { status }] = await opened(pair, 'supplier', id);
  assert.equal(status, 'promised', 'The order took more than one turn to agree');
  await syncOnGoodSignal(pair.phones);
}

/** An order from an earlier link is each side's own, so both have to close it. */
export async function close(pair: Pair, promised: PromisedOrder): Promise<void> {
  const id = pair.orderIds.get(promised) ?? '';
  const first = pair.around.dice.pick(ROLES);
  pair.around.count('orders closed');
  for (const role of [first, otherRole(first)]) {
    const { shop, state } = (await pair.sitSynced(role)).phone;
    const file = (await readOrder(shop.books, id)) ?? assert.fail('No such order');
    await closeOrder(shop, id);
    if (isShared(state, file)) return;
  }
}

async function order(pair: Pair, wanted: readonly TradeLine[]): Promise<string> {
  const { phone } = await pair.sitSynced('buyer');
  const contactId = pair.buyer.partnerId;
  const { items } = await onGoodSignal(phone, (shop) => fetchCatalog(shop, contactId));
  const listings = listingsOf(items);
  const quantities = wanted.map(({ product, measure, qty }): [string, number] => {
    const listing = [...listings.values()].find(
      ({ name, unit }) => name === product && unit === measure.name,
    );
    return [listing?.itemKey ?? assert.fail(`${product} is not listed`), qty];
  });
  const lines = orderCartLines({ quantities: Object.fromEntries(quantities) }, listings);
  return sendOrder(phone.shop, { contactId, lines });
}

async function opened(pair: Pair, role: Role, id: string): Promise<[ShopSession, Proposal]> {
  const { shop } = (await pair.sitSynced(role)).phone;
  return [shop, (await shop.books.read.get('proposal', id)) ?? assert.fail('The order is lost')];
}
