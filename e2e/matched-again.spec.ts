import { shiftDay } from '@jorakhata/domain/calendar';
import { stockOf } from '../test/counter/counter';
import { cash, enter } from '../test/support/phones';
import { strangers } from '../test/trade/pair';
import { parted, TRUTH } from '../test/trade/relinked';
import { type Handset, starting } from './support/handset';
import { expectSynced, LOOKS, newShop, test } from './support/test';

async function takeIn(app: Handset, amount: number, shot?: string) {
  await app.tap(new RegExp(`${app.money(amount)}$`));
  await app.sees(app.t('trade.missed.ifAdded'));
  if (shot) await app.shot(shot);
  await app.tap(app.t('trade.missed.add'));
  await app.sees(app.t('trade.missed.added'));
  await app.back();
}

for (const look of LOOKS) {
  test(`after linking again, each side takes in what it missed (${look.language})`, async ({
    open,
  }) => {
    const { shop, supplier, supplierId, shopId, link, agreeOn, figures } = await parted({
      shop: newShop,
    });
    const linkId = await link();
    const seller = await open(supplier, { ...look, path: `/contact/${shopId}` });
    const { t, money } = seller;

    await seller.seesFigure(starting(`${t('trade.matching.part.agreed')} ${money(6800)}`));
    await seller.find('heading', t('trade.matching.part.agreed')).waitFor();
    await seller.shot('relinked-ledger');
    await seller.tap(starting(t('trade.matching.start.banner')));
    await seller.sees(t('trade.missed.tapToAdd'));
    await seller.shot('relinked-comparison');
    await takeIn(seller, 1000, 'missed-payment');
    await seller.seesFigure(starting(`${t('trade.matching.yourBook')} ${money(9200)}`));

    await agreeOn(linkId, 7500);
    await seller.sees(t('trade.matching.start.agreed'));
    await takeIn(seller, 1700);
    await seller.back();
    await seller.seesFigure(`${t('ledger.youWillGet')} ${money(7500)}`);

    const buyer = await open(shop, { ...look, path: `/contact/${supplierId}` });
    await buyer.tap(starting(t('trade.missed.count', { count: 1 })));
    await buyer.sees(t('trade.missed.tapToAdd'));
    await buyer.shot('missed-after-agreeing');
    await takeIn(buyer, 3400, 'missed-sale');
    await buyer.back();
    await buyer.seesFigure(`${t('ledger.youWillGive')} ${money(7500)}`);
    await buyer.misses(t('trade.missed.count', { count: 1 }));

    await shop.sync.once();
    await expectSynced(supplier, figures).toEqual(TRUTH);
  });

  test(`a delivery that was written as a bare amount gets its goods on "same" (${look.language})`, async ({
    open,
  }) => {
    const { shop, supplierId, kilos, sale, link, agreeOn, debts } = await parted({ shop: newShop });
    const date = shiftDay(shop.clock.today(), -10);
    await enter(shop, supplierId, 'got', 3400, { mode: 'none', date });
    await enter(shop, supplierId, 'got', 3400, { mode: 'none' });
    await agreeOn(await link(), 10_900);
    const app = await open(shop, { ...look, path: `/order/${sale}` });

    await app.tap(starting(app.t('trade.missed.stayed')));
    await app.sees(app.t('trade.missed.lookalikePart'));
    await app.page.getByRole('checkbox').last().click();
    await app.shot('missed-part');
    await app.tap(app.t('trade.missed.same'));
    await expectSynced(shop, () => [stockOf(shop, kilos), debts()]).toEqual([
      145,
      [10_900, 10_900],
    ]);
  });

  test(`two equal payments, one in each book, are taken in as separate (${look.language})`, async ({
    open,
  }) => {
    const { shop, supplier, supplierId, shopId, link, sync, debts } = await strangers({
      shop: newShop,
    });
    await enter(shop, supplierId, 'gave', 1000, { mode: 'cash' });
    await enter(supplier, shopId, 'got', 1000, { mode: 'cash' });
    await sync();
    await link();

    for (const [phone, contactId, hint] of [
      [supplier, shopId, 'tapIfSeparate'],
      [shop, supplierId, 'tapToAdd'],
    ] as const) {
      const app = await open(phone, { ...look, path: `/contact/${contactId}` });
      const { t, money } = app;
      await app.tap(starting(t('trade.matching.start.banner')));
      await app.sees(t(`trade.missed.${hint}`));
      await app.shot(`equal-payments-${hint}`);
      await app.tap(new RegExp(`${money(1000)}$`));
      await app.sees(t('trade.missed.lookalike'));
      await app.shot('equal-payment');
      await app.tap(t('trade.missed.separate'));
      await app.sees(t('trade.missed.added'));
    }
    await shop.sync.once();
    await expectSynced(supplier, () => [debts(), cash(shop), cash(supplier)]).toEqual([
      [-2000, -2000],
      -2000,
      2000,
    ]);
  });

  test(`a payment written on another day is pointed out, and left out (${look.language})`, async ({
    open,
  }) => {
    const { supplier, shopId, goodsReturn, link, agreeOn } = await parted({ shop: newShop });
    const date = shiftDay(supplier.clock.today(), -10);
    await enter(supplier, shopId, 'got', 1000, { mode: 'cash', date });
    await enter(supplier, shopId, 'got', 1000, { mode: 'mobile', date });
    await agreeOn(await link(), 6500);
    const app = await open(supplier, { ...look, path: `/contact/${shopId}` });
    const { t, money } = app;

    await app.tap(starting(t('trade.missed.count', { count: 2 })));
    await app.sees(t('trade.missed.tapToAdd'));
    await app.tap(new RegExp(`${money(1000)}$`));
    await app.sees(t('trade.missed.lookalike'));
    await app.page.getByRole('checkbox', { name: t('ledger.payment.cash') }).click();
    await app.shot('missed-lookalike');
    await app.tap(t('trade.missed.same'));
    await app.sees(t('trade.missed.tapToAdd'));
    await app.back();
    await app.sees(t('trade.missed.count', { count: 1 }));

    await test.step('the return is taken in from its page in the Inbox', async () => {
      await app.page.goto(`/order/${goodsReturn}`);
      await app.tap(starting(t('trade.missed.stayed')));
      await app.tap(t('trade.missed.add'));
      await app.sees(t('trade.missed.added'));
      await app.back();
      await app.sees(t('trade.byMe.accept'));
    });
  });
}
