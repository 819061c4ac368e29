import type { Pack } from '@jorakhata/domain/stock/product';
import { itemKeyOf } from '@jorakhata/domain/trade/mapping';
import { addContact } from '@/services/ledger/contacts';
import { publishCatalog } from '@/services/trade/catalogs';
import { saveMapping } from '@/services/trade/mappings';
import { newIdAndDate } from '../../dev/acting/id-and-date';
import { newProduct, packOf } from '../counter/counter';
import { enter, link, type Phone, syncAll, taka, units } from '../support/phones';
import { order } from './bazar';
import { record } from './bills';

const [RICE, OIL, BISCUITS] = ['Miniket rice', 'Soybean oil 1 L', 'Toast biscuit'];

/** A shop and its supplier, just linked, whose old ledgers differ by one entry of ৳1,200. */
export async function openWeek(shop: Phone, supplier: Phone) {
  const offer = (name: string, unit: string, [stock, cost, price]: number[], ...packs: Pack[]) =>
    newProduct(supplier, name, { unit, stock, cost, price, packs, published: true });
  const theirs = {
    rice: await offer(RICE, 'sack', [30, 3250, 3400]),
    oil: await offer(OIL, 'bottle', [240, 160, 175], packOf('carton', 12, 2040)),
    biscuits: await offer(BISCUITS, 'packet', [480, 19, 22], packOf('carton', 48, 1000)),
  };
  const mine = {
    rice: await newProduct(shop, RICE, { unit: 'kg', stock: 20, cost: 66, price: 75 }),
    oil: await newProduct(shop, OIL, { unit: 'bottle', stock: 0, price: 185 }),
    biscuits: await newProduct(shop, BISCUITS, { unit: 'packet', stock: -2, price: 25 }),
  };
  const opening = { kind: 'cashAdjustment', source: 'opening' } as const;
  await record(supplier, { ...newIdAndDate(supplier), ...opening, amountPaisa: taka(20_000) });
  await record(shop, { ...newIdAndDate(shop), ...opening, amountPaisa: taka(10_000) });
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

  async function orderBasket() {
    for (const { goods, unit, holds } of basket) {
      const itemKey = itemKeyOf(theirs[goods].id, unit, units(unit === 'carton' ? holds : 1));
      const target = { productId: mine[goods].id, factor: units(holds) };
      await saveMapping(shop, supplierId, { itemKey, name: goods, unit }, target);
    }
    const wishes = basket.map(({ goods, unit, qty }) => [theirs[goods], unit, qty]);
    const id = await order(shop, supplierId, wishes);
    await syncAll(shop, supplier);
    return id;
  }

  return { mine, theirs, supplierId, shopId, linkId, order: orderBasket };
}
