import { expect, test } from 'vitest';
import { findBill } from '@/services/counter/corrections';
import { voidDocument } from '@/services/documents';
import { openMarket } from '../support/market';
import { cash, due, refusalCodes } from '../support/phones';
import { agree } from '../support/proposals';
import { buy, newProduct, newProducts, openForm, returnGoods, sell, stockOf } from './counter';

const market = openMarket();

test('two offline phones never issue the same receipt number', async () => {
  const first = await market.shop();
  const tea = await newProduct(first, 'Tea', { price: 10 });
  await first.sync.once();
  const second = await market.phoneOf(first);
  const numbers = [];
  for (const phone of [first, second, first, second])
    numbers.push((await sell(phone, tea)).receiptNo);
  expect(numbers).toEqual(['A-1', 'B-1', 'A-2', 'B-2']);
});

test('a 600-line invoice saves, syncs and opens on another phone', async () => {
  const shop = await market.shop();
  const products = await newProducts(shop, 600);
  const form = await openForm(shop, { kind: 'sale' });
  for (const product of products) form.add(product, { qty: 2 });
  const { id, items } = await form.save({ discountPaisa: 20_600 });
  await shop.sync.once();

  const other = await market.phoneOf(shop);
  expect((await findBill(other.books, id))?.items).toEqual(items);
  expect([items.length, cash(other), stockOf(other, products[599])]).toEqual([600, 364_000, -2]);
});

test('a linked purchase is revised while it waits, and only corrected once accepted', async () => {
  const { shop, supplier, supplierId, shopId } = await market.linkedShops();
  const accept = (id: string) => agree(shop, supplier, id);
  const oil = await newProduct(shop, 'Oil', { price: 185 });
  const { id } = await buy(
    shop,
    oil,
    { qty: 10, price: 170 },
    { contactId: supplierId, mode: 'credit' },
  );
  const form = await openForm(shop, { kind: 'purchase', documentId: id });
  form.setQty(0, 12);
  await form.save();
  expect([stockOf(shop, oil), due(shop, supplierId)]).toEqual([12, 0]);

  await accept(id);
  await expect(voidDocument(shop, id)).rejects.toMatchObject({ code: 'linkedRecord' });
  await accept((await returnGoods(shop, id, { qty: 2, reason: 'short', mode: 'credit' })).id);
  expect([stockOf(shop, oil), due(shop, supplierId), due(supplier, shopId)]).toEqual([
    10, -1700, 1700,
  ]);
  expect(refusalCodes(shop)).toEqual([]);
});
