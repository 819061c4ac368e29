import { expect, test } from 'vitest';
import { unlink } from '@/services/trade/invitations';
import { openMarket } from '../../support/market';
import { link } from '../../support/phones';
import { agree } from '../../support/proposals';
import { recordBill } from '../bazar';
import { onBoth, promisedOrder } from './round';

const market = openMarket();

test('a sale that names no order does not deliver one that was promised under an earlier link', async () => {
  const { shop, supplier, supplierId, shopId, linkId, oil, sync, left } = await promisedOrder(
    market.shop,
  );
  await unlink(shop, linkId);
  await sync();
  await link(shop, supplier, { supplierId, shopId });
  await agree(supplier, shop, await recordBill(supplier, 'sale', shopId, [oil, 'carton', 1], 2040));
  expect(left()).toEqual(onBoth(['4 sack', '2 carton']));
});
