import { expect, test } from 'vitest';
import { ledgerOf } from '@/database/history';
import { deleteAccount } from '@/services/account/account';
import { countProduct } from '@/services/stock/counts';
import { changeProduct } from '@/services/stock/products';
import { rejectProposal } from '@/services/trade/answers';
import { compareEarlierEntries, proposeStartingBalance } from '@/services/trade/starting-balance';
import { costPrice, loss, profit, stockOf } from '../counter/counter';
import { openMarket } from '../support/market';
import {
  cash,
  due,
  enter,
  type Phone,
  refusalCodes,
  syncAll,
  taka,
  units,
} from '../support/phones';
import { agree, documentOn, proposalOn } from '../support/proposals';
import { billOf, record, sendBack } from './bills';
import { badgeOn, saySame } from './pair';
import { openWeek } from './week';

const market = openMarket();

const figuresOf = (phone: Phone, { rice, oil, biscuits }) => ({
  cash: cash(phone),
  profit: profit(phone),
  loss: loss(phone),
  rice: [stockOf(phone, rice), costPrice(phone, rice)],
  oil: [stockOf(phone, oil), costPrice(phone, oil)],
  biscuits: [stockOf(phone, biscuits), costPrice(phone, biscuits)],
});

test('a week of trade leaves both books right after every step', async () => {
  const [shop, supplier] = [await market.shop(), await market.shop('Haji Traders')];
  const { mine, theirs, supplierId, shopId, linkId, order } = await openWeek(shop, supplier);
  const nothing = { profit: 0, loss: 0 };
  const shops = {
    ...nothing,
    cash: 10_000,
    rice: [20, 66],
    oil: [0, undefined],
    biscuits: [-2, undefined],
  };
  const suppliers = {
    ...nothing,
    cash: 20_000,
    rice: [30, 3250],
    oil: [240, 160],
    biscuits: [480, 19],
  };

  /** A step names only what it changes. Every other figure must be as it was. */
  async function holds(step: number, debt: number, badge: string, inShop = {}, inSupplier = {}) {
    await syncAll(shop, supplier);
    const at = `step ${step}`;
    expect([-due(shop, supplierId), due(supplier, shopId)], at).toEqual([debt, debt]);
    expect(figuresOf(shop, mine), at).toEqual(Object.assign(shops, inShop));
    expect(figuresOf(supplier, theirs), at).toEqual(Object.assign(suppliers, inSupplier));
    expect([await badgeOn(shop), await badgeOn(supplier)], at).toEqual([badge, badge]);
    expect([...refusalCodes(shop), ...refusalCodes(supplier)], at).toEqual([]);
  }

  expect([await badgeOn(shop), await badgeOn(supplier)]).toEqual(['notAgreed', 'notAgreed']);
  expect(await compareEarlierEntries(shop, linkId)).toEqual({
    mine: { balancePaisa: taka(-17_500), withoutTwin: [] },
    theirs: {
      balancePaisa: taka(-18_700),
      withoutTwin: [
        {
          date: '2025-12-09',
          changePaisa: taka(-1200),
          missed: { id: expect.any(String), totalPaisa: taka(1200), wasSent: false },
        },
      ],
    },
  });
  expect(await compareEarlierEntries(supplier, linkId)).toEqual({
    mine: {
      balancePaisa: taka(18_700),
      withoutTwin: [{ date: '2025-12-09', changePaisa: taka(1200) }],
    },
    theirs: { balancePaisa: taka(17_500), withoutTwin: [] },
  });

  const start = await agree(
    shop,
    supplier,
    await proposeStartingBalance(shop, linkId, taka(-18_000)),
  );
  await holds(2, 18_000, 'matched');
  expect(await documentOn(shop, start)).toMatchObject({ direction: 'got', amountPaisa: taka(500) });
  expect(await documentOn(supplier, start)).toMatchObject({
    direction: 'got',
    amountPaisa: taka(700),
  });

  const ordered = await order();
  await holds(3, 18_000, 'waiting');
  expect((await proposalOn(supplier, ordered)).terms).toMatchObject({ totalPaisa: taka(18_680) });

  await changeProduct(supplier, theirs.rice.id, { salePricePaisa: taka(3550) });
  await agree(shop, supplier, ordered);
  await holds(
    4,
    36_680,
    'matched',
    { rice: [220, 67.82], oil: [24, 170], biscuits: [46, 20.83] },
    { rice: [26, 3250], oil: [216, 160], biscuits: [432, 19], profit: 928 },
  );

  const paid = await enter(shop, supplierId, 'gave', 5000, { mode: 'cash' });
  await enter(supplier, shopId, 'got', 5000, { mode: 'cash' });
  await holds(5, 36_680, 'waiting', { cash: 5000 }, { cash: 25_000 });

  await saySame(supplier, paid);
  await holds(6, 31_680, 'matched');

  await agree(shop, supplier, await sendBack(shop, ordered, 0, 50, 'short'));
  await holds(7, 28_280, 'matched', { rice: [170, 67.76] }, { rice: [27, 3250], profit: 778 });

  await agree(shop, supplier, await sendBack(shop, ordered, 1, 2, 'damaged'));
  await holds(8, 27_940, 'matched', { oil: [22, 170] }, { profit: 758, loss: 320 });

  const bought = await record(
    shop,
    billOf(shop, 'purchase', supplierId, [[mine.rice, 2, 3550, 50]], 2000),
  );
  await holds(9, 27_940, 'waiting', { rice: [270, 68.96], cash: 3000 });

  await record(shop, billOf(shop, 'sale', undefined, [[mine.rice, 40, 75]], 3000));
  await holds(10, 27_940, 'waiting', { rice: [230, 68.96], cash: 6000, profit: 241.48 });

  await countProduct(shop, mine.rice.id, units(228));
  await holds(11, 27_940, 'waiting', { rice: [228, 68.96], loss: 137.93 });

  await agree(shop, supplier, bought);
  await holds(12, 33_040, 'matched', {}, { rice: [25, 3250], cash: 27_000, profit: 1358 });

  await agree(shop, supplier, await enter(shop, supplierId, 'gave', 8000, { mode: 'mobile' }));
  await holds(13, 25_040, 'matched');

  const sold = await record(
    supplier,
    billOf(supplier, 'sale', shopId, [[theirs.biscuits, 1, 1000, 48]]),
  );
  await holds(14, 25_040, 'waiting', {}, { biscuits: [384, 19], profit: 1446 });

  await rejectProposal(shop, await proposalOn(shop, sold));
  await holds(15, 25_040, 'matched', {}, { biscuits: [432, 19], profit: 1358 });

  const ledger = await ledgerOf(supplier.books, shopId);
  expect(ledger).toHaveLength(11);
  await deleteAccount(shop);
  await supplier.sync.once();
  for (const phone of [supplier, await market.phoneOf(supplier)]) {
    expect(due(phone, shopId)).toBe(25_040);
    expect(await ledgerOf(phone.books, shopId)).toEqual(ledger);
    expect(figuresOf(phone, theirs)).toEqual(suppliers);
  }
});
