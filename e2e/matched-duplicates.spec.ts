import { takeRequestedEdits } from '@/services/trade/edit-requests';
import { loss, profit, stockOf } from '../test/counter/counter';
import { cash, enter, taka } from '../test/support/phones';
import { agree, proposalOn } from '../test/support/proposals';
import { billOf, correct, record, sendBack } from '../test/trade/bills';
import { receive } from '../test/trade/deliveries/round';
import { mobileMoney, partners, strangers } from '../test/trade/pair';
import { type Handset, starting } from './support/handset';
import { expect, LOOKS, newShop, test } from './support/test';

const linkedShops = () => partners({ shop: newShop });
const CASH = { mode: 'cash' } as const;

const text = (app: Handset, key: string, values?: object) =>
  app.t(`trade.matching.duplicate.${key}`, values);
const openQuestion = (app: Handset) =>
  app.tap(new RegExp(app.t('trade.concern.duplicate').replace('?', '')));

async function countOnce(app: Handset, answer = 'same') {
  await app.tap(text(app, answer));
  await app.sees(text(app, 'outcome.merged'));
}

for (const look of LOOKS) {
  test.describe(look.language, () => {
    const at = (path: string) => ({ ...look, path });

    test('what a bill shows as paid and the other side’s Got move once', async ({ open }) => {
      const { shop, supplier, shopId, purchase, sync, debts } = await linkedShops();
      await record(shop, purchase(2000));
      await enter(supplier, shopId, 'got', 2000, CASH);
      await sync();
      const [buyer, seller] = await Promise.all(
        [shop, supplier].map((user) => open(user, at('/inbox'))),
      );

      await openQuestion(buyer);
      await buyer.sees(text(buyer, 'why.money', { amount: buyer.money(2000) }));
      await buyer.shot('same-money');
      await buyer.tap(text(buyer, 'same'));
      await buyer.sees(text(buyer, 'outcome.claimed', { name: 'Haji' }));
      await buyer.misses(buyer.t('trade.accept'));
      await buyer.shot('same-claimed');

      await openQuestion(seller);
      await seller.sees(text(seller, 'partnerSays', { name: 'Rahim' }));
      await countOnce(seller);
      await seller.shot('same-counted');
      await sync();
      expect([debts(), cash(shop), cash(supplier)]).toEqual([[4800, 4800], -2000, 2000]);
    });

    test('a Gave for the unpaid part is asked about, and offline nothing is called counted', async ({
      open,
    }) => {
      const { shop, supplier, shopId, sacks, purchase, sync, debts } = await linkedShops();
      const bill = await record(shop, purchase(2000));
      await enter(supplier, shopId, 'gave', 4800);
      await sync();
      const seller = await open(supplier, at(`/order/${bill}`));
      const { t, money } = seller;

      await seller.sees(text(seller, 'why.unpaid', { amount: money(4800) }));
      await seller.setOffline(true);
      await seller.tap(text(seller, 'same'));
      await seller.sees(t('trade.queued', { what: t('trade.step.other') }));
      await seller.misses(text(seller, 'outcome.merged'));
      await seller.misses(t('trade.status.merged'));
      await seller.shot('same-offline');
      await seller.setOffline(false);
      await seller.sees(text(seller, 'outcome.merged'));
      await sync();
      expect([debts(), cash(supplier), stockOf(supplier, sacks)]).toEqual([[4800, 4800], 2000, 28]);
    });

    test('the same 100 kg at two totals ends on the right one, and its payment names the bill', async ({
      open,
    }) => {
      const { shop, supplier, supplierId, kilos, sale, sync, debts } = await linkedShops();
      await record(shop, billOf(shop, 'purchase', supplierId, [[kilos, 100, 67.5]], 2000));
      await record(supplier, sale());
      await sync();
      const [buyer, seller] = await Promise.all(
        [shop, supplier].map((user) => open(user, at('/inbox'))),
      );
      const { t, money } = seller;

      await openQuestion(seller);
      await seller.seesFigure(`${t('trade.part.paid')} ${money(0)} ${money(2000)}`);
      await seller.shot('same-goods');
      await seller.tap(text(seller, 'sameAsMine'));
      await seller.back();
      await openQuestion(buyer);
      await buyer.sees(text(buyer, 'partnerSays', { name: 'Haji' }));
      await countOnce(buyer, 'sameAsTheirs');

      await seller.tap(new RegExp(text(seller, 'onBill')));
      await seller.sees(text(seller, 'paysFor'));
      await seller.shot('same-payment-on-bill');
      await seller.tap(t('trade.accept'));
      await seller.sees(t('trade.byMe.accept'));
      await sync();
      expect([debts(), stockOf(shop, kilos), profit(supplier)]).toEqual([[4800, 4800], 120, 300]);

      await buyer.page.goto('/bills/purchase');
      await buyer.tap(new RegExp(text(buyer, 'dropped')));
      await buyer.sees(text(buyer, 'reversed'));
    });

    test('a payment accepted twice is merged after a mistaken "separate", and each keeps their way of paying', async ({
      open,
    }) => {
      const { shop, supplier, supplierId, shopId, sync, debts } = await linkedShops();
      await agree(shop, supplier, await enter(shop, supplierId, 'gave', 700, { mode: 'mobile' }));
      await agree(supplier, shop, await enter(supplier, shopId, 'got', 700, CASH));
      const [buyer, seller] = await Promise.all([
        open(shop, at(`/contact/${supplierId}`)),
        open(supplier, at('/inbox')),
      ]);
      const { t, money } = buyer;

      await buyer.sees(t('trade.matching.maybeDoubled'));
      await buyer.shot('twice-ledger');
      await buyer.tap(starting(text(buyer, 'warning')));
      await buyer.seesFigure(
        `${t('trade.part.mode')} ${t('ledger.mode.mobile')} ${t('ledger.mode.cash')}`,
      );
      await buyer.shot('twice-question');
      await buyer.tap(text(buyer, 'separate'));
      await buyer.sees(text(buyer, 'outcome.separate'));
      await buyer.shot('twice-separate');
      await buyer.back();

      await buyer.tap(starting(t('ledger.payment.mobile')));
      await buyer.tap(t('trade.matching.correct.title'));
      await buyer.sees(t('trade.matching.correct.twiceHint'));
      await buyer.shot('twice-second-thought');
      await buyer.tap(starting(t('trade.matching.correct.twice')));
      await buyer.tap(text(buyer, 'same'));
      await buyer.sees(text(buyer, 'answered'));
      await buyer.back();

      await seller.sees(t('trade.inbox.needAnswer', { count: 1 }));
      await seller.shot('twice-inbox');
      await openQuestion(seller);
      await countOnce(seller);
      await buyer.seesFigure(`${t('ledger.youWillGet')} ${money(700)}`);
      await buyer.shot('twice-put-right');
      await buyer.tap(starting(t('ledger.kind.reversal')));
      await buyer.sees(text(buyer, 'reversal'));
      await buyer.shot('twice-reversal');
      await sync();
      expect([debts(), mobileMoney(shop), cash(supplier)]).toEqual([[-700, -700], -700, 700]);
    });

    test('a payment at the door is shown as the buyer’s, on the supplier’s bill', async ({
      open,
    }) => {
      const { shop, supplier, shopId, sale, sync, debts } = await linkedShops();
      const bill = await record(supplier, sale());
      await agree(supplier, shop, await enter(supplier, shopId, 'got', 2000, CASH));
      await receive(shop, bill, [2], 2000).then(sync);
      await takeRequestedEdits(supplier, await proposalOn(supplier, bill)).then(sync);

      for (const [user, heading] of [
        [shop, 'yourPayment'],
        [supplier, 'theirPayment'],
      ] as const) {
        const app = await open(user, at('/inbox'));
        await openQuestion(app);
        await app.seesFigure(starting(`${text(app, heading)} ${app.money(6800)}`));
        await app.shot(`same-door-${heading}`);
        await app.tap(text(app, 'same'));
        await app.sees(
          text(app, user === shop ? 'outcome.claimed' : 'outcome.merged', { name: 'Haji' }),
        );
      }
      await sync();
      expect([debts(), cash(shop), cash(supplier)]).toEqual([[4800, 4800], -2000, 2000]);
    });

    test('a private bill that a merge removes is listed as written twice', async ({ open }) => {
      const { shop, supplier, purchase, sale, link, sync } = await strangers({ shop: newShop });
      await record(shop, purchase());
      await link();
      const sold = await record(supplier, sale());
      await sync();
      const buyer = await open(shop, at(`/order/${sold}`));
      await countOnce(buyer);
      await buyer.page.goto('/bills/purchase');
      await buyer.sees(text(buyer, 'dropped'));
      await buyer.shot('private-written-twice');
      await buyer.tap(new RegExp(text(buyer, 'dropped')));
      await buyer.sees(text(buyer, 'reversed'));
    });

    test('a payment beside a correction of the same amount is not asked about', async ({
      open,
    }) => {
      const { shop, supplier, supplierId, shopId, sync } = await linkedShops();
      const gave = await agree(shop, supplier, await enter(shop, supplierId, 'gave', 1000, CASH));
      await correct(shop, gave, { amountPaisa: taka(1500) });
      const got = await enter(supplier, shopId, 'got', 500, CASH);
      await sync();
      const buyer = await open(shop, at(`/order/${got}`));
      await buyer.sees(buyer.t('trade.accept'));
      await buyer.misses(text(buyer, 'title'));
    });

    test('"Damaged" merged with "Returned" stays the seller’s loss', async ({ open }) => {
      const { shop, supplier, sacks, purchase, sync, debts } = await linkedShops();
      const bill = await agree(shop, supplier, await record(shop, purchase()));
      const returned = await sendBack(shop, bill, 0, 50, 'returned');
      await sendBack(supplier, bill, 0, 1, 'damaged');
      await sync();
      const seller = await open(supplier, at(`/order/${returned}`));
      await seller.seesFigure(
        new RegExp(`${seller.t('counter.reason.damaged')} ${seller.t('counter.reason.returned')}$`),
      );
      await seller.shot('same-return');
      await countOnce(seller);
      await sync();
      expect([debts(), stockOf(supplier, sacks), loss(supplier)]).toEqual([[3400, 3400], 28, 3250]);
    });

    test('a payment written before the link, and by the other side after it, counts once', async ({
      open,
    }) => {
      const { shop, supplier, supplierId, shopId, link, sync, debts } = await strangers({
        shop: newShop,
      });
      await enter(shop, supplierId, 'gave', 1000, CASH);
      await link();
      const got = await enter(supplier, shopId, 'got', 1000, CASH);
      await sync();
      const buyer = await open(shop, at(`/order/${got}`));
      await buyer.sees(text(buyer, 'beforeLink'));
      await buyer.shot('same-before-link');
      await countOnce(buyer);
      await sync();
      expect([debts(), cash(shop), cash(supplier)]).toEqual([[-1000, -1000], -1000, 1000]);
    });
  });
}
