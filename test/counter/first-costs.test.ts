import { shiftDay } from '@jorakhata/domain/calendar';
import type { Product } from '@jorakhata/domain/stock/product';
import { expect, test } from 'vitest';
import { allTimeTotals } from '@/database/selectors';
import { voidDocument } from '@/services/documents';
import { changeProduct } from '@/services/stock/products';
import { reviewItems } from '@/services/sync/review';
import { openMarket } from '../support/market';
import { cash, offlinePhone, type Phone, stateOf, syncAll, taka } from '../support/phones';
import { buy, newProduct, packOf, profit, returnGoods, sell } from './counter';

const market = openMarket();
const BOX = packOf('box', 6, 540);

const uncostedTea = (phone: Phone) => newProduct(phone, 'Tea', { price: 100, packs: [BOX] });
const typeCost = (phone: Phone, { id }: Product, cost: number) =>
  changeProduct(phone, id, {}, { unitCostPaisa: taka(cost) });

function earnings(phone: Phone) {
  return { profit: profit(phone), uncosted: allTimeTotals(stateOf(phone)).uncostedPaisa / 100 };
}

test('a cost typed later brings sales and their returns into profit, and a second cost changes nothing', async () => {
  const phone = await offlinePhone();
  const tea = await uncostedTea(phone);
  await sell(phone, tea, { qty: 2 });
  await returnGoods(phone, (await sell(phone, tea, { pack: BOX })).id, { qty: 1 });
  expect(earnings(phone)).toEqual({ profit: 0, uncosted: 650 });

  await typeCost(phone, tea, 70);
  expect(earnings(phone)).toEqual({ profit: 160, uncosted: 0 });
  await typeCost(phone, tea, 80);
  expect(earnings(phone)).toEqual({ profit: 160, uncosted: 0 });
});

test('a late purchase gives its cost to every earlier sale, however old', async () => {
  const phone = await offlinePhone();
  const tea = await uncostedTea(phone);
  await sell(phone, tea, { qty: 2 }, { date: shiftDay(phone.clock.today(), -6) });
  await sell(phone, tea, { qty: 1 }, { date: shiftDay(phone.clock.today(), -400) });
  await buy(phone, tea, { qty: 10, price: 75 });
  expect(earnings(phone)).toEqual({ profit: 75, uncosted: 0 });
});

async function twoPhonesWithASale() {
  const owner = await market.shop();
  const tea = await uncostedTea(owner);
  const sale = await sell(owner, tea, { qty: 3 });
  await owner.sync.once();
  return { owner, helper: await market.phoneOf(owner), tea, sale };
}

test.each([
  { sold: 2, returned: 1, profit: 120 },
  { sold: 0, returned: 3, profit: 0 },
])('a cost reaches an offline phone that sold $sold and took back $returned', async (day) => {
  const { owner, helper, tea, sale } = await twoPhonesWithASale();
  await typeCost(owner, tea, 70);
  if (day.sold > 0) await sell(helper, tea, { qty: day.sold });
  await returnGoods(helper, sale.id, { qty: day.returned });
  await syncAll(owner, helper);
  await syncAll(helper, owner);
  for (const phone of [owner, helper]) {
    expect(earnings(phone)).toEqual({ profit: day.profit, uncosted: 0 });
    expect(reviewItems(stateOf(phone))).toEqual([]);
  }
});

test('filling in a cost does not bring back a sale that another phone voided', async () => {
  const { owner, helper, tea, sale } = await twoPhonesWithASale();
  await voidDocument(helper, sale.id);
  await typeCost(owner, tea, 70);
  expect(earnings(owner)).toEqual({ profit: 90, uncosted: 0 });
  await syncAll(owner, helper);
  expect([cash(owner), profit(owner)]).toEqual([0, 0]);
});
