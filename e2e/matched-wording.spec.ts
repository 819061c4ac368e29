import { saveProfile } from '@/services/account/profile';
import { voidDocument } from '@/services/documents';
import { proposeStartingBalance } from '@/services/trade/starting-balance';
import { shareLink } from '../dev/acting/sharing';
import { addCustomer, enter, link as linkShops, syncAll, taka } from '../test/support/phones';
import { agree } from '../test/support/proposals';
import { record, sendBack } from '../test/trade/bills';
import { partners, strangers } from '../test/trade/pair';
import { starting } from './support/handset';
import { printed, sharedPage } from './support/pages';
import { anotherPhoneOf, expect, LOOKS, newShop, test } from './support/test';

const linkedShops = () => partners({ shop: newShop });

for (const look of LOOKS) {
  test(`the ledger outlives an offline acceptance that shortens it (${look.language})`, async ({
    open,
  }) => {
    const { shop, supplier, supplierId, shopId, purchase, sync } = await linkedShops();
    await agree(shop, supplier, await record(shop, purchase()));
    const app = await open(supplier, { ...look, path: `/contact/${shopId}` });
    const { t, money } = app;

    for (const left of [5800, 4800, 3800]) {
      await enter(shop, supplierId, 'gave', 1000, { mode: 'cash' });
      await sync();
      await app.tap(new RegExp(t('trade.matching.waitingForYou')));
      await app.setOffline(true);
      await app.tap(t('trade.accept'));
      await app.sees(t('trade.status.answerQueued'));
      await app.back();
      await app.setOffline(false);
      await app.seesFigure(`${t('ledger.youWillGet')} ${money(left)}`);
      await app.misses(t('trade.matching.waitingForYou'));
    }
  });

  test(`Home finds a waiting collection, and the reminder and statement name it (${look.language})`, async ({
    open,
  }) => {
    const { shop, supplier, shopId, sync } = await linkedShops();
    await saveProfile(supplier, { language: look.language });
    await addCustomer(supplier, 'Karim', 300);
    await linkShops(await newShop(), supplier, {
      shopId: await addCustomer(supplier, 'Salma', 900),
    });
    await agree(supplier, shop, await enter(supplier, shopId, 'gave', 17_500));
    await enter(supplier, shopId, 'got', 10_000, { mode: 'cash' });
    await shareLink(supplier, { contactId: shopId });
    await sync();
    const app = await open(supplier, look);
    const { t, money } = app;

    await app.sees('Karim');
    await app.choose(t('ledger.filter.unmatched'));
    await app.misses('Karim');
    await app.sees('Salma');
    await app.sees(t('trade.matching.notAgreed'));
    await app.shot('home-to-match');
    await app.tap(/^Rahim/);
    await app.tap(t('ledger.sharing.remind'));
    await app.sees(new RegExp(`${money(10_000)}.*${money(7500)}`));
    await app.shot('reminder-waiting');
    await app.tap(t('ledger.sharing.bySms'));
    const namesIt = new RegExp(`${money(17_500)}.*${money(10_000)}.*${money(7500)}`, 's');
    await expect((await sharedPage(app)).locator('body')).toContainText(namesIt);
    await app.page.bringToFront();
    await app.tap(t('ledger.sharing.shareStatement'));
    await app.tap(t('ledger.sharing.print.statement'));
    await app.tap(t('ledger.sharing.print.print'));
    expect(await printed(app, 'statement-waiting', 58)).toMatch(namesIt);
    expect((await app.handovers())[0].text).toMatch(namesIt);

    await test.step('a revocation that hangs is not called done', async () => {
      await app.page.route('**/revoke', () => undefined);
      await app.tap(t('ledger.sharing.shareStatement'));
      await app.tap(t('ledger.sharing.revoke'));
      await app.tap(t('ledger.sharing.revokeYes'));
      await app.sees(t('ledger.sharing.revokedLater'));
      await app.misses(t('ledger.sharing.revokedNow'));
    });
  });

  test(`a second acceptance clears the notices about the first (${look.language})`, async ({
    open,
  }) => {
    const { shop, supplier, supplierId, sync } = await linkedShops();
    const id = await enter(shop, supplierId, 'gave', 500);
    await sync();
    const app = await open(supplier, { ...look, path: `/order/${id}` });
    const { t } = app;
    const refusal = starting(
      t('trade.requestRejected', { what: t('trade.step.accept'), why: '' }).trim(),
    );

    await app.sees(t('trade.accept'));
    await app.setOffline(true);
    await app.tap(t('trade.accept'));
    await app.sees(t('trade.status.answerQueued'));
    await enter(shop, supplierId, 'gave', 600, { id });
    await shop.sync.once();
    await app.setOffline(false);
    await app.sees(refusal);
    await app.back();
    await app.tap(new RegExp(t('sync.notice', { count: 1 })));
    await app.shot('review-refused-accept');
    await app.tap(/Rahim/);
    await app.tap(t('trade.accept'));
    await app.sees(t('trade.byMe.accept'));
    await app.misses(refusal);
    await app.back();
    await app.sees(t('sync.emptyTitle'));
    await app.back();
    await app.sees(t('ledger.todaysProfit'));
    await app.misses(t('sync.notice', { count: 1 }));
    await app.page.goto('/inbox');
    await app.sees(t('trade.inbox.empty.forYou'));
    await app.misses(refusal);
  });

  test(`a seller sees the loss on damaged goods before accepting (${look.language})`, async ({
    open,
  }) => {
    const { shop, supplier, purchase, sync } = await linkedShops();
    const bill = await agree(shop, supplier, await record(shop, purchase()));
    const id = await sendBack(shop, bill, 0, 50, 'damaged');
    await sync();
    const app = await open(supplier, { ...look, path: `/order/${id}` });
    await app.sees(app.t('counter.shop.loss'));
    await app.sees(app.money(3250));
    await app.shot('damaged-preview');
  });

  test(`a replaced figure is not said to have lost to an agreed one (${look.language})`, async ({
    open,
  }) => {
    const { shop, supplier, supplierId, link, sync } = await strangers({ shop: newShop });
    await enter(shop, supplierId, 'got', 1000);
    const linkId = await link();
    const first = await proposeStartingBalance(shop, linkId, taka(-100));
    await proposeStartingBalance(shop, linkId, taka(-1000));
    await sync();
    const app = await open(supplier, { ...look, path: `/order/${first}` });
    await app.sees(/no longer needed$|আর লাগছে না/);
  });

  test(`review tells copies apart, offers only what can work, and takes a double tap once (${look.language})`, async ({
    open,
  }) => {
    const { shop, supplier, supplierId, shopId, link } = await strangers({ shop: newShop });
    const karim = await addCustomer(shop);
    const [frozen, ...ids] = [
      await enter(shop, supplierId, 'got', 900),
      await enter(shop, karim, 'gave', 500),
      await enter(shop, karim, 'gave', 500),
      await enter(shop, karim, 'gave', 500),
    ];
    await shop.sync.once();
    const second = await anotherPhoneOf(shop);
    for (const [phone, reference] of [
      [shop, 'TX1'],
      [second, 'TX2'],
    ]) {
      for (const id of ids) await enter(phone, karim, 'gave', 500, { id, reference });
      await enter(phone, supplierId, 'got', 900, { id: frozen, reference });
    }
    await voidDocument(second, ids[2]);
    await syncAll(shop, second);
    await enter(supplier, shopId, 'gave', 900);
    await link();

    const app = await open(shop, { ...look, viewport: { width: look.width ?? 390, height: 1900 } });
    const { t } = app;
    await app.tap(new RegExp(t('sync.notice', { count: 4 })));
    await expect(app.text(/TX1$/)).toHaveCount(4);
    await expect(app.text(t('sync.inBooks'))).toHaveCount(3);
    await app.sees(t('sync.notInBooks'));
    await expect(app.text(/ Karim$/)).toHaveCount(6);
    await expect(app.text(/ Haji$/)).toHaveCount(2);
    await app.sees(t('problems.refusal.linkedRecord'));
    await expect(app.find('button', t('sync.fix'))).toHaveCount(3);
    await app.shot('review-true');

    const use = app.find('button', t('sync.use'));
    const { x, y } = await use.first().boundingBox();
    // The second tap comes from within the page, so that a busy machine cannot make it late.
    await app.page.evaluate(
      async (spot) => {
        const first = document.elementFromPoint(...spot);
        first.click();
        while (first.isConnected) await new Promise(requestAnimationFrame);
        await new Promise((resolve) => setTimeout(resolve, 100));
        document.elementFromPoint(...spot).click();
      },
      [x + 20, y + 20],
    );
    await expect(use.first()).toBeEnabled();
    await app.back();
    await app.sees(t('sync.notice', { count: 3 }));
  });
}
