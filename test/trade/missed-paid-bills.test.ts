import { expect, test } from 'vitest';
import { fetchMissedRecord, takeInRestOf } from '@/services/trade/missed-records';
import { stockOf } from '../counter/counter';
import { openMarket } from '../support/market';
import { cash } from '../support/phones';
import { billOf, record } from './bills';
import { strangers } from './pair';
import { missedIds } from './relinked';

const market = openMarket();

test('a paid bill from before the link gives its payment to the partner who wrote it as owing', async () => {
  const pair = await strangers(market);
  const { shop, supplier, shopId, kilos, sacks, sync } = pair;
  const bought = await record(shop, pair.purchase());
  const sold = await record(supplier, pair.sale(6800));
  await record(supplier, billOf(supplier, 'sale', shopId, [[sacks, 1, 3400]], 3400));
  await sync();
  const linkId = await pair.link();
  expect(await missedIds(shop, linkId)).toEqual([sold]);

  const missed = await fetchMissedRecord(shop, linkId, sold);
  await takeInRestOf(shop, linkId, missed, { sameIds: [bought] });
  await sync();
  expect([pair.debts(), cash(shop), stockOf(shop, kilos)]).toEqual([[0, 0], -6800, 120]);
});
