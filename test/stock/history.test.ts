import { shiftDay } from '@jorakhata/domain/calendar';
import { expect, test } from 'vitest';
import { allTimeTotals } from '@/database/selectors';
import { voidDocument } from '@/services/documents';
import { addContact } from '@/services/ledger/contacts';
import { writeOff } from '@/services/stock/counts';
import { changeProduct } from '@/services/stock/products';
import { reorderGroupsOf } from '@/services/stock/reorder';
import { closingStocksOf, movesWithDocumentsOf, paceOf } from '@/services/stock/stock-history';
import { buy, newProduct, packOf, profit, returnGoods, sell, stockOf } from '../counter/counter';
import { offlinePhone, stateOf, taka, units } from '../support/phones';

async function riceShop() {
  const shop = await offlinePhone();
  const today = shop.clock.today();
  const sack = packOf('sack', 50, 3600);
  const rice = await newProduct(shop, 'Rice', {
    price: 75,
    unit: 'kg',
    lowStockAt: units(20),
    packs: [sack],
  });
  return { shop, rice, today, ago: (days: number) => ({ date: shiftDay(today, -days) }) };
}

test('the pace and the chart cover the last 30 days, net of returns', async () => {
  const { shop, rice, today, ago } = await riceShop();
  await buy(shop, rice, { qty: 200, price: 66 }, ago(40));
  const sale = await sell(shop, rice, { qty: 25 }, ago(1));
  await sell(shop, rice, { qty: 40 }, ago(29));
  await sell(shop, rice, { qty: 10 }, ago(30));
  await returnGoods(shop, sale.id, { qty: 5 });

  expect(await paceOf(shop.books, rice.id, today)).toEqual({ soldQty: units(60), days: 30 });
  const closings = await closingStocksOf(shop.books, rice.id, today);
  expect(closings.map(({ value }) => value / 1000)).toEqual([...Array(28).fill(150), 125, 130]);
  const moves = await movesWithDocumentsOf(shop.books, rice.id, 2);
  expect(
    moves.map(({ source, before, after }) => [source.kind, before.stockQty, after.stockQty]),
  ).toEqual([
    ['saleReturn', units(125), units(130)],
    ['sale', units(150), units(125)],
  ]);
});

test('a new product’s pace is over the days that it has been stocked', async () => {
  const { shop, rice, today, ago } = await riceShop();
  await buy(shop, rice, { qty: 50, price: 66 }, ago(4));
  await sell(shop, rice, { qty: 10 });
  expect(await paceOf(shop.books, rice.id, today)).toEqual({ soldQty: units(10), days: 5 });
});

test('what is low is listed under its last named supplier, and a voided purchase names none', async () => {
  const { shop, rice, today, ago } = await riceShop();
  const haji = await addContact(shop, { name: 'Haji', type: 'supplier' });
  const molla = await addContact(shop, { name: 'Molla', type: 'supplier' });
  await newProduct(shop, 'Candles', { price: 10, stock: 0 });
  await newProduct(shop, 'Salt', { price: 40, stock: 9, lowStockAt: units(3) });
  await buy(shop, rice, { qty: 100, price: 66 }, { ...ago(9), contactId: haji });
  await buy(shop, rice, { qty: 10, price: 70 }, ago(2));
  await voidDocument(shop, (await buy(shop, rice, { price: 60 }, { contactId: molla })).id);
  await sell(shop, rice, { qty: 100 });

  expect(await reorderGroupsOf(shop.books, stateOf(shop).product, today)).toMatchObject([
    {
      supplier: { name: 'Haji' },
      lines: [{ qty: units(3), unit: 'sack', level: { lastCostMilliPaisa: taka(70) * 1000 } }],
    },
    { supplier: undefined, lines: [{ product: { name: 'Candles' }, qty: units(1) }] },
  ]);
});

test('a write-off is a loss beside profit, and archiving keeps it and the stock', async () => {
  const { shop, rice } = await riceShop();
  await buy(shop, rice, { qty: 50, total: 3425 });
  await writeOff(shop, rice.id, units(2), 'damaged');
  await changeProduct(shop, rice.id, { archived: true });
  expect([stockOf(shop, rice), profit(shop), allTimeTotals(stateOf(shop)).lossPaisa]).toEqual([
    48,
    0,
    taka(137),
  ]);
  expect(await movesWithDocumentsOf(shop.books, rice.id, 10)).toHaveLength(2);
});

test('the unit can change only until stock has moved', async () => {
  const { shop, rice } = await riceShop();
  await changeProduct(shop, rice.id, { unit: 'seer' });
  await sell(shop, rice);
  await expect(changeProduct(shop, rice.id, { unit: 'kg' })).rejects.toMatchObject({
    code: 'inUse',
  });
});
