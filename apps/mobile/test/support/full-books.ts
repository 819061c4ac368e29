import { Refusal } from '@jorakhata/domain/sync/refusal';
import { orderCartLines } from '@jorakhata/domain/trade/cart';
import { listingsOf } from '@jorakhata/domain/trade/catalog';
import { saveDocument } from '@/services/documents';
import { createGroup } from '@/services/groups/groups';
import { addContact } from '@/services/ledger/contacts';
import { addProduct } from '@/services/stock/products';
import { noteTally } from '@/services/stock/stock-take';
import { acceptSeveral } from '@/services/trade/answers';
import { fetchCatalog, publishCatalog } from '@/services/trade/catalogs';
import { addOrder } from '@/services/trade/deliveries/orders';
import { sendOrder } from '@/services/trade/orders';
import { lineOf, ringUp } from '../../../../dev/acting/counter';
import { newIdAndDate } from '../../../../dev/acting/id-and-date';
import { newShopAt } from '../../../../dev/acting/new-shop';
import { shareLink } from '../../../../dev/acting/sharing';
import { goodsOf } from '../../../../dev/demo/goods';
import { spend } from '../../../../test/groups/mess';
import {
  enter,
  link,
  type Phone,
  stateOf,
  syncAll,
  taka,
  units,
} from '../../../../test/support/phones';
import { API_URL } from './app';

export const OIL = 'Soybean oil 1 L';

/** A grocer's books with a record for every screen to show, and the ids that links name them by. */
export async function fullBooks() {
  const shop = await newShopAt(API_URL, 'Rahim Store');
  const oil = await stockOil(shop, 'grocery');
  const { supplierId, agreedId, proposalId } = await tradeWithSupplier(shop);

  const karimId = await addContact(shop, { name: 'Karim', type: 'customer' });
  const entryId = await enter(shop, karimId, 'gave', 250);
  const lines = [lineOf(shop, oil, { qty: units(10) })];
  const billId = await ringUp(shop, 'sale', lines, { contactId: karimId, mode: 'cash' });
  await shareLink(shop, { contactId: karimId });
  const orderId = await addOrder(shop, {
    kind: 'saleOrder',
    contactId: karimId,
    dueOn: shop.clock.today(),
    items: [lineOf(shop, oil, { qty: units(1) })],
  });

  const expense = { kind: 'expense', category: 'transport', amountPaisa: taka(80), mode: 'cash' };
  await saveDocument(shop, { ...newIdAndDate(shop), ...expense });
  const count = {
    ...newIdAndDate(shop),
    kind: 'count',
    items: [{ productId: oil.id, qty: units(2) }],
  };
  await saveDocument(shop, count);
  await noteTally(shop, oil.id, units(1));

  const groupId = await createGroup(shop, 'Green Road mess', ['Babul']);
  await spend(shop, groupId, 600);
  await shop.sync.once();

  const ids = { supplierId, agreedId, proposalId, karimId, entryId, billId, orderId, groupId };
  const itemKey = await refusedEntry(shop, karimId);
  return { shop, ...ids, itemKey, productId: oil.id, countId: count.id, day: shop.clock.today() };
}

async function stockOil(shop: Phone, kind: 'grocery' | 'wholesaler') {
  const { details, counted } = goodsOf(kind).find((goods) => goods.details.name === OIL);
  await addProduct(shop, { ...details, published: true }, counted);
  return [...stateOf(shop).product.values()][0];
}

/** An order and a payment that both agreed, and a sale of the supplier's that awaits an answer. */
async function tradeWithSupplier(shop: Phone) {
  const supplier = await newShopAt(API_URL, 'Haji Traders');
  const oil = await stockOil(supplier, 'wholesaler');
  await publishCatalog(supplier, true);
  const { supplierId, shopId } = await link(shop, supplier);

  const listings = listingsOf((await fetchCatalog(shop, supplierId)).items);
  const [key] = [...listings].find(([, { unit }]) => unit === oil.unit);
  const lines = orderCartLines({ quantities: { [key]: units(3) }, note: '' }, listings);
  await sendOrder(shop, { contactId: supplierId, lines });
  const agreedId = await enter(shop, supplierId, 'gave', 300, { mode: 'cash' });
  await syncAll(shop, supplier);
  await acceptSeveral(supplier, [...stateOf(supplier).openProposals.values()]);

  const sold = [lineOf(supplier, oil, { qty: units(2) })];
  await ringUp(supplier, 'sale', sold, { contactId: shopId, mode: 'credit' });
  await syncAll(supplier, shop);
  const [proposalId] = stateOf(shop).openProposals.keys();
  return { supplierId, agreedId, proposalId };
}

async function refusedEntry(shop: Phone, contactId: string) {
  await enter(shop, contactId, 'got', 75);
  shop.network = (call, deliver) =>
    call.method === 'POST' ? Promise.reject(new Refusal('invalid', 'Refused')) : deliver(call);
  await shop.sync.once();
  const [itemKey] = stateOf(shop).refused.keys();
  return itemKey;
}
