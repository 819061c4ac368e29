import { productLine } from '@jorakhata/domain/counter/line';
import { priceFor } from '@jorakhata/domain/counter/pricing';
import { inspectBatch } from '@jorakhata/domain/trade/batch';
import { expect, test } from 'vitest';
import { exportBooks } from '@/services/account/export/exports';
import { ownPriceDoubts, repricedFor, setOwnPrice, usualGoodsOf } from '@/services/counter/buyers';
import { productWithStockOf } from '@/services/counter/till';
import { voidDocument } from '@/services/documents';
import { doubtsAbout } from '@/services/doubts';
import { changeContact } from '@/services/ledger/contacts';
import { changeProduct } from '@/services/stock/products';
import { cachedCatalog, fetchCatalog } from '@/services/trade/catalogs';
import { awaitingMe } from '@/services/trade/inbox';
import { bytesOf, sheetsIn } from '../stock/import/files';
import { openMarket } from '../support/market';
import { addCustomer, enter, link, stateOf, syncAll, taka } from '../support/phones';
import { proposalOn } from '../support/proposals';
import { linkedPair, order } from '../trade/bazar';
import { billOf, record } from '../trade/bills';
import { partners } from '../trade/pair';
import { newProduct, openForm, packOf, sell } from './counter';

const market = openMarket();

const sackOf = (product) => ({
  product,
  measure: product.packs.find(({ name }) => name === 'sack'),
});

async function riceShop() {
  const shop = await market.shop();
  const packs = [{ ...packOf('sack', 50, 3600), wholesalePricePaisa: taka(3400) }];
  const details = { unit: 'kg', price: 75, wholesalePricePaisa: taka(70), packs };
  return {
    shop,
    rice: await newProduct(shop, 'Rice', details),
    karim: await addCustomer(shop, 'Karim'),
  };
}

test('a cart follows its buyer’s prices, but for one that was bargained', async () => {
  const { shop, rice, karim } = await riceShop();
  const oil = await newProduct(shop, 'Oil', { price: 185, wholesalePricePaisa: taka(172) });
  await changeContact(shop, karim, { priceList: 'wholesale' });
  await setOwnPrice(shop, karim, sackOf(rice), taka(3350));
  const form = await openForm(shop, { kind: 'sale' });
  const prices = () => form.cart().items.map(({ unitPricePaisa }) => unitPricePaisa / 100);
  form.add(rice);
  form.add(rice, { pack: rice.packs[0] });
  form.add(oil, { price: 180 });

  form.till.set({ contactId: karim });
  expect(prices()).toEqual([70, 3350, 180]);
  form.till.set({ contactId: await addCustomer(shop, 'Salma') });
  expect(prices()).toEqual([75, 3600, 180]);

  const sale = await form.save();
  const edit = await openForm(shop, { kind: 'sale', documentId: sale.id });
  expect((await edit.save({ contactId: karim })).totalPaisa).toBe(sale.totalPaisa);
});

test('an order that was begun for the wrong buyer does not keep their own price', async () => {
  const { shop, rice, karim } = await riceShop();
  await setOwnPrice(shop, karim, sackOf(rice), taka(3350));
  const buyers = { fromId: karim, toId: await addCustomer(shop, 'Salma') };
  const state = stateOf(shop);
  const usual = productLine('sale', productWithStockOf(state, rice.id, karim), rice.packs[0]);
  const bargained = { ...usual, unitPricePaisa: taka(3300) };
  const prices = [usual, bargained].map((line) => repricedFor(state, line, buyers).unitPricePaisa);
  expect(prices).toEqual([taka(3600), taka(3300)]);
});

test('an own price outlives its pack’s name, and a new size that would end it is questioned', async () => {
  const { shop, rice, karim } = await riceShop();
  await setOwnPrice(shop, karim, sackOf(rice), taka(3350));
  const [bag, larger] = [packOf('bag', 50, 3600), packOf('sack', 60, 4300)];
  const { contact } = stateOf(shop);
  expect(
    [bag, larger].map((pack) => ownPriceDoubts(contact, rice, { ...rice, packs: [pack] })),
  ).toEqual([[], [{ about: 'endsOwnPrice', name: 'Karim', unit: 'sack', pricePaisa: taka(3350) }]]);

  await changeProduct(shop, rice.id, { packs: [bag] });
  const price = () => priceFor(stateOf(shop).contact.get(karim), rice.id, bag);
  expect(price()).toBe(taka(3350));
  await setOwnPrice(shop, karim, { product: rice, measure: bag }, undefined);
  expect(price()).toBe(taka(3600));
});

test('a buyer’s last unit is remembered, also from a cash sale, but not from a voided one', async () => {
  const { shop, rice, karim } = await riceShop();
  await sell(shop, rice, {}, { contactId: karim, mode: 'credit' });
  const bySack = await sell(shop, rice, { pack: rice.packs[0] }, { contactId: karim });
  await sell(shop, rice);
  expect([...(await usualGoodsOf(shop.books, karim))]).toEqual([[rice.id, 'sack']]);
  await voidDocument(shop, bySack.id);
  expect([...(await usualGoodsOf(shop.books, karim))]).toEqual([[rice.id, 'kg']]);
});

test('prices kept on two offline phones both stand, and are exported', async () => {
  const { shop, rice, karim } = await riceShop();
  const flour = await newProduct(shop, 'Flour', { price: 50, packs: [packOf('sack', 50, 2400)] });
  await shop.sync.once();
  const other = await market.phoneOf(shop);
  await setOwnPrice(shop, karim, sackOf(rice), taka(3350));
  await setOwnPrice(other, karim, sackOf(flour), taka(2300));
  await changeContact(other, karim, { creditLimitPaisa: taka(500) });
  await syncAll(shop, other, shop);

  expect(stateOf(shop).conflict.size).toBe(0);
  expect(sheetsIn(await bytesOf(exportBooks(shop, () => {})))).toMatchObject({
    Contacts: [{ Name: 'Karim', Prices: 'Retail', 'Credit limit': '500.00' }],
    'Buyers’ prices': [
      { Product: 'Flour', Rate: '2,300.00' },
      { Product: 'Rice', Unit: 'sack', Rate: '3,350.00' },
    ],
  });
});

test('each linked buyer reads only their own prices, and the till and an order agree with them', async () => {
  const { shop, supplier, supplierId, shopId, linkId, rice } = await linkedPair(market.shop);
  const rival = await market.shop('Bhai Bhai Store');
  const rivals = await link(rival, supplier);
  await setOwnPrice(supplier, shopId, sackOf(rice), taka(3333.33));
  await changeContact(supplier, shopId, { creditLimitPaisa: taka(77_777.77) });
  await supplier.sync.once();
  await fetchCatalog(shop, supplierId);
  const own = await order(shop, supplierId, [[rice, 'sack', 1]]);
  await syncAll(shop, supplier);

  const stocked = productWithStockOf(stateOf(supplier), rice.id, shopId);
  expect(productLine('sale', stocked, sackOf(rice).measure).unitPricePaisa).toBe(333_333);
  expect(await proposalOn(supplier, own)).toMatchObject({
    status: 'sent',
    terms: { totalPaisa: 333_333 },
  });
  const state = stateOf(supplier);
  expect(inspectBatch(state, awaitingMe(state), new Map())[0].concern).toBeUndefined();

  const catalogue = (user, id) => market.call(user, 'GET', `/links/${id}/catalog`);
  expect((await catalogue(shop, linkId)).text).toContain('333333');
  expect((await catalogue(shop, linkId)).text).not.toContain('7777777');
  expect((await catalogue(rival, linkId)).status).toBe(404);
  const { text } = await catalogue(rival, rivals.linkId);
  expect(text).toContain(rice.name);
  expect(text).not.toContain('333333');
  for (const buyer of [shop, rival]) {
    const pulled = await market.call(buyer, 'GET', '/sync/pull?since=0');
    expect(pulled.status).toBe(200);
    expect(pulled.text).not.toMatch(/ownPrices|7777777/);
  }
});

test('a linked buyer is wholesale until made retail', async () => {
  const { shop, supplier, supplierId, shopId, oil } = await linkedPair(market.shop);
  async function oilPrice() {
    await fetchCatalog(shop, supplierId);
    const { items } = await cachedCatalog(shop, supplierId);
    return items.find(({ productId }) => productId === oil.id).offers[0].pricePaisa;
  }
  expect(await oilPrice()).toBe(taka(172));
  await changeContact(supplier, shopId, { priceList: 'retail' });
  await supplier.sync.once();
  expect(await oilPrice()).toBe(oil.salePricePaisa);
});

test('a credit limit questions only what takes the due past it', async () => {
  const { shop, rice, karim } = await riceShop();
  await changeContact(shop, karim, { creditLimitPaisa: taka(1000) });
  await enter(shop, karim, 'gave', 850);
  const sale = (qty, paid?) => billOf(shop, 'sale', karim, [[rice, qty, 75]], paid);
  const doubts = (bill) => doubtsAbout(shop.books, bill);

  expect([await doubts(sale(2)), await doubts(sale(3, 75))]).toEqual([[], []]);
  const over = sale(3);
  expect(await doubts(over)).toMatchObject([{ duePaisa: taka(850), addedPaisa: taka(225) }]);
  await record(shop, over);
  expect([await doubts({ ...over, note: 'Edited' }), await doubts(sale(1, 75))]).toEqual([[], []]);
  expect(await doubts({ ...sale(4), id: over.id })).toMatchObject([
    { duePaisa: taka(1075), addedPaisa: taka(75) },
  ]);
});

test('sales that a linked buyer has not accepted count against their limit', async () => {
  const { supplier, shopId, sale } = await partners(market);
  await changeContact(supplier, shopId, { creditLimitPaisa: taka(10_000) });
  await record(supplier, sale());
  expect(await doubtsAbout(supplier.books, sale())).toMatchObject([
    { duePaisa: 0, waitingPaisa: taka(6800), addedPaisa: taka(6800) },
  ]);
});

test('of two orders that fit a limit only one at a time, the second is flagged', async () => {
  const { shop, supplier, supplierId, shopId, rice } = await linkedPair(market.shop);
  await changeContact(supplier, shopId, { creditLimitPaisa: taka(8000) });
  await order(shop, supplierId, [[rice, 'sack', 2]]);
  await order(shop, supplierId, [[rice, 'sack', 1]]);
  await syncAll(shop, supplier);
  const state = stateOf(supplier);
  const concerns = inspectBatch(state, awaitingMe(state), new Map()).map(({ concern }) => concern);
  expect(concerns).toEqual([undefined, 'credit']);
});
