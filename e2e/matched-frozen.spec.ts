import { proposeStartingBalance } from '@/services/trade/starting-balance';
import { profit } from '../test/counter/counter';
import { cash, enter, taka } from '../test/support/phones';
import { agree } from '../test/support/proposals';
import { correct, correctLines, record } from '../test/trade/bills';
import { say, strangers } from '../test/trade/pair';
import { starting } from './support/handset';
import { expect, LOOKS, newShop, test } from './support/test';

const CASH = { mode: 'cash' } as const;

/** The shop paid ৳1,000, and wrote ৳10,000. */
const MISTAKES = [
  { also: 'the agreed figure', got: 1000, agreed: 10_000, answer: 'wrong', notice: 'lacksMistake' },
  {
    also: 'the supplier’s book',
    got: 10_000,
    agreed: 1000,
    answer: 'right',
    notice: 'start.stays',
  },
];

for (const look of LOOKS) {
  for (const { also, got, agreed, answer, notice } of MISTAKES) {
    test(`a frozen payment’s typo that is also in ${also} is put right (${look.language})`, async ({
      open,
    }) => {
      const { shop, supplier, supplierId, shopId, link, sync, debts } = await strangers({
        shop: newShop,
      });
      const payment = await enter(shop, supplierId, 'gave', 10_000, CASH);
      await enter(supplier, shopId, 'got', got, CASH);
      await agree(shop, supplier, await proposeStartingBalance(shop, await link(), taka(agreed)));
      const [buyer, seller] = await Promise.all([
        open(shop, { ...look, path: `/agreed/${payment}` }),
        open(supplier, { ...look, path: `/contact/${shopId}` }),
      ]);
      const { t } = buyer;

      await buyer.tap(t('trade.matching.correct.title'));
      await buyer.tap(starting(t('trade.matching.correct.rewrite')));
      await buyer.fill(t('kit.amount'), '1000');
      await buyer.tap(t('ledger.entry.send'));
      await buyer.sees(t('trade.matching.correct.start.title'));
      await buyer.shot(`frozen-question-${answer}`);
      const balance = `${t('ledger.youWillGet')} ${buyer.money(1000)}`;
      await buyer.tap(t(`trade.matching.correct.start.${answer}`, { balance }));
      await buyer.sees(t('trade.matching.waitingFor', { name: 'Haji' }));

      await seller.tap(new RegExp(t('trade.matching.waitingForYou')));
      await seller.sees(t(`trade.matching.correct.${notice}`));
      await seller.shot(`frozen-received-${answer}`);
      await seller.tap(t('trade.accept'));
      await seller.sees(t('trade.byMe.accept'));
      await seller.back();
      await seller.shot(`frozen-ledger-${answer}`);
      await buyer.sees(t('trade.matching.corrected'));
      await sync();
      expect([debts(), cash(shop), cash(supplier)]).toEqual([[-1000, -1000], -1000, 1000]);
    });
  }

  test(`both correct their own record of one delivery, and the debt moves once (${look.language})`, async ({
    open,
  }) => {
    const pair = await strangers({ shop: newShop });
    const { shop, supplier, supplierId, sacks, sale, link, sync } = pair;
    const [sold, got] = [
      await record(supplier, sale()),
      await enter(shop, supplierId, 'got', 6800),
    ];
    await sync().then(link);
    const theirs = await correctLines(supplier, sold, [[sacks, 2, 3300]]);
    const mine = await correct(shop, got, { amountPaisa: taka(6600) });
    await sync();

    const app = await open(shop, { ...look, path: `/order/${theirs}` });
    await app.sees(app.t('trade.matching.duplicate.why.change', { name: 'Haji' }));
    await app.shot('same-correction');
    await app.tap(app.t('trade.matching.duplicate.same'));
    await app.sees(app.t('trade.byMe.accept'));
    await agree(shop, supplier, mine);
    expect([pair.debts(), profit(supplier)]).toEqual([[6600, 6600], 100]);
  });

  test(`the badge waits for the partner’s answer about a frozen record (${look.language})`, async ({
    open,
  }) => {
    const { shop, supplier, supplierId, shopId, link } = await strangers({ shop: newShop });
    await enter(shop, supplierId, 'gave', 1000, CASH);
    await agree(shop, supplier, await proposeStartingBalance(shop, await link(), taka(1000)));
    const got = await agree(supplier, shop, await enter(supplier, shopId, 'got', 1000, CASH));
    const app = await open(supplier, look);
    const { t } = app;

    await app.choose(t('ledger.filter.unmatched'));
    await app.tap(/^Rahim/);
    await app.tap(t('trade.matching.maybeDoubled'));
    await app.sees(t('trade.matching.explain.partnerAsked'));
    await app.shot('partner-asked');
    await say(shop, got, 'separate');
    await shop.sync.once();
    await app.sees(t('trade.matching.explain.matched'));
  });
}
