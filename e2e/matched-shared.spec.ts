import { TEXTS } from '@jorakhata/domain/ledger/pages/texts';
import { saveProfile } from '@/services/account/profile';
import { unlink } from '@/services/trade/invitations';
import { publish } from '../test/ledger/sharing';
import { agree } from '../test/support/proposals';
import { record, sendBack } from '../test/trade/bills';
import { partners } from '../test/trade/pair';
import { expectAccessible } from './support/accessibility';
import { printed, sharedPage } from './support/pages';
import { expect, LOOKS, newShop, test } from './support/test';

const linkedShops = () => partners({ shop: newShop });

for (const look of LOOKS) {
  test(`a receipt, its memo and its page take off an accepted return, and name a waiting one (${look.language})`, async ({
    open,
  }) => {
    const { shop, supplier, purchase, sync } = await linkedShops();
    await saveProfile(supplier, { language: look.language });
    const bill = await agree(shop, supplier, await record(shop, purchase()));
    await agree(supplier, shop, await sendBack(supplier, bill, 0, 0.5));
    await sendBack(supplier, bill, 0, 1);
    await sync();
    const app = await open(supplier, { ...look, path: `/receipt/${bill}` });
    const { t, money } = app;

    const texts = TEXTS[look.language];
    const sums = new RegExp(
      `${texts.returned} ${money(-1700)}.*${texts.totalDue} ${money(5100)} ${texts.returnWaits}.*${money(3400)}.*${money(1700)}`,
    );
    await app.seesFigure(`${t('counter.afterReturns')} ${money(5100)}`);
    await app.seesFigure(`${t('counter.due')} ${money(5100)}`);
    await app.sees(money(225));
    await app.shot('receipt-returns');
    await app.tap(t('ledger.sharing.print.memo'));
    await app.tap(t('ledger.sharing.print.print'));
    expect(await printed(app, 'memo-returns', 58)).toMatch(sums);

    await app.tap(t('ledger.sharing.sendReceipt'));
    await app.tap(t('ledger.sharing.bySms'));
    expect((await app.handovers(2))[1].text).toContain(money(5100));
    const page = await sharedPage(app);
    await expect(page.getByRole('banner')).toContainText(`${texts.afterReturns} ${money(5100)}`);
    await expect(page.getByRole('main')).toContainText(`${texts.totalDue} ${money(5100)}`);
    await expect(page.getByRole('list').filter({ hasText: texts.returnWaits })).toContainText(
      money(3400),
    );
    await expectAccessible(page, 'page-receipt-returns');
    if (!process.env.SHOTS) return;
    const path = `${process.env.SHOTS}/page-receipt-returns-${look.language}.png`;
    await page.screenshot({ path, fullPage: true });
  });

  test(`a new business name reaches a partner, and not an ex-partner (${look.language})`, async ({
    open,
  }) => {
    const { shop, supplier, supplierId, shopId, linkId } = await linkedShops();
    const path = `/contact/${supplierId}/link`;
    const app = await open(shop, { ...look, path });
    const { t, page } = app;
    const rename = (businessName) =>
      saveProfile(supplier, { businessName }).then(() => supplier.sync.once());

    await app.sees(t('trade.link.active', { name: 'Haji Traders' }));
    await rename('Haji and Sons');
    await app.sees(t('trade.link.active', { name: 'Haji and Sons' }));

    // With the app closed, the phone fetches the ended link only after the name has changed.
    await page.goto('about:blank');
    const statement = await publish(supplier, { contactId: shopId });
    await unlink(supplier, linkId);
    await supplier.sync.once();
    await rename('Notun Traders');
    const [pull] = await Promise.all([page.waitForResponse(/\/sync\/pull/), page.goto(path)]);
    const received = await pull.text();
    expect(received).toContain(linkId);
    expect(received).not.toContain('Notun Traders');
    await app.sees(t('trade.link.invite'));
    await app.misses(/Notun Traders/);
    await app.shot('ex-partner');
    await page.goto(statement);
    await expect(page.getByRole('heading')).toHaveText('Haji and Sons');
  });
}
