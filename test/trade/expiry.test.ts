import { expect, test } from 'vitest';
import { countProduct } from '@/services/stock/counts';
import { changeProduct } from '@/services/stock/products';
import { acceptSeveral } from '@/services/trade/answers';
import { loss, newProduct, stockOf } from '../counter/counter';
import { buyDated, datesLeft, inDays, returnUnbilled } from '../stock/dated-goods';
import { openMarket } from '../support/market';
import { due, refusalCodes, syncAll, units } from '../support/phones';
import { agree, waiting } from '../support/proposals';
import { linkedPair, order, recordBill } from './bazar';
import { badgeOn, saySame } from './pair';

const market = openMarket();

/** The supplier has 16 bottles of oil with 10 days to go, and 24 with 40. */
async function datedPair() {
  const pair = await linkedPair(market.shop);
  const { supplier, oil, shop } = pair;
  await countProduct(supplier, oil.id, units(16), inDays(supplier, 10));
  await buyDated(supplier, oil, { qty: 24, expires: 40, price: 160 });
  await syncAll(supplier, shop);
  const deliver = (cartons: number) =>
    recordBill(supplier, 'sale', pair.shopId, [oil, 'carton', cartons], 2040);
  return { ...pair, deliver };
}

test('a supplier’s sale brings the dates of the goods that left, over the buyer’s shelf life', async () => {
  const { shop, supplier, oil, ownOil, deliver } = await datedPair();
  await changeProduct(shop, ownOil.id, { shelfLifeDays: 300 });
  await agree(supplier, shop, await deliver(2));
  expect(datesLeft(shop, ownOil)).toEqual([
    [10, 16],
    [40, 8],
  ]);
  expect(datesLeft(supplier, oil)).toEqual([[40, 16]]);
});

test('undated goods from a supplier take the buyer’s shelf life', async () => {
  const { shop, supplier, shopId, oil, ownOil } = await linkedPair(market.shop);
  await changeProduct(shop, ownOil.id, { shelfLifeDays: 300 });
  await agree(supplier, shop, await recordBill(supplier, 'sale', shopId, [oil, 'carton', 1], 2040));
  expect(datesLeft(shop, ownOil)).toEqual([[300, 12]]);
});

test('orders accepted together each bring their own dates', async () => {
  const { shop, supplier, supplierId, oil, ownOil } = await datedPair();
  await order(shop, supplierId, [[oil, 'carton', 1]]);
  await order(shop, supplierId, [[oil, 'carton', 2]]);
  await syncAll(shop, supplier);
  await acceptSeveral(supplier, waiting(supplier));
  await syncAll(supplier, shop);
  expect(datesLeft(shop, ownOil)).toEqual([
    [10, 16],
    [40, 20],
  ]);
});

test('an accepted purchase takes the supplier’s date, unless the buyer typed one', async () => {
  const { shop, supplier, supplierId: contactId, ownOil } = await datedPair();
  await agree(shop, supplier, await buyDated(shop, ownOil, { qty: 5, price: 172, contactId }));
  await agree(
    shop,
    supplier,
    await buyDated(shop, ownOil, { qty: 3, price: 172, contactId, expires: 25 }),
  );
  expect(datesLeft(shop, ownOil)).toEqual([
    [10, 5],
    [25, 3],
  ]);
});

test.each(['buyer', 'supplier'])(
  'a delivery that both wrote has its dates once the %s says "same"',
  async (who) => {
    const { shop, supplier, supplierId: contactId, ownOil, deliver } = await datedPair();
    const purchaseId = await buyDated(shop, ownOil, { qty: 12, price: 170, contactId });
    const saleId = await deliver(1);
    await syncAll(shop, supplier);
    await (who === 'buyer' ? saySame(shop, saleId) : saySame(supplier, purchaseId));
    await syncAll(shop, supplier);
    expect(datesLeft(shop, ownOil)).toEqual([[10, 12]]);
  },
);

test('a return without its bill is a proposal, which moves both books when accepted', async () => {
  const { shop, supplier, supplierId, shopId, oil, ownOil, deliver } = await datedPair();
  const standing = () => [
    -due(shop, supplierId),
    due(supplier, shopId),
    stockOf(shop, ownOil),
    stockOf(supplier, oil),
  ];
  await agree(supplier, shop, await deliver(2));

  const id = await returnUnbilled(shop, 'purchaseReturn', ownOil, {
    qty: 4,
    contactId: supplierId,
  });
  await syncAll(shop, supplier);
  expect(standing()).toEqual([4080, 4080, 20, 16]);
  await agree(shop, supplier, id);
  expect(standing()).toEqual([3400, 3400, 20, 20]);

  const lostBefore = loss(supplier);
  const damaged = { qty: 2, contactId: shopId, reason: 'damaged' };
  await agree(supplier, shop, await returnUnbilled(supplier, 'saleReturn', oil, damaged));
  expect([...standing(), loss(supplier) - lostBefore]).toEqual([3040, 3040, 18, 20, 320]);
  expect([await badgeOn(shop), await badgeOn(supplier)]).toEqual(['matched', 'matched']);
});

test('its goods cross in the receiver’s own units, and move no stock if unmatched', async () => {
  const { shop, supplier, supplierId: contactId, shopId, rice } = await datedPair();
  const sacks = await newProduct(shop, 'Chal', {
    unit: 'bundle',
    price: 3600,
    cost: 3400,
    stock: 5,
  });
  const sendBack = () => returnUnbilled(shop, 'purchaseReturn', sacks, { qty: 1, contactId });
  await agree(shop, supplier, await sendBack());
  expect([due(supplier, shopId), stockOf(supplier, rice)]).toEqual([-3400, 1500]);
  await agree(shop, supplier, await sendBack(), [
    { itemIndex: 0, productId: rice.id, factor: units(50) },
  ]);
  expect([due(supplier, shopId), stockOf(supplier, rice), refusalCodes(supplier)]).toEqual([
    -6800,
    1550,
    [],
  ]);
});
