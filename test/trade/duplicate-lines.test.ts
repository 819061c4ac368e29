import { expect, test } from 'vitest';
import { newProduct, stockOf } from '../counter/counter';
import { openMarket } from '../support/market';
import { taka } from '../support/phones';
import { agree, documentOn } from '../support/proposals';
import { billOf, record, sendBack } from './bills';
import { partners, saySame } from './pair';

const market = openMarket();

test.for([
  ['one price was mistyped', 1700, 1750],
  ['two lines have one total', 6800, 6800],
])(
  'a merged bill keeps each line’s price, and its returns find their goods, when %s',
  async ([, price, typed]) => {
    const { shop, supplier, shopId, supplierId, kilos, sacks, sync } = await partners(market);
    const oilOf = (phone) => newProduct(phone, 'Oil', { unit: 'tin', stock: 5, price });
    const [sold, bought] = [await oilOf(supplier), await oilOf(shop)];
    const id = await record(
      supplier,
      billOf(supplier, 'sale', shopId, [
        [sacks, 2, 3400],
        [sold, 1, price],
      ]),
    );
    await record(
      shop,
      billOf(shop, 'purchase', supplierId, [
        [kilos, 2, 3400, 50],
        [bought, 1, typed],
      ]),
    );
    await sync();
    await saySame(shop, id).then(sync);
    expect((await documentOn(shop, id)).items.map((item) => item.totalPaisa)).toEqual([
      taka(6800),
      taka(price),
    ]);

    await agree(shop, supplier, await sendBack(shop, id, 0, 50));
    expect(stockOf(supplier, sacks)).toBe(29);
  },
);
