import { shiftDay } from '@jorakhata/domain/calendar';
import { rejectProposal } from '@/services/trade/answers';
import { newProduct, profit, stockOf } from '../test/counter/counter';
import { cash, enter, taka } from '../test/support/phones';
import { agree, documentOn, proposalOn, waiting } from '../test/support/proposals';
import { correct, correctLines, record, sendBack } from '../test/trade/bills';
import { partners } from '../test/trade/pair';
import { type Handset, starting } from './support/handset';
import { expect, expectSynced, LOOKS, newShop, test } from './support/test';

const linkedShops = () => partners({ shop: newShop });

async function chooseToCorrect(app: Handset, way: 'rewrite' | 'goods' | 'reverse') {
  await app.tap(app.t('trade.matching.correct.title'));
  await app.tap(starting(app.t(`trade.matching.correct.${way}`)));
}

const openWaiting = (app: Handset) => app.tap(new RegExp(app.t('trade.matching.waitingForYou')));

async function accept(app: Handset) {
  await app.tap(app.t('trade.accept'));
  await app.sees(app.t('trade.byMe.accept'));
}

for (const look of LOOKS) {
  test(`a ৳6,800 sale is corrected to ৳6,600 and returned, leaving no debt (${look.language})`, async ({
    open,
  }) => {
    const { shop, supplier, supplierId, purchase, debts } = await linkedShops();
    const bill = await agree(shop, supplier, await record(shop, purchase()));
    const [seller, buyer] = await Promise.all([
      open(supplier, { ...look, path: `/receipt/${bill}` }),
      open(shop, { ...look, path: `/contact/${supplierId}` }),
    ]);
    const { t, money, format } = seller;

    await chooseToCorrect(seller, 'rewrite');
    await seller.tap(starting('Rice'));
    await seller.fill(t('counter.price', { unit: format.unit('sack') }), '3300');
    await seller.tap(t('kit.done'));
    await seller.shot('correct-bill');
    await seller.tap(t('ledger.entry.send'));
    await seller.sees(t('trade.matching.waitingFor', { name: 'Rahim' }));

    await openWaiting(buyer);
    await buyer.sees(`${money(3400)} →`);
    await buyer.sees(money(3300));
    await buyer.shot('correction-received');
    await accept(buyer);
    await seller.sees(t('trade.matching.corrected'));
    await seller.seesFigure(`${t('counter.total')} ${money(6600)}`);
    await seller.shot('corrected-receipt');
    await expectSynced(supplier, () => profit(supplier)).toBe(100);

    await buyer.back();
    await buyer.seesFigure(`${t('ledger.youWillGive')} ${money(6600)}`);
    await buyer.sees(money(6800));
    await buyer.shot('corrected-ledger');
    await buyer.tap(new RegExp(t('trade.matching.correct.correctedTo', { amount: money(6600) })));
    await chooseToCorrect(buyer, 'goods');
    await buyer.tap(t('counter.returnAll'));
    await buyer.tap(t('ledger.entry.send'));
    await openWaiting(seller);
    await accept(seller);
    await shop.sync.once();
    await expectSynced(supplier, debts).toEqual([0, 0]);
  });

  test(`goods that a correction adds are matched to the buyer’s own product (${look.language})`, async ({
    open,
  }) => {
    const { shop, supplier, kilos, sacks, purchase, sync } = await linkedShops();
    const oil = await newProduct(supplier, 'Soybean oil', {
      unit: 'bottle',
      stock: 50,
      price: 170,
    });
    const ownOil = await newProduct(shop, 'Teer oil', { unit: 'bottle', stock: 0, price: 185 });
    const bill = await agree(shop, supplier, await record(shop, purchase()));
    const id = await correctLines(supplier, bill, [
      [sacks, 1, 3400],
      [oil, 10, 170],
    ]);
    await sync();

    const app = await open(shop, { ...look, path: `/order/${id}` });
    const { t } = app;
    await app.tap(starting(`${t('trade.line.match')} Soybean oil`));
    await app.find('checkbox', /Teer oil/).click();
    await app.tap(t('kit.save'));
    await app.shot('correction-adds-goods');
    await accept(app);
    await expectSynced(shop, () => [stockOf(shop, kilos), stockOf(shop, ownOil)]).toEqual([70, 10]);
  });

  test(`of two corrections of one payment, only one stands (${look.language})`, async ({
    open,
  }) => {
    const { shop, supplier, supplierId, debts } = await linkedShops();
    const payment = await agree(
      shop,
      supplier,
      await enter(shop, supplierId, 'gave', 5000, { mode: 'cash' }),
    );
    const theirs = await correct(supplier, payment, { amountPaisa: taka(550) });
    await supplier.sync.once();

    const app = await open(shop, { ...look, path: `/agreed/${payment}` });
    const { t, money } = app;
    await chooseToCorrect(app, 'rewrite');
    await app.fill(t('kit.amount'), '500');
    await app.tap(t('ledger.entry.send'));
    await app.sees(t('trade.matching.waitingFor', { name: 'Haji' }));
    await app.setOffline(true);
    await openWaiting(app);
    await app.tap(t('trade.accept'));
    await supplier.sync.once();
    await agree(shop, supplier, waiting(supplier).find(({ id }) => id !== theirs).id);
    await app.setOffline(false);

    await app.sees(t('trade.closedBy.outdate'));
    await app.shot('correction-outdated');
    await app.back();
    await app.seesFigure(`${t('ledger.gave')} ${money(500)}`);
    expect([debts(), cash(shop), cash(supplier)]).toEqual([[-500, -500], -500, 500]);
  });

  test(`a sack that is reported short and also corrected off comes off once (${look.language})`, async ({
    open,
  }) => {
    const { shop, supplier, sacks, purchase, sync, debts } = await linkedShops();
    const bill = await agree(shop, supplier, await record(shop, purchase()));
    const short = await sendBack(shop, bill, 0, 50, 'short');
    await correctLines(supplier, bill, [[sacks, 1, 3400]]);
    await sync();

    const app = await open(supplier, { ...look, path: `/order/${short}` });
    const { t } = app;
    await app.sees(t('trade.matching.duplicate.why.change', { name: 'Rahim' }));
    await app.misses(t('trade.accept'));
    await app.shot('same-change');
    await app.tap(t('trade.matching.duplicate.same'));
    await app.sees(t('trade.byMe.accept'));
    await sync();
    expect([debts(), stockOf(supplier, sacks), waiting(shop)]).toEqual([[3400, 3400], 29, []]);
  });

  test(`a rejected payment is sent again with its details (${look.language})`, async ({ open }) => {
    const { shop, supplier, supplierId, sync } = await linkedShops();
    const details = {
      mode: 'mobile',
      date: shiftDay(shop.clock.today(), -2),
      reference: '8N7A6D5Q',
      note: 'For the rice',
    };
    const id = await enter(shop, supplierId, 'gave', 1200, details);
    await sync();
    await rejectProposal(supplier, await proposalOn(supplier, id));
    await sync();

    const app = await open(shop, { ...look, path: `/order/${id}` });
    await app.tap(app.t('trade.sendCopy'));
    await app.tap(app.t('ledger.entry.send'));
    await expectSynced(supplier, () => waiting(supplier)).toMatchObject([
      { terms: { ...details, direction: 'gave', amountPaisa: taka(1200) } },
    ]);
  });

  test(`an edit of a waiting payment that lost to another phone’s is restored (${look.language})`, async ({
    open,
  }) => {
    const { shop, supplier, supplierId, sync } = await linkedShops();
    const id = await enter(shop, supplierId, 'gave', 1000, { mode: 'cash' });
    await sync();

    const app = await open(shop, { ...look, path: `/order/${id}` });
    const { t } = app;
    await app.tap(t('kit.edit'));
    await app.setOffline(true);
    await app.fill(t('kit.amount'), '1200');
    await app.tap(t('ledger.entry.send'));
    await record(shop, { ...(await documentOn(shop, id)), amountPaisa: taka(1100) });
    await sync();
    await app.setOffline(false);

    await app.tap(new RegExp(`${t('sync.open')}$`));
    await app.sees(t('sync.overtaken'));
    await app.sees(app.money(1100));
    await app.shot('review-overtaken');
    await app.tap(t('sync.use'));
    await app.sees(t('sync.emptyTitle'));
    await expectSynced(supplier, () => waiting(supplier)).toMatchObject([
      { terms: { amountPaisa: taka(1200) } },
    ]);
  });

  test(`a paid bill’s reversal shows the bill’s total before it is sent (${look.language})`, async ({
    open,
  }) => {
    const { shop, supplier, purchase } = await linkedShops();
    const bill = await agree(shop, supplier, await record(shop, purchase(6800)));
    const app = await open(shop, { ...look, path: `/receipt/${bill}` });
    const { t, money } = app;
    await chooseToCorrect(app, 'reverse');
    await app.setOffline(true);
    await app.tap(t('trade.matching.correct.send'));
    await app.tap(new RegExp(t('ledger.undoesPaid', { amount: money(6800) })));
    await app.sees(t('trade.terms.reverses'));
    await expect(app.text(money(6800))).toHaveCount(2);
    await app.shot('paid-reversal-unsent');
  });
}
