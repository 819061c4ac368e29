import { shiftDay } from '@jorakhata/domain/calendar';
import { expect, test } from 'vitest';
import { withSnapshot } from '@/services/account/export/snapshot';
import { stockSheet } from '@/services/account/export/stock-sheet';
import { tradeSheets } from '@/services/account/export/trade-sheets';
import { writeOff } from '@/services/stock/counts';
import { buy, newProduct, returnGoods, sell } from '../counter/counter';
import { offlinePhone, units } from '../support/phones';

async function columnOf({ headings, rows }, heading: string) {
  const values = [];
  for await (const batch of rows)
    values.push(...batch.map((row) => row[headings.indexOf(heading)]?.value));
  return values;
}

test('the workbook has the costs and losses that the books have', async () => {
  const shop = await offlinePhone();
  const ago = (days: number) => ({ date: shiftDay(shop.clock.today(), -days) });
  const rice = await newProduct(shop, 'Rice', { unit: 'kg', price: 75 });
  const beforeAnyCost = await sell(shop, rice, { qty: 10 }, ago(4));
  await buy(shop, rice, { qty: 10, price: 50 }, ago(3));
  await buy(shop, rice, { qty: 10, price: 70 }, ago(2));
  const sentShort = await sell(shop, rice, { qty: 5 }, ago(1));
  await returnGoods(shop, sentShort.id, { qty: 1, reason: 'short' });
  await returnGoods(shop, beforeAnyCost.id, { qty: 4 });
  await writeOff(shop, rice.id, units(1), 'lost');

  let costs, gains;
  await withSnapshot(
    shop,
    () => undefined,
    async (books) => {
      costs = await columnOf(tradeSheets(books)[1], 'Cost');
      gains = await columnOf(stockSheet(books), 'Gain or loss');
    },
  );
  expect(costs).toEqual([500, undefined, undefined, 350, 70, 200]);
  expect(gains).toEqual([...Array(6).fill(undefined), -62]);
});
