import type { Product } from '@jorakhata/domain/stock/product';
import { previewDocuments, previewEffects } from '@jorakhata/domain/trade/preview';
import { expect, test } from 'vitest';
import { changeProduct } from '@/services/stock/products';
import { reverseDocument } from '@/services/trade/corrections';
import { requestChange, takeRequestedEdits } from '@/services/trade/edit-requests';
import { newProduct, profit, stockOf } from '../counter/counter';
import { openMarket } from '../support/market';
import { type Phone, stateOf, syncAll, units } from '../support/phones';
import { agree, correctedOn, proposalOn } from '../support/proposals';
import { billOf, record, sendBack } from './bills';
import { partners, saySame } from './pair';

const market = openMarket();

/** Accepts a return. Gives the change of stock that was shown for a product, and the real one. */
async function shownAndMoved(author: Phone, receiver: Phone, id: string, product: Product) {
  await syncAll(author, receiver);
  const { terms } = await proposalOn(receiver, id);
  const corrected = await correctedOn(receiver, terms.correctsId);
  const products = stateOf(receiver).product;
  const shown = previewEffects(previewDocuments(terms, { matches: [], corrected, products })).stock;
  const before = stockOf(receiver, product);
  await agree(author, receiver, id);
  return [(shown.get(product.id) ?? 0) / 1000, stockOf(receiver, product) - before];
}

test.for([
  ['a piece is a jar to one and a sweet to the other', 'piece', 90],
  ['the line was free', 'packet', 0],
])('a return moves the stock that was shown, when %s', async ([, unit, price]) => {
  const { shop, supplier, shopId, sacks } = await partners(market);
  const jars = await newProduct(supplier, 'Toffee jar', { unit, stock: 9, price: 90 });
  const sweets = await newProduct(shop, 'Toffee', { stock: 0, price: 2 });
  const lines = [
    [jars, 3, price],
    [sacks, 1, 3400],
  ];
  const sold = await record(supplier, billOf(supplier, 'sale', shopId, lines));
  await agree(supplier, shop, sold, [{ itemIndex: 0, productId: sweets.id, factor: units(60) }]);

  const back = await sendBack(shop, sold, 0, 60);
  expect(await shownAndMoved(shop, supplier, back, jars)).toEqual([1, 1]);
  const taken = await sendBack(supplier, sold, 0, 1);
  expect(await shownAndMoved(supplier, shop, taken, sweets)).toEqual([-60, -60]);
});

test('a return moves the stock that was shown, when each side wrote its lines in its own order', async () => {
  const { shop, supplier, shopId, supplierId, kilos, sacks, sync } = await partners(market);
  const salt = (phone: Phone) => newProduct(phone, 'Salt', { unit: 'kg', stock: 50, price: 40 });
  const [mine, theirs] = [await salt(shop), await salt(supplier)];
  const bought = [
    [kilos, 2, 3400, 50],
    [mine, 10, 36],
  ];
  await record(shop, billOf(shop, 'purchase', supplierId, bought));
  const sale = billOf(supplier, 'sale', shopId, [
    [theirs, 10, 36],
    [sacks, 2, 3400],
  ]);
  await record(supplier, sale);
  await sync();
  await saySame(shop, sale.id);
  await sync();

  const back = await sendBack(shop, sale.id, 0, 50);
  expect(await shownAndMoved(shop, supplier, back, sacks)).toEqual([1, 1]);
  const taken = await sendBack(supplier, sale.id, 1, 1);
  expect(await shownAndMoved(supplier, shop, taken, kilos)).toEqual([-50, -50]);
});

test('fewer goods are asked of a return, and taken in one tap at the original price and cost', async () => {
  const { shop, supplier, sacks, sale, sync, debts } = await partners(market);
  const sold = await agree(supplier, shop, await record(supplier, sale()));
  const id = await sendBack(supplier, sold, 0, 2);
  await sync();
  await requestChange(shop, await proposalOn(shop, id), {
    items: [{ itemIndex: 0, qty: units(1) }],
  });
  await sync();
  await takeRequestedEdits(supplier, await proposalOn(supplier, id));
  await agree(supplier, shop, id);
  expect([debts(), stockOf(supplier, sacks), profit(supplier)]).toEqual([[3400, 3400], 29, 150]);
});

test('a return that is reversed and written again stays before a count that had seen it', async () => {
  const { shop, supplier, sacks, purchase } = await partners(market);
  const bill = await agree(shop, supplier, await record(shop, purchase()));
  const first = await agree(shop, supplier, await sendBack(shop, bill, 0, 50));
  await changeProduct(supplier, sacks.id, {}, { qty: units(27) });
  await agree(shop, supplier, await reverseDocument(shop, first));
  await agree(shop, supplier, await sendBack(shop, bill, 0, 50));
  expect(stockOf(supplier, sacks)).toBe(27);
});
