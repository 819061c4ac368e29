import { withQty } from '@jorakhata/domain/counter/line';
import { returnedGoodsOf, returnWithoutBill } from '@jorakhata/domain/counter/return-without-bill';
import { type BillItem, billTotal } from '@jorakhata/domain/documents/bill';
import { NOTHING_PAID, type Payment, paymentFrom } from '@jorakhata/domain/documents/payment';
import type { Direction } from '@jorakhata/domain/ledger/direction';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { ONE } from '@jorakhata/domain/money/quantity';
import type { Product } from '@jorakhata/domain/stock/product';
import { orderCartLines } from '@jorakhata/domain/trade/cart';
import { listingsOf } from '@jorakhata/domain/trade/catalog';
import { itemKeyOf } from '@jorakhata/domain/trade/mapping';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import assert from 'node:assert/strict';
import { levelOf } from '@/database/selectors';
import { saveProfile } from '@/services/account/profile';
import type { DocumentInput } from '@/services/action';
import { Unreachable } from '@/services/api';
import { findBill } from '@/services/counter/corrections';
import { openTill } from '@/services/counter/open-till';
import { UNNUMBERED } from '@/services/counter/receipt-numbers';
import { saveDocument } from '@/services/documents';
import { saveGroupExpense } from '@/services/groups/expenses';
import { createGroup } from '@/services/groups/groups';
import { addContact, changeContact } from '@/services/ledger/contacts';
import { writeLocal } from '@/services/local-values';
import { addProduct, changeProduct } from '@/services/stock/products';
import { discardStockTake, noteTally } from '@/services/stock/stock-take';
import { keepPhoto } from '@/services/sync/photos';
import { acceptProposal } from '@/services/trade/answers';
import { fetchCatalog } from '@/services/trade/catalogs';
import { correctDocument } from '@/services/trade/corrections';
import { prepareDelivery, receiveDelivery } from '@/services/trade/deliveries/delivering';
import {
  addOrder,
  closeOrder,
  promiseOrder,
  readOrder,
  rescheduleOrder,
} from '@/services/trade/deliveries/orders';
import { duplicatesToAnswer } from '@/services/trade/duplicate-questions';
import { answerDuplicate, type DuplicateAnswer } from '@/services/trade/duplicates';
import { takeRequestedEdits } from '@/services/trade/edit-requests';
import { orderCartKey, sendOrder } from '@/services/trade/orders';
import { lineOf, ringUp } from '../acting/counter';
import { sharedExpense } from '../acting/groups';
import { newIdAndDate } from '../acting/id-and-date';
import { linkContacts } from '../acting/linking';
import { shareLink } from '../acting/sharing';
import type { NodeDevice } from '../stand-ins/node-device';
import type { NodePhone } from '../stand-ins/node-phone';

export type Phone = NodePhone<NodeDevice>;
type SignIn = (number: string) => Promise<Phone>;

/** The contacts and products are the shop's, except `shopId` and `sacks`. */
type Shops = Record<'shop' | 'supplier', Phone> &
  Record<'supplierId' | 'shopId' | 'karimId', string> &
  Record<'rice' | 'bread' | 'sacks', Product>;

const SACK = { name: 'sack', factor: 50 * ONE, pricePaisa: 0, barcodes: [] };

/** A day of two linked shops. Gives the buyer's phone, which has lost its signal with work unsent. */
export async function playDay(signIn: SignIn): Promise<Phone> {
  const shops = await openShops(signIn);
  await buyAndCorrect(shops);
  const orderId = await orderAndReceive(shops);
  await serveCustomers(shops);
  await editOnTwoPhones(shops, await signIn(shops.shop.phone));
  await fillJournal(shops);
  await workOffline(shops, orderId);
  await leaveDrafts(shops);
  assert.deepEqual(shops.shop.device.reported, []);
  return shops.shop;
}

async function openShops(signIn: SignIn): Promise<Shops> {
  const [shop, supplier] = [await signIn('+8801700000031'), await signIn('+8801700000032')];
  for (const { sync } of [shop, supplier]) await sync.once();
  await saveProfile(shop, { name: 'Rahim', businessName: 'রহিম স্টোর', address: 'Mirpur 10' });
  await saveProfile(supplier, { name: 'Haji', catalogPublished: true });
  for (const [mode, amountPaisa] of [
    ['cash', 10_000_00],
    ['mobile', 5000_00],
  ] as const)
    await save(shop, {
      ...newIdAndDate(shop),
      kind: 'cashAdjustment',
      source: 'opening',
      mode,
      amountPaisa,
    });

  const shops = {
    shop,
    supplier,
    supplierId: await addContact(shop, { name: 'Haji', phone: supplier.phone, type: 'supplier' }),
    shopId: await addContact(supplier, { name: 'Rahim', phone: shop.phone, type: 'customer' }),
    karimId: await addContact(shop, { name: 'Karim', type: 'customer' }),
    rice: await addProduct(
      shop,
      { name: 'Rice', unit: 'kg', salePricePaisa: 75_00 },
      { qty: 20 * ONE, unitCostPaisa: 66_00 },
    ),
    bread: await addProduct(shop, { name: 'পাউরুটি', salePricePaisa: 60_00, hasExpiry: true }),
    sacks: await addProduct(
      supplier,
      { name: 'Rice', unit: 'sack', salePricePaisa: 3400_00, published: true },
      { qty: 30 * ONE, unitCostPaisa: 3250_00 },
    ),
  };
  await linkContacts(shop, shops.supplierId, supplier, shops.shopId);
  return shops;
}

/** Two sacks, whose payment both sides write and whose price is corrected. Then two like payments. */
async function buyAndCorrect({ shop, supplier, supplierId, shopId, rice }: Shops): Promise<void> {
  const twoSacksAt = (pricePaisa: Paisa): BillItem[] => [
    lineOf(shop, rice, { qty: 2 * ONE, pack: SACK, pricePaisa }),
  ];
  const id = await writeBill(
    shop,
    'purchase',
    supplierId,
    twoSacksAt(3400_00),
    paymentFrom(2000_00, 0),
  );
  await agree(shop, supplier, id);
  await arrival(supplier, shop, await writeCash(supplier, shopId, 'got', 2000_00));
  await say(shop, 'same');
  await shop.sync.once();

  const bill = (await findBill(shop.books, id)) ?? assert.fail('The bill is missing');
  await agree(
    shop,
    supplier,
    await correctDocument(shop, { ...bill, items: twoSacksAt(3300_00), totalPaisa: 6600_00 }),
  );

  const gaveId = await writeCash(shop, supplierId, 'gave', 500_00);
  const got = await arrival(supplier, shop, await writeCash(supplier, shopId, 'got', 500_00));
  await say(shop, 'separate');
  await agree(supplier, shop, got.id);
  await agree(shop, supplier, gaveId);
}

/** Four sacks at the shop's own price. Three are sent, and two arrive. Gives the order's id. */
async function orderAndReceive(shops: Shops): Promise<string> {
  const { shop, supplier, shopId, sacks, rice } = shops;
  const itemKey = itemKeyOf(sacks.id, sacks.unit, ONE);
  await changeContact(supplier, shopId, { ownPrices: [{ itemKey, pricePaisa: 3300_00 }] });
  await supplier.sync.once();
  const id = await orderSacks(shops, 4);
  await rescheduleOrder(supplier, id, '2027-01-10');
  await supplier.sync.once();

  const delivery = await deliver(shops, id, 3);
  await receiveDelivery(shop, delivery, {
    items: [lineOf(shop, rice, { qty: 2 * ONE, pack: SACK, pricePaisa: 3300_00 })],
    payment: paymentFrom(1000_00, 1000_00),
  });
  await takeRequestedEdits(supplier, await arrival(shop, supplier, delivery.id));
  await arrival(supplier, shop, delivery.id);
  return id;
}

async function serveCustomers({ shop, karimId, rice, bread }: Shops): Promise<void> {
  const loaves = lineOf(shop, bread, { qty: 10 * ONE, pricePaisa: 50_00 });
  await ringUp(shop, 'purchase', [{ ...loaves, expiresOn: '2027-01-12' }]);

  const ownPrices = [{ itemKey: itemKeyOf(rice.id, rice.unit, ONE), pricePaisa: 70_00 }];
  await changeContact(shop, karimId, {
    ownPrices,
    priceList: 'wholesale',
    creditLimitPaisa: 5000_00,
  });
  const tenKilos = lineOf(shop, rice, { qty: 10 * ONE, pricePaisa: 70_00 });
  const sold = [tenKilos, lineOf(shop, bread, { qty: 4 * ONE })];
  await writeBill(shop, 'sale', karimId, sold, paymentFrom(500_00, 200_00));
  const items = [withQty(tenKilos, 25 * ONE)];
  await addOrder(shop, { kind: 'saleOrder', contactId: karimId, dueOn: '2027-01-11', items });
  await shareLink(shop, { contactId: karimId });

  const stocked = { product: rice, level: levelOf(shop.books.state.getState(), rice.id) };
  const goods = returnedGoodsOf('saleReturn', stocked, 2 * ONE);
  const refund = returnWithoutBill({ kind: 'saleReturn' }, [goods], { mode: 'cash' });
  await save(shop, { ...newIdAndDate(shop), ...refund });
  await save(shop, {
    ...newIdAndDate(shop),
    kind: 'transfer',
    mode: 'mobile',
    amountPaisa: 1000_00,
    feePaisa: 20_00,
  });
  const groupId = await createGroup(shop, 'Mess', ['Sumon']);
  await saveGroupExpense(shop, sharedExpense(shop, groupId, 300_00));
  await shop.sync.once();
}

async function editOnTwoPhones({ shop, karimId }: Shops, other: Phone): Promise<void> {
  await other.sync.once();
  await changeContact(other, karimId, { name: 'Karim Mia' });
  await other.sync.once();
  await changeContact(shop, karimId, { name: 'করিম ভাই' });
  await shop.sync.once();
}

/** Enough commits to compact the journal, so that the store has pages as well. */
async function fillJournal({ shop, rice }: Shops): Promise<void> {
  for (let kilos = 1; kilos <= 100; kilos++) await noteTally(shop, rice.id, kilos * ONE);
  await discardStockTake(shop);
}

/** The server takes Karim's payment, but the phone hears nothing from then on. */
async function workOffline(shops: Shops, orderId: string): Promise<void> {
  const { shop, supplierId, karimId, rice } = shops;
  const unwantedId = await orderSacks(shops, 7);
  const delivery = await deliver(shops, orderId, 1);
  await writeCash(shop, karimId, 'got', 100_00);
  shop.network = async (call, send) => {
    const reply = await send(call);
    if (call.path === '/sync/time') return reply;
    throw new Unreachable();
  };
  await assert.rejects(shop.sync.once(), Unreachable);

  await ringUp(shop, 'sale', [lineOf(shop, rice, { qty: 5 * ONE })]);
  const photoId = await keepPhoto(shop, '/9j/2Q==');
  await changeProduct(shop, rice.id, { salePricePaisa: 78_00, photoId });
  await acceptProposal(shop, delivery);
  await closeOrder(shop, unwantedId);
  // The two sacks that arrived look like the morning's.
  await say(shop, 'separate');
  await writeCash(shop, supplierId, 'gave', 1500_00);
}

async function leaveDrafts({ shop, supplierId, rice, bread, sacks }: Shops): Promise<void> {
  const till = await openTill(shop, { kind: 'sale' }, (error) => shop.device.crashes.report(error));
  assert.ok(till);
  till.add(lineOf(shop, bread, { qty: 2 * ONE }));
  await till.hold();
  till.add(lineOf(shop, { ...rice, salePricePaisa: 78_00 }, { qty: 3 * ONE }));
  const quantities = { [itemKeyOf(sacks.id, sacks.unit, ONE)]: 5 * ONE };
  await writeLocal(shop, orderCartKey(supplierId), { quantities, note: 'Before noon' });
  await noteTally(shop, bread.id, 5 * ONE, '2027-01-13');
}

async function save(phone: Phone, document: DocumentInput): Promise<string> {
  await saveDocument(phone, document);
  return document.id;
}

function writeBill(
  phone: Phone,
  kind: 'sale' | 'purchase',
  contactId: string,
  items: BillItem[],
  payment: Payment,
): Promise<string> {
  const bill = { ...newIdAndDate(phone), ...payment, kind, contactId, items, discountPaisa: 0 };
  return save(phone, { ...bill, totalPaisa: billTotal(bill), receiptNo: UNNUMBERED });
}

function writeCash(
  phone: Phone,
  contactId: string,
  direction: Direction,
  amountPaisa: Paisa,
): Promise<string> {
  const entry = { ...newIdAndDate(phone), contactId, direction, amountPaisa };
  return save(phone, { ...entry, kind: 'entry', source: 'manual', mode: 'cash' });
}

/** Syncs one phone and then the other, and gives the proposal as the second has it. */
async function arrival(from: Phone, to: Phone, id = ''): Promise<Proposal> {
  for (const { sync } of [from, to]) await sync.once();
  return (await to.books.read.get('proposal', id)) ?? assert.fail('The proposal did not arrive');
}

async function agree(author: Phone, receiver: Phone, id?: string): Promise<void> {
  await acceptProposal(receiver, await arrival(author, receiver, id));
  await arrival(receiver, author, id);
}

async function say(phone: Phone, answer: DuplicateAnswer): Promise<void> {
  const [question] = await duplicatesToAnswer(phone.books);
  await answerDuplicate(phone, question ?? assert.fail('Nothing was asked'), answer);
}

async function orderSacks(
  { shop, supplier, supplierId, sacks }: Shops,
  count: number,
): Promise<string> {
  const { items } = await fetchCatalog(shop, supplierId);
  const quantities = { [itemKeyOf(sacks.id, sacks.unit, ONE)]: count * ONE };
  const lines = orderCartLines({ quantities }, listingsOf(items));
  const id = await sendOrder(shop, { contactId: supplierId, lines });
  await promiseOrder(supplier, await arrival(shop, supplier, id), '2027-01-09');
  return id;
}

async function deliver(
  { shop, supplier }: Shops,
  orderId: string,
  count: number,
): Promise<Proposal> {
  const promised = await readOrder(supplier.books, orderId);
  assert.ok(promised);
  const items = promised.order.items.map((line) => withQty(line, count * ONE));
  const bill = await prepareDelivery(supplier, promised, { items, payment: NOTHING_PAID });
  return arrival(supplier, shop, await save(supplier, bill));
}
