import { cartLines } from '@jorakhata/domain/trade/cart';
import { listingsOf } from '@jorakhata/domain/trade/catalog';
import { itemKeyOf } from '@jorakhata/domain/trade/item-key';
import { addContact } from '@/services/ledger/contacts';
import { fetchCatalog } from '@/services/trade/catalogs';
import { saveMapping } from '@/services/trade/mappings';
import { sendOrder } from '@/services/trade/orders';
import { publishCatalog } from '@/services/trade/publishing';
import { enter, link, type Phone, syncAll, taka, units } from '../support/phones';
import { record, stockUp, today } from './partners';

const RICE = { name: 'Miniket rice' };
const OIL = { name: 'Soybean oil 1 L', unit: 'bottle' };
const BISCUITS = { name: 'Toast biscuit', unit: 'packet' };

/** A shop and its supplier, just linked, whose old ledgers differ by one entry of ৳1,200. */
export async function openWeek(shop: Phone, supplier: Phone) {
  const theirs = {
    rice: await stockUp(supplier, { ...RICE, unit: 'sack', qty: 30, cost: 3250, price: 3400 }),
    oil: await stockUp(supplier, { ...OIL, qty: 240, cost: 160, price: 175, carton: [12, 2040] }),
    biscuits: await stockUp(supplier, {
      ...BISCUITS,
      qty: 480,
      cost: 19,
      price: 22,
      carton: [48, 1000],
    }),
  };
  const mine = {
    rice: await stockUp(shop, { ...RICE, unit: 'kg', qty: 20, cost: 66, price: 75 }),
    oil: await stockUp(shop, { ...OIL, qty: 0, price: 185 }),
    biscuits: await stockUp(shop, { ...BISCUITS, qty: -2, price: 25 }),
  };
  const opening = { kind: 'cashAdjustment', source: 'opening' } as const;
  await record(supplier, { ...today(supplier), ...opening, amountPaisa: taka(20_000) });
  await record(shop, { ...today(shop), ...opening, amountPaisa: taka(10_000) });
  await publishCatalog(supplier, true);

  const supplierId = await addContact(shop, {
    name: 'Haji Traders',
    phone: supplier.phone,
    type: 'supplier',
  });
  const shopId = await addContact(supplier, {
    name: 'Rahim Store',
    phone: shop.phone,
    type: 'customer',
  });
  await enter(supplier, shopId, 'gave', 12_000, { date: '2025-12-01' });
  await enter(supplier, shopId, 'gave', 1200, { date: '2025-12-09' });
  await enter(supplier, shopId, 'gave', 9500, { date: '2025-12-15' });
  await enter(supplier, shopId, 'got', 4000, { date: '2025-12-20' });
  await enter(shop, supplierId, 'got', 12_000, { date: '2025-12-01' });
  await enter(shop, supplierId, 'got', 9500, { date: '2025-12-15' });
  await enter(shop, supplierId, 'gave', 4000, { date: '2025-12-20' });
  const { linkId } = await link(shop, supplier, { supplierId, shopId });

  const basket = [
    { goods: 'rice', unit: 'sack', holds: 50, qty: 4 },
    { goods: 'oil', unit: 'carton', holds: 12, qty: 2 },
    { goods: 'biscuits', unit: 'carton', holds: 48, qty: 1 },
  ] as const;

  async function order() {
    const quantities: Record<string, number> = {};
    for (const { goods, unit, holds, qty } of basket) {
      const itemKey = itemKeyOf(theirs[goods], unit, units(unit === 'carton' ? holds : 1));
      const shelf = { productId: mine[goods], factor: units(holds) };
      await saveMapping(shop, supplierId, { itemKey, name: goods, unit }, shelf);
      quantities[itemKey] = units(qty);
    }
    const listings = listingsOf((await fetchCatalog(shop, supplierId)).items);
    const lines = cartLines({ quantities, note: '' }, listings);
    const id = await sendOrder(shop, { contactId: supplierId, lines });
    await syncAll(shop, supplier);
    return id;
  }

  return { mine, theirs, supplierId, shopId, linkId, order };
}
