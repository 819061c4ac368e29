import { shiftDay } from '@jorakhata/domain/calendar';
import { addProduct } from '@/services/stock/products';
import { lineOf, ringUp } from '../acting/counter';
import type { DemoShop } from './shops';

/** Prices are in taka. Deliveries and sales give days ago, then units. */
const BAKERY_GOODS = [
  {
    details: { name: 'Bread 400 g', unit: 'packet', shelfLifeDays: 5 },
    prices: { purchase: 50, sale: 60 },
    purchase: [
      [6, 14],
      [0, 8],
    ],
    sale: [
      [5, 3],
      [3, 4],
      [1, 3],
    ],
  },
  {
    details: { name: 'বাটার বন', unit: 'piece', shelfLifeDays: 4 },
    prices: { purchase: 20, sale: 25 },
    purchase: [[2, 22]],
    sale: [
      [1, 6],
      [0, 4],
    ],
  },
] as const;

/** Bread that expired yesterday, and buns that will not all sell in time. */
export async function stockBakeryGoods({ shop, supplierId }: DemoShop): Promise<void> {
  for (const { details, prices, ...trades } of BAKERY_GOODS) {
    const product = await addProduct(shop, {
      ...details,
      category: 'নাস্তা',
      hasExpiry: true,
      salePricePaisa: prices.sale * 100,
    });
    for (const kind of ['purchase', 'sale'] as const) {
      const party = kind === 'purchase' && ({ contactId: supplierId, mode: 'credit' } as const);
      for (const [daysAgo, units] of trades[kind]) {
        const line = lineOf(shop, product, { qty: units * 1000, pricePaisa: prices[kind] * 100 });
        await ringUp(shop, kind, [line], {
          ...party,
          date: shiftDay(shop.clock.today(), -daysAgo),
        });
      }
    }
  }
}
