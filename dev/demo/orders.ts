import { shiftDay } from '@jorakhata/domain/calendar';
import { ONE } from '@jorakhata/domain/money/quantity';
import { orderCartLines } from '@jorakhata/domain/trade/cart';
import { listingsOf } from '@jorakhata/domain/trade/catalog';
import { fetchCatalog } from '@/services/trade/catalogs';
import { addOrder, promiseOrder } from '@/services/trade/deliveries/orders';
import { sendOrder } from '@/services/trade/orders';
import { lineOf } from '../acting/counter';
import { type DemoShop, syncInTurn } from './shops';

/** The wholesaler promises the grocer's order for tomorrow, and takes another by phone for today. */
export async function takeOrders(grocery: DemoShop, wholesaler: DemoShop): Promise<void> {
  const listings = listingsOf((await fetchCatalog(grocery.shop, grocery.partnerId)).items);
  const packs = [...listings].filter(([, { factor }]) => factor > ONE).slice(0, 2);
  const quantities = Object.fromEntries(packs.map(([itemKey]) => [itemKey, 2 * ONE]));
  const lines = orderCartLines({ quantities }, listings);
  const id = await sendOrder(grocery.shop, { contactId: grocery.partnerId, lines });
  await syncInTurn(grocery, wholesaler);

  const { shop, customerIds } = wholesaler;
  const { openProposals, product } = shop.books.state.getState();
  const [sent, contactId, today] = [openProposals.get(id), customerIds[0], shop.clock.today()];
  if (!sent || !contactId) throw new Error('The wholesaler has no order or no customer');
  await promiseOrder(shop, sent, shiftDay(today, 1));

  const items = [...product.values()]
    .slice(0, 3)
    .map((each) => lineOf(shop, each, { qty: ONE, pack: each.packs[0] }));
  await addOrder(shop, { kind: 'saleOrder', contactId, dueOn: today, items });
  await shop.sync.once();
}
