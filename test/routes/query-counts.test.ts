import { Client } from 'pg';
import { expect, test, vi } from 'vitest';
import { addProduct, changeProduct } from '@/services/stock/products';
import { acceptProposal } from '@/services/trade/answers';
import { lineOf, ringUp } from '../../dev/acting/counter';
import { packOf } from '../counter/counter';
import { openMarket } from '../support/market';
import { addCustomer, due, enter, link, type Phone, stateOf, syncAll } from '../support/phones';

const market = openMarket();
const sent = vi.spyOn(Client.prototype, 'query');

/** The round trips of each call in a sync, `begin` and `commit` included. Wake-ups come after. */
async function queriesToSync(phone: Phone) {
  const counts = {};
  phone.network = async (call, deliver) => {
    sent.mockClear();
    const reply = await deliver(call);
    const [name] = call.path.match(/\w+(?=\?|$)/);
    counts[name] ??= sent.mock.calls.filter(([query]) => !query.text?.includes('pg_notify')).length;
    return reply;
  };
  await phone.sync.once();
  return { ...counts };
}

test.each([1, 500])('%i entries take a fixed number of queries to push and pull', async (count) => {
  const shop = await market.shop();
  const karim = await addCustomer(shop);
  await shop.sync.once();
  for (let index = 0; index < count; index++) await enter(shop, karim, 'gave', 1);

  expect(await queriesToSync(shop)).toEqual({ push: 9, pull: 6 });
  expect(await queriesToSync(shop)).toEqual({ pull: 4 });
  expect(due(await market.phoneOf(shop), karim)).toBe(count);
});

test.each([3, 300])('%i lines take fixed queries to send and accept', async (count) => {
  const [shop, supplier] = [await market.shop(), await market.shop()];
  const lines = [];
  for (let index = 0; index < count; index++) {
    const goods = { name: `Soap ${index}`, salePricePaisa: 100 };
    await addProduct(supplier, goods);
    lines.push(lineOf(shop, await addProduct(shop, goods), { qty: 1000 }));
  }
  const { supplierId, shopId } = await link(shop, supplier);
  await syncAll(shop, supplier);

  const id = await ringUp(shop, 'purchase', lines, { contactId: supplierId, mode: 'credit' });
  expect(await queriesToSync(shop)).toEqual({ orders: 13, pull: 7 });

  await supplier.sync.once();
  await acceptProposal(supplier, stateOf(supplier).openProposals.get(id));
  expect(await queriesToSync(supplier)).toEqual({ accept: 9, pull: 8 });
  expect(due(supplier, shopId)).toBe(count);
});

test('a list that shrinks takes no query more, and leaves no line behind', async () => {
  const shop = await market.shop();
  const packs = [6, 12].map((size) => packOf(`${size}s`, size));
  const { id } = await addProduct(shop, { name: 'Soap', salePricePaisa: 100, packs });
  await shop.sync.once();
  await changeProduct(shop, id, { name: 'Bath soap' });
  const { push } = await queriesToSync(shop);

  await changeProduct(shop, id, { packs: packs.slice(1) });
  expect(await queriesToSync(shop)).toMatchObject({ push });
  expect(stateOf(await market.phoneOf(shop)).product.get(id).packs).toEqual(packs.slice(1));
});
