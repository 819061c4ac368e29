import { unlink } from '@/services/trade/invitations';
import { fetchMissedRecord, takeInMissedRecord } from '@/services/trade/missed-records';
import { compareEarlierEntries, proposeStartingBalance } from '@/services/trade/starting-balance';
import { profit, stockOf } from '../counter/counter';
import { cash, enter, type Phone, taka } from '../support/phones';
import { agree } from '../support/proposals';
import { billOf, record, sendBack } from './bills';
import { partners } from './pair';

/** 6,800 − 1,000 − 1,700 + 3,400 is owed. The supplier earns ৳150 on each of 2½ sacks. */
export const TRUTH = { debts: [7500, 7500], cash: [-1000, 1000], stock: [145, 27.5], profit: 375 };

/**
 * Two sacks for ৳6,800 were accepted. At the unlink, three things waited: the shop's ৳1,000 in cash,
 * its return of 25 kg, and the supplier's sale of a 50 kg sack. Their books say ৳4,100 and ৳10,200.
 */
export async function parted(market: Parameters<typeof partners>[0]) {
  const pair = await partners(market);
  const { shop, supplier, supplierId, shopId, kilos, sacks, sync } = pair;
  const bill = await agree(shop, supplier, await record(shop, pair.purchase()));
  const payment = await enter(shop, supplierId, 'gave', 1000, { mode: 'cash' });
  const goodsReturn = await sendBack(shop, bill, 0, 25);
  const sale = await record(supplier, billOf(supplier, 'sale', shopId, [[sacks, 1, 3400]]));
  await sync();
  await unlink(shop, pair.linkId);
  await sync();

  return {
    ...pair,
    ...{ bill, payment, goodsReturn, sale },
    agreeOn: async (linkId: string, debt: number) =>
      agree(supplier, shop, await proposeStartingBalance(supplier, linkId, taka(debt))),
    async takeIn(phone: Phone, linkId: string, id: string) {
      await takeInMissedRecord(phone, linkId, await fetchMissedRecord(phone, linkId, id));
      await sync();
    },
    figures: () => ({
      debts: pair.debts(),
      cash: [cash(shop), cash(supplier)],
      stock: [stockOf(shop, kilos), stockOf(supplier, sacks)],
      profit: profit(supplier),
    }),
  };
}

export const missedIds = async (phone: Phone, linkId: string) =>
  (await compareEarlierEntries(phone, linkId)).theirs.withoutTwin.flatMap(
    ({ missed }) => missed?.id ?? [],
  );
