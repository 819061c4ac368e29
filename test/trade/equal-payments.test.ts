import { describe, expect, test } from 'vitest';
import { unlink } from '@/services/trade/invitations';
import { fetchMissedRecord, takeInMissedRecord } from '@/services/trade/missed-records';
import { compareEarlierEntries, proposeStartingBalance } from '@/services/trade/starting-balance';
import { openMarket } from '../support/market';
import { cash, enter, taka } from '../support/phones';
import { agree } from '../support/proposals';
import { record } from './bills';
import { MATCHED, strangers } from './pair';

const market = openMarket();

describe.for(['before the first link', 'after an unlink'])(
  'of ৳6,800 owed, each side writes a ৳1,000 payment %s',
  (when) => {
    async function written() {
      const pair = await strangers(market);
      const { shop, supplier, supplierId, shopId, sync } = pair;
      await record(shop, pair.purchase());
      await record(supplier, pair.sale());
      await sync();
      if (when === 'after an unlink') await unlink(shop, await pair.link()).then(sync);
      const paid = await enter(shop, supplierId, 'gave', 1000, { mode: 'cash' });
      const collected = await enter(supplier, shopId, 'got', 1000, { mode: 'cash' });
      await sync();
      const linkId = await pair.link();
      return {
        ...pair,
        ...{ paid, collected, linkId },
        agreeOn: async (debt) =>
          agree(supplier, shop, await proposeStartingBalance(supplier, linkId, taka(debt))),
        offeredTo: async (phone) =>
          (await compareEarlierEntries(phone, linkId)).equalPayments?.map(
            ({ missed }) => missed.id,
          ),
        outcome: async () => [pair.debts(), cash(shop), cash(supplier), await pair.badges()],
      };
    }

    test.for([false, true])(
      'separate ones both count (figure agreed first: %s)',
      async (isAgreed) => {
        const { shop, supplier, paid, collected, linkId, agreeOn, offeredTo, sync, outcome } =
          await written();
        if (isAgreed) await agreeOn(4800);
        for (const [phone, own, theirs] of [
          [supplier, collected, paid],
          [shop, paid, collected],
        ]) {
          const missed = await fetchMissedRecord(phone, linkId, theirs);
          expect(missed.lookalikeIds).toEqual([own]);
          await takeInMissedRecord(phone, linkId, missed);
          await sync();
        }
        expect(await outcome()).toEqual([[4800, 4800], -2000, 2000, MATCHED]);
        expect([await offeredTo(shop), await offeredTo(supplier)]).toEqual([undefined, undefined]);
      },
    );

    test('they are shown to both, and count once if the figure is agreed as it stands', async () => {
      const { shop, supplier, paid, collected, agreeOn, offeredTo, badges, outcome } =
        await written();
      expect(await badges()).toEqual(['notAgreed', 'notAgreed']);
      expect([await offeredTo(shop), await offeredTo(supplier)]).toEqual([[collected], [paid]]);
      await agreeOn(5800);
      expect(await outcome()).toEqual([[5800, 5800], -1000, 1000, MATCHED]);
    });
  },
);
