import { checkLines, concernIn } from '@jorakhata/domain/trade/inspection';
import { matchesFor } from '@jorakhata/domain/trade/matches';
import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { changeExpiryDate, countProduct } from '@/services/stock/counts';
import { changeProduct } from '@/services/stock/products';
import { acceptSeveral, rematch } from '@/services/trade/answers';
import { reverseDocument } from '@/services/trade/corrections';
import { promiseOrder } from '@/services/trade/deliveries/orders';
import { takeRequestedEdits } from '@/services/trade/edit-requests';
import { loss, newProduct, stockOf } from '../counter/counter';
import { buyDated, datesLeft, inDays, returnUnbilled } from '../stock/dated-goods';
import { openMarket } from '../support/market';
import { due, refusalCodes, stateOf, syncAll, units } from '../support/phones';
import { agree, proposalOn, waiting } from '../support/proposals';
import { linkedPair, order, recordBill } from './bazar';
import { correctLines, sendBack } from './bills';
import { deliver as deliverOrder, receive } from './deliveries/round';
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

test('an order’s deliveries each bring their dates, also when less is received', async () => {
  const { shop, supplier, supplierId, oil, ownOil } = await datedPair();
  const id = await order(shop, supplierId, [[oil, 'carton', 3]]);
  await syncAll(shop, supplier);
  await promiseOrder(supplier, await proposalOn(supplier, id), supplier.clock.today());
  await syncAll(supplier, shop);
  const first = await deliverOrder(supplier, id, [2]);
  await syncAll(supplier, shop);
  await receive(shop, first, [1]);
  await syncAll(shop, supplier);
  await takeRequestedEdits(supplier, await proposalOn(supplier, first));
  await syncAll(supplier, shop);
  expect(datesLeft(shop, ownOil)).toEqual([[10, 12]]);

  await agree(supplier, shop, await deliverOrder(supplier, id, [2]));
  expect(datesLeft(shop, ownOil)).toEqual([
    [10, 16],
    [40, 20],
  ]);
});

test.each(['shop', 'supplier'])('goods that the %s’s correction adds are dated', async (who) => {
  const { shop, supplier, oil, ownOil, rice, ownRice, deliver } = await datedPair();
  await countProduct(supplier, rice.id, units(1500), inDays(supplier, 200));
  // A sale of other goods in the same millisecond would not come after the count.
  await setTimeout(5);
  const bill = await agree(supplier, shop, await deliver(1));
  const [author, receiver, authorsOil, authorsRice, { id: productId }] =
    who === 'shop' ? [shop, supplier, ownOil, ownRice, rice] : [supplier, shop, oil, rice, ownRice];
  const id = await correctLines(author, bill, [
    [authorsOil, 24, 170],
    [authorsRice, 5, 70],
  ]);
  await agree(author, receiver, id, [{ itemIndex: 1, productId, factor: units(1) }]);
  expect([...datesLeft(shop, ownOil), ...datesLeft(shop, ownRice)]).toEqual([
    [10, 16],
    [40, 8],
    [200, 5],
  ]);
});

test('a date that the buyer put right outlasts a correction, on their other phone too', async () => {
  const { shop, supplier, oil, ownOil, deliver } = await datedPair();
  const bill = await agree(supplier, shop, await deliver(1));
  const [replacesDate, expiresOn] = [inDays(shop, 10), inDays(shop, 15)];
  await changeExpiryDate(shop, { productId: ownOil.id, replacesDate, expiresOn });
  await agree(supplier, shop, await correctLines(supplier, bill, [[oil, 11, 170]]));
  expect(datesLeft(await market.phoneOf(shop), ownOil)).toEqual([[15, 11]]);
});

test('a line that is matched afresh takes its new product’s shelf life', async () => {
  const { shop, supplier, shopId, oil, ownOil } = await linkedPair(market.shop);
  await changeProduct(shop, ownOil.id, { shelfLifeDays: 5 });
  const other = await newProduct(shop, 'Fresh oil', { price: 185, shelfLifeDays: 300 });
  const id = await recordBill(supplier, 'sale', shopId, [oil, 'carton', 1], 2040);
  await agree(supplier, shop, id);
  await rematch(shop, { id }, [{ itemIndex: 0, productId: other.id, factor: units(12) }]);
  await shop.sync.once();
  expect(datesLeft(shop, other)).toEqual([[300, 12]]);
});

test('each side is warned before accepting a trade of expired goods', async () => {
  const { shop, supplier, supplierId, oil, deliver } = await datedPair();
  const [replacesDate, expiresOn] = [inDays(supplier, 10), inDays(supplier, -1)];
  await changeExpiryDate(supplier, { productId: oil.id, replacesDate, expiresOn });
  async function concern(phone, id: string) {
    await syncAll(shop, supplier, shop);
    const [state, proposal] = [stateOf(phone), await proposalOn(phone, id)];
    return concernIn(checkLines(state, proposal.terms, matchesFor(state, proposal)));
  }
  const cartons = (count: number) => order(shop, supplierId, [[oil, 'carton', count]]);
  expect(await concern(supplier, await cartons(2))).toBeUndefined();
  expect(await concern(supplier, await cartons(3))).toBe('expired');
  expect(await concern(shop, await deliver(3))).toBe('expired');
});

test.each(['without', 'with'])(
  'a return without its bill that the supplier wrote too, %s one, counts once and can be reversed',
  async (way) => {
    const { shop, supplier, supplierId, shopId, oil, ownOil, deliver } = await datedPair();
    const bill = await agree(supplier, shop, await deliver(1));
    const standing = async () => [
      -due(shop, supplierId),
      due(supplier, shopId),
      stockOf(shop, ownOil),
      stockOf(supplier, oil),
      await badgeOn(shop),
    ];
    const id = await returnUnbilled(shop, 'purchaseReturn', ownOil, {
      qty: 4,
      contactId: supplierId,
    });
    if (way === 'with') await sendBack(supplier, bill, 0, 4);
    else {
      const atBilledPrice = { ...oil, salePricePaisa: 17_000 };
      await returnUnbilled(supplier, 'saleReturn', atBilledPrice, { qty: 4, contactId: shopId });
    }
    await syncAll(shop, supplier);
    await saySame(supplier, id);
    await syncAll(supplier, shop);
    expect(await standing()).toEqual([1360, 1360, 8, 32, 'matched']);

    await agree(supplier, shop, await reverseDocument(supplier, id));
    expect(await standing()).toEqual([2040, 2040, 12, 28, 'matched']);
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

test('its goods cross in the receiver’s own units, move no stock if unmatched, and can be matched later', async () => {
  const { shop, supplier, supplierId: contactId, shopId, rice } = await datedPair();
  const sacks = await newProduct(shop, 'Chal', {
    unit: 'bundle',
    price: 3600,
    cost: 3400,
    stock: 5,
  });
  const returnOne = () => returnUnbilled(shop, 'purchaseReturn', sacks, { qty: 1, contactId });
  const id = await agree(shop, supplier, await returnOne());
  expect([due(supplier, shopId), stockOf(supplier, rice)]).toEqual([-3400, 1500]);
  await agree(shop, supplier, await returnOne(), [
    { itemIndex: 0, productId: rice.id, factor: units(50) },
  ]);
  expect([due(supplier, shopId), stockOf(supplier, rice), refusalCodes(supplier)]).toEqual([
    -6800,
    1550,
    [],
  ]);

  await rematch(supplier, { id }, [{ itemIndex: 0, productId: rice.id, factor: units(25) }]);
  await supplier.sync.once();
  expect(stockOf(supplier, rice)).toBe(1575);
  await rematch(supplier, { id }, [], [0]);
  await supplier.sync.once();
  expect([stockOf(supplier, rice), await badgeOn(supplier)]).toEqual([1550, 'matched']);
});
